import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CONTENT_COLUMN_STYLE, SPACING } from '@/theme/metrics';

import { useDragTimeout } from './useDragTimeout';

export interface SortableRow<Item> {
  item: Item;
  isDragged: boolean;
  startDrag: () => void;
  /** Called when the handle's responder is released or terminated. */
  endTouch: () => void;
}

interface SortableListProps<Item> {
  items: readonly Item[];
  header: ReactElement;
  /** The rows that fill the first screen. */
  initialRowCount: number;
  /** The row must have its drag handle at the right edge. */
  renderRow: (row: SortableRow<Item>) => ReactElement;
  /** Returns whether the new order was stored. */
  onMove: (item: Item, toIndex: number) => boolean;
}

const ACTIVATION_DISTANCE = 5;
/** Limits the pan gesture to the column of handles, so that it does not compete with scrolling elsewhere. */
const HANDLE_COLUMN = { right: 0, width: 80 };

export function SortableList<Item extends { id: string }>(props: SortableListProps<Item>): ReactElement {
  const { items, header, initialRowCount, renderRow, onMove } = props;
  // The library aborts its drop animation when `data` changes, so it keeps the old order until the drag ends.
  const [itemsAtDragStart, setItemsAtDragStart] = useState<readonly Item[] | null>(null);
  // New keys reset the library's drag state and its displaced rows. Remounting the list would lose the scroll offset.
  const [resetCount, setResetCount] = useState(0);
  const shownItems = itemsAtDragStart ?? items;
  const rows = useMemo(
    () => shownItems.map((item) => ({ item, key: `${item.id}:${resetCount}` })),
    [shownItems, resetCount],
  );
  const dropIndexRef = useRef(0);

  const cancelDrag = useCallback(() => {
    setItemsAtDragStart(null);
    setResetCount((count) => count + 1);
  }, []);
  const { trackPanGesture, beginDrag, releaseDrag, endTouch } = useDragTimeout(cancelDrag);

  // With a stable callback, the start of a drag renders only the dragged row.
  const renderCell = useCallback(
    ({ item: { item }, drag, isActive }: RenderItemParams<{ item: Item }>) => (
      <View style={styles.cell}>{renderRow({ item, isDragged: isActive, startDrag: drag, endTouch })}</View>
    ),
    [renderRow, endTouch],
  );

  function storeMove(fromIndex: number, toIndex: number): void {
    const item = itemsAtDragStart?.[fromIndex];
    if (!item || items[toIndex]?.id === item.id || onMove(item, toIndex)) return;
    cancelDrag();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggableFlatList
        data={rows}
        keyExtractor={(row) => row.key}
        activationDistance={ACTIVATION_DISTANCE}
        dragHitSlop={HANDLE_COLUMN}
        initialNumToRender={initialRowCount}
        maxToRenderPerBatch={initialRowCount}
        windowSize={5}
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={renderCell}
        onAnimValInit={trackPanGesture}
        onDragBegin={(index) => {
          dropIndexRef.current = index;
          beginDrag();
          setItemsAtDragStart(items);
        }}
        onPlaceholderIndexChange={(index) => {
          dropIndexRef.current = index;
        }}
        // `onDragEnd` follows the drop animation, which is too late for a Play pressed right after the drop.
        onRelease={(index) => {
          releaseDrag();
          storeMove(index, dropIndexRef.current);
        }}
        onDragEnd={({ from, to }) => {
          storeMove(from, to);
          setItemsAtDragStart(null);
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, ...CONTENT_COLUMN_STYLE },
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  // The library measures cells to place a dragged row, so the gap is padding inside them.
  cell: { paddingTop: SPACING.sm },
});
