import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@/domain/exercise';
import { SPACING } from '@/theme/metrics';

import { ExerciseCard } from './ExerciseCard';
import { useColumnCount } from './ui/useColumnCount';

/** One entry for each column. The last row may end in empty cells. */
type GridRow = readonly (Exercise | undefined)[];

export type ExerciseGridHandle = FlashListRef<GridRow>;

interface ExerciseGridProps {
  exercises: readonly Exercise[];
  /** Scrolls with the cards, inside the page padding. */
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<ExerciseGridHandle>;
}

/** Every mounted card re-renders on a keystroke, so only about one row beyond the screen is mounted. */
const DRAW_DISTANCE = 140;
/** By default the list follows its first visible row, which would scroll new results away from the top. */
const POSITION_TRACKING = { disabled: true };

/** FlashList's own `numColumns` overlaps rows when new data changes which card of a row is the tallest. */
function splitIntoRows(exercises: readonly Exercise[], columnCount: number): GridRow[] {
  return Array.from({ length: Math.ceil(exercises.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) => exercises[rowIndex * columnCount + columnIndex]),
  );
}

function renderRow({ item: row }: ListRenderItemInfo<GridRow>): ReactElement {
  return (
    <View style={styles.row}>
      {row.map((exercise, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {exercise && <ExerciseCard exercise={exercise} />}
        </View>
      ))}
    </View>
  );
}

export function ExerciseGrid({ exercises, header, emptyState, ref }: ExerciseGridProps): ReactElement {
  const columnCount = useColumnCount();
  const rows = useMemo(() => splitIntoRows(exercises, columnCount), [exercises, columnCount]);
  return (
    <FlashList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={POSITION_TRACKING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md / 2 },
  cell: { flex: 1 },
});
