import type {Category} from '../api/categories';
import type {EntryContent} from '../api/entries';
import type {MedicalDetails, MedicalKind} from '../api/medical';
import {bookedParts} from '../book/booked-parts';
import {namesakeOf} from '../book/categories';
import {STARTER_CATEGORIES} from '../book/starter-categories';
import {countsIn} from '../book/totals';
import {groupsOf} from '../groups';
import {shopKindOf} from '../receipt/store/identify-shop';
import {newestFirst} from '../search/newest-first';
import {foldText} from '../text';
import {statedDetails} from './stated-details';

interface Candidate<E> {
  entry: E;
  /** Null for an entry without lines. */
  lineId: string | null;
  itemName: string;
  /** The store, or else the memo. It may be empty. */
  payee: string;
  /** After discounts and tax. Below zero for a refund. */
  paidYen: number;
  stated?: MedicalDetails;
}

/** Its details are the stated ones, or else remembered or guessed. */
export type MedicalCost<E = EntryContent> = Candidate<E> & MedicalDetails;

/** The starter, under any name. If that was deleted, a category that the member has given its name. */
export function healthCategoryOf<C extends Category>(
  categories: readonly C[],
): C | undefined {
  const {ja, en} = STARTER_CATEGORIES.health;
  const named = (name: string) =>
    namesakeOf(categories, {id: '', kind: 'expense', name});
  return (
    categories.find(({starterKey}) => starterKey === 'health') ??
    named(ja) ??
    named(en)
  );
}

function candidatesOf<E extends EntryContent>(entry: E, healthId: string) {
  return bookedParts(entry)
    .filter(({categoryId, yen}) => categoryId === healthId && yen !== 0)
    .map(({line, yen}, at): Candidate<E> => {
      const lineId = line?.id ?? null;
      return {
        entry,
        lineId,
        itemName: line?.name ?? '',
        payee: entry.storeName ?? entry.memo,
        paidYen: entry.refund ? -yen : yen,
        // What was said of an entry before it had lines stays with the first.
        stated:
          statedDetails(entry, lineId) ??
          (at === 0 ? statedDetails(entry, null) : undefined),
      };
    });
}

function usualKind(payee: string): MedicalKind {
  const isShop = (shopKindOf(payee) ?? 'clinic') !== 'clinic';
  return isShop || /薬局|調剤|ファーマシ|pharma/.test(foldText(payee))
    ? 'medicine'
    : 'treatment';
}

/** Takes one payee's candidates, newest first. */
function withRemembered<E extends EntryContent>(visits: Candidate<E>[]) {
  const payee = visits[0]?.payee ?? '';
  const kind = usualKind(payee);
  const told = visits.filter(({stated}) => stated);

  return visits.map((visit): MedicalCost<E> => {
    const {entry, itemName, paidYen, stated} = visit;
    if (stated) {
      const most = Math.max(paidYen, 0);
      const reimbursedYen = Math.min(stated.reimbursedYen, most);
      return {...visit, ...stated, reimbursedYen};
    }
    /** From the same entry, or else the last one before it, or else the first after it. */
    const nearest = (among: Candidate<E>[]) =>
      (
        among.find(other => other.entry === entry) ??
        among.find(other => other.entry.date <= entry.date) ??
        among.at(-1)
      )?.stated;
    const related = told.filter(other => payee || other.entry === entry);
    const isSameItem = (other: Candidate<E>) => other.itemName === itemName;
    const named = related.filter(other => other.stated?.person);
    const sameItem = nearest(related.filter(isSameItem));
    // A refund is for whoever the returned item was for.
    const last =
      nearest(entry.refund ? named.filter(isSameItem) : []) ?? nearest(named);
    return {
      ...visit,
      person: last?.person ?? '',
      kind: (sameItem ?? last)?.kind ?? kind,
      qualifies: countsIn(entry, 'year') && (sameItem?.qualifies ?? true),
      reimbursedYen: 0,
    };
  });
}

/** What the entries have in the health category, newest first. */
export function medicalCosts<E extends EntryContent>(
  entries: readonly E[],
  healthId: string,
): MedicalCost<E>[] {
  const isHealth = ({categoryId}: {categoryId: string | null}) =>
    categoryId === healthId;
  const candidates = entries
    .filter(entry => isHealth(entry) || entry.lines.some(isHealth))
    .sort(newestFirst)
    .flatMap(entry => candidatesOf(entry, healthId));
  return groupsOf(candidates, ({payee}) => foldText(payee))
    .flatMap(withRemembered)
    .sort((a, b) => newestFirst(a.entry, b.entry));
}
