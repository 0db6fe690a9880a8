import { fireEvent, screen } from '@testing-library/react-native';
import { getCatalogueReader } from '@/catalogue/text';
import { advanceTime, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

export function getExerciseName(exerciseId: string) {
  return getCatalogueReader('en').getExerciseText(exerciseId).name;
}

export async function openSearch(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: app.t('common.tabs.search') }));
  return app;
}

export async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(0);
}

export async function openExercise(exerciseId: string, options?: RenderOptions) {
  const app = await openSearch(options);
  await enterQuery(getExerciseName(exerciseId));
  if (!screen.queryByText(getExerciseName(exerciseId))) {
    await app.user.press(screen.getByRole('switch', { name: app.t('search.showBlocked') }));
  }
  await app.user.press(screen.getByText(getExerciseName(exerciseId)));
  await advanceTime(0);
  return app;
}
