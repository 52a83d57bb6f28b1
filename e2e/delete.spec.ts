import {seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {
  button,
  buttons,
  openFromSettings,
  openTab,
  row,
  shown,
} from './support/controls';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';
import {SMALL_PHONE} from './support/looks';

test('delete from History', async ({page, phone, member}) => {
  await seedBook(member.api, [
    entryOf('2027-03-09', '花屋すみれ', {チューリップ: 900}),
    entryOf('2027-03-08', 'パン工房こむぎ', {食パン: 400}),
    entryOf('2027-03-07', 'あおば市場', {牛乳: 200}),
  ]);
  const spending = page.getByRole('group', {name: 'Spending'});
  await phone.open(member);
  await openTab(page, 'History');

  await test.step('the list comes back with Undo', async () => {
    await button(page, /花屋すみれ/).click();
    await button(page, 'Delete').click();
    await expect(spending).toContainText('¥600');
    await button(page, 'Undo').click();
    await expect(spending).toContainText('¥1,500');
  });

  await test.step('an entry moves to another month', async () => {
    await button(page, /パン工房こむぎ/).click();
    await button(page, 'Edit').click();
    await row(page, 'Date').click();
    await page.locator('input[type=date]').fill('2027-02-08');
    await button(page, 'OK').click();
    await button(page, 'Save').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await button(page, 'Back').click();
    await expect(spending).toContainText('¥1,100');
    await expect(buttons(page, /パン工房こむぎ/)).toHaveCount(0);
  });

  await test.step('an import is undone', async () => {
    await openFromSettings(page, 'Import');
    await button(page, /^Undo the import of/).click();
    await button(page, 'Undo import').click();
    await expect(page.getByText('The import was undone')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'History');
    await expect(shown(page, /^No entries/)).toBeVisible();
  });
});

test("a toast stays clear of a screen's error", async ({
  page,
  phone,
  member,
}) => {
  await seedBook(member.api, [entryOf('2027-03-09', '花屋すみれ', {花: 900})]);
  await page.setViewportSize(SMALL_PHONE);
  await phone.open(member);
  await button(page, /花屋すみれ/).click();
  await phone.setNetwork('offline');
  await button(page, 'Delete').click();
  await openFromSettings(page, 'Export');
  await button(page, 'Export as CSV').click();
  await expect(async () => {
    const toast = await page.getByRole('status').boundingBox();
    const error = await page.getByRole('alert').boundingBox();
    expect(toast.y + toast.height).toBeLessThan(error.y);
  }).toPass({timeout: 5_000});
});
