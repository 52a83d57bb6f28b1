import {randomUUID} from 'node:crypto';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {newBookCategories} from '../book/categories';
import {LIMITS} from '../limits';
import {categoriesToMake, proposeMappings} from './category-mapping';
import {ownCategory, planOf} from './test/importing';

const starters = newBookCategories(randomUUID);

async function mapped(book, ...names) {
  const rows = names.map(name => {
    const [category, subcategory] = name.split('/');
    return {date: '2026-03-24', yen: 100, category, subcategory};
  });
  const plan = await planOf(zaimFile(rows));
  const mappings = proposeMappings(plan.categories, book, randomUUID);
  const made = categoriesToMake(mappings);
  return {
    made: made.map(category => category.name),
    targets: mappings.map(
      ({targetId}) => [...book, ...made].find(({id}) => id === targetId).name,
    ),
  };
}

test('standard categories go to the starters', async () => {
  expect(
    await mapped(starters, '日用雑貨', '食費/食料品', '食費/カフェ', '-'),
  ).toEqual({made: [], targets: ['日用品', '食費', '外食', '未分類']});
});

test('insurance, children and taxes go to their starters, from either level', async () => {
  expect(
    await mapped(
      starters,
      '医療・保険/生命保険',
      '医療・保険/薬代',
      '日用品/子育て用品',
      '税金',
    ),
  ).toEqual({
    made: [],
    targets: ['保険', '健康・医療', '子ども', '税・社会保険'],
  });
});

test('a renamed starter is still found, and a deleted one is proposed again', async () => {
  const book = starters
    .filter(category => category.starterKey !== 'transport')
    .map(category =>
      category.starterKey === 'food'
        ? {...category, name: 'ごはん', renamed: true}
        : category,
    );
  expect(await mapped(book, '食費', '交通')).toEqual({
    made: ['交通'],
    targets: ['ごはん', '交通'],
  });
});

test("the member's own category of that name and kind comes first", async () => {
  const book = [
    ...starters,
    ownCategory({name: 'エンタメ'}),
    ownCategory({name: 'ペット'}),
    ownCategory({name: '副業', kind: 'income'}),
  ];
  expect(await mapped(book, 'エンタメ', 'ﾍﾟｯﾄ', '副業')).toEqual({
    made: ['副業'],
    targets: ['エンタメ', 'ペット', '副業'],
  });
});

test('names that differ only in width or past the length limit make one category', async () => {
  const long = 'あ'.repeat(20);
  const {made} = await mapped(
    starters,
    'ＤＩＹ',
    'diy',
    `${long}1`,
    `${long}2`,
  );
  expect(made).toEqual(['ＤＩＹ', long]);
});

test('the last free place goes to the most used category', async () => {
  const book = [...starters];
  while (book.length < LIMITS.categories - 1) {
    book.push(ownCategory({name: `自作${book.length}`}));
  }
  expect(await mapped(book, '釣り', '園芸', '園芸')).toEqual({
    made: ['園芸'],
    targets: ['園芸', '未分類'],
  });
});
