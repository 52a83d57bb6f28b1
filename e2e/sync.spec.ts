import {
  addManual,
  edit,
  MARCH,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  button,
  choice,
  field,
  openFromSettings,
  openTab,
  row,
  shown,
  untilAllSent,
} from './support/controls';
import {leaveDraft, resumeDraft} from './support/draft';
import {expect, test} from './support/fixtures';
import {expectSound} from './support/looks';
import {Phone} from './support/phone';

test('two phones agree without a restart, merge their edits, and ask about a delete', async ({
  browser,
  member,
  page,
  phone,
  preview,
}) => {
  await addManual(member.api, {storeName: 'Bakery', totalYen: 600});
  const florist = await addManual(member.api, {
    storeName: 'Florist',
    totalYen: 900,
  });
  const otherPage = await browser.newPage();
  const otherPhone = new Phone(otherPage, preview);
  await Promise.all([phone.open(member), otherPhone.open(member)]);

  await row(page, 'Bakery').click();
  await phone.setNetwork('offline');
  await button(page, 'Edit').click();
  await field(page, 'Memo').fill('lunch');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, 'Florist').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Manual entry')).toBeVisible();
  await button(page, /2 unsent/).click();

  await row(otherPage, 'Bakery').click();
  await button(otherPage, 'Edit').click();
  await button(otherPage, '0').click();
  await button(otherPage, 'Save').click();
  await edit(member.api, florist, {totalYen: 9_000});

  await phone.setNetwork('online');
  await expect(shown(otherPage, 'lunch')).toBeVisible({timeout: 20_000});
  await otherPage.close();
  await expect(
    page.getByRole('group', {name: 'On the other phone'}),
  ).toContainText('¥9,000');
  await expectSound(page, /Do you still want to delete it/);
  await button(page, 'Keep it').click();
  await button(page, 'Back').click();
  await expect(row(page, 'Florist')).toContainText('¥9,000');
  await expect(row(page, 'Bakery')).toContainText(/lunch.*¥6,000/);
});

test('settings offline are kept through a restart, and sent before the entries that they bear on', async ({
  member,
  page,
  phone,
}) => {
  await member.api.changeProfile({reviewSharing: true});
  await leaveDraft(page, member, '2027-03-10');
  await phone.open(member);
  await resumeDraft(page);
  await phone.setNetwork('offline');
  await button(page, 'Register').click();
  await button(page, 'Done').click();

  await openFromSettings(page, 'Categories');
  await button(page, 'Add category').click();
  await field(page, 'Name').fill('Pets');
  await choice(page, 'Paw').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await row(page, 'Budget').click();
  await row(page, 'Pets').click();
  await field(page, 'Amount per period').fill('8000');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await page.getByRole('switch').click();
  await expect(button(page, /4 unsent/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch')).not.toBeChecked();
  const writes = [];
  page.on('request', request => {
    if (request.method() !== 'GET') {
      writes.push(request.url().split('/').at(-1));
    }
  });
  await phone.setNetwork('online');
  await untilAllSent(page);
  const {budgets, categories, profile} = await member.api.readChanges();
  const categoryId = categories.find(({name}) => name === 'Pets').id;
  expect(budgets).toMatchObject([{categoryId, amountYen: 8_000}]);
  expect([writes[0], profile.reviewSharing]).toEqual(['profile', false]);
  expect((await member.api.listEntries(MARCH)).entries).toHaveLength(1);
});
