import { MAX_PRICE } from '../constants/limits';
import FormNumberField from './FormNumberField';

export default function FormMoneyField(props) {
  return <FormNumberField prefix="₩" maxValue={MAX_PRICE} {...props} />;
}
