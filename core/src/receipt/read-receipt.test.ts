import {generateReceipt} from '@tsumoreshi/dev/src/receipts/generate-receipt';
import {summarise} from '@tsumoreshi/dev/src/receipts/summary';
import fc from 'fast-check';
import {correctionsSchema} from '../api/corrections';
import {linesSchema, lineYen} from '../api/lines';
import {totalsByCategory} from '../book/totals';
import {LIMITS} from '../limits';
import {sumOf} from '../money';
import {correctionsOf} from './corrections';
import {readReceipt} from './read-receipt';
import {draftOf} from './test/member';

const SEEDS = Array.from({length: 120}, (_, seed) => seed);

describe.each(['corners', 'frames', 'none'])(
  'generated receipts with geometry: %s',
  geometry => {
    test('are read to the yen', () => {
      for (const seed of SEEDS) {
        const {sale, lines} = generateReceipt(seed, {geometry});
        const {items, ...figures} = summarise(readReceipt(lines));
        expect({seed, ...sale}).toMatchObject({
          seed,
          ...figures,
          items: items.map(({amountYen}) => ({amountYen})),
        });
      }
    });

    test('balance only by rare coincidence when an item is lost', () => {
      const balancing = SEEDS.filter(seed => {
        const {lines, totalYen} = readReceipt(
          generateReceipt(seed, {geometry, losesAnItem: true, misreadShare: 0})
            .lines,
        );
        const items = lines.filter(line => line.doubt !== 'name_missing');
        return sumOf(items, line => line.amountYen) === totalYen;
      });
      expect(balancing.length / SEEDS.length).toBeLessThan(0.02);
    });
  },
);

test('with ML Kit’s habits, nearly all are read to the yen, and no wrong total goes undoubted', () => {
  const outcomes = SEEDS.map(seed => {
    const {sale, lines} = generateReceipt(seed, {
      geometry: 'corners',
      hasMlKitHabits: true,
    });
    const {totalYen, totalDoubted, date, lines: read} = readReceipt(lines);
    const isTotalRight = totalYen === sale.totalYen;
    return {
      seed,
      isRight:
        isTotalRight &&
        !totalDoubted &&
        date === sale.date &&
        sumOf(read, line => line.amountYen) === totalYen,
      isSilentlyWrong: !isTotalRight && totalYen !== null && !totalDoubted,
    };
  });
  expect(outcomes.filter(({isSilentlyWrong}) => isSilentlyWrong)).toEqual([]);
  expect(
    outcomes.filter(({isRight}) => isRight).length / SEEDS.length,
  ).toBeGreaterThan(0.95);
});

test('with corners, as ML Kit gives them, names and counts are right too', () => {
  for (const seed of SEEDS) {
    const {sale, lines} = generateReceipt(seed, {geometry: 'corners'});
    expect({seed, ...sale}).toMatchObject({
      seed,
      ...summarise(readReceipt(lines)),
    });
  }
});

const WORDS =
  '合計 小計 外税 8% 99% 対象 値引 取消 お預り お釣り コ×単 点 @ ¥ - , ( ) ※ りんご 𠮷 2026/11/03 4912345678904'.split(
    ' ',
  );

const text = fc.oneof(
  fc.string({unit: 'binary'}),
  fc
    .array(
      fc.oneof(fc.constantFrom(' ', ...WORDS), fc.nat(999), fc.maxSafeNat()),
      {maxLength: 6},
    )
    .map(parts => parts.join('')),
  fc
    .tuple(fc.constantFrom(...WORDS), fc.integer({min: -300, max: 999}))
    .map(parts => parts.join(' ¥')),
);
const coordinate = fc.oneof(fc.nat(500), fc.double());
const textLine = fc.record(
  {
    text,
    frame: fc.record({
      left: coordinate,
      top: coordinate,
      width: coordinate,
      height: coordinate,
    }),
    cornerPoints: fc.array(fc.record({x: coordinate, y: coordinate}), {
      minLength: 3,
      maxLength: 4,
    }),
  },
  {requiredKeys: ['text']},
);
const damagedReceipt = fc
  .tuple(fc.nat(), fc.dictionary(fc.nat(80).map(String), text))
  .map(([seed, damage]) =>
    generateReceipt(seed).lines.map((line, at) => ({
      ...line,
      text: damage[at] ?? line.text,
    })),
  );
const anyInput = fc.oneof(fc.array(textLine, {size: 'medium'}), damagedReceipt);

const forAnyDraft = check =>
  fc.assert(
    fc.property(anyInput, lines => check(draftOf(lines))),
    {numRuns: 200},
  );

test('any input gives a draft that can be stored and whose lines the server accepts', () => {
  forAnyDraft(draft => {
    expect(linesSchema.safeParse(draft.lines).error).toBeUndefined();
    expect(JSON.parse(JSON.stringify(draft))).toEqual(draft);
  });
});

test('the category amounts of any draft sum to its total', () => {
  forAnyDraft(({lines}) => {
    const amounts = [
      ...totalsByCategory(
        [{kind: 'expense', totalYen: 0, lines}],
        'expense',
      ).values(),
    ];
    expect(sumOf(amounts, yen => yen)).toBe(sumOf(lines, lineYen));
  });
});

test('the server accepts corrections to any draft', () => {
  forAnyDraft(draft => {
    const lines = draft.lines.map(line => ({...line, name: '直した名前'}));
    expect(
      correctionsSchema.safeParse(
        correctionsOf({...draft, storeName: '直した店', lines}),
      ).error,
    ).toBeUndefined();
  });
});

test('thousands of very long lines give a draft within the limits', () => {
  const lines = Array.from({length: 20_000}, (_, at) => ({
    text: `${'𠮷'.repeat(55)} ¥${1000 + at}${' '.repeat(2000)}`,
  }));
  expect(linesSchema.parse(draftOf(lines).lines)).toHaveLength(
    LIMITS.linesPerEntry,
  );
});
