import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { useColumnCount } from './useColumnCount';

/** One entry for each column. The last row may end in empty cells. */
type GridRow<Item> = readonly (Item | undefined)[];

export type CardGridHandle<Item> = FlashListRef<GridRow<Item>>;

interface CardGridProps<Item> extends Omit<FlashListProps<GridRow<Item>>, 'data' | 'renderItem' | 'onScroll'> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  ref?: Ref<CardGridHandle<Item>>;
}

/**
 * Every mounted card re-renders when `items` changes, which happens at the top of the list. The rows beyond the screen
 * are therefore mounted only once it scrolls, and released on its return.
 */
const DRAW_DISTANCE = { atTop: 20, scrolled: 250 };
const MAX_SPARE_ROW_COUNT = 1;
/** By default the list follows its first visible row, which would scroll new items away from the top. */
const POSITION_TRACKING = { disabled: true };

/** FlashList's own `numColumns` overlaps rows when new data changes which card of a row is the tallest. */
function splitIntoRows<Item>(items: readonly Item[], columnCount: number): GridRow<Item>[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) => items[rowIndex * columnCount + columnIndex]),
  );
}

/** A virtualized grid with the page padding. Its header is inside that padding. */
export function CardGrid<Item>({ items, renderCard, ...listProps }: CardGridProps<Item>): ReactElement {
  const columnCount = useColumnCount();
  const [isScrolled, setIsScrolled] = useState(false);
  const rows = useMemo(() => splitIntoRows(items, columnCount), [items, columnCount]);
  return (
    <FlashList
      data={rows}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {item !== undefined && renderCard(item)}
            </View>
          ))}
        </View>
      )}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      maintainVisibleContentPosition={POSITION_TRACKING}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md / 2 },
  cell: { flex: 1 },
});
