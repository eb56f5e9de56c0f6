/** `npm run screenshots`: captures every scenario, and fails on any console error. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { buildBackend } from '../../dev/stack/backendProcess';
import { DEV_DIRECTORY } from '../../dev/stack/paths';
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
  // Only a development bundle logs React's warnings.
  await execa({ cwd: DEV_DIRECTORY, stdio: 'inherit' })`expo export --platform web --dev`;
  return path.join(DEV_DIRECTORY, 'dist');
}

async function captureScenarios(): Promise<void> {
  const bundleDirectory = options.bundle ?? (await buildPreview());
  const selectedVariants = VARIANTS.filter(({ name }) => options.variant.includes(name));
  const browser = await launchChromium();
  for (const name of options.scenario) {
    const { scenario }: { scenario: Scenario } = await import(
      path.join(SCENARIO_DIRECTORY, `${name}.ts`)
    );
    for (const device of scenario.devices ?? ['phone']) {
      const variants = selectedVariants.filter((variant) => variant.device === device);
      if (variants.length === 0) continue;
      const errors = await runScenario({ name, scenario, variants, browser, bundleDirectory });
      console.log(
        [`${errors.length > 0 ? 'FAIL' : 'PASS'} ${name} (${device})`, ...errors].join('\n'),
      );
      if (errors.length > 0) process.exitCode = 1;
    }
  }
  await browser.close();
}

void captureScenarios();
