import { screen } from '@testing-library/react-native';

import { getCourse } from '@/catalogue/courses';
import { getCatalogueReader } from '@/catalogue/text';
import { videoCacheEntries } from '@/db/schema';
import { getTranslator } from '@/i18n/translator';

import packageManifest from '../../../package.json';
import { openSettings, pressButton } from '../../../test/openSettings';
import { advanceTime } from '../../../test/renderApp';
import { createMenuStep } from '../../../test/userData';
import licences from './licences.json';

describe('language', () => {
  test('each language is listed in its own script, with the active one checked', async () => {
    const { t } = await openSettings({ language: 'ko' });
    await pressButton(t('settings.language'));
    for (const name of ['日本語', 'English', '简体中文', 'Español', 'Français']) {
      expect(screen.getByRole('radio', { name })).not.toBeChecked();
    }
    expect(screen.getByRole('radio', { name: '한국어' })).toBeChecked();
  });

  test('acceptance 11: after switching to Japanese, tags, steps and courses display in Japanese', async () => {
    const { t } = getTranslator('ja');
    const { tags, getCourseText, getExerciseText } = getCatalogueReader('ja');
    const { user } = await openSettings();

    await pressButton('Language');
    await user.press(screen.getByRole('radio', { name: '日本語' }));
    await pressButton(t('common.back'));
    await user.press(screen.getByText(t('common.tabs.courses')));
    expect(screen.getAllByText(tags.theme['back-care'])[0]).toBeOnTheScreen();

    await pressButton(getCourseText('morning-in-bed').title);
    const exerciseText = getExerciseText(getCourse('morning-in-bed').steps[0]!.exerciseId);
    await pressButton(exerciseText.name);
    expect(screen.getByText(exerciseText.steps[0]!)).toBeOnTheScreen();
  });

  test('a language that cannot be saved is reported and not applied', async () => {
    const { services, t, user } = await openSettings();
    await pressButton('Language');
    services.setWritesFailing(true);
    await user.press(screen.getByRole('radio', { name: 'Français' }));
    expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });
});

test('the Skip blocked steps switch changes the stored default', async () => {
  const { stores, user } = await openSettings();
  await user.press(screen.getByRole('switch', { name: /^Skip blocked steps/, checked: true }));
  expect(stores.settings.getState().settings.skipBlockedInCourses).toBe(false);
});

describe('Reset my data', () => {
  async function openResetDialog() {
    const app = await openSettings({
      prepare: (stores) => {
        stores.preference.getState().setFavourite('tree-pose', true);
        stores.menu.getState().createMenu('Lunch', [createMenuStep()]);
      },
    });
    await pressButton('Reset my data');
    return app;
  }

  test('acceptance 12: favourites, menus and cached videos are gone, and the cache size reads 0', async () => {
    const { services, stores, user } = await openResetDialog();
    await advanceTime(10_000);
    expect(screen.queryByText('0 MB', { includeHiddenElements: true })).toBeNull();

    await pressButton('Delete everything');
    expect(screen.getByText('0 MB')).toBeOnTheScreen();
    expect(services.database.select().from(videoCacheEntries).all()).toEqual([]);
    expect(stores.menu.getState().menus).toEqual([]);

    await pressButton('Back');
    await user.press(screen.getByText('My Folder'));
    expect(screen.getByText('Tap the heart on any exercise to save it here')).toBeOnTheScreen();
  });

  test('cancelling deletes nothing', async () => {
    const { stores } = await openResetDialog();
    await pressButton('Cancel');
    expect(stores.preference.getState().favouriteIds).toEqual(['tree-pose']);
  });

  test('a failed reset is reported and deletes nothing', async () => {
    const { services, stores, t } = await openResetDialog();
    services.setWritesFailing(true);
    await pressButton('Delete everything');
    expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
    expect(stores.preference.getState().favouriteIds).toEqual(['tree-pose']);
  });

  test('the confirmation toast is in the language that applies after the reset', async () => {
    const { t } = await openSettings({
      prepare: (stores) => stores.settings.getState().updateSettings({ language: 'fr' }),
    });
    await pressButton(t('settings.reset.title'));
    await pressButton(t('settings.reset.confirm'));
    expect(screen.getByText('Your data has been reset')).toBeOnTheScreen();
  });
});

describe('About', () => {
  test.each([
    ['the version', /^Version 1\.0\.0$/],
    ['the exercise count', /^159$/],
    ['the video count', /^140$/],
    ['the course count', /^64$/],
    ['that the content is not clinically reviewed', /AI model and have not been clinically reviewed/],
    ['the signs to stop', /Chest pain, dizziness or severe breathlessness/],
    ['that a device backup can include the data', /iCloud/],
  ])('shows %s', async (_description, expectedText) => {
    await openSettings();
    await pressButton('About');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a licence opens with its full text', async () => {
    await openSettings();
    await pressButton('About');
    await pressButton('Licences');
    await pressButton('Space Grotesk');
    expect(screen.getByText(/Space Grotesk Project Authors.*SIL OPEN FONT LICENSE/s)).toBeOnTheScreen();
  });

  test('every runtime dependency has a licence entry', () => {
    const listedNames = licences.entries.map((entry) => entry.name);
    expect(listedNames).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
  });
});
