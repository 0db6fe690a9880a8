import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

import { THUMBNAILS } from '@/catalogue/thumbnails';

interface TrainerImageProps {
  exerciseId: string;
  /** Space between the figure and the parent's edges. */
  inset: number;
}

/** An exercise's transparent thumbnail, fitted into its parent. */
export const TrainerImage = memo(function TrainerImage({ exerciseId, inset }: TrainerImageProps): ReactElement | null {
  const thumbnail = THUMBNAILS[exerciseId];
  if (!thumbnail) return null;
  const { source, isCutAtBottom } = thumbnail;
  return (
    <Image
      source={source}
      recyclingKey={exerciseId}
      accessibilityLabel=""
      contentFit="contain"
      contentPosition={isCutAtBottom ? 'bottom' : 'center'}
      style={{ position: 'absolute', top: inset, left: inset, right: inset, bottom: isCutAtBottom ? 0 : inset }}
    />
  );
});
