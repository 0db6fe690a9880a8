import type { ReactElement } from 'react';

import { PICTURE_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { TrainerPicture } from './TrainerPicture';

interface PictureTileProps {
  exerciseId: string;
  size?: number;
  tint?: string;
  isDimmed?: boolean;
}

const INSET_RATIO = 0.06;
const DIMMED_OPACITY = 0.45;

/** The square thumbnail at the start of a row. */
export function PictureTile({ exerciseId, size = 52, tint, isDimmed }: PictureTileProps): ReactElement {
  return (
    <TrainerPicture
      exerciseId={exerciseId}
      inset={size * INSET_RATIO}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.tile,
        backgroundColor: tint ?? PICTURE_COLORS.background,
        opacity: isDimmed ? DIMMED_OPACITY : 1,
      }}
    />
  );
}
