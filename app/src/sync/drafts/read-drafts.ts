import type {Category} from '@tsumoreshi/core/api/categories';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import type {Day} from '@tsumoreshi/core/dates';
import {guessedPayment} from '@tsumoreshi/core/editing/receipt-content';
import {draftFromReading} from '@tsumoreshi/core/receipt/draft';
import {readShots} from '@tsumoreshi/core/receipt/joining/read-shots';
import type {Shot} from '@tsumoreshi/core/receipt/joining/stack';
import {
  prepareReader,
  readReceipt,
} from '@tsumoreshi/core/receipt/read-receipt';
import type {ShopHabits} from '@tsumoreshi/core/suggestions/shop-habits';
import {v4 as uuid} from 'uuid';
import {isUnread, type UnreadDraft} from '../../models/draft';
import type {Services} from '../../services/services';
import {LocalFault} from '../../utils/local-fault';
import type {Drafts} from './drafts';

/** A photo that takes longer goes on being read, and the next one starts beside it. */
const PATIENCE_MS = 30_000;
/** A photo that this many launches have died reading may be what killed them. It is left to be typed in. */
const MOST_ATTEMPTS = 3;

type ReadingServices = Pick<
  Services,
  'crashReporter' | 'files' | 'pictureJoiner' | 'textRecognition'
>;

/** What a reading is filled in from. */
interface Known {
  today: Day;
  categories: readonly Category[];
  corrections: Corrections;
  shops: readonly string[];
  habits: ShopHabits;
}

/** Reads the pile's unread photos in turn, until the function that it returns is called. */
export function readDrafts(
  drafts: Drafts,
  {crashReporter, files, pictureJoiner, textRecognition}: ReadingServices,
  known: () => Known,
): () => void {
  const {pile, progress} = drafts;
  let currentId: string | undefined;
  let patience: ReturnType<typeof setTimeout> | undefined;

  const report = ({entryId}: UnreadDraft, state: number | 'failed') =>
    progress.set({...progress.get(), [entryId]: state});

  const recognise = async (item: UnreadDraft, uri: string, at: number) =>
    item.attempts >= MOST_ATTEMPTS
      ? []
      : textRecognition
          .recognise(uri, share =>
            report(item, (at + share) / item.shots.length),
          )
          .catch((error: Error) => {
            // The receipt can still be typed in.
            crashReporter.report(error);
            return [];
          });

  async function readLong(shots: (Shot & {uri: string})[]) {
    const {reading, slices} = readShots(shots, known().today);
    return {reading, joined: await pictureJoiner.join(slices)};
  }

  async function read(item: UnreadDraft) {
    await drafts.countAttempt(item);
    const shots = [];
    for (const [at, {name, ...size}] of item.shots.entries()) {
      const uri = await files.locate(name);
      if (!uri) {
        throw new LocalFault('photo_missing');
      }
      const recognising = recognise(item, uri, at);
      prepareReader();
      shots.push({...size, uri, lines: await recognising});
    }
    const {reading, joined = null} =
      shots.length > 1
        ? await readLong(shots)
        : {reading: readReceipt(shots[0]?.lines ?? [], known().today)};
    const {entryId, photoName} = item;
    const {habits, ...member} = known();
    const draft = draftFromReading(reading, {...member, newId: uuid});
    const usual = habits.at(draft.storeName)?.payment;
    await drafts.finishReading(
      {...draft, ...guessedPayment(draft, usual), entryId, photoName, memo: ''},
      joined,
    );
  }

  function readNext() {
    const states = progress.get();
    const unread = pile.get().filter(isUnread);
    const waiting = unread.filter(({entryId}) => states[entryId] === undefined);
    const isBusy = unread.some(
      ({entryId}) =>
        entryId === currentId && typeof states[entryId] === 'number',
    );
    const item =
      waiting.find(({isAwaited}) => isAwaited) ??
      (isBusy ? undefined : waiting[0]);
    if (item) {
      currentId = item.entryId;
      clearTimeout(patience);
      patience = setTimeout(() => {
        currentId = undefined;
        readNext();
      }, PATIENCE_MS);
      report(item, 0);
      read(item).catch(() => report(item, 'failed'));
    }
  }

  const subscriptions = [
    pile.subscribe(readNext),
    progress.subscribe(readNext),
  ];
  readNext();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(patience);
  };
}

/** Puts a receipt whose reading failed back into the queue. */
export const readAgain = ({progress}: Drafts, entryId: string): void =>
  progress.set({...progress.get(), [entryId]: undefined});
