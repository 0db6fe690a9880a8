import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { advanceTime, renderApp } from './renderApp';

export interface FolderData {
  /** Exercise ids by menu name. Every item has 30 s and a 10 s rest. */
  menus?: Record<string, string[]>;
  favouriteIds?: string[];
  blockedIds?: string[];
}

const SETTLE_MS = 500;

export async function press(name: string | RegExp, role: 'button' | 'tab' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_MS);
}

export function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openFolder({ menus = {}, favouriteIds = [], blockedIds = [] }: FolderData = {}) {
  const app = await renderApp({
    prepare: ({ menu, preference }) => {
      for (const [name, exerciseIds] of Object.entries(menus)) {
        const steps = exerciseIds.map((exerciseId) => ({ exerciseId, seconds: 30, restSeconds: 10 }));
        menu.getState().createMenu(name, steps);
      }
      for (const exerciseId of favouriteIds) preference.getState().setFavourite(exerciseId, true);
      for (const exerciseId of blockedIds) preference.getState().setBlocked(exerciseId, true);
    },
  });
  await press('My Folder', 'tab');
  return {
    ...app,
    listMenuNames: () => app.stores.menu.getState().menus.map((menu) => menu.name),
    listItems: () => app.stores.menu.getState().menus[0]!.items,
  };
}

export async function openMyMenus(data?: FolderData) {
  const app = await openFolder(data);
  await press('My Menus', 'tab');
  return app;
}

/** The names of the sortable rows on screen, from the top. */
export function listRowNames() {
  return screen.getAllByLabelText(/^Reorder /).map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
}

export function runMoveAction(name: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Sends the visible list the events of a drag, up to the moment at which the finger lifts. */
export function releaseDrag(from: number, to: number) {
  const getListProps = () => screen.UNSAFE_getAllByType(DraggableFlatList).at(-1)!.props;
  act(() => getListProps().onDragBegin(from));
  act(() => getListProps().onPlaceholderIndexChange(to));
  act(() => getListProps().onRelease(from));
  return { finishDropAnimation: () => act(() => getListProps().onDragEnd({ from, to })) };
}
