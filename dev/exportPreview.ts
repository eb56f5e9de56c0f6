import path from 'node:path';

import { execa } from 'execa';

import { DEV_DIRECTORY } from './stack/paths';

/** Bundles the browser preview, and returns its output directory. */
export async function exportPreview(): Promise<string> {
  // Only a development bundle logs React's warnings.
  await execa({ cwd: DEV_DIRECTORY, stdio: 'inherit' })`expo export --platform web --dev`;
  return path.join(DEV_DIRECTORY, 'dist');
}
