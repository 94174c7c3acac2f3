import { useMemo } from 'react';

import { sizes, space } from '../constants/theme';
import { useViewport } from '../context/ViewportContext';
import { useSheetContentWidth } from './useSheetContentWidth';

const MIN_REGULAR_HEIGHT = 700;
const KEYPAD_ROW_COUNT = 4;

const REGULAR_METRICS = {
  totalVariant: 'display',
  amountVariant: 'figure',
  sectionGap: space.md,
  amountBoxHeight: 76,
  keyHeight: 50,
  keyGap: space.xs + 2,
};
// Fits the whole keypad and Confirm on a 320 × 568 screen.
const COMPACT_METRICS = {
  totalVariant: 'figure',
  amountVariant: 'title',
  sectionGap: space.xs + 2,
  amountBoxHeight: 54,
  keyHeight: sizes.touchTarget,
  keyGap: space.xs,
};

/**
 * Returns the sizes of the checkout and discount sheets. `panelHeight` is the height of the cash panel, which the
 * other methods' panels also take so that the method control stays under the thumb.
 */
export function useCheckoutLayout() {
  const metrics = useViewport().height < MIN_REGULAR_HEIGHT ? COMPACT_METRICS : REGULAR_METRICS;
  const contentWidth = useSheetContentWidth();
  const keypadHeight = KEYPAD_ROW_COUNT * (metrics.keyHeight + metrics.keyGap) - metrics.keyGap;
  const panelHeight = metrics.amountBoxHeight + sizes.touchTarget + keypadHeight + 2 * metrics.sectionGap;
  return useMemo(() => ({ ...metrics, contentWidth, panelHeight }), [metrics, contentWidth, panelHeight]);
}
