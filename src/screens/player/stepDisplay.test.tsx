import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getExercise } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';

import { getVideoPlayers } from '../../../test/mocks/expoVideo';
import {
  advanceSeconds,
  COURSE,
  createExerciseSource,
  DOWNLOAD_NOTE,
  getTimer,
  openPlayer,
} from '../../../test/openPlayer';

const { getExerciseText } = getCatalogueReader('en');

const findVideoPlayer = (videoId: string) => getVideoPlayers().find((player) => player.uri?.includes(videoId));
const listPlayingUris = () => getVideoPlayers().flatMap((player) => (player.playing ? player.uri : []));

describe('the text', () => {
  test('shows the cautions instead of the form tip', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(6);
    expect(screen.getByText(getExerciseText('shoulder-roll').cautions.join(' '))).toBeOnTheScreen();
    expect(screen.queryByText(getExerciseText('shoulder-roll').formTips[0]!)).toBeNull();
  });

  test('shows the form tip after "Don\'t show again"', async () => {
    const { pressButton } = await openPlayer(COURSE);
    await pressButton("Don't show again");
    await advanceSeconds(6);
    expect(screen.getByText(getExerciseText('shoulder-roll').formTips[0]!)).toBeOnTheScreen();
  });

  test('of a step without a video says "Text guide only" and has no download note', async () => {
    await openPlayer(COURSE, { isOffline: true });
    await advanceSeconds(160);
    expect(screen.getByText('Text guide only')).toBeOnTheScreen();
    expect(screen.queryByText(DOWNLOAD_NOTE)).toBeNull();
  });
});

describe('the video', () => {
  test('already plays during the countdown', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(1);
    expect(listPlayingUris()).toEqual([expect.stringContaining('shoulder-roll')]);
  });

  test('of the next step is loaded in advance, paused', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(10);
    expect(findVideoPlayer('seated-cat-cow')?.playing).toBe(false);
  });

  test('of the next step plays during the rest on the player that preloaded it', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(10);
    const nextPlayer = findVideoPlayer('seated-cat-cow');
    await advanceSeconds(26);
    expect(getVideoPlayers().filter((player) => player.playing)).toEqual([nextPlayer]);
    expect(nextPlayer?.playing).toBe(true);
  });

  test('stops while the run is paused', async () => {
    const { pressButton } = await openPlayer(COURSE);
    await advanceSeconds(10);
    await pressButton('Pause');
    expect(listPlayingUris()).toEqual([]);
  });

  test('replaces the text guide when it arrives, without restarting the step', async () => {
    const { services } = await openPlayer(COURSE, { isOffline: true });
    await advanceSeconds(15);
    act(() => services.networkMonitor.setConnectionType('wifi'));
    await advanceSeconds(1);
    expect(listPlayingUris()).toHaveLength(1);
    expect(getTimer()).toHaveTextContent('19');
  });
});

describe('the second side', () => {
  async function openSecondSide() {
    await openPlayer(createExerciseSource('side-neck-stretch'), { dismissedIds: ['side-neck-stretch'] });
    await advanceSeconds(6);
    getVideoPlayers()[0]!.currentTime = 2;
    await advanceSeconds(getExercise('side-neck-stretch').defaultSeconds - 3);
  }

  test('is labelled', async () => {
    await openSecondSide();
    expect(screen.getByText('Second side')).toBeOnTheScreen();
  });

  test('restarts the video', async () => {
    await openSecondSide();
    expect(getVideoPlayers()[0]!.currentTime).toBe(0);
  });

  test('mirrors the video', async () => {
    await openSecondSide();
    expect(screen.root.findAll((node) => JSON.stringify(node.props.style)?.includes('"scaleX":-1'))).not.toEqual([]);
  });
});

describe('rotating', () => {
  const portrait = Dimensions.get('window');
  const rotateToLandscape = () =>
    act(() => Dimensions.set({ window: { ...portrait, width: portrait.height, height: portrait.width } }));

  afterEach(() => {
    act(() => Dimensions.set({ window: portrait }));
  });

  test('keeps the remaining time', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(23);
    rotateToLandscape();
    expect(getTimer()).toHaveTextContent('12');
  });

  test('repeats no cue', async () => {
    const { services } = await openPlayer(COURSE);
    await advanceSeconds(23);
    const cuesBefore = [...services.tonePlayer.tones, ...services.speech.utterances];
    rotateToLandscape();
    expect([...services.tonePlayer.tones, ...services.speech.utterances]).toEqual(cuesBefore);
  });
});
