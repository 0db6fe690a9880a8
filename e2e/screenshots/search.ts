import type { AppDriver } from '../support/fixtures';
import type { Scene } from '../support/scenes';

async function openSearch(app: AppDriver) {
  await app.open({
    prepare: ({ stores }) => {
      stores.preference.getState().setFavourite('cat-cow', true);
      stores.preference.getState().setBlocked('wall-push-up', true);
    },
  });
  await app.openTab('search');
}

async function searchFor(app: AppDriver, query: string) {
  await openSearch(app);
  await app.page.getByRole('searchbox').fill(query);
}

async function selectEasyLowerBack(app: AppDriver) {
  const { page, t, catalogue } = app;
  await openSearch(app);
  await page.getByRole('button', { name: t('search.group.bodyAreaIds'), exact: true }).click();
  await page.getByRole('checkbox', { name: catalogue.tags.bodyArea['lower-back'], exact: true }).click();
  await page.getByRole('checkbox', { name: catalogue.tags.difficulty[1], exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'all', arrange: openSearch },
  { name: 'filter-sheet', isPrimary: true, arrange: selectEasyLowerBack },
  {
    name: 'filtered',
    isPrimary: true,
    arrange: async (app) => {
      await selectEasyLowerBack(app);
      await app.page.getByRole('button', { name: app.t('common.close'), exact: true }).click();
    },
  },
  {
    name: 'many-filters',
    arrange: async (app) => {
      await openSearch(app);
      await app.page.evaluate(() =>
        window.appStores.search.getState().replaceFilters({
          goalIds: ['care-for-knees', 'build-strength', 'ease-neck-shoulders'],
          difficulties: [1, 2],
          postures: ['standing'],
          isLowImpactOnly: true,
        }),
      );
    },
  },
  { name: 'no-match', arrange: (app) => searchFor(app, 'zzzzz') },
  { name: 'only-blocked', arrange: (app) => searchFor(app, app.catalogue.getExerciseText('wall-push-up').name) },
  {
    name: 'showing-blocked',
    arrange: async (app) => {
      await openSearch(app);
      await app.page.evaluate(async () => {
        await window.appStores.settings.getState().setMovementAvoided('deep-knee-bend', true);
        window.appStores.search.getState().replaceFilters({ categoryIds: ['strength'], postures: ['standing'] });
      });
      await app.page.getByRole('switch', { name: app.t('search.showBlocked') }).click();
    },
  },
];
