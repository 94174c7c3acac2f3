import { KeyboardAvoidingView } from 'react-native';

import { space } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';

/**
 * A full-height view whose content ends above the keyboard. Android needs it too, because the app is edge-to-edge.
 * The keyboard covers the home indicator, so it also covers all but `space.md` of the content's `useBottomPadding()`.
 */
export default function KeyboardAvoidingArea(props) {
  const bottomPadding = useBottomPadding();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={space.md - bottomPadding} {...props} />;
}
