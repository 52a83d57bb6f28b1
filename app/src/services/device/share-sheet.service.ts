import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareSheet} from './share-sheet';

// On Android, only the cache folder can be shared from.
const FOLDER = `${CachesDirectoryPath}/export`;

export const shareSheet: ShareSheet = {
  async shareCsv(fileName, text) {
    // The chosen app may read the file after the sheet closes, so it stays until the next export.
    if (await exists(FOLDER)) {
      await unlink(FOLDER);
    }
    await mkdir(FOLDER);
    await writeFile(`${FOLDER}/${fileName}`, text, 'utf8');
    const {success} = await Share.open({
      url: `file://${FOLDER}/${encodeURIComponent(fileName)}`,
      type: 'text/csv',
      failOnCancel: false,
    });
    return success;
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
