import {ROW_KEYS_PER_CALL} from '@tsumoreshi/core/api/imports';
import {batchesOf} from '@tsumoreshi/core/csv/batches';
import {
  categoriesToMake,
  type CategoryMapping,
} from '@tsumoreshi/core/csv/category-mapping';
import type {Pause} from '@tsumoreshi/core/csv/pace';
import {planImport, type ImportPlan} from '@tsumoreshi/core/csv/plan';
import {checkFileSize, readBookFile} from '@tsumoreshi/core/csv/read-file';
import {LIMITS} from '@tsumoreshi/core/limits';
import {clipText} from '@tsumoreshi/core/text';
import type {MemberApi} from '../../services/backend';
import type {PickedDocument} from '../../services/device/documents';

export interface ImportJob {
  id: string;
  fileName: string;
  plan: ImportPlan;
  mappings: CategoryMapping[];
}

const LONGEST_STRETCH_MS = 100;

/** Lets touches and drawing through whenever the work has held the thread for a while. */
function timedPause(): Pause {
  let since = Date.now();
  return async () => {
    if (Date.now() - since > LONGEST_STRETCH_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      since = Date.now();
    }
  };
}

/** What the file would add to the book. Changes nothing. */
export async function previewImport(
  api: MemberApi,
  document: PickedDocument,
): Promise<ImportPlan> {
  checkFileSize(document.bytes);
  const pause = timedPause();
  const file = await readBookFile(await document.read(), pause);
  const known = new Set<string>();
  for (let at = 0; at < file.rows.length; at += ROW_KEYS_PER_CALL) {
    const keys = file.rows
      .slice(at, at + ROW_KEYS_PER_CALL)
      .map(row => row.key);
    for (const key of (await api.findKnownRows([...new Set(keys)])).rowKeys) {
      known.add(key);
    }
  }
  return planImport(file, known, pause);
}

interface Sending {
  onProgress: (arrived: number) => void;
  /** The last progress of an attempt that failed or was stopped. */
  arrived?: number;
  /** Stops before the next batch. */
  signal?: AbortSignal;
}

/** Safe to repeat: the server skips a batch whose reply was lost. */
export async function sendImport(
  api: MemberApi,
  {id, fileName, plan, mappings}: ImportJob,
  {onProgress, arrived = 0, signal}: Sending,
): Promise<void> {
  await api.startImport({
    id,
    fileName: clipText(fileName, LIMITS.nameLength),
    categories: categoriesToMake(mappings),
  });
  let position = 0;
  for (const batch of batchesOf(plan.drafts, mappings, id)) {
    if (signal?.aborted) {
      return;
    }
    position += batch.length;
    if (position > arrived) {
      await api.addImportedEntries(id, batch);
      onProgress(position);
    }
  }
}
