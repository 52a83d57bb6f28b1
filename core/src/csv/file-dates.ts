import {addDays, dayFromParts, dayInJapan, type Day} from '../dates';
import {FileFault} from './faults';
import {forEachPaced, type Pause} from './pace';

/** A cell's day when the file is read year first, month first and day first. */
type Readings = [Day | null, Day | null, Day | null];

export const MONTH_NAMES =
  'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const YEAR_BEFORE_ERA: Record<string, number> = {
  令和: 2018,
  r: 2018,
  平成: 1988,
  h: 1988,
  昭和: 1925,
  s: 1925,
};

const SERIAL_ZERO = '1899-12-30';
const LONGEST_DATE = 40;
const MOMENT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:[\d.]+)?(Z|[+-]\d\d:\d\d)$/;
const TIME = /[\st]*(午[前後])?\s*\d{1,2}[:時]\d.*$/;
const WEEKDAY =
  /\(.{1,3}\)|.曜日?|\s[日月火水木金土]$|\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*/g;
const ERA = /^(令和|平成|昭和|[rhs])\s*(元|\d{1,2})/;

function dayOf(year = '', month = '', day = ''): Day | null {
  if (!/^(\d\d){1,2}$/.test(year) || !/^\d\d?$/.test(day)) {
    return null;
  }
  const century = year.length === 4 ? 0 : year < '70' ? 2000 : 1900;
  const named = MONTH_NAMES.indexOf(month.slice(0, 3)) + 1;
  return dayFromParts(
    century + Number(year),
    named || Number(month),
    Number(day),
  );
}

const certain = (day: Day | null): Readings => [day, day, day];

function readingsOf(cell: string): Readings {
  if (cell.length > LONGEST_DATE) {
    return certain(null);
  }
  if (MOMENT.test(cell) && !Number.isNaN(Date.parse(cell))) {
    return certain(dayInJapan(new Date(cell)));
  }
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(ERA, (_, era: string, year: string) =>
      String((YEAR_BEFORE_ERA[era] ?? 0) + (Number(year) || 1)),
    )
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return certain(addDays(SERIAL_ZERO, Math.floor(Number(text))));
  }
  const [a = '', b = '', c = '', ...rest] =
    text.match(/[^-/.,\s年月日]+/g) ?? [];
  if (rest.length > 0) {
    return certain(null);
  }
  if (/^\d{4}$/.test(a) || text.includes('年')) {
    return certain(dayOf(a, b, c));
  }
  if (/^[a-z]/.test(a)) {
    return certain(dayOf(c, a, b));
  }
  if (/^[a-z]/.test(b)) {
    return certain(dayOf(c, b, a));
  }
  return [dayOf(a, b, c), dayOf(c, a, b), dayOf(c, b, a)];
}

/**
 * The day of each distinct date cell. Whether 03/04/2026 is in March or April is settled by the file's
 * other dates, and the file is refused if they leave it open.
 */
export async function readDates(
  cells: ReadonlySet<string>,
  pause: Pause,
  hasShortDates = false,
): Promise<Map<string, Day | null>> {
  const all: {cell: string; readings: Readings}[] = [];
  await forEachPaced(cells, pause, cell => {
    const isShort = hasShortDates && /^\p{Nd}{6}$/u.test(cell);
    all.push({cell, readings: readingsOf(isShort ? `20${cell}` : cell)});
  });
  const orders = [0, 1, 2] as const;
  const read = orders.map(
    order => all.filter(({readings}) => readings[order]).length,
  );
  const best = orders.filter(order => read[order] === Math.max(...read));
  const days = new Map<string, Day | null>();
  for (const {cell, readings} of all) {
    const [day = null, ...others] = best.map(order => readings[order]);
    if (others.some(other => other !== day)) {
      throw new FileFault('ambiguous_dates', {value: cell});
    }
    days.set(cell, day);
  }
  return days;
}
