import type {Category} from '@tsumoreshi/core/api/categories';
import type {Entry} from '@tsumoreshi/core/api/entries';
import {contentOf} from '@tsumoreshi/core/book/merge';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {dequal} from 'dequal/lite';
import {nullIfGoneOrMoved} from '../middleware/backend-errors';
import type {BookParts} from './book';
import {
  latestEditOf,
  type BookRecords,
  type Month,
} from './cache/apply-changes';
import type {BookCache} from './cache/book-cache';
import {fetchMonth} from './cache/months';
import {offered, overtaken, settledAt} from './entries/entry-steps';
import {
  keyOf,
  newEdit,
  type EntryOperation,
  type SettingKind,
  type SettingOperation,
} from './outbox/operation';
import {replaceCategoryIds, withIds} from './outbox/replace-ids';
import {SETTING_KINDS} from './settings/setting-kinds';
import {rulesOf, shownRecords} from './settings/shown-records';
import {OWN_BOOK} from './storage-keys';

type RestoreParts = BookParts & {cache: BookCache};

/** A member whom the server has had to enrol again has new starter categories. */
const newStarterIds = (held: Category[], current: Category[]) =>
  new Map(
    held.flatMap(({id, kind, starterKey}) => {
      const counterpart = current.find(
        other =>
          starterKey && other.starterKey === starterKey && other.kind === kind,
      );
      return counterpart && counterpart.id !== id
        ? [[id, counterpart.id] as const]
        : [];
    }),
  );

async function offerSettings(
  {bookKey, outbox}: RestoreParts,
  held: BookRecords,
  current: BookRecords,
) {
  const kinds = (Object.keys(SETTING_KINDS) as SettingKind[]).filter(
    kind => kind !== 'profile' || bookKey === OWN_BOOK,
  );
  for (const kind of kinds) {
    const onServer = rulesOf(kind).list(current);
    // An order that follows from sending the categories back is no change of its own.
    const expected =
      kind === 'order'
        ? rulesOf(kind).list(
            shownRecords(current, bookKey, outbox.get().settings),
          )
        : onServer;
    // A withdrawal of consent does not wait to be asked for again.
    const isWithdrawal =
      kind === 'profile' &&
      current.profile.reviewSharing &&
      !held.profile.reviewSharing;
    const state = isWithdrawal ? 'queued' : 'offered';
    for (const [id, mine] of rulesOf(kind).list(held)) {
      const theirs = onServer.get(id) ?? null;
      if (!dequal(mine, expected.get(id))) {
        const offer = {
          ...newEdit(bookKey, id, theirs, mine),
          kind,
          state,
        } as SettingOperation;
        await outbox.update<SettingOperation>(keyOf(offer), unsent =>
          // It has no copy in common with the server's to merge from.
          unsent?.state === 'queued'
            ? {...unsent, base: null}
            : (unsent ?? offer),
        );
      }
    }
  }
}

/** What becomes of an entry that the server lacks or has otherwise. */
function entryAfterRestore(
  held: EntryOperation,
  unsent: EntryOperation | undefined,
  theirs: Entry | null,
  isEditedSince: boolean,
) {
  const isUnsent = unsent !== undefined && unsent.state !== 'accepted';
  if (theirs && (isUnsent ? unsent.state === 'queued' : isEditedSince)) {
    // The two have no copy in common to merge from.
    return overtaken(
      {...(unsent ?? held), base: null, restoring: true},
      theirs,
      [],
    );
  }
  return isUnsent || (unsent?.deleting && !theirs)
    ? undefined
    : offered(unsent ?? held, theirs);
}

const entriesById = (months: Map<MonthKey, Month>) =>
  new Map(
    [...months.values()]
      .flatMap(({entries}) => entries)
      .map(one => [one.id, one]),
  );

async function offerEntries(
  {api, bookKey, outbox}: RestoreParts,
  held: Entry[],
  onServer: Map<string, Entry>,
) {
  for (const entry of held) {
    const mine = settledAt(bookKey, entry);
    const theirs =
      onServer.get(entry.id) ??
      (await api.readEntry(entry.id).catch(nullIfGoneOrMoved));
    if (!theirs || !dequal(mine.value, contentOf(theirs))) {
      const isEditedSince =
        theirs !== null && theirs.updatedAt > entry.updatedAt;
      await outbox.update<EntryOperation>(entry.id, unsent =>
        entryAfterRestore(mine, unsent, theirs, isEditedSince),
      );
    }
  }
}

/** An entry that is older than the cache and not in it had been deleted, and has come back with the backup. */
async function offerDeletes(
  {bookKey, outbox}: RestoreParts,
  cached: BookRecords,
  heldMonths: Map<MonthKey, Month>,
  months: Map<MonthKey, Month>,
) {
  const held = entriesById(heldMonths);
  const knownUntil = latestEditOf([...held.values()], cached.latestEditAt);
  for (const [month, {generation, incomplete}] of heldMonths) {
    const isWhole = generation === cached.generation && !incomplete;
    for (const entry of (isWhole && months.get(month)?.entries) || []) {
      if (!held.has(entry.id) && entry.updatedAt <= knownUntil) {
        await outbox.update<EntryOperation>(
          entry.id,
          unsent =>
            unsent ?? {
              ...settledAt(bookKey, entry),
              deleting: true,
              state: 'offered',
            },
        );
      }
    }
  }
}

/**
 * For a server that has gone back to a backup. Puts whatever differs from the cache into the outbox, where it waits
 * for the member. Resolves to the cached months as the server now has them.
 */
export async function offerDifferences(
  parts: RestoreParts,
  cached: BookRecords,
  current: BookRecords,
): Promise<Map<MonthKey, Month>> {
  const {api, bookKey, cache, outbox} = parts;
  const ids = newStarterIds(cached.categories, current.categories);
  await outbox.load();
  await replaceCategoryIds(parts, bookKey, ids);
  await offerSettings(parts, withIds(cached, ids), current);

  const heldMonths = await cache.everyMonth();
  const months = new Map<MonthKey, Month>();
  for (const month of heldMonths.keys()) {
    months.set(month, (await fetchMonth(api, month)).value);
  }
  const held = entriesById(heldMonths);
  for (const entry of (await parts.lostEntries?.(cached, current)) ?? []) {
    held.set(entry.id, entry);
  }
  await offerEntries(
    parts,
    [...held.values()].map(entry => withIds(entry, ids)),
    entriesById(months),
  );
  // With two books, an entry that has come back may only have been moved.
  if (!cached.household && !current.household) {
    await offerDeletes(parts, cached, heldMonths, months);
  }
  return months;
}
