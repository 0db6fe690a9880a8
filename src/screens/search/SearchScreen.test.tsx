import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { TextInput } from 'react-native';

import { EXERCISES } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';
import { THUMBNAILS } from '@/catalogue/thumbnails';
import { Card } from '@/components/ui/Card';
import type { AppStores } from '@/stores/createAppStores';

import { createFakeNetworkMonitor } from '../../../dev/fakeNetworkMonitor';
import { createTestServices } from '../../../test/createTestServices';
import { enterQuery, getExerciseName, openSearch } from '../../../test/searchActions';

const NO_MATCH = 'No exercises match. Clear a filter?';
const ALL_EXERCISES = `${EXERCISES.length} exercises`;
const EASY_EXERCISES = EXERCISES.filter(({ difficulty }) => difficulty === 1);
const WALL_PUSH_UP = getExerciseName('wall-push-up');

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getOption = (name: string) => screen.getByRole('checkbox', { name });
const blockWallPushUp = (stores: AppStores) => stores.preference.getState().setBlocked('wall-push-up', true);

async function openSearchWithoutMatch() {
  const app = await openSearch();
  act(() => app.stores.search.getState().replaceFilters({ difficulties: [3] }));
  await enterQuery('zzzz');
  return app;
}

test('acceptance 1: offline, Lower back and Easy show results with thumbnails and no network error', async () => {
  const services = await createTestServices({ networkMonitor: createFakeNetworkMonitor('offline') });
  const { user } = await openSearch({ services });
  const expected = EASY_EXERCISES.filter(({ bodyAreaIds }) => bodyAreaIds.includes('lower-back'));

  await user.press(getButton('Body area'));
  await user.press(getOption('Lower back'));
  await user.press(getOption('Easy'));
  await user.press(getButton(`Show ${expected.length} exercises`));

  const firstId = expected[0]!.id;
  const firstCard = getButton(new RegExp(`^${getExerciseName(firstId)} ·`));
  expect(screen.getByText(`${expected.length} exercises`)).toBeOnTheScreen();
  expect(firstCard.findByType(Image).props.source).toBe(THUMBNAILS[firstId]!.source);
  expect(screen.queryByText(/connect|network/i)).toBeNull();
});

test('acceptance 4: a blocked exercise is found only with Show blocked, and is marked', async () => {
  const { user } = await openSearch({ prepare: blockWallPushUp });

  await enterQuery(WALL_PUSH_UP);
  expect(screen.queryByText(WALL_PUSH_UP)).toBeNull();

  await user.press(screen.getByRole('switch', { name: 'Show blocked' }));
  expect(screen.getByText(WALL_PUSH_UP)).toBeOnTheScreen();
  expect(screen.getByText('Blocked')).toBeOnTheScreen();
});

test('the empty state says when only blocked exercises match', async () => {
  await openSearch({ prepare: blockWallPushUp });
  await enterQuery(WALL_PUSH_UP);
  expect(screen.getByText('Only blocked exercises match')).toBeOnTheScreen();
});

test('"Show anyway" lists the blocked matches', async () => {
  const { user } = await openSearch({ prepare: blockWallPushUp });
  await enterQuery(WALL_PUSH_UP);
  await user.press(getButton('Show anyway'));
  expect(screen.getByText(WALL_PUSH_UP)).toBeOnTheScreen();
});

test('unblocking restores the result', async () => {
  const { stores } = await openSearch({ prepare: blockWallPushUp });
  await enterQuery(WALL_PUSH_UP);
  act(() => stores.preference.getState().setBlocked('wall-push-up', false));
  expect(screen.getByText(WALL_PUSH_UP)).toBeOnTheScreen();
});

test('an avoided exercise is marked with its movement', async () => {
  const { user } = await openSearch({
    prepare: (stores) => stores.settings.getState().setMovementAvoided('wrist-weight', true),
  });
  await enterQuery(WALL_PUSH_UP);
  await user.press(screen.getByRole('switch', { name: 'Show blocked' }));
  expect(screen.getByText('Avoided: Weight on the wrists')).toBeOnTheScreen();
});

test('a search without a match shows the no-match state', async () => {
  await openSearchWithoutMatch();
  expect(screen.getByText(NO_MATCH)).toBeOnTheScreen();
});

test('the reset button of the no-match state clears the text and the filters', async () => {
  const { user } = await openSearchWithoutMatch();
  await user.press(getButton('Reset search'));
  expect(screen.getByText(ALL_EXERCISES)).toBeOnTheScreen();
});

test('the clear button empties the field and keeps the filters', async () => {
  const { user, stores } = await openSearch();
  act(() => stores.search.getState().replaceFilters({ difficulties: [1] }));
  await enterQuery('neck');
  const clearField = jest.mocked(TextInput.prototype.clear).mockClear();

  await user.press(getButton('Clear the text'));
  expect(clearField).toHaveBeenCalledTimes(1);
  expect(screen.getByText(`${EASY_EXERCISES.length} exercises`)).toBeOnTheScreen();
});

test('typing and deleting never write to the field, so composition is not interrupted', async () => {
  await openSearch();
  const clearField = jest.mocked(TextInput.prototype.clear).mockClear();
  await enterQuery('');
  await enterQuery('すくｗ');
  expect(screen.getByRole('searchbox')).not.toHaveProp('value');
  await enterQuery('');
  expect(clearField).not.toHaveBeenCalled();
});

test('a selected chip removes its filter', async () => {
  const { user, stores } = await openSearch();
  act(() => stores.search.getState().replaceFilters({ bodyAreaIds: ['knees'], difficulties: [1] }));
  await user.press(getButton('Remove filter: Knees'));
  expect(screen.getByText(`${EASY_EXERCISES.length} exercises`)).toBeOnTheScreen();
});

test('the sheet counts the results of position and low impact', async () => {
  const { user } = await openSearch();
  const expected = EXERCISES.filter(({ posture, lowImpact }) => posture === 'standing' && lowImpact);
  await user.press(getButton('Filters'));
  await user.press(getOption('Standing'));
  await user.press(screen.getByRole('switch', { name: 'Low impact only' }));
  expect(getButton(`Show ${expected.length} exercises`)).toBeOnTheScreen();
});

test('Clear all deselects every option', async () => {
  const { user, stores } = await openSearch();
  act(() => stores.search.getState().replaceFilters({ bodyAreaIds: ['knees'], difficulties: [1] }));
  await user.press(getButton('Filters, 2 selected'));
  await user.press(getButton('Clear all'));
  expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
});

test('the heart on a card saves a favourite', async () => {
  const { user, stores } = await openSearch();
  await enterQuery(WALL_PUSH_UP);
  await user.press(getButton(`Add ${WALL_PUSH_UP} to favourites`));
  expect(stores.preference.getState().favouriteIds).toEqual(['wall-push-up']);
});

describe('in cards that a new query has recycled', () => {
  /** Mini Squat is a favourite and Squat is not. */
  async function openRecycledResults() {
    const app = await openSearch({
      prepare: ({ preference }) => preference.getState().setFavourite('mini-squat', true),
    });
    await enterQuery('neck');
    await enterQuery('squat');
    return app;
  }

  function getFavouriteButton(exerciseId: string) {
    const card = screen.UNSAFE_getAllByType(Card).find((node) => within(node).queryByText(getExerciseName(exerciseId)));
    return within(card!).getByRole('button', { name: /favourites$/ });
  }

  test("each heart shows the state of its card's exercise", async () => {
    await openRecycledResults();
    expect(getFavouriteButton('squat')).toHaveAccessibleName('Add Squat to favourites');
    expect(getFavouriteButton('mini-squat')).toHaveAccessibleName(
      `Remove ${getExerciseName('mini-squat')} from favourites`,
    );
  });

  test("each heart toggles its card's exercise", async () => {
    const { user, stores } = await openRecycledResults();
    await user.press(getFavouriteButton('squat'));
    await user.press(getFavouriteButton('mini-squat'));
    expect(stores.preference.getState().favouriteIds).toEqual(['squat']);
  });
});

test('after a change of language, the names of that language match', async () => {
  const { stores } = await openSearch();
  await act(() => stores.settings.getState().updateSettings({ language: 'ja' }));
  await enterQuery('すくわっと');
  expect(screen.getByText(getCatalogueReader('ja').getExerciseText('squat').name)).toBeOnTheScreen();
});

test('Reset my data clears the search', async () => {
  const { stores } = await openSearch();
  await enterQuery('neck');
  await act(() => stores.resetUserData());
  expect(screen.getByText(ALL_EXERCISES)).toBeOnTheScreen();
});
