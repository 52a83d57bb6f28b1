import type {Page} from '@playwright/test';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {formatYen} from '@tsumoreshi/core/money';
import {periodContaining, shiftPeriod} from '@tsumoreshi/core/periods';
import {expect} from '../support/fixtures';
import {pressFirstOf} from './screen';
import type {Walker} from './walker';
import {inEachLanguage} from './words';

/** What to press, in order, and the period that is then on show. */
const VIEWS = [
  {periodsBack: 0, presses: inEachLanguage(({common}) => [common.tabs.Home])},
  {
    periodsBack: 0,
    presses: inEachLanguage(({common, history}) => [
      common.tabs.History,
      history.views.list,
      history.now,
    ]),
  },
  {periodsBack: 1, presses: inEachLanguage(({history}) => [history.earlier])},
];

const HOUSEHOLD_IS_OPEN = inEachLanguage(({household: {books, switching}}) =>
  switching.label.replace('{{book}}', books.household),
);

/** For the book that the header names. */
const openBookApi = async ({api, householdApi, look}: Walker) =>
  (await look()).some(({name}) => HOUSEHOLD_IS_OPEN.includes(name))
    ? householdApi()
    : api();

async function totalsOnServer(walker: Walker, periodsBack: number) {
  const api = await openBookApi(walker);
  const {monthStartDay} = (await api.readChanges()).book;
  const {entries} = await api.listEntries(
    shiftPeriod(periodContaining(walker.today(), monthStartDay), -periodsBack),
  );
  const {expenseYen, incomeYen} = totalsOf(entries);
  return {spending: formatYen(expenseYen), income: formatYen(incomeYen)};
}

async function totalsOnScreen(page: Page) {
  const text = await page
    .locator('[data-testid=period-totals]:not([aria-hidden=true] *)')
    .allTextContents();
  // History shows no totals for a period without entries.
  const yenAfter = (labels: string[]) =>
    new RegExp(`(?:${labels.join('|')}).*?(-?¥[\\d,]+)`).exec(
      text.join(),
    )?.[1] ?? formatYen(0);
  return {
    spending: yenAfter(
      inEachLanguage(({common, home}) => [
        common.spending,
        home.budget.spent,
      ]).flat(),
    ),
    income: yenAfter(inEachLanguage(({common}) => common.income)),
  };
}

/** Home and History show the server's totals. Starts on the tabs, with nothing unsent. */
export async function expectAgreement(walker: Walker) {
  for (const {periodsBack, presses} of VIEWS) {
    const [english, japanese] = presses;
    for (const [at, name] of english.entries()) {
      await pressFirstOf(walker.page, [name, japanese[at]]);
      await walker.look();
    }
    await expect(async () =>
      expect(await totalsOnScreen(walker.page), english.join(' > ')).toEqual(
        await totalsOnServer(walker, periodsBack),
      ),
    ).toPass({timeout: 30_000});
  }
}
