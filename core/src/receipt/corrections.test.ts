import {correctionsSchema, REMEMBERED_CORRECTIONS} from '../api/corrections';
import {
  correctionsOf,
  correctionsOfEdit,
  mergeCorrections,
} from './corrections';
import {categoryId, draftOf, NO_CORRECTIONS} from './test/member';
import {textLines} from './test/paper';

const receipt = (logo, yoghurt) =>
  textLines(
    `${logo}\nTEL 03-5550-1234\n${yoghurt} ¥160\nふわりん ¥340\n合計 ¥500`,
  );

const withLine = (draft, at, change) => ({
  ...draft,
  lines: draft.lines.map((line, index) =>
    index === at ? {...line, ...change} : line,
  ),
});

function fixesToFirstReceipt() {
  let draft = {
    ...draftOf(receipt('ゑもれひ', 'ョーグ川トドリンク')),
    storeName: 'こもれび商店',
  };
  draft = withLine(draft, 0, {name: 'ヨーグルトドリンク'});
  draft = withLine(draft, 1, {categoryId: categoryId('health')});
  return correctionsSchema.parse(correctionsOf(draft));
}

test.each([
  ['ョーグ川トドリンク', null],
  ['ヨーグ小トドリソク', 'name_guessed'],
])(
  "the second receipt from a shop, read as %s, needs none of the first one's fixes",
  (yoghurt, doubt) => {
    const second = draftOf(receipt('乙もれぴ', yoghurt), {
      corrections: fixesToFirstReceipt(),
    });
    expect(second).toMatchObject({
      storeName: 'こもれび商店',
      storeDoubt: null,
      lines: [
        {
          name: 'ヨーグルトドリンク',
          categoryId: categoryId('food'),
          doubt,
        },
        {name: 'ふわりん', categoryId: categoryId('health'), doubt: null},
      ],
    });
    expect(correctionsOf(second)).toEqual(NO_CORRECTIONS);
  },
);

test('changing the category of a remembered item keeps its remembered name', () => {
  const lines = receipt('ゑもれひ', 'ョーグ川トドリンク');
  const older = fixesToFirstReceipt();
  const newer = correctionsOf(
    withLine(draftOf(lines, {corrections: older}), 0, {
      categoryId: categoryId('health'),
    }),
  );
  expect(
    draftOf(lines, {corrections: mergeCorrections(older, newer)}).lines[0],
  ).toMatchObject({
    name: 'ヨーグルトドリンク',
    categoryId: categoryId('health'),
  });
});

test('nothing is remembered of a price, a line that had no name, or a line made by hand', () => {
  const draft = draftOf(textLines('りんご ¥120\n¥380\n合計 ¥500'));
  const [named, unnamed] = draft.lines;
  const lines = [
    {...named, unitPriceYen: 1},
    {...unnamed, name: 'みかん'},
    {...named, name: 'ぶどう', filledIn: undefined},
  ];
  expect(correctionsOf({...draft, lines})).toEqual(NO_CORRECTIONS);
});

test('a guess is remembered once the member confirms it', () => {
  const lines = receipt('ゑもれひ', 'ヨーグ小トドリソク');
  const older = fixesToFirstReceipt();
  const guessed = draftOf(lines, {corrections: older});
  const newer = correctionsOf(withLine(guessed, 0, {doubt: null}));
  expect(
    draftOf(lines, {corrections: mergeCorrections(older, newer)}).lines[0],
  ).toMatchObject({name: 'ヨーグルトドリンク', doubt: null});
});

describe('an edit of a registered receipt', () => {
  const lines = receipt('ゑもれひ', 'ョーグ川トドリンク');
  const saved = corrections => ({
    ...draftOf(lines, {corrections}),
    source: 'receipt',
  });

  test.each([
    ['as it was read', () => NO_CORRECTIONS],
    ['as it was corrected before', fixesToFirstReceipt],
  ])('saved %s is remembered', (_, made) => {
    const known = made();
    const before = saved(known);
    const after = {
      ...withLine(before, 0, {name: '飲むヨーグルト'}),
      storeName: '木もれび商店',
    };
    const corrections = mergeCorrections(
      known,
      correctionsSchema.parse(correctionsOfEdit(before, after, known)),
    );
    expect(draftOf(lines, {corrections})).toMatchObject({
      storeName: '木もれび商店',
      lines: [{name: '飲むヨーグルト', doubt: null}, {name: 'ふわりん'}],
    });
  });

  test('that changes only a price is not', () => {
    const before = saved(NO_CORRECTIONS);
    const after = withLine(before, 0, {unitPriceYen: 1});
    expect(correctionsOfEdit(before, after, NO_CORRECTIONS)).toBeUndefined();
  });
});

test('past the limit, the corrections least recently made are forgotten', () => {
  const store = key => ({key: String(key), storeName: '店'});
  const older = {
    stores: Array.from({length: REMEMBERED_CORRECTIONS}, (_, at) => store(at)),
    items: [],
  };
  const {stores} = mergeCorrections(older, {
    stores: [store(0), store('new')],
    items: [],
  });
  expect([stores.length, stores[0].key, stores.at(-2).key]).toEqual([
    REMEMBERED_CORRECTIONS,
    '2',
    '0',
  ]);
});
