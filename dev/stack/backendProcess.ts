import path from 'node:path';

import { execa, type ResultPromise } from 'execa';
import retry from 'p-retry';

import { BACKEND_DIRECTORY } from './paths';

export type BackendProfile = 'debug' | 'release';

export interface BackendProcess {
  /** The lines that every run of this process wrote. */
  logs: string[];
  getPid: () => number | undefined;
  /** Resolves when the server is ready. */
  start: () => Promise<void>;
  /** Shuts down gracefully. */
  stop: () => Promise<void>;
  /** Ends the process as a crash would. */
  kill: () => Promise<void>;
}

interface BackendProcessOptions {
  apiUrl: string;
  environment: Record<string, string>;
  profile?: BackendProfile;
  onLog?: (line: string) => void;
}

export const runInBackend = execa({ cwd: BACKEND_DIRECTORY, stdio: 'inherit' });

export function getBackendBinaryPath(profile: BackendProfile = 'debug'): string {
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'target';
  return path.resolve(BACKEND_DIRECTORY, targetDirectory, profile, 'latchwalk-server');
}

export async function buildBackend(profile: BackendProfile = 'debug'): Promise<void> {
  await runInBackend`cargo build --locked ${profile === 'release' ? ['--release'] : []}`;
}

async function assertReady(apiUrl: string): Promise<void> {
  const { status } = await fetch(`${apiUrl}/ready`);
  if (status !== 200) throw new Error(`GET /ready answered ${status}`);
}

export function createBackendProcess({
  apiUrl,
  environment,
  profile,
  onLog,
}: BackendProcessOptions): BackendProcess {
  const logs: string[] = [];
  let subprocess: ResultPromise | undefined;

  function* recordLine(line: unknown): Generator<string> {
    logs.push(String(line));
    onLog?.(String(line));
    yield String(line);
  }

  async function sendSignal(signal: NodeJS.Signals): Promise<void> {
    subprocess?.kill(signal);
    await subprocess;
  }

  return {
    logs,
    getPid: () => subprocess?.pid,
    start: async () => {
      const exitController = new AbortController();
      subprocess = execa(getBackendBinaryPath(profile), {
        env: environment,
        stdout: recordLine,
        stderr: recordLine,
        reject: false,
      });
      void subprocess.then((result) => exitController.abort(result));
      await retry(() => assertReady(apiUrl), {
        retries: 1200,
        minTimeout: 50,
        factor: 1,
        signal: exitController.signal,
      });
    },
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}
