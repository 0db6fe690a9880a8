import { screen } from '@testing-library/react-native';

import { EXERCISES } from '@/catalogue/exercises';

import { openSettings, pressButton } from '../../../test/openSettings';

const JUMPING_COUNT = EXERCISES.filter((exercise) => exercise.movementFlags.includes('jumping')).length;

async function openBlockedList(blockedIds: string[] = []) {
  const app = await openSettings({
    prepare: (stores) => blockedIds.forEach((exerciseId) => stores.preference.getState().setBlocked(exerciseId, true)),
  });
  await pressButton('Blocked list');
  return app;
}

function getJumpingSwitch() {
  return screen.getByRole('switch', { name: /^Jumping/ });
}

test('an empty list says "Nothing blocked"', async () => {
  await openBlockedList();
  expect(screen.getByRole('heading', { name: 'Nothing blocked' })).toBeOnTheScreen();
});

test('the list does not say "Nothing blocked" while a movement is avoided', async () => {
  const { user } = await openBlockedList();
  await user.press(getJumpingSwitch());
  expect(screen.getByRole('heading', { name: 'No single exercise blocked' })).toBeOnTheScreen();
});

test('unblocking removes only that exercise', async () => {
  await openBlockedList(['tree-pose', 'body-scan']);
  await pressButton('Unblock Tree Pose by a Wall');
  expect(screen.queryByText('Tree Pose by a Wall')).toBeNull();
  expect(screen.getByText('Resting Body Scan')).toBeOnTheScreen();
});

test('Undo blocks the exercise again', async () => {
  await openBlockedList(['tree-pose']);
  await pressButton('Unblock Tree Pose by a Wall');
  await pressButton('Undo');
  expect(screen.getByText('Tree Pose by a Wall')).toBeOnTheScreen();
});

test('a failed unblock is reported and keeps the row', async () => {
  const { services, t } = await openBlockedList(['tree-pose']);
  services.setWritesFailing(true);
  await pressButton('Unblock Tree Pose by a Wall');
  expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
  expect(screen.getByText('Tree Pose by a Wall')).toBeOnTheScreen();
});

test('an exercise that the catalogue no longer has can be unblocked', async () => {
  const { stores } = await openBlockedList(['retired-exercise']);
  await pressButton('Unblock Exercise no longer available');
  expect(stores.preference.getState().blockedIds.size).toBe(0);
});

test('a movement switch shows how many exercises it affects', async () => {
  await openBlockedList();
  expect(getJumpingSwitch()).toHaveTextContent(`Jumping${JUMPING_COUNT} exercises`);
});

test('avoiding a movement lowers the number of available exercises', async () => {
  const { user } = await openBlockedList();
  await user.press(getJumpingSwitch());
  expect(getJumpingSwitch()).toBeChecked();
  expect(screen.getByText(`${159 - JUMPING_COUNT} of 159 exercises available`)).toBeOnTheScreen();
});

test('a blocked exercise says when an avoided movement hides it too', async () => {
  const { user } = await openBlockedList(['jumping-jack']);
  await user.press(getJumpingSwitch());
  expect(screen.getByText('Avoided: Jumping')).toBeOnTheScreen();
});

test('a movement that cannot be saved stays off', async () => {
  const { services, t, user } = await openBlockedList();
  services.setWritesFailing(true);
  await user.press(getJumpingSwitch());
  expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
  expect(getJumpingSwitch()).not.toBeChecked();
});
