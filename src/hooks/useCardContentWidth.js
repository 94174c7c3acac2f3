import { sizes, space } from '../constants/theme';
import { useViewport } from '../context/ViewportContext';

/** Returns the width inside the padding of a card that fills the page's column. */
export function useCardContentWidth() {
  return Math.min(useViewport().width, sizes.contentMaxWidth) - 2 * (space.page + space.lg);
}
