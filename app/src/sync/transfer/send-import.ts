import {kind as kinds} from '@tsumoreshi/core/api/fields';
import {batchesOf} from '@tsumoreshi/core/csv/batches';
import {categoriesToMake} from '@tsumoreshi/core/csv/category-mapping';
import type {MemberApi} from '../../services/backend';
import type {ImportJob} from './preview-import';

/** Starters are renamed first, since a new category may want a name that one of them has now. */
async function startWithCategories(api: MemberApi, job: ImportJob) {
  const {id, title, fileKey, mappings, setup} = job;
  for (const edit of setup?.changes ?? []) {
    await api.changeCategory(edit.id, edit.change);
  }
  const categories = categoriesToMake(mappings);
  await api.startImport({id, fileName: title, fileKey, categories});
  for (const {source, proposal} of mappings) {
    if (source.listed?.hidden && proposal && categories.includes(proposal)) {
      await api.changeCategory(proposal.id, {hidden: true});
    }
  }
  if (setup) {
    const targets = new Map(mappings.map(one => [one.source, one.targetId]));
    const ids = setup.listed.flatMap(source => targets.get(source) ?? []);
    for (const kind of kinds.options) {
      await api.orderCategories({kind, ids: [...new Set(ids)]});
    }
  }
}

interface Sending {
  onProgress: (arrived: number) => void;
  /** The last progress of an attempt that failed or was stopped. */
  arrived?: number;
  /** Stops before the next batch. */
  signal?: AbortSignal;
}

/** False if it was stopped. Safe to repeat: the server skips a batch whose reply was lost. */
export async function sendImport(
  api: MemberApi,
  job: ImportJob,
  {onProgress, arrived = 0, signal}: Sending,
): Promise<boolean> {
  if (arrived === 0) {
    await startWithCategories(api, job);
  }
  let position = 0;
  for (const {entries, pairs} of batchesOf(
    job.plan,
    job.mappings,
    job.idSeed,
  )) {
    if (signal?.aborted) {
      return false;
    }
    position += entries.length;
    if (position > arrived || arrived === 0) {
      await api.addImportedEntries(job.id, entries, pairs);
      onProgress(position);
    }
  }
  return true;
}
