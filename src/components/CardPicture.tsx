import { memo, type ReactElement } from 'react';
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

const Background = memo(function Background({ color }: { color: string }): ReactElement {
  return <View style={{ height: HEIGHT, backgroundColor: color }} />;
});

/** The picture at the top of a grid card. */
export function CardPicture({
  exerciseId,
  tint = PICTURE_COLORS.background,
  isDimmed,
}: CardPictureProps): ReactElement {
  return (
    <>
      <Background color={tint} />
      <DeferredContent
        itemId={exerciseId}
        renderContent={(id) => <TrainerImage exerciseId={id} inset={SPACING.sm} />}
        style={[styles.figure, isDimmed && styles.dimmed]}
      />
    </>
  );
}

const HEIGHT = 152;
/** Keeps the trainer's head clear of the badges and the heart. */
const TOP_MARGIN = SPACING.xxl;

const styles = StyleSheet.create({
  figure: { position: 'absolute', top: TOP_MARGIN, left: 0, right: 0, height: HEIGHT - TOP_MARGIN },
  dimmed: { opacity: 0.4 },
});
