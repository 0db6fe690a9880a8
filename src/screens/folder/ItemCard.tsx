import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findExercise } from '@/catalogue/exercises';
import { describeRest } from '@/components/describeRest';
import { PictureRow } from '@/components/PictureRow';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useBlockLabel } from '@/components/useBlockLabel';
import { useExerciseName } from '@/components/useExerciseName';
import { getBlockReason } from '@/domain/blocking';
import type { MenuItem } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { DragHandle } from './DragHandle';
import type { ListPosition } from './listPosition';
import { SortableCard } from './SortableCard';
import type { SortableRow } from './SortableList';

interface ItemCardProps {
  row: SortableRow<MenuItem>;
  position: ListPosition;
  isLastPlayed: boolean;
  onEdit: () => void;
}

export function ItemCard({ row, position, isLastPlayed, onEdit }: ItemCardProps): ReactElement {
  const { exerciseId, seconds, restSeconds } = row.item;
  const translator = useTranslation();
  const { t, format } = translator;
  const getBlockLabel = useBlockLabel();
  const rules = useBlockRules();
  const hasLargeText = useHasLargeText();
  const getExerciseName = useExerciseName();
  const name = getExerciseName(exerciseId);
  const exercise = findExercise(exerciseId);
  const blockReason = exercise ? getBlockReason(exercise, rules) : null;
  const isSkipped = !exercise || blockReason !== null;

  const facts = isSkipped
    ? [blockReason && getBlockLabel(blockReason), t('folder.skipped')]
    : [
        hasLargeText && format.clock(seconds),
        exercise.isUnilateral && t('courses.bothSides'),
        describeRest(restSeconds, isLastPlayed, translator),
      ];

  return (
    <SortableCard isDragged={row.isDragged}>
      <View style={styles.row}>
        <PictureRow
          exerciseId={exerciseId}
          title={name}
          description={format.facts(facts)}
          isSkipped={isSkipped}
          trailing={!isSkipped && !hasLargeText && <Text variant="numeralSmall">{format.clock(seconds)}</Text>}
          onPress={onEdit}
          style={styles.exercise}
        />
        <DragHandle
          name={name}
          position={position}
          color="textSecondary"
          onDragStart={row.startDrag}
          onTouchEnd={row.endTouch}
          onActivate={onEdit}
        />
      </View>
    </SortableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The handle's own padding separates it from the time.
  exercise: { flex: 1, marginRight: -SPACING.sm },
});
