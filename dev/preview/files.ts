import type { FileService } from '@/platform/types';

/** Stores documents in the Cache API, so that photos survive a reload. */
export async function openFiles(): Promise<FileService> {
  const cache = await caches.open('documents');
  // `getUri` is synchronous, so every stored file needs an object URL in advance.
  const objectUrls = new Map<string, string>();

  async function readFile(path: string): Promise<Blob> {
    const response = await cache.match(`/${path}`);
    if (response === undefined) throw new Error(`File ${path} does not exist`);
    return response.blob();
  }

  async function registerFile(path: string): Promise<void> {
    objectUrls.set(path, URL.createObjectURL(await readFile(path)));
  }

  async function deleteFile(path: string): Promise<void> {
    objectUrls.delete(path);
    await cache.delete(`/${path}`);
  }

  function listPaths(directoryPath: string): string[] {
    return [...objectUrls.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  for (const request of await cache.keys())
    await registerFile(new URL(request.url).pathname.slice(1));

  return {
    // An empty data URL fails to decode, as a missing file does.
    getUri: (path) => objectUrls.get(path) ?? 'data:,',
    hasFile: async (path) => objectUrls.has(path),
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile,
    deleteDirectory: async (path) => void (await Promise.all(listPaths(path).map(deleteFile))),
    async importFile(temporaryUri, path) {
      const content = await (await fetch(temporaryUri)).blob();
      await cache.put(`/${path}`, new Response(content));
      await registerFile(path);
    },
    async createUploadBody(fields, path) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', await readFile(path), 'photo.jpg');
      return body;
    },
  };
}
