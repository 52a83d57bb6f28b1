import type {Documents} from '@tsumoreshi/app/src/services/device/documents';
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
