import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/theme/metrics';

const MIN_COLUMN_WIDTH = 140;
const PREFERRED_COLUMN_WIDTH = 200;

/** Columns of a card grid: two on a phone, more on a wide window, and fewer with large text. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const unscaledWidth = (width - 2 * SPACING.lg) / Math.max(1, fontScale);
  if (unscaledWidth < 2 * MIN_COLUMN_WIDTH) return 1;
  return Math.max(2, Math.floor(unscaledWidth / PREFERRED_COLUMN_WIDTH));
}
