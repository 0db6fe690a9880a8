import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from '@/components/ui/useHasLargeText';

const MIN_REGULAR_HEIGHT = 720;

interface PlayerLayout {
  isLandscape: boolean;
  /** A short window, which takes a smaller clock and smaller controls. */
  isCompact: boolean;
  /** Long cautions would scroll the step's actions out of view, so the actions come before them. */
  areActionsFirst: boolean;
  /** Where the ring of a rest or countdown is. Above the video it would leave a short window too little for the trainer. */
  ringPosition: 'aboveVideo' | 'besideTitles' | 'besideDetails';
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const portraitRingPosition = isCompact ? 'besideTitles' : 'aboveVideo';
  const areActionsFirst = useHasLargeText() || isCompact || isLandscape;
  return {
    isLandscape,
    isCompact,
    areActionsFirst,
    ringPosition: isLandscape ? 'besideDetails' : portraitRingPosition,
  };
}
