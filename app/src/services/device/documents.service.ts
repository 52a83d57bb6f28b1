import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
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

async function takeBytes(path: string): Promise<Uint8Array> {
  // This library's "ascii" is Latin-1: a character for each byte, high bit included.
  const characters = await readFile(path, 'ascii');
  await unlink(path);
  return new Uint8Array(characters.length).map((_, at) =>
    characters.charCodeAt(at),
  );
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
    read: () => (content ??= localCopy().then(takeBytes)),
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
