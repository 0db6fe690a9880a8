import { act, render, screen } from '@testing-library/react-native';
import type { ComponentProps, ReactNode } from 'react';
import { getExercise } from '@/catalogue/exercises';
import { createAppStores } from '@/stores/createAppStores';
import { StoresProvider } from '@/stores/hooks';
import { createTestServices } from '../../../test/createTestServices';
import { getVideoPlayers } from '../../../test/mocks/expoVideo';
import { advanceTime } from '../../../test/renderApp';
import * as easedValueModule from '../ui/useEasedValue';
import { ExerciseVideo } from './ExerciseVideo';

/** The fake clip of a hold has the hold range 0.25-0.75 s. */
const HOLD_EXERCISE = getExercise('seated-side-stretch');

type Props = Partial<ComponentProps<typeof ExerciseVideo>>;

async function renderVideo(props: Props = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const services = await createTestServices();
  const stores = await createAppStores(services);
  stores.startBackgroundWork();
  stores.download.getState().requestVideos([HOLD_EXERCISE.videoId]);
  const wrapper = ({ children }: { children: ReactNode }) => <StoresProvider value={stores}>{children}</StoresProvider>;
  const createElement = (changes: Props) => (
    <ExerciseVideo exercise={HOLD_EXERCISE} isPlaying {...props} {...changes} />
  );
  render(createElement({}), { wrapper });
  await advanceTime(0);
  return {
    services,
    player: getVideoPlayers()[0]!,
    updateProps: (changes: Props) => screen.rerender(createElement(changes)),
  };
}

const getVideoView = () => screen.getByTestId('video-view', { includeHiddenElements: true });

test("the clip is muted and leaves the user's music playing", async () => {
  const { player } = await renderVideo();
  expect(player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers', showNowPlayingNotification: false });
});

test('the view renders to a texture', async () => {
  await renderVideo();
  expect(getVideoView().props).toMatchObject({ surfaceType: 'textureView' });
});

test('the view has no system controls', async () => {
  await renderVideo();
  expect(getVideoView().props).toMatchObject({ nativeControls: false, allowsPictureInPicture: false });
});

test('an exercise without a cached clip creates no player', async () => {
  await renderVideo({ exercise: getExercise('squat') });
  expect(getVideoPlayers()).toEqual([]);
});

test('a preloaded clip starts on the same player', async () => {
  const { player, updateProps } = await renderVideo({ isPlaying: false });
  expect(player.playing).toBe(false);
  updateProps({ isPlaying: true });
  expect(player.playing).toBe(true);
});

test('the thumbnail covers the clip until its first frame', async () => {
  const easeCoverOpacity = jest.spyOn(easedValueModule, 'useEasedValue');
  await renderVideo();
  expect(easeCoverOpacity).toHaveBeenLastCalledWith(1);
  act(() => getVideoView().props.onFirstFrameRender());
  expect(easeCoverOpacity).toHaveBeenLastCalledWith(0);
});

test.each([
  { shouldHold: true, seconds: 0.5, expectedSeconds: 0.5 },
  { shouldHold: true, seconds: 0.76, expectedSeconds: 0.25 },
  { shouldHold: false, seconds: 0.76, expectedSeconds: 0.76 },
])('with shouldHold $shouldHold a clip at $seconds s continues from $expectedSeconds s', async (row) => {
  const { player } = await renderVideo({ shouldHold: row.shouldHold });
  player.currentTime = row.seconds;
  await advanceTime(50);
  expect(player.currentTime).toBe(row.expectedSeconds);
});

test('a new restartKey restarts the clip', async () => {
  const { player, updateProps } = await renderVideo({ restartKey: 'first' });
  player.currentTime = 0.5;
  updateProps({ restartKey: 'second' });
  expect(player.currentTime).toBe(0);
});

test('the clip plays again after the app returns from the background', async () => {
  const { player, services } = await renderVideo();
  act(() => services.appLifecycle.setActive(false));
  player.pause();
  act(() => services.appLifecycle.setActive(true));
  expect(player.playing).toBe(true);
});

test('a clip that fails to play is removed and returns after a new download', async () => {
  const { player } = await renderVideo();
  act(() => player.emit('statusChange', { status: 'error' }));
  expect(getVideoPlayers()).toEqual([]);
  await advanceTime(2000);
  expect(getVideoPlayers()).toMatchObject([{ playing: true }]);
});
