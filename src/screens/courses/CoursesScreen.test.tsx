import { act, screen } from '@testing-library/react-native';
import { getCourse } from '@/catalogue/courses';
import type { Language } from '@/domain/language';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function openCourses(language: Language = 'en') {
  const app = await renderApp({ language });
  await app.user.press(screen.getByRole('tab', { name: app.t('common.tabs.courses') }));
  return app;
}

async function openEmptyList() {
  const app = await openCourses();
  await app.user.press(screen.getByRole('radio', { name: 'Desk refresh' }));
  await app.user.press(screen.getByRole('checkbox', { name: '11–15 min' }));
  return app;
}

test('the unfiltered list counts every course', async () => {
  await openCourses();
  expect(screen.getByText('64 courses')).toBeOnTheScreen();
});

test('a theme and a duration band narrow the list together', async () => {
  const { user } = await openCourses();
  await user.press(screen.getByRole('radio', { name: 'Morning wake-up' }));
  await user.press(screen.getByRole('checkbox', { name: '3–5 min' }));
  expect(screen.getByText('4 courses')).toBeOnTheScreen();
});

test('a filter without a match shows the empty state', async () => {
  await openEmptyList();
  expect(screen.getByText('No courses match')).toBeOnTheScreen();
});

test('Clear filters restores every course', async () => {
  const { user } = await openEmptyList();
  await user.press(screen.getByRole('button', { name: 'Clear filters' }));
  expect(screen.getByText('64 courses')).toBeOnTheScreen();
});

test('a course is marked when all its videos are downloaded', async () => {
  const { stores } = await openCourses();
  const markedCard = { name: /^Wake Up in Bed.*Videos downloaded$/ };
  expect(screen.queryByRole('button', markedCard)).toBeNull();
  const { steps } = getCourse('morning-in-bed');
  await act(() => stores.download.getState().requestVideos(steps.map((step) => step.exerciseId)));
  await advanceTime(0);
  expect(screen.getByRole('button', markedCard)).toBeOnTheScreen();
});

test('the count follows the language', async () => {
  await openCourses('ja');
  expect(screen.getByText('64コース')).toBeOnTheScreen();
});
