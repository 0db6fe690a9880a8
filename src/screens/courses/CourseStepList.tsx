import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeRest } from '@/components/describeRest';
import { PictureRow } from '@/components/PictureRow';
import { BelowFold } from '@/components/ui/BelowFold';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useBlockLabel } from '@/components/useBlockLabel';
import { useCatalogueText } from '@/components/useCatalogueText';
import { findLastPlayedIndex, type PlannedStep } from '@/domain/coursePlan';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/metrics';

/** The rows that fit on a phone's screen below the cover. */
const INITIAL_ROW_COUNT = 4;

function StepRow({ step, isLastPlayed }: { step: PlannedStep; isLastPlayed: boolean }): ReactElement {
  const navigation = useNavigation();
  const translator = useTranslation();
  const { t, format } = translator;
  const { getExerciseText } = useCatalogueText();
  const getBlockLabel = useBlockLabel();
  const hasLargeText = useHasLargeText();
  const { exercise, playedExercise, blockReason, seconds, restSeconds } = step;
  const shownExercise = playedExercise ?? exercise;
  const isSkipped = playedExercise === null;
  const clockText = isSkipped ? `−${format.clock(seconds + restSeconds)}` : format.clock(seconds);
  // The description of a skipped step has its duration already, and the deducted time keeps its warning colour.
  const isClockInDescription = hasLargeText && !isSkipped;

  function describeChange(): string | null {
    if (shownExercise !== exercise) return t('courses.insteadOf', { name: getExerciseText(exercise.id).name });
    return blockReason && getBlockLabel(blockReason);
  }

  function describeTime(): string {
    if (!isSkipped) return describeRest(restSeconds, isLastPlayed, translator);
    const duration = format.duration(seconds);
    return restSeconds > 0 ? t('courses.timeWithRest', { duration, rest: format.duration(restSeconds) }) : duration;
  }

  return (
    <PictureRow
      exerciseId={shownExercise.id}
      title={getExerciseText(shownExercise.id).name}
      description={format.facts([
        isClockInDescription && clockText,
        describeChange(),
        playedExercise?.isUnilateral && t('courses.bothSides'),
        describeTime(),
      ])}
      isSkipped={isSkipped}
      trailing={
        !isClockInDescription && (
          <Text variant="numeralSmall" color={isSkipped ? 'warning' : 'text'}>
            {clockText}
          </Text>
        )
      }
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: shownExercise.id })}
    />
  );
}

export function CourseStepList({ plan }: { plan: readonly PlannedStep[] }): ReactElement {
  const { t } = useTranslation();
  const lastPlayedIndex = findLastPlayedIndex(plan);
  const rows = plan.map((step, index) => <StepRow key={index} step={step} isLastPlayed={index === lastPlayedIndex} />);
  return (
    <Section title={t('courses.stepsTitle')}>
      <View style={styles.list}>
        {rows.slice(0, INITIAL_ROW_COUNT)}
        <BelowFold>{rows.slice(INITIAL_ROW_COUNT)}</BelowFold>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // A row's padding lies outside the page padding, so its picture aligns with the text above.
  list: { margin: -SPACING.sm, marginTop: -SPACING.xs },
});
