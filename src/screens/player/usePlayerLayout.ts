import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

const MIN_REGULAR_HEIGHT = 720;

interface PlayerLayout {
  isLandscape: boolean;
  /** A short window, which takes a smaller clock and smaller controls. */
  isCompact: boolean;
  /** The width of the single column in portrait. */
  columnWidth: number;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isCompact: height < MIN_REGULAR_HEIGHT,
    columnWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
  };
}
