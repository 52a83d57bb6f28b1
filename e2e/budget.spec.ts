import {randomUUID} from 'node:crypto';
import {addManual, rentRule} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  button,
  choice,
  field,
  openFromSettings,
  openTab,
  row,
  shown,
} from './support/controls';
import {expect, test} from './support/fixtures';
import {expectSound} from './support/looks';

test.use({today: '2027-05-18'});

test('honest budget', async ({page, phone, member, member: {api}}) => {
  const {id: housing} = (await api.listCategories()).find(
    ({starterKey}) => starterKey === 'housing',
  );
  await api.changeBook({monthStartDay: 25});
  await api.setBudget({categoryId: null, amountYen: 200_000});
  await api.setBudget({categoryId: housing, amountYen: 128_000});
  await api.saveRecurring(
    randomUUID(),
    rentRule(housing, {
      amountYen: 128_000,
      dayOfMonth: 22,
      startMonth: '2027-02',
    }),
  );
  for (const [date, totalYen, counting] of [
    ['2027-02-10', 70_000, 'ordinary'],
    ['2027-03-10', 80_000, 'ordinary'],
    ['2027-04-10', 96_000, 'ordinary'],
    ['2027-05-03', 150_000, 'special'],
    ['2027-05-17', 28_000, 'excluded'],
    ['2027-05-18', 58_000, 'ordinary'],
  ]) {
    await addManual(api, {date, totalYen, counting});
  }
  await phone.open(member);

  await test.step('Home sets the rent aside, and keeps the trip apart', async () => {
    await expect(shown(page, '¥142,000 left')).toBeVisible();
    await expect(shown(page, '¥2,000 a day for 7 days')).toBeVisible();
    await expect(page.getByTestId('special-totals')).toContainText('¥150,000');
    await expectSound(page, '¥128,000 set aside for bills still due');
  });

  await test.step('History names the period May, and marks holidays', async () => {
    await openTab(page, 'History');
    await expect(row(page, 'May 2027, 25 Apr–24 May')).toBeVisible();
    await expect(button(page, /¥28,000.*Not counted/)).toBeVisible();
    await choice(page, 'Calendar').click();
    await expect(
      choice(page, 'Mon 3 May, Constitution Memorial Day, Special'),
    ).toBeVisible();
  });

  await test.step('offline, May takes the suggested amount and June one of its own', async () => {
    await openFromSettings(page, 'Budget');
    await row(page, 'Overall budget').click();
    await button(page, 'Use the 3-month average: ¥210,000').click();
    await phone.setNetwork('offline');
    await button(page, 'Save').click();
    await button(page, 'Next month').click();
    await row(page, 'Overall budget').click();
    await field(page, 'Amount per period').fill('２５０，０００');
    await choice(page, 'Jun only').click();
    await button(page, 'Save').click();
    for (const amount of ['¥250,000', '¥210,000', '¥200,000']) {
      await expect(row(page, 'Overall budget')).toContainText(amount);
      await button(page, 'Previous month').click();
    }
    await button(page, 'Back').click();
    await phone.setNetwork('online');
    const overallIn = async month =>
      (await api.listBudgets(month))[0].amountYen;
    await expect
      .poll(() =>
        Promise.all(
          ['2027-04', '2027-05', '2027-06', '2027-07'].map(overallIn),
        ),
      )
      .toEqual([200_000, 210_000, 250_000, 210_000]);
  });

  await test.step("Saturday's rent is paid on Friday, and brings no warning", async () => {
    await row(page, 'Recurring entries').click();
    await row(page, '家賃').click();
    await row(page, 'On a weekend or bank holiday').click();
    await choice(page, 'The working day before').click();
    await button(page, 'Save').click();
    await expect
      .poll(() => api.listRecurring())
      .toMatchObject([{nextDate: '2027-05-21'}]);

    await phone.setToday('2027-05-21');
    await page.reload();
    await expect(shown(page, '¥24,000 left')).toBeVisible();
    await expect(shown(page, '¥6,000 a day for 4 days')).toBeVisible();
    await expect(shown(page, /still due|Budgets to watch/)).toHaveCount(0);
  });
});
