import type { UserData } from '@/context/UserDataContext';
import { selectIds } from '@/database/queries';
import type { FileService } from '@/platform/types';

const REFERENCED_IDS_QUERY = `
  SELECT id FROM photos
  UNION SELECT photo_id FROM outbox WHERE photo_id IS NOT NULL
  UNION SELECT node.value FROM drafts, json_tree(drafts.data) AS node WHERE node.key = 'id'`;

/** Deletes the files of interrupted imports and of photos that have left the cache. */
export async function deleteOrphanedFiles(
  files: FileService,
  { database, photoDirectory }: Pick<UserData, 'database' | 'photoDirectory'>,
): Promise<void> {
  const fileNames = await files.listFileNames(photoDirectory);
  if (fileNames.length === 0) return;

  const referencedIds = new Set(
    await database.read((sql) => selectIds(sql, REFERENCED_IDS_QUERY, [])),
  );
  for (const fileName of fileNames) {
    const photoId = fileName.slice(0, fileName.indexOf('.'));
    if (!referencedIds.has(photoId)) await files.deleteFile(`${photoDirectory}/${fileName}`);
  }
}
