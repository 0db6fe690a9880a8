import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PICTURE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { TrainerImage } from './TrainerImage';
import { DeferredContent } from './ui/DeferredContent';

interface CardPictureProps {
  exerciseId: string;
  tint?: string;
  isDimmed?: boolean;
}

/** The picture area of a grid card. */
export function CardPicture({ exerciseId, tint, isDimmed }: CardPictureProps): ReactElement {
  return (
    <View aria-hidden style={[styles.area, tint !== undefined && { backgroundColor: tint }]}>
      <DeferredContent
        itemId={exerciseId}
        renderContent={(id) => <TrainerImage exerciseId={id} inset={SPACING.sm} />}
        style={[styles.figure, isDimmed && styles.dimmed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The top padding keeps the trainer's head clear of the badges and the heart.
  area: { height: 152, paddingTop: SPACING.xxl, backgroundColor: PICTURE_COLORS.background },
  figure: { flex: 1 },
  dimmed: { opacity: 0.4 },
});
