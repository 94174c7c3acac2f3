import { useMemo } from 'react';

import { maxFontScales, sizes, space } from '../constants/theme';
import { useViewport } from '../context/ViewportContext';

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 112;
const PHOTO_TILE_HEIGHT = 138;
const PLAIN_TILE_HEIGHT = 104;
// The badge, two name lines and the price at font scale 1.
const TILE_TEXT_HEIGHT = 72;

/**
 * Returns `{ columnCount, tileWidth, tileHeight, gridWidth }`, shared by POS and Setup so that a tile has the same
 * position in both. `gridWidth` includes the page padding and, on a tablet, excludes the side cart.
 */
export function useTileLayout(hasPhotos) {
  const { width, fontScale, isTablet } = useViewport();

  return useMemo(() => {
    const gridWidth = isTablet ? width - sizes.sideCartWidth : width;
    const columnsWidth = gridWidth - 2 * space.page + space.tileGap;
    const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(columnsWidth / MIN_COLUMN_WIDTH));
    const textScale = Math.min(Math.max(fontScale, 1), maxFontScales.fixed);
    return {
      gridWidth,
      columnCount,
      tileWidth: columnsWidth / columnCount - space.tileGap,
      tileHeight: (hasPhotos ? PHOTO_TILE_HEIGHT : PLAIN_TILE_HEIGHT) + Math.round(TILE_TEXT_HEIGHT * (textScale - 1)),
    };
  }, [width, fontScale, isTablet, hasPhotos]);
}
