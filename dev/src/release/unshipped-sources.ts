import {readFileSync} from 'node:fs';
import path from 'node:path';

const UNSHIPPED = ['dev', 'e2e', 'bench', 'node_modules/@tsumoreshi/dev'];

/** The files behind a build, by its source map. */
export function sourcesOf(sourceMap: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources.map(source => path.resolve(path.dirname(sourceMap), source));
}

/** Those of them that must never be in a release. */
export function unshippedSources(sourceMap: string, root: string): string[] {
  return sourcesOf(sourceMap)
    .filter(file =>
      UNSHIPPED.some(folder =>
        file.startsWith(path.join(root, folder, path.sep)),
      ),
    )
    .map(file => path.relative(root, file));
}
