import {readFile} from 'node:fs/promises';
import {seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {
  button,
  choice,
  field,
  openFromSettings,
  row,
  shown,
} from './support/controls';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';
import {expectSound} from './support/looks';

test('medical costs', async ({page, phone, member}) => {
  test.slow();
  const categories = await member.api.listCategories();
  const health = categories.find(one => one.starterKey === 'health')?.id;
  const visit = (date: string, payee: string, yen: number) => ({
    ...entryOf(date, payee, {診察: yen}, health),
    lines: [],
  });
  const hospital = visit('2027-02-10', '市民病院', 130_000);
  await seedBook(member.api, [
    visit('2026-12-31', '青葉歯科', 4_000),
    visit('2027-01-05', '青葉歯科', 3_000),
    visit('2027-03-08', '青葉歯科', 2_000),
    {...hospital, counting: 'special'},
    entryOf(
      '2027-01-20',
      '=ひまわり薬局',
      {頭痛薬: 900, サプリ: 2_500},
      health,
    ),
  ]);
  await member.api.changeBook({monthStartDay: 25});
  const figure = (name: string) => page.getByRole('group', {name, exact: true});
  await phone.open(member);
  await openFromSettings(page, 'Medical costs');
  await expect(figure('Your own costs ¥138,400')).toBeVisible();

  await test.step('a person is remembered for the payee', async () => {
    await button(page, 'Fill in the next').click();
    await field(page, 'Who it was for').fill('山田 花子');
    await button(page, 'Save').click();
    await expectSound(page, figure('山田 花子 ¥5,000'));
  });

  await test.step('insurance and what does not qualify come off, also offline', async () => {
    await phone.setNetwork('offline');
    await button(page, 'Fill in the next').click();
    await field(page, 'Who it was for').fill('山田 太郎');
    await field(page, 'Paid back by insurance').fill('４０，０００');
    await expectSound(page, 'Paid back by insurance');
    await button(page, 'Save').click();
    await row(page, '=ひまわり薬局').click();
    await row(page, 'サプリ').click();
    await page.getByRole('switch', {name: 'Counts as a medical cost'}).click();
    await button(page, 'Save').click();
    await row(page, '頭痛薬').click();
    await choice(page, '山田 花子').click();
    await button(page, 'Save').click();
    await expect(figure('Your own costs ¥95,900')).toBeVisible();
    await expect(shown(page, '¥4,100 to go to ¥100,000')).toBeVisible();
  });

  await test.step("the CSV has the form's columns", async () => {
    const download = page.waitForEvent('download');
    await button(page, 'Export for the tax form').click();
    const text = await readFile(await (await download).path(), 'utf8');
    expect(text.split('\r\n')).toEqual([
      expect.stringMatching(/^\ufeff医療を受けた人,.*,支払年月日$/),
      '山田 花子,青葉歯科,該当する,,,,3000,,2027/01/05',
      "山田 花子,'=ひまわり薬局,,該当する,,,900,,2027/01/20",
      '山田 太郎,市民病院,該当する,,,,130000,40000,2027/02/10',
      '山田 花子,青葉歯科,該当する,,,,2000,,2027/03/08',
      '',
    ]);
  });

  await test.step('an ordinary edit keeps the details, and the server gets both', async () => {
    await button(page, 'Show all').click();
    await row(page, '市民病院').click();
    await row(page, 'Wed 10 Feb').click();
    await button(page, 'Edit').click();
    await field(page, /^Memo/).fill('入院');
    await button(page, 'Save').click();
    await phone.setNetwork('online');
    await expect
      .poll(() => member.api.readEntry(hospital.id))
      .toMatchObject({
        memo: '入院',
        medical: [{person: '山田 太郎', reimbursedYen: 40_000}],
      });
    await button(page, 'Back').click();
  });

  await button(page, 'Previous year').click();
  await expect(figure('Your own costs ¥4,000')).toBeVisible();
});
