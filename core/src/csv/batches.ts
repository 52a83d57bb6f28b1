import type {ImportedEntry} from '../api/imports';
import {LIMITS} from '../limits';
import {sumOf} from '../money';
import type {CategoryMapping} from './category-mapping';
import {toEntry, type Draft} from './drafts';
import type {FileCategory} from './layout';

// The most that each part can take as JSON, so that nothing is serialised just to be measured.
const ENTRY_BYTES = 260;
const LINE_BYTES = 400;
const ROW_KEY_BYTES = 63;
const CHARACTER_BYTES = 6;

const mostBytes = ({lines, rowKeys, memo, storeName}: Draft) =>
  ENTRY_BYTES +
  LINE_BYTES * lines.length +
  ROW_KEY_BYTES * rowKeys.length +
  CHARACTER_BYTES *
    (memo.length +
      (storeName?.length ?? 0) +
      sumOf(lines, line => line.name.length));

/** The entries to send, in requests that stay under the server's limit. Each is made when asked for. */
export function* batchesOf(
  drafts: readonly Draft[],
  mappings: readonly CategoryMapping[],
  importId: string,
): Generator<ImportedEntry[]> {
  const targets = new Map(mappings.map(each => [each.source, each.targetId]));
  const categoryIdOf = (category: FileCategory) => {
    const id = targets.get(category);
    if (!id) {
      throw new Error('A category of the file is not mapped');
    }
    return id;
  };
  let batch: ImportedEntry[] = [];
  let bytes = ENTRY_BYTES;
  for (const [position, draft] of drafts.entries()) {
    const size = mostBytes(draft);
    if (bytes + size > LIMITS.jsonBytes) {
      yield batch;
      batch = [];
      bytes = ENTRY_BYTES;
    }
    batch.push(toEntry(draft, importId, position, categoryIdOf));
    bytes += size;
  }
  if (batch.length > 0) {
    yield batch;
  }
}
