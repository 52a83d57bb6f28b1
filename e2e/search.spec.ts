import {addDays} from '@tsumoreshi/core/dates';
import {seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {button, field, openTab} from './support/controls';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';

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
  const box = field(page, 'Store, item or memo');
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
