import {
  addMonths,
  dayInJapan,
  monthOf,
  type Clock,
} from '@tsumoreshi/core/dates';
import {coalesce} from '../utils/mutex';
import type {CacheStore} from './cache-store';
import type {MonthCache} from './month-cache';

const MONTHS_KEPT = 13;
const REFRESH_AFTER_MS = 86_400_000;
/** Saved when every kept month has been fetched. */
const MARK = 'prefetched';

/** Keeps recent months readable offline: fetches those that are missing, and all of them once a day. */
export function createPrefetch(
  months: MonthCache,
  store: CacheStore,
  clock: Clock,
) {
  let outdated = false;

  async function fetchRecent() {
    if (outdated) {
      await store.remove([MARK]);
      outdated = false;
    }
    const mark = await store.read(MARK);
    const isDue =
      !mark || Math.abs(Date.now() - mark.savedAt) > REFRESH_AFTER_MS;
    const held = isDue ? [] : await months.storedMonths();
    // Next month too, since a period that starts mid-month reaches into it.
    const next = addMonths(monthOf(dayInJapan(clock.now())), 1);
    const wanted = Array.from({length: MONTHS_KEPT + 1}, (_, back) =>
      addMonths(next, -back),
    );
    // One at a time, which leaves the connection and the thread to the screens.
    for (const month of wanted.filter(one => !held.includes(one))) {
      await months.download(month);
    }
    if (isDue) {
      await months.keepOnly(wanted);
      await store.write({[MARK]: true});
    }
  }

  // Whatever fails is still missing or due at the next run.
  const run = coalesce(() => fetchRecent().catch(() => {}));

  return {
    run,
    /** For a change that may have touched any month. */
    runAfresh() {
      outdated = true;
      return run();
    },
  };
}
