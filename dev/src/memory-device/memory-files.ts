import type {Files, Picture} from '@tsumoreshi/app/src/services/device/files';
import {v4 as uuid} from 'uuid';
import {digestOf} from '../memory-backend/photo-calls';

const WHITE_PNG = atob(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAMAAADz0U65AAAAA1BMVEX///+nxBvIAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgoA4AAABIAAF7pRHIAAAAAElFTkSuQmCC',
);

/** A real, tiny picture. Two have the same bytes only if they have the same mark. */
export const pictureFile = (mark: string): Blob =>
  new Blob(
    [Uint8Array.from(WHITE_PNG + mark, letter => letter.charCodeAt(0))],
    {type: 'image/png'},
  );

export function createMemoryFiles() {
  const temporary = new Map<string, Blob>();
  const documents = new Map<string, Blob>();

  const files: Files = {
    async keep(temporaryUri, name) {
      const file = temporary.get(temporaryUri);
      // As on iOS, where a copy never replaces a file.
      if (!file || documents.has(name)) {
        throw new Error('The file cannot be copied');
      }
      documents.set(name, file);
    },
    release: async temporaryUri => void temporary.delete(temporaryUri),
    clearTemporaries: async () => temporary.clear(),
    locate: async name =>
      documents.has(name) ? `file:///documents/${name}` : null,
    formPart: async name => documents.get(name) ?? null,
    async hash(name) {
      const file = documents.get(name);
      if (!file) {
        throw new Error('There is no such file');
      }
      return digestOf(new Uint8Array(await file.arrayBuffer()));
    },
    remove: async name => void documents.delete(name),
    list: async () => [...documents.keys()],
  };

  return {
    files,

    /** As the camera leaves one, in the cache folder. */
    newPicture(file = pictureFile(uuid())): Picture {
      const uri = `file:///cache/${uuid()}.png`;
      temporary.set(uri, file);
      return {uri, width: 8, height: 8, bytes: file.size};
    },

    temporaryFiles: () => [...temporary.keys()],

    emptyCacheFolder: () => temporary.clear(),
  };
}
