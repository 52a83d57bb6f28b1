import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {Files} from './files';
import {clearTemporaries} from './temporaries';

// A folder of our own, because libraries keep files in the documents folder too.
const FOLDER = `${DocumentDirectoryPath}/pictures`;

const pathOf = (name: string) => `${FOLDER}/${name}`;

async function locate(name: string): Promise<string | null> {
  return (await exists(pathOf(name))) ? `file://${pathOf(name)}` : null;
}

async function remove(name: string): Promise<void> {
  try {
    await unlink(pathOf(name));
  } catch (error) {
    if (await exists(pathOf(name))) {
      throw error;
    }
  }
}

export const files: Files = {
  async keep(temporaryUri, name) {
    await mkdir(FOLDER);
    // iOS refuses to copy onto an existing file.
    await remove(name);
    await copyFile(temporaryUri, pathOf(name));
  },
  // What this misses goes with the other temporaries.
  release: temporaryUri => unlink(temporaryUri).catch(() => {}),
  clearTemporaries,
  locate,
  async formPart(name) {
    const uri = await locate(name);
    return uri ? {uri, name, type: 'image/jpeg'} : null;
  },
  hash: name => hash(pathOf(name), 'sha256'),
  remove,
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
};
