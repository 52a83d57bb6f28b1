import {mayBeFood} from '../../categoriser/categorise';
import {sumOf} from '../../money';
import type {Settlement} from '../sums/settle';

interface Item {
  name: string;
  /** After its own discounts. */
  netYen: number;
  isMarked: boolean;
}

/** Marks are small and often lost, so a guess stands only if it comes to the printed base, give or take one item. */
function provenSplit(
  items: readonly Item[],
  guess: readonly boolean[],
  baseYens: readonly number[],
): boolean[] | null {
  const yen = sumOf(
    items.filter((_, at) => guess[at]),
    item => item.netYen,
  );
  if (baseYens.includes(yen)) {
    return [...guess];
  }
  const wrongAt = items.findIndex(({netYen}, at) =>
    baseYens.includes(guess[at] ? yen - netYen : yen + netYen),
  );
  return wrongAt < 0
    ? null
    : guess.map((isReduced, at) => isReduced !== (at === wrongAt));
}

/** Each item's tax rate, from the rates that the receipt prints and the marks on its items. Null where it doesn't tell. */
export function taxRatesOf(
  items: readonly Item[],
  {footer, addedTaxes}: Pick<Settlement, 'footer' | 'addedTaxes'>,
): (number | null)[] {
  const used = footer.rates.filter(rate =>
    [...footer.bases, ...addedTaxes].some(figure => figure.rate === rate),
  );
  const [reduced = null, standard] = used;
  if (standard === undefined) {
    return items.map(() => reduced);
  }
  const basesAt = (rate: number | null) => {
    const taxYen = addedTaxes.find(tax => tax.rate === rate)?.yen ?? 0;
    return footer.bases
      .filter(base => base.rate === rate)
      .flatMap(({yen}) => [yen, yen - taxYen]);
  };
  // Either base tells the split, where the other was misread or lowered by a discount on the basket.
  const netYen = sumOf(items, item => item.netYen);
  const baseYens = [
    ...basesAt(reduced),
    ...basesAt(standard).map(yen => netYen - yen),
  ];
  const marked = items.map(item => item.isMarked);
  const split =
    provenSplit(items, marked, baseYens) ??
    provenSplit(
      items,
      items.map(item => item.isMarked || mayBeFood(item.name)),
      baseYens,
    ) ??
    (marked.includes(true) ? marked : null);
  return items.map((_, at) => split && (split[at] ? reduced : standard));
}
