import { launchStores } from '../../test/userData';

test('favourites are listed newest first', async () => {
  const { services, stores, relaunch } = await launchStores();
  const { setBlocked, setFavourite } = stores.preference.getState();
  setBlocked('tree-pose', true);
  services.clock.setEpochMs(1000);
  setFavourite('child-pose', true);
  services.clock.setEpochMs(2000);
  setFavourite('tree-pose', true);
  expect((await relaunch()).preference.getState().favouriteIds).toEqual(['tree-pose', 'child-pose']);
});

test('a blocked favourite stays a favourite', async () => {
  const { stores, relaunch } = await launchStores();
  stores.preference.getState().setFavourite('tree-pose', true);
  stores.preference.getState().setBlocked('tree-pose', true);
  expect((await relaunch()).preference.getState()).toMatchObject({
    favouriteIds: ['tree-pose'],
    blockedIds: new Set(['tree-pose']),
  });
});

test('removing a favourite keeps its block', async () => {
  const { stores, relaunch } = await launchStores();
  const { setBlocked, setFavourite } = stores.preference.getState();
  setBlocked('tree-pose', true);
  setFavourite('tree-pose', true);
  setFavourite('tree-pose', false);
  expect((await relaunch()).preference.getState()).toMatchObject({
    favouriteIds: [],
    blockedIds: new Set(['tree-pose']),
  });
});

test('overlapping caution dismissals all survive a relaunch', async () => {
  const { stores, relaunch } = await launchStores();
  await Promise.all(['tree-pose', 'child-pose'].map(stores.preference.getState().dismissCautions));
  expect((await relaunch()).preference.getState().dismissedCautionIds).toEqual(new Set(['tree-pose', 'child-pose']));
});

test.each(['setFavourite', 'setBlocked', 'dismissCautions'] as const)(
  'a failed %s throws and leaves the state unchanged',
  async (actionName) => {
    const { services, stores } = await launchStores();
    const state = stores.preference.getState();
    services.setWritesFailing(true);
    await expect(async () => state[actionName]('tree-pose', true)).rejects.toThrow();
    expect(stores.preference.getState()).toBe(state);
  },
);
