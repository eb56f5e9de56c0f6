/** Writes .sqlx/, openapi.json and the app's API types; with `--check`, fails where one is stale. */
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { runInBackend } from '../stack/backendProcess';
import { createTemporaryDatabase } from '../stack/database';
import { BACKEND_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';

const OPENAPI_PATH = path.join(BACKEND_DIRECTORY, 'openapi.json');
const API_TYPES_PATH = path.join(ROOT_DIRECTORY, 'app/api/schema.generated.ts');

const isCheck = parseArgs({ options: { check: { type: 'boolean' } } }).values.check;
const checkFlag = isCheck ? ['--check'] : [];

async function generateQueryData(): Promise<void> {
  const database = await createTemporaryDatabase();
  const runWithDatabase = runInBackend({ env: { DATABASE_URL: database.url } });
  try {
    await runWithDatabase`cargo sqlx migrate run`;
    await runWithDatabase`cargo sqlx prepare ${checkFlag} -- --all-targets --locked`;
  } finally {
    await database.drop();
  }
}

async function generateOpenApi(): Promise<void> {
  const { stdout } = await execa({
    cwd: BACKEND_DIRECTORY,
    stderr: 'inherit',
    stripFinalNewline: false,
  })`cargo run --locked -- openapi`;
  if (!isCheck) {
    await writeFile(OPENAPI_PATH, stdout);
  } else if (stdout !== (await readFile(OPENAPI_PATH, 'utf8'))) {
    throw new Error('backend/openapi.json differs from the handlers: run `npm run generate`');
  }
}

async function generateFiles(): Promise<void> {
  await generateQueryData();
  await generateOpenApi();
  await execa({
    stdio: 'inherit',
  })`openapi-typescript ${OPENAPI_PATH} --output ${API_TYPES_PATH} ${checkFlag}`;
}

void generateFiles();
