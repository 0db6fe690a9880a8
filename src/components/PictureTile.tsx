import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { THUMBNAILS } from '@/catalogue/thumbnails';
import { PICTURE_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { TrainerImage } from './TrainerImage';
import { DeferredContent } from './ui/DeferredContent';
import { Icon } from './ui/Icon';

interface PictureTileProps {
  exerciseId: string;
  size?: number;
  tint?: string;
  isDimmed?: boolean;
}

const INSET_RATIO = 0.06;

/** The square thumbnail at the start of a row. */
export function PictureTile({
  exerciseId,
  size = 52,
  tint = PICTURE_COLORS.background,
  isDimmed,
}: PictureTileProps): ReactElement {
  const tileStyle = [styles.tile, { width: size, height: size, backgroundColor: tint }, isDimmed && styles.dimmed];
  if (THUMBNAILS[exerciseId]) {
    return (
      <View aria-hidden style={tileStyle}>
        <DeferredContent
          itemId={exerciseId}
          renderContent={(id) => <TrainerImage exerciseId={id} inset={size * INSET_RATIO} />}
          style={styles.figure}
        />
      </View>
    );
  }
  // Stored data can name an exercise that the catalogue does not have.
  return (
    <View style={[tileStyle, styles.centred]}>
      <Icon name="info" color="onPictureSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: RADIUS.tile },
  figure: { flex: 1 },
  dimmed: { opacity: 0.45 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
