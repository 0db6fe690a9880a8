import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { ResultList, type ResultListHandle, type ResultListProps } from './ResultList';
import { useColumnCount } from './useColumnCount';

/** One entry for each column. The last row may end in empty cells. */
type GridRow<Item> = readonly (Item | undefined)[];

export type CardGridHandle<Item> = ResultListHandle<GridRow<Item>>;

interface CardGridProps<Item> extends Omit<ResultListProps<GridRow<Item>>, 'data' | 'renderItem' | 'initialRowCount'> {
  items: readonly Item[];
  /** The card must have `flex: 1`. */
  renderCard: (item: Item) => ReactElement;
}

const INITIAL_ROW_COUNT = 3;

/** FlashList's own `numColumns` overlaps rows when new data changes which card of a row is the tallest. */
function splitIntoRows<Item>(items: readonly Item[], columnCount: number): GridRow<Item>[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) => items[rowIndex * columnCount + columnIndex]),
  );
}

/** A virtualized grid with the page padding. Its header is inside that padding. */
export function CardGrid<Item>({ items, renderCard, ...listProps }: CardGridProps<Item>): ReactElement {
  const columnCount = useColumnCount();
  const rows = useMemo(() => splitIntoRows(items, columnCount), [items, columnCount]);
  return (
    <ResultList
      data={rows}
      initialRowCount={INITIAL_ROW_COUNT}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item, columnIndex) => (
            <Fragment key={columnIndex}>
              {item === undefined ? <View style={styles.emptyCell} /> : renderCard(item)}
            </Fragment>
          ))}
        </View>
      )}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md / 2 },
  emptyCell: { flex: 1 },
});
