/** `npm run screenshots`: captures every scenario, and fails on any console error. */
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import mapConcurrently from 'p-map';
import type { Browser } from 'playwright-core';

import { exportPreview } from '../../dev/exportPreview';
import { buildBackend } from '../../dev/stack/backendProcess';
import { launchChromium } from '../support/launchChromium';
import { runScenario, type Scenario } from './runScenario';
import { VARIANTS } from './variants';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const { values: options } = parseArgs({
  options: {
    scenario: {
      type: 'string',
      multiple: true,
      default: readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name),
    },
    variant: { type: 'string', multiple: true, default: VARIANTS.map(({ name }) => name) },
    // An existing web export; nothing is built then.
    bundle: { type: 'string' },
  },
});

async function buildPreview(): Promise<string> {
  await buildBackend();
  return exportPreview();
}

async function captureScenario(
  name: string,
  browser: Browser,
  bundleDirectory: string,
): Promise<void> {
  const { scenario }: { scenario: Scenario } = await import(
    path.join(SCENARIO_DIRECTORY, `${name}.ts`)
  );
  for (const device of scenario.devices ?? ['phone']) {
    const variants = VARIANTS.filter(
      (variant) => variant.device === device && options.variant.includes(variant.name),
    );
    if (variants.length === 0) continue;
    const errors = await runScenario({ name, scenario, variants, browser, bundleDirectory });
    console.log(
      [`${errors.length > 0 ? 'FAIL' : 'PASS'} ${name} (${device})`, ...errors].join('\n'),
    );
    if (errors.length > 0) process.exitCode = 1;
  }
}

async function captureScenarios(): Promise<void> {
  const bundleDirectory = options.bundle ?? (await buildPreview());
  const browser = await launchChromium();
  // A scenario keeps a page and a backend busy.
  const concurrency = Math.ceil(availableParallelism() / 2);
  await mapConcurrently(
    options.scenario,
    (name) => captureScenario(name, browser, bundleDirectory),
    { concurrency },
  );
  await browser.close();
}

void captureScenarios();
