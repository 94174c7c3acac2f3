import { PAYMENT_METHOD_APPEARANCE } from '../../constants/paymentMethods';
import IconCircle from '../IconCircle';

const VOIDED_APPEARANCE = { icon: 'ban-outline', tone: 'neutral' };

export default function SaleIcon({ sale }) {
  return <IconCircle {...(sale.status === 'voided' ? VOIDED_APPEARANCE : PAYMENT_METHOD_APPEARANCE[sale.method])} />;
}
