import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { FileService } from '@/platform/types';

import { createJpeg } from './jpeg';

export interface FakeFiles extends FileService {
  /** Writes a document; `content` defaults to a small valid JPEG. */
  writeFile(path: string, content?: Buffer): void;
  /** Writes a cache file and returns its URI; `content` defaults to a small valid JPEG. */
  writeTemporaryFile(content?: Buffer): string;
  readUri(uri: string): Buffer;
  /** Simulates the system purging the cache directory. */
  clearCache(): void;
  /** Simulates the new container path after an iOS app update. */
  relocateDocuments(): void;
}

const FILE_SCHEME = 'file://';

export function createFakeFiles(rootDirectory: string): FakeFiles {
  const cacheDirectory = join(rootDirectory, 'cache');
  let documentDirectory = join(rootDirectory, 'documents');
  fs.mkdirSync(documentDirectory);

  const resolvePath = (path: string): string => join(documentDirectory, path);

  function createParentDirectory(absolutePath: string): string {
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  return {
    getUri: (path) => FILE_SCHEME + resolvePath(path),
    importFile: async (uri, path) =>
      fs.renameSync(uri.slice(FILE_SCHEME.length), createParentDirectory(resolvePath(path))),
    hasFile: async (path) => fs.existsSync(resolvePath(path)),
    listFileNames: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { force: true, recursive: true }),
    async createUploadBody(fields, path) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      const file = new Blob([fs.readFileSync(resolvePath(path))], { type: 'image/jpeg' });
      body.append('file', file, basename(path));
      return body;
    },
    writeFile: (path, content = createJpeg()) =>
      fs.writeFileSync(createParentDirectory(resolvePath(path)), content),
    writeTemporaryFile(content = createJpeg()) {
      const path = createParentDirectory(join(cacheDirectory, `${randomUUID()}.jpg`));
      fs.writeFileSync(path, content);
      return FILE_SCHEME + path;
    },
    readUri: (uri) => fs.readFileSync(uri.slice(FILE_SCHEME.length)),
    clearCache: () => fs.rmSync(cacheDirectory, { force: true, recursive: true }),
    relocateDocuments() {
      const newDirectory = join(rootDirectory, randomUUID());
      fs.renameSync(documentDirectory, newDirectory);
      documentDirectory = newDirectory;
    },
  };
}
