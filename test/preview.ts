import { test as baseTest, type Page } from '@playwright/test';

import { getTranslator, type TranslationKey } from '@/i18n/translator';
import type { Language } from '@/models/settings';

import { DEFAULT_NOW, toTimestamp } from './builders';
import { captureScreen } from './captureScreen';
import type { TestSetup } from './fakes/fakeServices';
import { seedPreview } from './seedPreview';

type Role = Parameters<Page['getByRole']>[0];

/** Matches an accessible name that is `text`, or that starts with `text` and a separator. */
function createNamePattern(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}($|[,.:] )`);
}

function createPreview(page: Page, language: Language, projectName: string) {
  const translator = getTranslator(language);
  const { t } = translator;

  const getControl = (text: string, role: Role = 'button') =>
    page.getByRole(role, { name: createNamePattern(text) }).last();
  const pressText = (text: string, role?: Role) => getControl(text, role).click();
  const pressControl = (key: TranslationKey, role?: Role) => pressText(t(key), role);

  /** Freezes `Date` at `localTime`, and tells the app that it has returned to the foreground. */
  async function setTime(localTime: string) {
    await page.clock.setFixedTime(toTimestamp(localTime));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  return {
    ...translator,
    getControl,
    pressControl,
    pressText,
    setTime,

    async openApp({ now = DEFAULT_NOW, ...setup }: TestSetup = {}) {
      await page.clock.setFixedTime(toTimestamp(now));
      await seedPreview(page, language, setup);
    },

    async restartAt(localTime: string) {
      await page.clock.setFixedTime(toTimestamp(localTime));
      await page.reload();
    },

    /** Returns the titles of the pending notifications in alphabetical order. */
    listNotificationTitles: () =>
      page.evaluate(() =>
        window.foalwardDev
          .getPendingNotifications()
          .map(({ title }) => title)
          .sort(),
      ),

    openTab: (tab: 'Today' | 'Timeline' | 'Log' | 'Guides' | 'Mare') =>
      pressControl(`common.tabs.${tab}`, 'tab'),

    fillField: (key: TranslationKey, text: string) => getControl(t(key), 'textbox').fill(text),

    async pickDate(key: TranslationKey, date: string) {
      await pressControl(key);
      await pressText(translator.formatMonth(date));
      await pressText(translator.formatDate(date));
    },

    /** Writes the whole scrollable screen to `dist/screenshots/<project>/<name>.png`. */
    captureScreen: (name: string) =>
      captureScreen(page, `dist/screenshots/${projectName}/${name}.png`),
  };
}

export type Preview = ReturnType<typeof createPreview>;

/** Playwright's `test` with a `preview` fixture that speaks the language of the browser's locale. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page, locale }, provideFixture, testInfo) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const language = locale?.startsWith('cs') ? 'cs' : 'en';
    await provideFixture(createPreview(page, language, testInfo.project.name));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
