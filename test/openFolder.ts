import { act, fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { advanceTime, renderApp } from './renderApp';

export interface FolderData {
  /** Exercise ids by menu name. Every item has 30 s and a 10 s rest. */
  menus?: Record<string, string[]>;
  favouriteIds?: string[];
  blockedIds?: string[];
}

const TRANSITION_DURATION_MS = 500;

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function pressTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(TRANSITION_DURATION_MS);
}

export function enterText(label: string, text: string) {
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
  await pressTab('My Folder');
  return {
    ...app,
    listMenuNames: () => app.stores.menu.getState().menus.map((menu) => menu.name),
    listItems: () => app.stores.menu.getState().menus[0]!.items,
  };
}

export async function openMyMenus(data?: FolderData) {
  const app = await openFolder(data);
  await pressTab('My Menus');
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
export function releaseDrag(fromIndex: number, toIndex: number) {
  const getListProps = () => screen.UNSAFE_getAllByType(DraggableFlatList).at(-1)!.props;
  act(() => getListProps().onDragBegin(fromIndex));
  act(() => getListProps().onPlaceholderIndexChange(toIndex));
  act(() => getListProps().onRelease(fromIndex));
  return { finishDropAnimation: () => act(() => getListProps().onDragEnd({ from: fromIndex, to: toIndex })) };
}
