import { getCourse } from '@/catalogue/courses';
import type { CourseStep } from '@/domain/course';
import { createAppStores } from '@/stores/createAppStores';
import { createTestServices, type TestServices } from './createTestServices';
import { describeState } from './playerStates';

/** Five seated steps of 30, 35, 35, 30 and 30 s, with rests of 5 s. */
export const SHORT_COURSE = getCourse('desk-quick-reset');

export function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/**
 * Creates the stores under fake timers, without a screen or downloads. Passing earlier `services` relaunches on the
 * same storage, as after a killed process.
 */
export async function launchPlayer(earlierServices?: TestServices) {
  // New fake timers drop those of the earlier launch.
  jest.useFakeTimers({
    now: earlierServices ? Date.now() : new Date(2027, 0, 13, 8),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const services = earlierServices ?? (await createTestServices());
  const stores = await createAppStores(services);
  const player = stores.player.getState();
  player.startMonitoring();
  await advanceSeconds(0);

  const getRunState = () => stores.player.getState().run!.state;
  return {
    services,
    stores,
    player,
    getRunState,
    describeRun: () => describeState(getRunState()),
    listSessions: () => stores.history.getState().listSessions('2027-01-01', '2027-12-31'),
    listSpokenTexts: () => services.speech.utterances.map((utterance) => utterance.text),
    startCourse: (steps: readonly CourseStep[] = SHORT_COURSE.steps, sourceId = SHORT_COURSE.id) =>
      player.startRun({ source: { sourceType: 'course', sourceId, title: 'Course' }, steps }),
  };
}
