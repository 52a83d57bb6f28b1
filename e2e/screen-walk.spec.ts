import type {Category} from '@tsumoreshi/core/api/categories';
import {inventBook, seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {seededRandom} from '@tsumoreshi/dev/src/random';
import {entryOf} from './support/entries';
import {test} from './support/fixtures';
import {createMember} from './support/member';
import {expectAgreement} from './walk/agreement';
import {startWalker} from './walk/walker';
import {sendEverything} from './walk/way-back';

// A long run is many short walks, so that workers share it and a failure is quick to repeat.
const STEPS_PER_WALK = 100;

function wholeSetting(name: string, otherwise: number) {
  const value = Number(process.env[name] ?? otherwise);
  if (!Number.isInteger(value) || value < 1) {
    throw new Error(`${name} must be a whole number from 1.`);
  }
  return value;
}

const BOOKS = Object.entries({
  'an empty book': () => [],
  'a book of two entries': () => [
    entryOf('2027-03-09', '花屋すみれ', {チューリップ: 900}),
    entryOf('2027-03-08', 'あおば市場', {牛乳: 200, 食パン: 400}),
  ],
  'a full book': (categories: Category[]) =>
    inventBook({categories, from: '2026-10-01', to: '2027-03-10', seed: 1}),
});

const firstSeed = wholeSetting('WALK_SEED', 7);
const walks =
  wholeSetting('WALK_STEPS', BOOKS.length * STEPS_PER_WALK) / STEPS_PER_WALK;

for (let seed = firstSeed; seed < firstSeed + walks; seed++) {
  const [book, entriesFor] = BOOKS[seed % BOOKS.length];

  test.describe(`seed ${seed}, ${book}`, () => {
    test('screen walk', async ({page, phone, stack, today, pageErrors}) => {
      const walker = await startWalker({
        page,
        phone,
        today,
        pageErrors,
        random: seededRandom(seed),
        interest: seed % 2 ? 'entries' : 'settings',
        async newMember() {
          const member = await createMember(stack);
          const categories = await member.api.listCategories();
          await seedBook(member.api, entriesFor(categories));
          return member;
        },
      });
      try {
        while (walker.steps.length < STEPS_PER_WALK) {
          await walker.step();
        }
        walker.steps.push('send everything, and compare with the server');
        await sendEverything(walker);
        await expectAgreement(walker);
      } catch (error) {
        console.log(
          [
            `Repeat with WALK_SEED=${seed} WALK_STEPS=${STEPS_PER_WALK}`,
            ...walker.steps.map((step, at) => `${at + 1}. ${step}`),
          ].join('\n'),
        );
        throw error;
      }
    });
  });
}
