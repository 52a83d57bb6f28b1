import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

// On Android, only the cache folder can be shared from.
export const EXPORT_FOLDER = `${CachesDirectoryPath}/export`;

// Exports, and the copies of a chosen file that the document picker and iOS make. Other folders are libraries' own stores.
const TEMPORARY_FOLDER = /^(export|[\da-f-]{36}|.+-Inbox)$/i;

async function clear(folder: string) {
  const items = await readDir(folder);
  await Promise.allSettled(
    items
      // The camera, the gallery and the joiner leave their pictures loose.
      .filter(item => item.isFile() || TEMPORARY_FOLDER.test(item.name))
      .map(item => unlink(item.path)),
  );
}

export async function clearTemporaries(): Promise<void> {
  // On Android these two are one folder.
  const folders = new Set([TemporaryDirectoryPath, CachesDirectoryPath]);
  await Promise.allSettled([...folders].map(clear));
}
