import { sizes, space } from '../constants/theme';
import { useViewport } from '../context/ViewportContext';

/** Returns the width inside a BottomSheet's padding. */
export function useSheetContentWidth() {
  return Math.min(useViewport().width, sizes.sheetMaxWidth) - 2 * space.page;
}
