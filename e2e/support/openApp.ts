import assert from 'node:assert/strict';
import { after, type TestContext } from 'node:test';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { FakeServer } from '../../fake-server';
import { demoSuggestion, startDemoServer } from '../../web/demoServer';
import { startPreview } from '../../web/preview';
import { launchChromium } from './chromium';

export const SIZES = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

const STEP_TIMEOUT_MS = 15_000;

export interface AppOptions extends BrowserContextOptions {
  size?: keyof typeof SIZES;
  /** Console errors that this test causes on purpose. */
  expectedErrors?: RegExp[];
}

export interface OpenApp {
  page: Page;
  /** This test's own fake office, which "Use demo server" points at. */
  server: FakeServer;
}

let browser: Promise<Browser> | undefined;

after(async () => (await browser)?.close());

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Opens the app as a new user. The test fails if the page reports an error. */
export async function openApp(
  test: TestContext,
  { size = 'phone', expectedErrors = [], ...contextOptions }: AppOptions = {},
): Promise<OpenApp> {
  browser ??= launchChromium();
  const chromium = await browser;
  const server = await startDemoServer();
  const preview = await startPreview({
    suggestion: demoSuggestion(server),
  }).catch(async error => {
    await server.close();
    throw error;
  });
  const context = await chromium.newContext({
    viewport: SIZES[size],
    locale: 'en-US',
    ...contextOptions,
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  const page = await context.newPage();
  const errors = collectErrors(page);

  test.after(async () => {
    // The page goes first, or it would report the servers' leaving.
    await context.close();
    await Promise.all([preview.close(), server.close()]);
    assert.deepEqual(
      errors.filter(error => !expectedErrors.some(known => known.test(error))),
      [],
    );
  });

  await page.goto(preview.url);
  return { page, server };
}
