import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from './types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: FileService = {
  getUri: (path) => getFile(path).uri,
  hasFile: async (path) => getFile(path).exists,
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

  async importFile(temporaryUri, path) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async createUploadBody(fields, path) {
    const { uri, name } = getFile(path);
    const body = new FormData();
    for (const [fieldName, value] of Object.entries(fields)) body.append(fieldName, value);
    // React Native streams a `{ uri, name, type }` part from disk; the DOM types know only Blob.
    body.append('file', { uri, name, type: 'image/jpeg' } as unknown as Blob);
    return body;
  },
};
