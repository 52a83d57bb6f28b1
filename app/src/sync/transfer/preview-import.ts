import type {Entry} from '@tsumoreshi/core/api/entries';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import {
  proposeMappings,
  type CategoryMapping,
} from '@tsumoreshi/core/csv/category-mapping';
import {
  categorySetup,
  type CategorySetup,
} from '@tsumoreshi/core/csv/category-setup';
import {describeFile} from '@tsumoreshi/core/csv/describe-file';
import {isBook} from '@tsumoreshi/core/csv/formats';
import type {Pause} from '@tsumoreshi/core/csv/pace';
import {withPayers} from '@tsumoreshi/core/csv/payers';
import {
  planImport,
  withLetIn,
  type ImportPlan,
  type LeftOut,
} from '@tsumoreshi/core/csv/plan';
import {
  checkFileSize,
  readBookFile,
  type BookFile,
} from '@tsumoreshi/core/csv/read-file';
import {mapShops} from '@tsumoreshi/core/csv/statements/map-shops';
import {v4 as uuid} from 'uuid';
import type {MemberApi} from '../../services/backend';
import type {PickedDocument} from '../../services/device/documents';
import {WHOLE_BOOK} from './export-book';
import {readMembership} from './read-membership';

export interface ImportJob {
  /** An earlier import's, if it was of the same file, so that one undo takes back all that the file brought. */
  id: string;
  fileKey: string;
  title: string;
  /** Shown on this phone, and never sent. */
  fileName: string;
  idSeed: string;
  /** The plan before the member let anything in. */
  offered: ImportPlan;
  letIn: ReadonlySet<LeftOut>;
  plan: ImportPlan;
  mappings: CategoryMapping[];
  setup: CategorySetup | null;
}

const LONGEST_STRETCH_MS = 40;
const HISTORY_ENTRIES = 1_000;

/** Lets touches and drawing through whenever the work has held the thread for a while. */
function timedPause(signal?: AbortSignal): Pause {
  let since = Date.now();
  return async () => {
    if (Date.now() - since > LONGEST_STRETCH_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      since = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('Reading the file was cancelled');
    }
  };
}

async function newestEntries(api: MemberApi): Promise<Entry[]> {
  const entries: Entry[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listEntries({...WHOLE_BOOK, cursor});
    entries.push(...page.entries);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && entries.length < HISTORY_ENTRIES);
  return entries;
}

async function placeCategories(
  api: MemberApi,
  file: BookFile,
  plan: ImportPlan,
  pause: Pause,
): Promise<Pick<ImportJob, 'mappings' | 'setup'>> {
  // Afresh, so that no category is proposed which another phone has just made.
  const book = await api.listCategories();
  if (!isBook(plan.format)) {
    const history = await newestEntries(api);
    const mappings = await mapShops(plan.categories, book, history, pause);
    return {mappings, setup: null};
  }
  // A book that has some of the file's entries has had its categories too, and may have changed them since.
  const setup =
    plan.knownRows === 0 ? categorySetup(file.categories, book) : null;
  return {
    setup,
    mappings: proposeMappings(
      plan.categories,
      setup?.book ?? book,
      uuid,
      setup?.listed,
    ),
  };
}

/** What the file would add to the book. Changes nothing. */
export async function previewImport(
  api: MemberApi,
  document: PickedDocument,
  language: Language,
  signal?: AbortSignal,
): Promise<ImportJob> {
  checkFileSize(document.bytes);
  const pause = timedPause(signal);
  const file = withPayers(
    await readBookFile(await document.read(pause), pause),
    await readMembership(api),
  );
  const plan = await planImport(file, api, pause);
  const {title, fileKey} = await describeFile(file, language, pause);
  const earlier = (await api.listImports()).find(
    past => past.fileKey === fileKey,
  );
  return {
    id: earlier?.id ?? uuid(),
    fileKey,
    title,
    fileName: document.name,
    idSeed: uuid(),
    offered: plan,
    letIn: new Set(),
    plan,
    ...(await placeCategories(api, file, plan, pause)),
  };
}

/** The job with exactly these let in. Categories still go where the member has sent them. */
export function lettingIn(
  job: ImportJob,
  letIn: ReadonlySet<LeftOut>,
): ImportJob {
  const plan = withLetIn(job.offered, letIn);
  const mappings = job.mappings.map(mapping => ({
    ...mapping,
    entries: plan.categories.get(mapping.source) ?? 0,
  }));
  return {...job, letIn, plan, mappings};
}
