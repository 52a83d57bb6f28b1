import {WHOLE_BOOK} from '@tsumoreshi/app/src/sync/transfer/export-book';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import {zaimMonth} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {asShiftJis, asUtf8} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {readFile} from 'node:fs/promises';
import {
  button,
  choice,
  chooseFile,
  field,
  openFromSettings,
  untilAllSent,
} from './support/controls';
import {expect, test} from './support/fixtures';
import {createMember, type Member} from './support/member';

const MARCH = zaimMonth('2027-03');

const entriesOf = async ({api}: Member) =>
  (await api.listEntries(WHOLE_BOOK)).entries;

/** The book on the server, without what differs from one account to another. */
async function bookOf(member: Member) {
  const categories = await member.api.listCategories();
  const nameOf = (id: string | null) =>
    categories.find(category => category.id === id)?.name;
  return (await entriesOf(member)).map(entry => ({
    ...entry,
    id: null,
    revision: null,
    registeredAt: null,
    updatedAt: null,
    categoryId: nameOf(entry.categoryId),
    lines: entry.lines.map(line => ({
      ...line,
      id: null,
      categoryId: nameOf(line.categoryId),
      parentLineId: entry.lines.findIndex(({id}) => id === line.parentLineId),
    })),
  }));
}

test('import and export', async ({page, phone, member, stack}) => {
  await phone.open(member);

  await test.step('the preview changes nothing', async () => {
    await openFromSettings(page, 'Import');
    await chooseFile(page, 'Choose a file', asShiftJis(zaimFile(MARCH)));
    await expect(page.getByRole('heading', {name: 'From Zaim'})).toBeVisible();
    await expect(page.getByText('¥47,980')).toBeVisible();
    await expect(page.getByText('¥250,000')).toBeVisible();
    await expect(page.getByText('Transfers between accounts')).toBeVisible();
    await expect(page.getByText(/^2 new categories/)).toBeVisible();
    expect(await entriesOf(member)).toEqual([]);
  });

  await test.step('the import follows a changed mapping', async () => {
    await button(page, /^クルマ/).click();
    await choice(page, 'Transport').click();
    await button(page, 'Import 7 entries').click();
    await button(page, 'Open History').click();
    await expect(
      page.getByText('こだま市場 髙﨑店').filter({visible: true}).last(),
    ).toBeVisible();
    expect((await bookOf(member)).map(entry => entry.categoryId)).toEqual([
      '交通費',
      '大型出費',
      '食費',
      '給与',
      '交通費',
      '交通費',
      '食費',
    ]);
  });

  await test.step('an overlapping file adds its one new row, once', async () => {
    const refund = {date: '2027-03-09', yen: -980, memo: '=1+1'};
    await openFromSettings(page, 'Import');
    await chooseFile(page, 'Choose a file', asUtf8(zaimFile(MARCH)));
    await expect(page.getByText('Nothing to add')).toBeVisible();
    await chooseFile(
      page,
      'Choose another file',
      asUtf8(zaimFile([...MARCH, refund])),
    );
    await button(page, 'Import 1 entry').click();
    await expect(page.getByText('Import complete')).toBeVisible();
    expect(totalsOf(await entriesOf(member), 'year')).toEqual({
      expenseYen: 47_000,
      incomeYen: 250_000,
    });
    await button(page, 'Back').click();
  });

  const file = await test.step('the export is safe for Excel', async () => {
    await openFromSettings(page, 'Export');
    const download = page.waitForEvent('download');
    await button(page, 'Export as CSV').click();
    const bytes = await readFile(await (await download).path());
    await expect(page.getByText('Exported 8 entries.')).toBeVisible();
    expect(bytes.toString()).toMatch(/^\ufeffDate,.*\r\n/);
    expect(bytes.toString()).toContain(",'=1+1,");
    return bytes;
  });

  const newcomer = await createMember(stack);
  const starters = await newcomer.api.listCategories();

  await test.step('it gives an empty account the same book', async () => {
    await phone.open(newcomer);
    await openFromSettings(page, 'Import');
    await chooseFile(page, 'Choose a file', file);
    await button(page, 'Import 8 entries').click();
    await button(page, 'Import another file').click();
    expect(await bookOf(newcomer)).toEqual(await bookOf(member));
  });

  await test.step('undo takes out its entries and its categories', async () => {
    await button(page, /^Undo the import of/).click();
    await button(page, 'Undo import').click();
    await expect(page.getByText('The import was undone')).toBeVisible();
    expect(await entriesOf(newcomer)).toEqual([]);
    expect(await newcomer.api.listCategories()).toEqual(starters);
  });
});

test('recurring', async ({page, phone, member}) => {
  const made = async () =>
    (await entriesOf(member)).map(entry => [entry.date, entry.totalYen]);
  const rule = /^Rent.*Next/;
  await phone.open(member);

  await test.step('a rule that began in January says what it adds now', async () => {
    await openFromSettings(page, 'Recurring');
    await button(page, 'Add recurring entry').click();
    await field(page, 'Amount').fill('８０，０００');
    await field(page, 'Name or store').fill('Rent');
    await button(page, /^Repeats on/).click();
    await choice(page, 'Month end').click();
    await button(page, /^Starts/).click();
    await choice(page, 'Jan 2027').click();
    await expect(
      page.getByText('Saving adds 2 entries now, for Jan 2027–Feb 2027.'),
    ).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByText('Next: Wed 31 Mar')).toBeVisible();
    await untilAllSent(page);
    expect(await made()).toEqual([
      ['2027-02-28', 80_000],
      ['2027-01-31', 80_000],
    ]);
  });

  await test.step('a change holds from now on, and a deleted entry stays deleted', async () => {
    const [february] = await entriesOf(member);
    await member.api.deleteEntry(february.id);
    await button(page, rule).click();
    await field(page, 'Amount').fill('82000');
    await expect(page.getByText(/^Saving adds/)).toBeHidden();
    await button(page, 'Save').click();
    await expect(button(page, rule)).toContainText('¥82,000');
    await untilAllSent(page);

    await phone.setToday('2027-03-31');
    await page.reload();
    await expect(button(page, /^Rent/)).toContainText('¥82,000');
    expect(await made()).toEqual([
      ['2027-03-31', 82_000],
      ['2027-01-31', 80_000],
    ]);
  });

  await test.step('a deleted rule keeps its entries and makes no more', async () => {
    await openFromSettings(page, 'Recurring');
    await button(page, rule).click();
    await button(page, 'Delete recurring entry').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('Never type the rent again')).toBeVisible();
    await untilAllSent(page);
    await phone.setToday('2027-05-01');
    expect(await made()).toHaveLength(2);
  });
});
