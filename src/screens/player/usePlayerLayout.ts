import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

interface PlayerLayout {
  isLandscape: boolean;
  /** A short window, which takes a smaller clock and smaller controls. */
  isCompact: boolean;
  /** Where the ring of a rest or countdown is. Above the video it would leave a short window too little for the trainer. */
  ringPosition: 'aboveVideo' | 'besideTitles' | 'besideDetails';
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const portraitRingPosition = isCompact ? 'besideTitles' : 'aboveVideo';
  return { isLandscape, isCompact, ringPosition: isLandscape ? 'besideDetails' : portraitRingPosition };
}
