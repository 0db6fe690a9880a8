import { getCourse } from '@/catalogue/courses';
import type { DownloadFault } from '../../dev/downloads/downloadFaults';
import { setDownloadFaults } from '../downloadFaults';
import type { AppDriver } from '../support/fixtures';
import { openCourse } from '../support/openCourse';
import type { Scene } from '../support/scenes';

const COURSE = getCourse('strength-nap-time');
const EXERCISE_IDS = COURSE.steps.map((step) => step.exerciseId);

async function openWithBlocked(app: AppDriver, blockedIds: string[]) {
  await app.open({
    prepare: ({ stores, argument }) => argument.forEach((id) => stores.preference.getState().setBlocked(id, true)),
    argument: blockedIds,
  });
  await openCourse(app, COURSE.id);
}

function createFaultScene(name: string, fault: DownloadFault): Scene {
  return {
    name: `detail-${name}`,
    arrange: async (app) => {
      await setDownloadFaults(app.page, [fault]);
      await openWithBlocked(app, []);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'list',
    isPrimary: true,
    arrange: async (app) => {
      await app.open();
      await app.openTab('courses');
    },
  },
  {
    name: 'filtered',
    arrange: async ({ open, openTab, page, t }) => {
      await open();
      await openTab('courses');
      await page.getByRole('checkbox', { name: t('courses.durationBand', { min: 6, max: 10 }) }).click();
    },
  },
  {
    name: 'empty',
    arrange: async ({ open, openTab, page, catalogue, t }) => {
      await open();
      await openTab('courses');
      await page.getByRole('radio', { name: catalogue.tags.theme['desk-refresh'] }).click();
      await page.getByRole('checkbox', { name: t('courses.durationBand', { min: 11, max: 15 }) }).click();
    },
  },
  { name: 'detail', arrange: (app) => openWithBlocked(app, []) },
  { name: 'detail-blocked', isPrimary: true, arrange: (app) => openWithBlocked(app, EXERCISE_IDS.slice(0, 1)) },
  {
    name: 'detail-replaced',
    arrange: async (app) => {
      await openWithBlocked(app, EXERCISE_IDS.slice(0, 2));
      await app.page.getByRole('switch', { name: app.t('courses.replaceBlocked') }).click();
      await app.page.mouse.wheel(0, 420);
    },
  },
  { name: 'detail-all-blocked', arrange: (app) => openWithBlocked(app, EXERCISE_IDS) },
  {
    name: 'detail-cautions',
    arrange: async (app) => {
      await openWithBlocked(app, []);
      await app.page
        .getByRole('heading', { name: app.t('common.cautions') })
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    },
  },
  createFaultScene('downloading', 'slow'),
  createFaultScene('offline', 'offline'),
  createFaultScene('mobile-data', 'mobileData'),
  createFaultScene('failed', 'notFound'),
  createFaultScene('low-storage', 'lowStorage'),
];
