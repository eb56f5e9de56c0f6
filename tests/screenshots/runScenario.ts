import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { findFreePort } from '../../dev/http/findFreePort';
import { LOOPBACK_HOST } from '../../dev/http/startHttpServer';
import { SIGN_IN_PATH } from '../../dev/preview/protocol';
import { startPreviewServer } from '../../dev/previewServer';
import { loadSampleWalks } from '../../dev/samples/loadSampleWalks';
import { startStack, type StackOptions } from '../../dev/stack';
import { AppDriver, OUTPUT_DIRECTORY } from './AppDriver';
import type { Device, Variant } from './variants';

export interface Scenario {
  /** By default only the phone. */
  devices?: Device[];
  /** By default true. */
  hasSampleWalks?: boolean;
  stackOptions?: StackOptions;
  /** The HTTP error statuses that the scenario provokes; the browser logs each as an error. */
  expectedStatuses?: number[];
  /** Matches the console errors of a crash that the scenario provokes. */
  expectedError?: RegExp;
  run: (app: AppDriver) => Promise<void>;
}

interface ScenarioRun {
  name: string;
  scenario: Scenario;
  variants: Variant[];
  browser: Browser;
  bundleDirectory: string;
}

const ACTION_TIMEOUT_MS = 60_000;
// Chromium itself logs these when a scenario cuts the network.
const NETWORK_FAILURE = /^Failed to load resource: net::ERR_|^WebSocket connection to .* failed/;

function collectConsoleErrors(
  page: Page,
  { expectedStatuses = [], expectedError }: Scenario,
): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isExpected =
      NETWORK_FAILURE.test(text) ||
      expectedError?.test(text) ||
      expectedStatuses.some((status) => text.includes(`responded with a status of ${status}`));
    if (message.type() === 'error' && !isExpected) errors.push(text);
  });
  return errors;
}

async function openPage(browser: Browser, { colorScheme, viewport }: Variant): Promise<Page> {
  const context = await browser.newContext({
    colorScheme,
    viewport,
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 36, bottom: 20 } });
  return page;
}

/** Runs one scenario on its own backend, and returns its errors. */
export async function runScenario({
  name,
  scenario,
  variants,
  browser,
  bundleDirectory,
}: ScenarioRun): Promise<string[]> {
  const port = await findFreePort();
  const stack = await startStack({
    ...scenario.stackOptions,
    appRedirectUrls: [`http://${LOOPBACK_HOST}:${port}${SIGN_IN_PATH}`],
  });
  const preview = await startPreviewServer({
    port,
    backendUrl: stack.apiUrl,
    app: { bundleDirectory },
  });
  const page = await openPage(browser, variants[0]);
  const errors = collectConsoleErrors(page, scenario);
  try {
    if (scenario.hasSampleWalks ?? true) await loadSampleWalks(stack);
    await page.goto(preview.url);
    await scenario.run(new AppDriver(page, stack, variants));
  } catch (error) {
    errors.push(String((error as Error).stack));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'failures', `${name}.png`) });
  } finally {
    await page.context().close();
    await preview.stop();
    await stack.stop();
  }
  return [...new Set(errors)];
}
