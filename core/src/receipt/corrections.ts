import {REMEMBERED_CORRECTIONS, type Corrections} from '../api/corrections';
import type {EntryContent} from '../api/entries';
import type {Line} from '../api/lines';
import type {DraftLine, ReceiptDraft} from './draft';
import {keyAtShop, keyedShop, partsOfKey, storeNameKey} from './recall/keys';
import {itemRecaller, type ItemCorrection} from './recall/recall-item';
import {isPhoneKey} from './store/shop-keys';

type Corrected = Pick<
  ReceiptDraft,
  'storeName' | 'filledInStoreName' | 'storeKeys' | 'lines'
>;
type Saved = Pick<EntryContent, 'source' | 'storeName' | 'lines'>;

function itemCorrectionsOf(line: DraftLine): ItemCorrection[] {
  const {filledIn, role, categoryId, barcode} = line;
  if (!filledIn || role !== 'item') {
    return [];
  }
  const typed = line.name.trim();
  const isNamed =
    typed !== '' &&
    (typed !== filledIn.name || (filledIn.isGuess && line.doubt === null));
  const isRefiled = categoryId !== filledIn.categoryId;
  if (!isNamed && !isRefiled && barcode === (filledIn.barcode ?? null)) {
    return [];
  }
  const earlier = filledIn.correction;
  return [
    {
      key: earlier.key,
      name: isNamed ? typed : earlier.name,
      categoryId: isRefiled ? categoryId : earlier.categoryId,
      ...(barcode && {barcode}),
    },
  ];
}

/** The last correction of each key, oldest first. */
function latest<C extends {key: string}>(corrections: readonly C[]): C[] {
  const byKey = new Map<string, C>();
  for (const correction of corrections) {
    byKey.delete(correction.key);
    byKey.set(correction.key, correction);
  }
  return [...byKey.values()].slice(-REMEMBERED_CORRECTIONS);
}

/** What the member changed from what was filled in, and the guesses that they confirmed. */
export function correctionsOf(draft: Corrected): Corrections {
  const storeName = draft.storeName.trim();
  if (storeName === '') {
    return {stores: [], items: []};
  }
  const isRenamed = storeName !== draft.filledInStoreName;
  return {
    stores: isRenamed ? draft.storeKeys.map(key => ({key, storeName})) : [],
    items: latest(
      draft.lines
        .flatMap(itemCorrectionsOf)
        .map(item => ({...item, key: keyAtShop(storeName, item.key)})),
    ),
  };
}

/** A saved entry keeps no phone number, so its shop is known by the corrections that named it, or else as read. */
function keysOfStore(name: string, stores: Corrections['stores']): string[] {
  const keys = stores
    .filter(({storeName}) => storeName === name)
    .map(({key}) => key);
  const isOneShop = keys.filter(isPhoneKey).length <= 1;
  return [...(isOneShop ? keys : []), storeNameKey(name)];
}

/** What an edit corrects in a registered receipt, given the corrections `known` so far. Undefined if nothing. */
export function correctionsOfEdit(
  before: Saved,
  after: Saved,
  known: Corrections,
): Corrections | undefined {
  if (before.source !== 'receipt' || before.storeName === null) {
    return undefined;
  }
  const shops = ['', keyedShop(before.storeName)];
  const recall = itemRecaller(known.items, [before.storeName]);
  // A line that has lost the name it was read by is traced through the correction that renamed it.
  const correctionOf = (line: Line) =>
    known.items
      .filter(
        ({key, name}) =>
          line.nameSource !== 'ocr' &&
          name === line.name &&
          shops.includes(partsOfKey(key).shop),
      )
      .at(-1) ??
    recall({...line, name: line.name.replace(/ ×\d+$/, '')}).correction;
  const saved = new Map(before.lines.map(line => [line.id, line]));
  const corrections = correctionsOf({
    storeName: after.storeName ?? '',
    filledInStoreName: before.storeName,
    storeKeys: keysOfStore(before.storeName, known.stores),
    lines: after.lines.map(line => {
      const old = saved.get(line.id);
      return {
        ...line,
        doubt: null,
        filledIn: old && {...old, correction: correctionOf(old)},
      };
    }),
  });
  return corrections.stores.length + corrections.items.length > 0
    ? corrections
    : undefined;
}

/** A newer correction replaces an older one of the same key. Past the limit, the oldest are forgotten. */
export const mergeCorrections = (
  older: Corrections,
  newer: Corrections,
): Corrections => ({
  stores: latest([...older.stores, ...newer.stores]),
  items: latest([...older.items, ...newer.items]),
});
