import {addDays} from '@tsumoreshi/core/dates';
import {seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {button, choice, field, openTab, shown} from './support/controls';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';
import {expectSound} from './support/looks';

test('search', async ({page, phone, member}) => {
  await seedBook(member.api, [
    entryOf('2027-03-08', 'スーパーひだまり', {ヨーグルト: 178, 洗剤: 328}),
    entryOf('2023-07-01', 'やまびこストア', {ﾖｰｸﾞﾙﾄ: 128}),
    entryOf('2017-04-02', 'スーパーひだまり', {ヨーグルト: 138}),
    {...entryOf('2020-01-05', 'Cafe Komichi', {珈琲: 500}), memo: '打ち合わせ'},
    ...Array.from({length: 60}, (_, at) =>
      entryOf(addDays('2021-01-01', at), `みどりバス ${at + 1}便`, {運賃: 200}),
    ),
  ]);
  const figure = (name: string) => page.getByRole('group', {name, exact: true});
  const box = field(page, 'Store, item, category or memo');
  await phone.open(member);
  await openTab(page, 'History');
  await button(page, 'Search').click();
  await expect(box).toBeFocused();

  await test.step('finds a word that is still being converted', async () => {
    const keyboard = await page.context().newCDPSession(page);
    await keyboard.send('Input.imeSetComposition', {
      text: 'よーぐる',
      selectionStart: 4,
      selectionEnd: 4,
    });
    await expect(figure('Found 3 entries')).toBeVisible();
    await keyboard.send('Input.insertText', {text: 'ヨーグルト'});
    await expect(box).toHaveValue('ヨーグルト');
    await expect(figure('Spending ¥444')).toBeVisible();
  });

  await test.step("shows an item's prices over the years", async () => {
    await button(page, 'ヨーグルト, ¥178. Price history').click();
    await expect(page.getByText('Cheapest at やまびこストア')).toBeVisible();
    await expect(
      page.getByRole('img', {name: 'From ¥138 to ¥178'}),
    ).toBeVisible();
    await button(page, /2 Apr 2017/).click();
    await button(page, /ヨーグルト/).click();
    await expect(
      page.getByRole('heading', {name: '3 purchases'}),
    ).toBeVisible();
    for (let screens = 3; screens > 0; screens--) {
      await button(page, 'Back').click();
    }
  });

  await test.step('finds a store and a memo in any width and case', async () => {
    await box.fill('ＣＡＦＥ　打ち合わせ');
    await expect(figure('Spending ¥500')).toBeVisible();
  });

  await test.step('sums every page, and scrolls on to the last', async () => {
    await box.fill('ばす');
    await expect(figure('Spending ¥12,000')).toBeVisible();
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await expect(button(page, /^みどりバス 1便/)).toBeInViewport({
        timeout: 500,
      });
    }).toPass();
  });

  await test.step('searches the saved months when offline', async () => {
    await phone.setNetwork('offline');
    await box.fill('ヨーグルト');
    await expect(
      page.getByText(
        'Offline: only the months saved on this phone were searched.',
      ),
    ).toBeInViewport();
    await expect(figure('Spending ¥178')).toBeVisible();
  });
});

test('filtered search and recategorising', async ({page, phone, member}) => {
  test.slow();
  await seedBook(member.api, [
    ...Array.from({length: 55}, (_, at) =>
      entryOf(addDays('2021-01-01', at), '薬局', {目薬: 600, 洗剤: 300}),
    ),
    {...entryOf('2027-03-08', '青葉歯科', {治療: 12_000}), payment: 'card'},
    {
      ...entryOf('2027-03-07', '家電の森', {冷蔵庫: 98_000}),
      counting: 'special',
    },
  ]);
  const figure = (name: string) => page.getByRole('group', {name, exact: true});
  const box = field(page, 'Store, item, category or memo');
  const expectInHealth = (yen: number) =>
    expect
      .poll(async () => (await member.api.search({q: '医療'})).expenseYen, {
        timeout: 60_000,
      })
      .toBe(yen);
  async function selectAll() {
    await button(page, 'Change categories').click();
    await button(page, 'Select all').click();
  }
  async function moveToHealth(entries: string) {
    await button(page, 'Choose a category').click();
    await choice(page, 'Health').click();
    await button(page, `Move ${entries}`).click();
  }
  await phone.open(member);
  await openTab(page, 'History');
  await button(page, 'Search').click();

  await test.step('filters need no word', async () => {
    await button(page, 'Amount').click();
    await field(page, 'At least').fill('１０，０００');
    await button(page, 'Apply').click();
    await expect(figure('Spending ¥12,000')).toBeVisible();
    await expect(shown(page, /Special.*Spending ¥98,000/)).toBeVisible();
    await button(page, 'Dates').click();
    await choice(page, 'Mar 2027').click();
  });

  await test.step('a change made offline is found at once, and sent later', async () => {
    await phone.setNetwork('offline');
    await button(page, 'Paid by').click();
    await choice(page, 'Card').click();
    await selectAll();
    await expectSound(page, '1 selected');
    await moveToHealth('1 entry');
    for (const name of ['Amount', 'Dates', 'Paid by']) {
      await button(page, `Remove the filter ${name}`).click();
    }
    await box.fill('医療');
    await expect(figure('Spending ¥12,000')).toBeVisible();
    await phone.setNetwork('online');
    await expectInHealth(12_000);
  });

  await test.step('all but one, past the first page, and only the matched lines', async () => {
    await box.fill('目薬');
    await expect(figure('Found 55 entries')).toBeVisible();
    await selectAll();
    await page.getByRole('checkbox').first().click();
    await moveToHealth('54 entries');
    await expectInHealth(12_000 + 54 * 600);
  });
});
