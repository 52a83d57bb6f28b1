import type {Files, Picture} from '@tsumoreshi/app/src/services/device/files';
import {v4 as uuid} from 'uuid';

const WHITE_PNG = atob(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAMAAADz0U65AAAAA1BMVEX///+nxBvIAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgoA4AAABIAAF7pRHIAAAAAElFTkSuQmCC',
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
    locate: async name =>
      documents.has(name) ? `file:///documents/${name}` : null,
    formPart: async name => documents.get(name) ?? null,
    remove: async name => void documents.delete(name),
    list: async () => [...documents.keys()],
  };

  return {
    files,

    /** A real, tiny picture in the cache folder. Two have the same bytes only if they have the same mark. */
    newPicture(mark: string = uuid()): Picture {
      const bytes = Uint8Array.from(WHITE_PNG + mark, letter =>
        letter.charCodeAt(0),
      );
      const uri = `file:///cache/${uuid()}.png`;
      temporary.set(uri, new Blob([bytes], {type: 'image/png'}));
      return {uri, width: 8, height: 8, bytes: bytes.length};
    },

    emptyCacheFolder: () => temporary.clear(),
  };
}
