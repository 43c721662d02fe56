import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** The width inside the margins of `layout.content`. */
    contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg,
    windowHeight: height,
    isCompact: height < sizes.compactHeight,
    /** Little room for text: a small phone, or a large font. */
    isNarrow: width / fontScale < sizes.narrowWidth,
    isWide: width >= sizes.maxContentWidth,
    fontScale,
  };
}

/** Divides the content width into columns of at least `minTileWidth`, scaled with the text. */
export function useGridLayout(minTileWidth: number, gap: number) {
  const { contentWidth, isWide, fontScale } = useWindowLayout();
  const scaledWidth = minTileWidth * Math.max(fontScale, isWide ? 1.5 : 1);
  const columnCount = Math.max(2, Math.floor((contentWidth + gap) / (scaledWidth + gap)));
  const tileWidth = Math.floor((contentWidth - gap * (columnCount - 1)) / columnCount);
  return { columnCount, tileWidth };
}
