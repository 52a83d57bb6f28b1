import type {Documents} from '@tsumoreshi/app/src/services/device/documents';
import type {ShareSheet} from '@tsumoreshi/app/src/services/device/share-sheet';
import {chooseFiles} from './choose-files';

export const documents: Documents = {
  async pickCsv() {
    const [file = null] = await chooseFiles('.csv,.tsv,.txt');
    return (
      file && {
        name: file.name,
        bytes: file.size,
        read: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};

export const shareSheet: ShareSheet = {
  async shareCsv(fileName, text) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([text], {type: 'text/csv'})),
      download: fileName,
    }).click();
    return true;
  },
};
