import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from './database';
import { startServices, type ServiceOptions, type Stack } from './startServices';

export type { Stack };

/** `databaseUrl` selects the PostgreSQL server on which the temporary database is created. */
export type StackOptions = Partial<Omit<ServiceOptions, 'dataDirectory'>>;

/** Starts the services on a temporary database and directory, which `stop` deletes. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const database = await createTemporaryDatabase(options.databaseUrl);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'latchwalk-'));

  async function deleteData(): Promise<void> {
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  }

  try {
    const stack = await startServices({
      ...options,
      databaseUrl: database.url,
      dataDirectory,
      // Parallel tests share PostgreSQL's default of 100 connections.
      environment: { LATCHWALK_DATABASE_POOL_SIZE: '5', ...options.environment },
    });
    return { ...stack, stop: () => stack.stop().then(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
