import type { AppDriver } from './fixtures';

export function getExerciseCard({ page, catalogue }: AppDriver, exerciseId: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(catalogue.getExerciseText(exerciseId).name, { exact: true }) });
}

export async function searchForExercise(app: AppDriver, exerciseId: string) {
  await app.openTab('search');
  await app.page.getByRole('searchbox').fill(app.catalogue.getExerciseText(exerciseId).name);
}

export async function openExercise(app: AppDriver, exerciseId: string) {
  await searchForExercise(app, exerciseId);
  await getExerciseCard(app, exerciseId).click();
  await app.page.getByRole('heading', { name: app.t('common.steps'), exact: true }).waitFor();
}
