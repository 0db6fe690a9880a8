import { useWindowDimensions } from 'react-native';

import { useHasLargeText } from '@/components/ui/useHasLargeText';

const MIN_REGULAR_HEIGHT = 720;
/** In a narrower window, a regular ring leaves too little width for a long word in the titles beside it. */
const MIN_WIDTH_WITH_REGULAR_RING = 380;

interface PlayerLayout {
  isLandscape: boolean;
  /** A short window, which takes a smaller clock and smaller controls. */
  isCompact: boolean;
  /** Long cautions would scroll the step's actions out of view, so the actions come before them. */
  areActionsFirst: boolean;
  /**
   * Where the ring of a rest or countdown is. Above the video it would leave too little height for the trainer in a
   * short window, and for the cautions with large text.
   */
  ringPosition: 'aboveVideo' | 'besideTitles' | 'besideDetails';
  isRingCompact: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const hasLargeText = useHasLargeText();
  const portraitRingPosition = isCompact || hasLargeText ? 'besideTitles' : 'aboveVideo';
  const areActionsFirst = hasLargeText || isCompact || isLandscape;
  return {
    isLandscape,
    isCompact,
    areActionsFirst,
    ringPosition: isLandscape ? 'besideDetails' : portraitRingPosition,
    isRingCompact: isCompact || (hasLargeText && width < MIN_WIDTH_WITH_REGULAR_RING),
  };
}
