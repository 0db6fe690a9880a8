import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { Keyboard } from 'react-native';

export type ResultListHandle<Item> = FlashListRef<Item>;

export interface ResultListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  /** The rows that fill the first screen. They are mounted together instead of two at a time. */
  initialRowCount: number;
  ref?: Ref<ResultListHandle<Item>>;
}

/**
 * Every mounted row re-renders when `data` changes, which happens at the top of the list. The list therefore draws
 * ahead only once it scrolls, and releases those rows on its return.
 */
const DRAW_DISTANCE = { atTop: 0, scrolled: 250 };
const MAX_RECYCLE_POOL_SIZE = 1;
/** By default the list follows its first visible row, which would scroll new items away from the top. */
const POSITION_TRACKING = { disabled: true };

/** A recycling list for data that a keystroke or a filter replaces. */
export function ResultList<Item>({ initialRowCount, ...props }: ResultListProps<Item>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      overrideProps={{ initialDrawBatchSize: initialRowCount }}
      maxItemsInRecyclePool={MAX_RECYCLE_POOL_SIZE}
      maintainVisibleContentPosition={POSITION_TRACKING}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      {...props}
    />
  );
}
