import {dayFromParts, daysBetween, weekdayOf, type Day} from '../dates';
import {LIMITS} from '../limits';
import {bestOf} from './ranking';
import type {Reading} from './reading';
import {looksLike, withDigits, withoutSpaces} from './text/digits';

interface Mention {
  day: Day;
  /** As printed. 0 is Sunday. */
  weekday: number | null;
  hasYear: boolean;
  score: number;
}

const WEEKDAYS = '日月火水木金土';
const MONTH = String.raw`(1[0-2]|0?[1-9])`;
// Two digits are tried first, because the time may follow with no space.
const DAY = String.raw`([0-3]\d|[1-9])`;
// Tickets pad with a hyphen.
const REST = `[年/.-][ -]?${MONTH} ?[月/.-][ -]?${DAY}`;

const spelling = (pattern: string, firstYear: number, score: number) => ({
  pattern: new RegExp(pattern),
  firstYear,
  score,
});

const SPELLINGS = [
  spelling(String.raw`(20\d\d) ?${REST}`, 0, 3),
  spelling(String.raw`(?:令和?|(?<![A-Z])R\.?) ?(\d\d?|元) ?${REST}`, 2018, 3),
  spelling(String.raw`(?:平成|(?<![A-Z])H\.?) ?(\d\d?) ?${REST}`, 1988, 3),
  // 年, 月 or 日 misread
  spelling(
    String.raw`(?<!\d)(20[0-3]\d)[^\d,:]{1,3}${MONTH}[^\d,:]{1,3}${DAY}(?= ?[(一-鿿BEH]| \d\d?:)`,
    0,
    2,
  ),
  // 年, 月 or a slash lost, or read as a digit
  spelling(
    String.raw`(?<!\d)(20[0-3]\d).??(0[1-9]|1[0-2]).??([0-3]\d)(?=日| ?\(| \d\d?:)`,
    0,
    2,
  ),
  // No shop's receipt is from the 2000s, so a low year is one of the Reiwa era.
  spelling(String.raw`(?<![\d-])(0?[1-9]) ?年 ?${MONTH} ?月 ?${DAY}`, 2018, 1),
  spelling(String.raw`(?<![\d-])([1-3]\d) ?${REST}(?![\d-])`, 2000, 1),
  spelling(String.raw`([1-3]\d)年 ?${MONTH} ?月 ?${DAY}`, 2000, 1),
];

const YEARLESS = new RegExp(
  String.raw`(?<![\d/])${MONTH}[月/] ?${DAY}(?=日| ?\(| \d\d?:)`,
);
const TIME = /\d ?[:時] ?[0-5]\d/;
const LONE_TIME = /^\W?\d\d?[:時]\d\d[^~〜]*$/;
const LONE_LABEL = /^\D{0,8}(期限|期間|日時?|時刻):?$/;
// A stay is paid for at its end.
const SETTLING = /精算|会計|[出退][庫場店室]/;
const ANOTHER_OCCASION =
  /期限|有効|まで|迄|から|より|期間|発売|開催|失効|予定|[次前]回|入庫|到着|[~〜]/;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const IN_ENGLISH = new RegExp(
  String.raw`(?:\b(\d\d?)[ -])?\b(${MONTH_NAMES.join('|')})[a-z]*[., -]+(?:(\d\d?)[a-z]*[, ]+)?(20\d\d)`,
  'i',
);

const YEAR_LAST = /(?<![\d/.-])(\d\d?)[/.-](\d\d?)[/.-](20\d\d)(?!\d)/;

/** Apr 19, 2026 and 19/04/2026 become 2026/4/19. 03/04/2026 could be either of two days, and is not read. */
const withYearFirst = (text: string) =>
  text
    .replace(YEAR_LAST, (_, first: string, second: string, year: string) => {
      const [month = 0, day = 0] = [first, second]
        .map(Number)
        .sort((a, b) => a - b);
      return day > 12 || day === month ? `${year}/${month}/${day}` : '';
    })
    .replace(
      IN_ENGLISH,
      (_, before = '', name: string, after = '', year: string) =>
        `${year}/${MONTH_NAMES.indexOf(name.toLowerCase()) + 1}/${after || before}`,
    );

function dayIn(
  text: string,
  today: Day | undefined,
): Omit<Mention, 'weekday'> | null {
  for (const {pattern, firstYear, score} of SPELLINGS) {
    const [, year, month, date] = pattern.exec(text) ?? [];
    const day =
      year &&
      dayFromParts(
        firstYear + (Number(year) || 1),
        Number(month),
        Number(date),
      );
    if (day && day <= LIMITS.lastDate) {
      return {day, score, hasYear: true};
    }
  }
  const [, month, date] = YEARLESS.exec(text) ?? [];
  const latest =
    today &&
    month &&
    [0, 1]
      .map(yearsAgo =>
        dayFromParts(
          Number(today.slice(0, 4)) - yearsAgo,
          Number(month),
          Number(date),
        ),
      )
      .find(day => day && day <= today);
  return latest ? {day: latest, score: -1, hasYear: false} : null;
}

/** Without geometry, a date's label and its end arrive as the rows before and after it. */
function withNeighbours(rows: readonly string[], at: number): string {
  const [above = '', row = '', below = ''] = [
    rows[at - 1],
    rows[at],
    rows[at + 1],
  ];
  return [
    /^\d/.test(row) && LONE_LABEL.test(above) ? above : '',
    row,
    /\d[年月]$/.test(row) || LONE_TIME.test(below) ? below : '',
  ].join(' ');
}

function mentionIn(row: string, today: Day | undefined): Mention | null {
  const text = withYearFirst(row)
    .replace(/\s+/g, ' ')
    .replace(/(?<!\d)\d(?: \d)+(?![\d:])/g, withoutSpaces)
    .replace(/2 ?0 ?\d ?\d(?= ?年)/, withoutSpaces)
    .replace(/(?<=\d)[ー一-](?: ?[ー一-])?(?=\d)/g, '-')
    .replace(/(?<=\d)[OoIl]|[OoIl](?=[\d月日])/g, withDigits);
  const found = dayIn(text, today);
  if (!found) {
    return null;
  }
  const [, letter] =
    /\( ?([日月火水木金土]) ?[)曜]/.exec(text) ??
    /([日月火水木金土])曜/.exec(text) ??
    [];
  const score =
    found.score +
    (TIME.test(text) ? 3 : 0) +
    (SETTLING.test(text) ? 1 : 0) +
    (letter ? 0.5 : 0) -
    (ANOTHER_OCCASION.test(text) ? 4 : 0) -
    (today && found.day > today ? 0.75 : 0);
  return score > 0
    ? {...found, score, weekday: letter ? WEEKDAYS.indexOf(letter) : null}
    : null;
}

/** The same day in a likelier year that is one misread digit away and has the printed weekday. */
function withYearMended({day, weekday}: Mention, today: Day): Day {
  const isFuture = day > today;
  const candidates = [...'0123456789'].flatMap(digit => {
    const years = [
      `20${digit}${day.charAt(3)}`,
      ...(looksLike(digit, day.charAt(3)) || isFuture
        ? [day.slice(0, 3) + digit]
        : []),
    ];
    return years.flatMap(
      year =>
        dayFromParts(
          Number(year),
          Number(day.slice(5, 7)),
          Number(day.slice(8)),
        ) ?? [],
    );
  });
  const fitting = candidates.filter(
    other =>
      weekdayOf(other) === weekday &&
      other <= today &&
      (isFuture || other > day),
  );
  return bestOf(fitting, other => daysBetween(today, other)) ?? day;
}

/** The day of the purchase, from among the dates of coupons, points and adverts. */
export function readDate(
  rows: readonly string[],
  today?: Day,
): Pick<Reading, 'date' | 'dateDoubt'> & {rowAt?: number} {
  const mentions = rows.flatMap((row, rowAt) => {
    const mention =
      /\d\s?[年月日/.:ー一-]|20\d\d(?!\d)/.test(row) &&
      mentionIn(withNeighbours(rows, rowAt), today);
    return mention ? {...mention, rowAt} : [];
  });
  const isConsistent = ({day, weekday}: Mention) =>
    weekday === null || weekday === weekdayOf(day);
  const best = bestOf(
    mentions,
    mention => mention.score - (isConsistent(mention) ? 0 : 3.75),
  );
  if (!best) {
    return {date: null, dateDoubt: 'missing'};
  }
  if (isConsistent(best)) {
    return {
      date: best.day,
      dateDoubt: best.hasYear ? null : 'unclear',
      rowAt: best.rowAt,
    };
  }
  return {
    date: today ? withYearMended(best, today) : best.day,
    dateDoubt: 'unclear',
    rowAt: best.rowAt,
  };
}
