import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TrainerPicture } from '@/components/TrainerPicture';
import { Text } from '@/components/ui/Text';
import { useCatalogueText } from '@/components/useCatalogueText';
import type { Exercise } from '@/domain/exercise';
import { useTranslation } from '@/i18n/useTranslation';
import { PICTURE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

/** From this height the steps fit above the picture, in a size that is legible from the mat. */
const MIN_STACKED_HEIGHT = 340;

interface TextGuideProps {
  exercise: Exercise;
  isMirrored: boolean;
}

/** Takes the place of a video that does not exist or is not downloaded. */
export function TextGuide({ exercise, isMirrored }: TextGuideProps): ReactElement {
  const { t } = useTranslation();
  const { steps } = useCatalogueText().getExerciseText(exercise.id);
  const [isStacked, setIsStacked] = useState(false);
  const textStyle = isStacked ? styles.largeText : styles.text;
  return (
    <View
      style={[styles.guide, isStacked && styles.stackedGuide]}
      onLayout={(event) => setIsStacked(event.nativeEvent.layout.height >= MIN_STACKED_HEIGHT)}
    >
      <TrainerPicture
        exerciseId={exercise.id}
        inset={SPACING.sm}
        style={[isStacked ? styles.stackedPicture : styles.picture, isMirrored && styles.mirrored]}
      />
      <ScrollView
        persistentScrollbar
        tabIndex={0}
        role="group"
        aria-label={t('common.steps')}
        style={isStacked ? styles.stackedScrollView : styles.scrollView}
        contentContainerStyle={[styles.steps, isStacked && styles.stackedSteps]}
      >
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Text variant="label" color="onPictureSecondary" style={[textStyle, styles.number]}>
              {index + 1}
            </Text>
            <Text color="onPicture" style={[textStyle, styles.instruction]}>
              {step}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, flexDirection: 'row', backgroundColor: PICTURE_COLORS.background },
  picture: { width: '34%' },
  stackedGuide: { flexDirection: 'column-reverse' },
  stackedPicture: { flex: 1, minHeight: 110 },
  stackedScrollView: { flexGrow: 0, flexShrink: 1 },
  stackedSteps: { paddingLeft: SPACING.lg, paddingBottom: 0, gap: SPACING.xs },
  mirrored: { transform: [{ scaleX: -1 }] },
  scrollView: { flex: 1 },
  steps: { flexGrow: 1, justifyContent: 'center', gap: 6, padding: SPACING.md, paddingLeft: 0 },
  step: { flexDirection: 'row', gap: SPACING.sm },
  text: { fontSize: 14, lineHeight: 19 },
  largeText: { fontSize: 16, lineHeight: 22 },
  number: { minWidth: 11, fontVariant: ['tabular-nums'] },
  instruction: { flex: 1 },
});
