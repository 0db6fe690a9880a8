import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

interface PlayerLayout {
  isLandscape: boolean;
  /** A short window, which takes a smaller clock and smaller controls. */
  isCompact: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: height < MIN_REGULAR_HEIGHT };
}
