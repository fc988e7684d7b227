import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { launchChromium } from './launchChromium';

/**
 * Call at the top level of a test file: keeps one window open, since a window costs as much as loading a page.
 * Each test's server has its own port, and so its own origin and storage.
 */
export function setUpBrowser() {
  let context;

  beforeAll(async () => {
    const browser = await launchChromium();
    context = await browser.newContext({ locale: 'en-GB', timezoneId: 'UTC' });
    await context.newPage();
  });

  afterAll(() => context?.browser().close());

  return {
    /** Opens a tab until the current test ends. */
    async openPage() {
      const page = await context.newPage();
      onTestFinished(() => page.close());
      return page;
    },
  };
}
