import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runCommand = promisify(execFile);

const NOBODY_ACCOUNT = { uid: 65534, gid: 65534 };

/** Creates a PostgreSQL server that a test may crash. It listens only on a socket of its own. */
export async function startPrivatePostgres() {
  const binaryDirectory = (await runCommand('pg_config', ['--bindir'])).stdout.trim();
  // PostgreSQL refuses to run as root.
  const { uid, gid } = userInfo().uid === 0 ? NOBODY_ACCOUNT : userInfo();
  const directory = await mkdtemp(path.join(tmpdir(), 'latchwalk-pg-'));
  await chown(directory, uid, gid);

  const runProgram = (name: string, ...parameters: string[]) =>
    runCommand(path.join(binaryDirectory, name), ['--pgdata=data', ...parameters], {
      cwd: directory,
      uid,
      gid,
    });
  const startServer = () =>
    runProgram('pg_ctl', '--log=server.log', `--options=-h '' -k '${directory}'`, 'start');
  // An immediate stop writes no checkpoint, so the next start runs crash recovery.
  const crashServer = () => runProgram('pg_ctl', '--mode=immediate', 'stop');

  await runProgram(
    'initdb',
    '--username=latchwalk',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await startServer();
  return {
    url: `postgres:///postgres?host=${directory}&user=latchwalk`,
    async crashAndRestart() {
      await crashServer();
      await startServer();
    },
    async stop() {
      await crashServer();
      await rm(directory, { recursive: true });
    },
  };
}
