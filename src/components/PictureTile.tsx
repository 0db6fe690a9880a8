import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { THUMBNAILS } from '@/catalogue/thumbnails';
import { PICTURE_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { TrainerPicture } from './TrainerPicture';
import { Icon } from './ui/Icon';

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
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: RADIUS.tile,
    backgroundColor: tint ?? PICTURE_COLORS.background,
    opacity: isDimmed ? DIMMED_OPACITY : 1,
  };
  if (THUMBNAILS[exerciseId])
    return <TrainerPicture exerciseId={exerciseId} inset={size * INSET_RATIO} style={tileStyle} />;
  // Stored data can name an exercise that the catalogue does not have.
  return (
    <View style={[tileStyle, styles.centred]}>
      <Icon name="info" color="onPictureSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
