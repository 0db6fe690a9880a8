import { memo, useState, type ReactElement } from 'react';

import { useMenuSummary } from '@/components/menus/useMenuSummary';
import type { Menu, MenuItem } from '@/domain/menu';

import { ItemCard } from './ItemCard';
import { ItemSheet } from './ItemSheet';
import type { ListPosition } from './listPosition';
import { MenuOverview } from './MenuOverview';
import { SortableList } from './SortableList';
import { useMenuActions } from './useMenuActions';

const INITIAL_ROW_COUNT = 6;

interface ItemListProps {
  menu: Menu;
  onAddExercises: () => void;
}

export const ItemList = memo(function ItemList({ menu, onAddExercises }: ItemListProps): ReactElement {
  const summary = useMenuSummary(menu);
  const { moveItem } = useMenuActions();
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const editedItem = menu.items.find(({ id }) => id === editedItemId);

  function getPosition(item: MenuItem): ListPosition {
    const moveTo = (toIndex: number): boolean => moveItem(menu.id, item.id, toIndex);
    return { index: menu.items.indexOf(item), count: menu.items.length, moveTo };
  }

  return (
    <>
      <SortableList
        items={menu.items}
        initialRowCount={INITIAL_ROW_COUNT}
        onMove={(item, toIndex) => moveItem(menu.id, item.id, toIndex)}
        header={<MenuOverview menu={menu} summary={summary} onAddExercises={onAddExercises} />}
        renderRow={(row) => (
          <ItemCard
            row={row}
            position={getPosition(row.item)}
            isLastPlayed={row.item === summary.playableItems.at(-1)}
            onEdit={() => setEditedItemId(row.item.id)}
          />
        )}
      />
      {editedItem && (
        <ItemSheet
          menuId={menu.id}
          item={editedItem}
          position={getPosition(editedItem)}
          onClose={() => setEditedItemId(null)}
        />
      )}
    </>
  );
});
