import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findExercise } from '@/catalogue/exercises';
import { PictureRow } from '@/components/PictureRow';
import { Text } from '@/components/ui/Text';
import { useBlockLabel } from '@/components/useBlockLabel';
import { getBlockReason } from '@/domain/blocking';
import type { MenuItem } from '@/domain/menu';
import { useTranslation } from '@/i18n/useTranslation';
import { useBlockRules } from '@/stores/hooks';
import { SPACING } from '@/theme/metrics';

import { DragHandle } from './DragHandle';
import type { ListPosition } from './listPosition';
import { SortableCard } from './SortableCard';
import type { SortableRow } from './SortableList';
import { useItemName } from './useItemName';

interface ItemCardProps {
  row: SortableRow<MenuItem>;
  position: ListPosition;
  /** The rest after the last played item is not part of a run. */
  isLastPlayed: boolean;
  onEdit: () => void;
}

/** Above this font scale the time moves below the name, which needs the row's width. */
const LARGE_FONT_SCALE = 1.3;

export function ItemCard({ row, position, isLastPlayed, onEdit }: ItemCardProps): ReactElement {
  const { exerciseId, seconds, restSeconds } = row.item;
  const { t, format } = useTranslation();
  const getBlockLabel = useBlockLabel();
  const rules = useBlockRules();
  const hasLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const name = useItemName(row.item);
  const exercise = findExercise(exerciseId);
  const blockReason = exercise ? getBlockReason(exercise, rules) : null;
  const isSkipped = !exercise || blockReason !== null;

  function describeRest(): string {
    if (isLastPlayed) return t('courses.lastStep');
    return restSeconds > 0 ? t('courses.thenRest', { duration: format.duration(restSeconds) }) : t('courses.noRest');
  }

  const facts = isSkipped
    ? [blockReason && getBlockLabel(blockReason), t('folder.skipped')]
    : [hasLargeText && format.clock(seconds), exercise.isUnilateral && t('courses.bothSides'), describeRest()];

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
