import type {ImportBatch, TwinPair} from '../api/imports';
import {LIMITS} from '../limits';
import {sumOf} from '../money';
import type {CategoryMapping} from './category-mapping';
import {toEntry, type FileEntry} from './file-entries';
import type {FileCategory} from './layout';
import type {ImportPlan} from './plan';

// The most that each part can take as JSON, so that nothing is serialised just to be measured.
const ENTRY_BYTES = 410;
const PAIR_BYTES = 140;
const LINE_BYTES = 400;
const MEDICAL_BYTES = 200;
const ROW_KEY_BYTES = 63;
const CHARACTER_BYTES = 6;

const entryBytes = ({lines, medical, rowKeys, memo, storeName}: FileEntry) =>
  ENTRY_BYTES +
  LINE_BYTES * lines.length +
  MEDICAL_BYTES * (medical?.length ?? 0) +
  ROW_KEY_BYTES * rowKeys.length +
  CHARACTER_BYTES *
    (memo.length +
      (storeName?.length ?? 0) +
      sumOf(lines, line => line.name.length));

const pairBytes = ({rowKeys}: TwinPair) =>
  PAIR_BYTES + ROW_KEY_BYTES * rowKeys.length;

function* withinLimit<Item>(
  items: readonly Item[],
  bytesOf: (item: Item) => number,
): Generator<Item[]> {
  let batch: Item[] = [];
  let bytes = ENTRY_BYTES;
  for (const item of items) {
    const size = bytesOf(item);
    if (bytes + size > LIMITS.jsonBytes) {
      yield batch;
      batch = [];
      bytes = ENTRY_BYTES;
    }
    batch.push(item);
    bytes += size;
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/**
 * The requests to send, each under the server's limit and made when asked for. Pairs go first, so that
 * an import which is cut off finds the same twins when it is taken up again.
 */
export function* batchesOf(
  {fileEntries, leftOut}: ImportPlan,
  mappings: readonly CategoryMapping[],
  idSeed: string,
): Generator<ImportBatch> {
  const targets = new Map(mappings.map(each => [each.source, each.targetId]));
  const categoryIdOf = (category: FileCategory) => {
    const id = targets.get(category);
    if (!id) {
      throw new Error('A category of the file is not mapped');
    }
    return id;
  };
  const newPairs = leftOut.flatMap(({pair}) => pair ?? []);
  for (const pairs of withinLimit(newPairs, pairBytes)) {
    yield {entries: [], pairs};
  }
  let position = 0;
  for (const batch of withinLimit(fileEntries, entryBytes)) {
    const entries = batch.map(fileEntry =>
      toEntry(fileEntry, idSeed, position++, categoryIdOf),
    );
    yield {entries, pairs: []};
  }
}
