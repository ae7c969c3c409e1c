import { chromium, type Browser } from 'playwright-core';
import { registerCleanup } from '../../support/cleanup';
import { findChromium } from './findChromium';

/** Upper bounds for a busy machine. No test sleeps, so they cost nothing on an idle one. */
const ACTION_TIMEOUT_MS = 90_000;
const TEST_TIMEOUT_MS = 5 * 60_000;

const LOOPBACK_ONLY_ARGUMENT = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';

/** Runs Chromium for the calling test file. */
export function setUpBrowser() {
  const uncaughtErrors: Error[] = [];
  let browser: Browser;
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeAll(async () => {
    browser = await chromium.launch({
      executablePath: findChromium(process.env),
      args: [LOOPBACK_ONLY_ARGUMENT],
    });
  });
  afterEach(() => expect(uncaughtErrors.splice(0)).toEqual([]));
  afterAll(() => browser?.close());

  return {
    /** Opens `url` at phone size with empty storage. An uncaught error in the page fails the test. */
    async openPage(url: string) {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        reducedMotion: 'reduce',
      });
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      registerCleanup(() => page.close());
      await page.goto(url);
      return page;
    },
  };
}
