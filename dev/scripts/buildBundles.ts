/** `npm run build`: exports both Hermes bundles, and fails if either holds development code. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { ROOT_DIRECTORY } from '../stack/paths';
import { findBundleProblems } from './bundleRules';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
// These bundles are only checked; a store build takes its URL from its EAS environment.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'https://latchwalk.example.com';

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

async function readOutputJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

async function checkBundle(platform: Platform): Promise<void> {
  const { fileMetadata } = await readOutputJson<ExportMetadata>('metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const problems = findBundleProblems({
    sources,
    fontCount: assets.filter(({ ext }) => ext === 'ttf').length,
  });
  if (problems.length > 0)
    throw new Error(`The ${platform} bundle is invalid:\n${problems.join('\n')}`);
  console.log(`${platform}: ${sources.length} modules, none for development; 1 font`);
}

async function buildBundles(): Promise<void> {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await execa({
    cwd: ROOT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: API_URL },
    stdio: 'inherit',
  })`expo export ${platformFlags} --source-maps --clear`;
  await Promise.all(PLATFORMS.map(checkBundle));
}

void buildBundles();
