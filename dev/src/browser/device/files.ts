import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {Files} from '@tsumoreshi/app/src/services/device/files';
import * as idb from 'idb-keyval';
import {onThisPhone} from './this-phone';

const store = idb.createStore(onThisPhone('preview-files'), 'files');
// One address a file, so that an image that asks again is not loaded again.
const addresses = new Map<string, string>();

const read = async (name: string) => (await idb.get<Blob>(name, store)) ?? null;

export const files: Files = {
  async keep(temporaryUri, name) {
    const response = await fetch(temporaryUri);
    await idb.set(name, await response.blob(), store);
    addresses.delete(name);
  },
  release: async temporaryUri => URL.revokeObjectURL(temporaryUri),
  // Temporary pictures are in the page's memory, and go with it.
  clearTemporaries: async () => {},
  async locate(name) {
    const blob = await read(name);
    if (!blob) {
      return null;
    }
    const address = addresses.get(name) ?? URL.createObjectURL(blob);
    addresses.set(name, address);
    return address;
  },
  formPart: read,
  async hash(name) {
    const blob = await read(name);
    if (!blob) {
      throw new Error('There is no such file');
    }
    return bytesToHex(sha256(new Uint8Array(await blob.arrayBuffer())));
  },
  remove: name => idb.del(name, store),
  list: () => idb.keys<string>(store),
};
