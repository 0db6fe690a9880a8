/** Where a menu or an item is in its list, and how to move it. */
export interface ListPosition {
  index: number;
  count: number;
  moveTo: (toIndex: number) => void;
}

interface MoveAction {
  name: 'moveUp' | 'moveDown';
  isEnabled: boolean;
  run: () => void;
}

export function listMoveActions({ index, count, moveTo }: ListPosition): MoveAction[] {
  return [
    { name: 'moveUp', isEnabled: index > 0, run: () => moveTo(index - 1) },
    { name: 'moveDown', isEnabled: index < count - 1, run: () => moveTo(index + 1) },
  ];
}
