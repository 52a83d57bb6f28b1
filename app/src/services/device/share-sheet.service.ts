import {exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareSheet} from './share-sheet';
import {EXPORT_FOLDER} from './temporaries';

export const shareSheet: ShareSheet = {
  async shareCsv(fileName, text) {
    // The chosen app may read the file after the sheet closes, so it stays until the next export or `clearTemporaries`.
    if (await exists(EXPORT_FOLDER)) {
      await unlink(EXPORT_FOLDER);
    }
    await mkdir(EXPORT_FOLDER);
    await writeFile(`${EXPORT_FOLDER}/${fileName}`, text, 'utf8');
    const {success} = await Share.open({
      url: `file://${EXPORT_FOLDER}/${encodeURIComponent(fileName)}`,
      type: 'text/csv',
      failOnCancel: false,
    });
    return success;
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
