import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PICTURE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { TrainerImage } from './TrainerImage';

interface CardPictureProps {
  exerciseId: string;
  tint?: string;
  isDimmed?: boolean;
}

/**
 * The picture area of a grid card. The thumbnail follows the card's text in an interruptible render, so typing does not
 * wait for images. A recycled card hides its previous thumbnail until then.
 */
export function CardPicture({ exerciseId, tint, isDimmed }: CardPictureProps): ReactElement {
  const imageExerciseId = useDeferredValue<string | null>(exerciseId, null);
  return (
    <View aria-hidden style={[styles.area, tint !== undefined && { backgroundColor: tint }]}>
      <View style={[styles.figure, isDimmed && styles.dimmed, imageExerciseId !== exerciseId && styles.hidden]}>
        {imageExerciseId !== null && <TrainerImage exerciseId={imageExerciseId} inset={SPACING.sm} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The top padding keeps the trainer's head clear of the badges and the heart.
  area: { height: 152, paddingTop: SPACING.xxl, backgroundColor: PICTURE_COLORS.background },
  figure: { flex: 1 },
  dimmed: { opacity: 0.4 },
  hidden: { opacity: 0 },
});
