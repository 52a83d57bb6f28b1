import {read, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {Pause} from '@tsumoreshi/core/csv/pace';
import type {Documents, PickedDocument} from './documents';

// react-native-fs does not decode URLs, so it could not open a Japanese file name.
const PLAIN_NAME = 'import.csv';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: PLAIN_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return copy.localUri;
}

// The library decodes Base64 in JavaScript, which takes seconds for a large file in one piece.
const PIECE_BYTES = 64 * 1024;

async function takeBytes(path: string, pause: Pause): Promise<Uint8Array> {
  try {
    const bytes = new Uint8Array((await stat(path)).size);
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      // This library's "ascii" is Latin-1: a character for each byte, high bit included.
      const piece = await read(path, PIECE_BYTES, start, 'ascii');
      for (let at = 0; at < piece.length; at++) {
        bytes[start + at] = piece.charCodeAt(at);
      }
      await pause();
    }
    return bytes;
  } finally {
    await unlink(path);
  }
}

async function documentOf({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedDocument> {
  let copy: Promise<string> | undefined;
  let content: Promise<Uint8Array> | undefined;
  const localCopy = () => (copy ??= copyToCache(uri));
  return {
    name: name ?? PLAIN_NAME,
    // Some cloud drives tell no size.
    bytes: size ?? (await stat(await localCopy())).size,
    read: pause =>
      (content ??= localCopy().then(path => takeBytes(path, pause))),
  };
}

export const documents: Documents = {
  async pickCsv() {
    try {
      // Mail and drive apps label CSV as text, a spreadsheet or plain bytes,
      // so a filter would grey out the very file the member wants.
      const [picked] = await pick({type: types.allFiles});
      return await documentOf(picked);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
