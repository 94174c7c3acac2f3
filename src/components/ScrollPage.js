import FormScrollView from './FormScrollView';
import { sharedStyles } from './sharedStyles';

/** A padded, scrolling column of cards or fields. */
export default function ScrollPage({ contentStyle, ...props }) {
  return <FormScrollView contentContainerStyle={[sharedStyles.pageContent, contentStyle]} {...props} />;
}
