import type {Category} from '../api/categories';
import type {Corrections} from '../api/corrections';
import {categoryForStarter} from '../book/categories';
import {categoriseItems} from '../categoriser/categorise';
import type {TaxClass} from '../categoriser/goods';
import type {DraftLine} from './draft';
import type {Reading, ReadLine, ReadStore} from './reading';
import {itemRecaller, type RecalledItem} from './recall/recall-item';

// Until then food was taxed like everything else, and a till's marks meant other things.
const REDUCED_RATE_BEGAN = '2019-10-01';
const STANDARD_RATE = 10;

function taxClassOf(
  {hasReducedRate, taxRate}: ReadLine,
  {date}: Reading,
): TaxClass | null {
  if (date !== null && date < REDUCED_RATE_BEGAN) {
    return null;
  }
  if (taxRate) {
    return taxRate < STANDARD_RATE ? 'reduced' : 'standard';
  }
  return hasReducedRate ? 'reduced' : null;
}

function withRecalled(
  line: DraftLine,
  {correction, guessedName}: RecalledItem,
): DraftLine {
  const otherDoubt = line.doubt === 'name_unclear' ? null : line.doubt;
  if (guessedName && guessedName !== line.name) {
    return {
      ...line,
      name: guessedName,
      nameSource: 'manual',
      doubt: otherDoubt ?? 'name_guessed',
    };
  }
  return {
    ...line,
    barcode: line.barcode ?? correction.barcode ?? null,
    ...(correction.name && {name: correction.name, nameSource: 'manual'}),
    ...((correction.name ?? correction.categoryId ?? guessedName) &&
      line.doubt === 'name_unclear' && {doubt: null, ocrConfidence: 1}),
  };
}

/** Gives items their categories, and the corrections that the member made at this shop. */
export function filledInLines(
  lines: readonly {line: DraftLine; read: ReadLine}[],
  reading: Reading,
  store: ReadStore,
  book: {categories: readonly Category[]; corrections: Corrections},
): DraftLine[] {
  const recall = itemRecaller(book.corrections.items, [
    store.name,
    reading.store.name,
  ]);
  const items = lines
    .filter(({read}) => read.role === 'item')
    .map(({line, read}) => {
      const recalled =
        read.name || read.barcode ? recall({...line, name: read.name}) : null;
      return {
        line: recalled ? withRecalled(line, recalled) : line,
        recalled,
        taxClass: taxClassOf(read, reading),
      };
    });
  const starterKeys = categoriseItems(
    items.map(({line, taxClass}) => ({...line, taxClass})),
    store.kind,
  );
  const shown = book.categories.filter(
    ({kind, hidden}) => kind === 'expense' && !hidden,
  );
  const filled = new Map<string, DraftLine>();
  items.forEach(({line, recalled}, at) => {
    const category =
      shown.find(({id}) => id === recalled?.correction.categoryId) ??
      categoryForStarter(shown, starterKeys[at] ?? 'uncategorised');
    const categoryId = category?.id ?? line.categoryId;
    filled.set(line.id, {
      ...line,
      categoryId,
      ...(recalled && {
        filledIn: {
          name: line.name,
          categoryId,
          barcode: line.barcode,
          isGuess: recalled.guessedName !== null,
          correction: recalled.correction,
        },
      }),
    });
  });
  return lines.map(({line}) => filled.get(line.id) ?? line);
}
