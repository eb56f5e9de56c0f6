import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, rmdir, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const NAMESPACE_OPTIONS = ['--user', '--map-root-user', '--mount'];

/** Mounting without root needs Linux with unprivileged user namespaces. */
export function canMountVolume() {
  return spawnSync('unshare', [...NAMESPACE_OPTIONS, 'true']).status === 0;
}

/** Mounts a 1 MB file system in the private namespace of a child process, which ends with its input. */
export async function mountSmallVolume() {
  const mountPoint = await mkdtemp(path.join(tmpdir(), 'latchwalk-volume-'));
  const script = 'mount -t tmpfs -o size=1m tmpfs "$0" && echo mounted && exec cat';
  const child = spawn('unshare', [...NAMESPACE_OPTIONS, 'sh', '-c', script, mountPoint], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(child.stdout, 'data');
  const directory = `/proc/${child.pid}/root${mountPoint}`;
  const fillerPath = path.join(directory, 'filler');

  return {
    directory,
    async fillSpace() {
      const { bavail, bsize } = await statfs(directory);
      await writeFile(fillerPath, Buffer.alloc(bavail * bsize));
    },
    freeSpace: () => rm(fillerPath),
    async unmount() {
      child.stdin.end();
      await once(child, 'exit');
      await rmdir(mountPoint);
    },
  };
}
