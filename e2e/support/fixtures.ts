import { test as base, expect, type Page } from '@playwright/test';
import { getCatalogueReader } from '@/catalogue/text';
import type { Language } from '@/domain/language';
import { getTranslator, type Translator } from '@/i18n/translator';
import type { AppStores } from '@/stores/createAppStores';
import type { PreviewControls } from '../../dev/previewControls';

/** A Wednesday morning. The tests run in UTC. */
const DEFAULT_TIME = '2027-01-13T08:00:00Z';

interface OpenOptions<Argument> {
  /** Where the page's clock starts. It then runs in real time until the test uses `page.clock`. */
  time?: string;
  /**
   * Runs once in the page, before the first launch. It is serialized, so it cannot use imports or outer variables:
   * pass them as `argument`. The app then loads what it stored.
   */
  prepare?: (context: { stores: AppStores; controls: PreviewControls; argument: Argument }) => unknown;
  argument?: Argument;
}

export interface AppDriver extends Translator {
  page: Page;
  catalogue: ReturnType<typeof getCatalogueReader>;
  open: <Argument>(options?: OpenOptions<Argument>) => Promise<void>;
  reload: () => Promise<void>;
  openTab: (tab: 'home' | 'search' | 'courses' | 'myFolder') => Promise<void>;
}

async function waitForLaunch(page: Page) {
  // A failed launch shows a heading and no tabs.
  await expect(page.getByRole('tablist').or(page.getByRole('heading')).first()).toBeVisible();
  // The stores are exposed one render after the first screen.
  if (await page.getByRole('tablist').isVisible()) {
    await expect.poll(() => page.evaluate(() => 'appStores' in window), { intervals: [50] }).toBe(true);
  }
}

async function openApp<Argument>(page: Page, { time = DEFAULT_TIME, prepare, argument }: OpenOptions<Argument> = {}) {
  await page.clock.install({ time });
  if (prepare) {
    await page.addInitScript(`
      if (!sessionStorage.getItem('isPrepared')) {
        sessionStorage.setItem('isPrepared', 'true');
        window.preparePreview = (stores, controls) =>
          (${prepare})({ stores, controls, argument: ${JSON.stringify(argument)} });
      }`);
  }
  await page.goto('/');
  await waitForLaunch(page);
}

export const test = base.extend<{ language: Language; app: AppDriver }>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(language),
  app: async ({ page, language }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Against `npm run dev`, an edit would otherwise reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});

    const translator = getTranslator(language);
    await provide({
      ...translator,
      page,
      catalogue: getCatalogueReader(language),
      open: (options) => openApp(page, options),
      openTab: (tab) => page.getByRole('tab', { name: translator.t(`common.tabs.${tab}`), exact: true }).click(),
      reload: async () => {
        await page.reload();
        await waitForLaunch(page);
      },
    });

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
