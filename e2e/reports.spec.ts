import {seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {button, buttons, choice, openTab, row, shown} from './support/controls';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';
import {expectSound} from './support/looks';

test('year view', async ({page, phone, member}) => {
  test.slow();
  const [food, eatingOut] = await member.api.listCategories();
  const rice = (month: string, yen: number) =>
    ['02', '09', '20'].map(day =>
      entryOf(`${month}-${day}`, 'あおば市場', {米: yen}, food.id),
    );
  const dinner = (yen: number) =>
    entryOf('2027-02-14', '料亭ひさご', {会席: yen}, eatingOut.id);
  await seedBook(member.api, [
    ...['01', '02', '03', '11'].flatMap(month => rice(`2026-${month}`, 1_000)),
    ...rice('2027-01', 1_000),
    ...rice('2027-02', 1_200),
    {...dinner(30_000), counting: 'special', payment: 'card'},
    {...dinner(7_000), counting: 'excluded'},
    {...entryOf('2027-01-25', '勤務先', {給与: 250_000}), kind: 'income'},
  ]);
  const figure = (name: string) => page.getByRole('group', {name, exact: true});
  await phone.open(member);

  await row(page, 'Feb 2027 in review').click();
  await expectSound(page, row(page, '米'));
  await button(page, 'Back').click();

  await openTab(page, 'History');
  await choice(page, 'Graph').click();
  await button(page, 'Year').click();
  // By 10 March 2026 there had been eight purchases of ¥1,000.
  await expect(figure('Spending ¥36,600, ¥28,600 more')).toBeVisible();
  await expect(figure('Balance ¥213,400, ¥221,400 more')).toBeVisible();
  await expect(shown(page, 'Includes ¥30,000 special')).toHaveCount(2);
  await expectSound(page, /1 Jan–10 Mar a year ago/);

  const legend = buttons(page, /^(Food|Eating out),/);
  await expect(legend).toHaveText([/Food¥6,600/, /Eating out¥30,000/]);
  await page.getByRole('checkbox', {name: 'By amount'}).click();
  await expect(legend).toHaveText([/Eating out/, /Food/]);
  await choice(page, 'Paid by').click();
  await button(page, 'Card, ¥30,000, 82.0%, ¥30,000 more').click();
  await expect(buttons(page, /料亭ひさご|あおば市場/)).toHaveText([/¥30,000/]);
  await button(page, 'Back').click();

  await phone.setNetwork('offline');
  await button(page, 'Previous year').click();
  await expect(figure('Spending ¥12,000')).toBeVisible();
  await expect(shown(page, 'Comparisons need Jan 2025–Dec 2025')).toBeVisible();
  await button(page, 'This year').click();

  await row(page, 'Feb 2027. Spending ¥33,600, ¥30,600 more').click();
  await expect(page.getByRole('img', {name: 'Spending ¥3,600'})).toBeVisible();

  await button(page, 'Dec 2026, ¥0').hover();
  await page.mouse.down();
  const {x, y} = await button(page, 'Jan 2027, ¥3,000').boundingBox();
  await page.mouse.move(x + 20, y + 80, {steps: 8});
  await page.mouse.up();
  await expect(page.getByRole('img', {name: 'Spending ¥3,000'})).toBeVisible();
});
