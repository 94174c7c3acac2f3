import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../constants/theme';

/** Returns the padding that keeps a footer clear of the screen's bottom edge and of the home indicator. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}
