import {WHOLE_BOOK} from '@tsumoreshi/app/src/sync/transfer/export-book';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {addManual, rentRule} from '@tsumoreshi/dev/src/contract/test/samples';
import {asShiftJis} from '@tsumoreshi/dev/src/csv-files/saving';
import {randomUUID} from 'node:crypto';
import {
  button,
  choice,
  chooseFile,
  openFromSettings,
  shown,
} from './support/controls';
import {expect, test} from './support/fixtures';

const STATEMENT = asShiftJis(
  [
    '見本　太郎　様,4980-43**-****-****,見本カード',
    '2027/03/02,ミホンフドウサン,80000,１,１,80000,',
    '2027/03/03,ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ,640,１,１,640,',
    '2027/03/04,ドトールコーヒー／ｉＤ,500,１,１,500,',
    '2027/03/06,ｽ-ﾊﾟ-ﾋﾀﾞﾏﾘ,1616,１,１,1616,',
    '2027/03/07,ＡＭＡＺＯＮ．ＣＯ．ＪＰ,2400,１,１,2400,',
    '2027/03/08,モバイルＩＣＯＣＡチャージ,3000,１,１,3000,',
    ',,,,,88156,',
  ].join('\r\n'),
);

test('statement import', async ({page, phone, member}) => {
  const {api} = member;
  const entries = async () => (await api.listEntries(WHOLE_BOOK)).entries;
  const categories = await api.listCategories();
  const starter = (key: string) =>
    categories.find(({starterKey}) => starterKey === key)?.id;
  await addManual(api, {
    date: '2027-03-04',
    storeName: 'ひだまり',
    totalYen: 1616,
  });
  await addManual(api, {date: '2027-03-04', storeName: 'ドトール'});
  await api.saveRecurring(
    randomUUID(),
    rentRule(starter('housing'), {dayOfMonth: 1}),
  );
  const sent: string[] = [];
  page.on('request', request => sent.push(request.postData() ?? ''));
  const choose = () =>
    chooseFile(page, 'Choose a file', STATEMENT, '見本太郎.csv');
  await phone.open(member);

  await test.step('the preview leaves out what the book has', async () => {
    await openFromSettings(page, 'Import');
    await choose();
    await expect(
      page.getByRole('heading', {name: 'From SMBC Vpass'}),
    ).toBeVisible();
    await expect(page.getByRole('switch')).toHaveText([
      /¥80,000[^]*Your recurring entry/,
      /ドトールコーヒー/,
      /¥1,616[^]*ひだまり/,
    ]);
    await expect(shown(page, 'Top-ups')).toBeVisible();
    await expect(button(page, /^セブン-イレブン.*goes to Food/)).toBeVisible();
    await expect(button(page, 'Import 2 entries')).toBeVisible();
  });

  await test.step('a second coffee is let in, and a shop is given a category', async () => {
    await page.getByRole('switch', {name: /ドトール/}).click();
    await button(page, /^Amazon/).click();
    await choice(page, 'Household').click();
    await button(page, 'Import 3 entries').click();
    await expect(shown(page, 'Import complete')).toBeVisible();
    expect(totalsOf(await entries()).expenseYen).toBe(85_656);
    expect((await entries())[0]).toMatchObject({
      storeName: 'Amazon',
      payment: 'card',
      categoryId: starter('household'),
    });
    expect(sent.join()).toContain('Amazon');
    expect(sent.join()).not.toMatch(/見本|4980-43\*/);
  });

  await test.step('the same file offers an entry that was deleted since', async () => {
    await api.deleteEntry((await entries())[0].id);
    await button(page, 'Import another file').click();
    await choose();
    await expect(shown(page, 'Deleted since (1)')).toBeVisible();
    await page.getByRole('switch', {name: /Amazon/}).click();
    await button(page, 'Import 1 entry').click();
  });

  await test.step('one undo leaves the book as it was', async () => {
    await button(page, 'Undo import').click();
    await expect(shown(page, 'Undo this import?')).toBeVisible();
    await button(page, 'Undo import').click();
    await expect(shown(page, 'The import was undone')).toBeVisible();
    expect(totalsOf(await entries()).expenseYen).toBe(82_116);
  });
});
