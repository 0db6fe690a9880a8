import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/domain/exercise';
import { SPACING } from '@/theme/metrics';

import { ExerciseCard } from './ExerciseCard';
import { useColumnCount } from './ui/useColumnCount';

export type ExerciseGridHandle = FlashListRef<Exercise>;

interface ExerciseGridProps {
  exercises: readonly Exercise[];
  /** Scrolls with the cards, inside the page padding. */
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<ExerciseGridHandle>;
}

/** Half of the gap between two cards. */
const CELL_PADDING = 6;
/** Every mounted card re-renders on a keystroke, so only about one row beyond the screen is mounted. */
const DRAW_DISTANCE = 140;
/** By default the list follows its first visible card, which would scroll new results away from the top. */
const POSITION_TRACKING = { disabled: true };

function renderCard({ item }: ListRenderItemInfo<Exercise>): ReactElement {
  return (
    <View style={styles.cell}>
      <ExerciseCard exercise={item} />
    </View>
  );
}

function getExerciseId(exercise: Exercise): string {
  return exercise.id;
}

export function ExerciseGrid({ exercises, header, emptyState, ref }: ExerciseGridProps): ReactElement {
  const columnCount = useColumnCount();
  return (
    <FlashList
      ref={ref}
      data={exercises}
      renderItem={renderCard}
      keyExtractor={getExerciseId}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={POSITION_TRACKING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom: SPACING.lg },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
