import type {Page} from '@playwright/test';
import {
  button,
  field,
  openFromSettings,
  openTab,
  row,
} from './support/controls';
import {leaveDraft, resumeDraft} from './support/draft';
import {expect, test} from './support/fixtures';
import {createMember} from './support/member';

// What a phone has left above its keyboard.
test.use({viewport: {width: 390, height: 480}});

/** Each field, once focused, is wholly in view together with the form's button. */
async function expectUsable(page: Page, labels: string[], action: string) {
  for (const label of labels) {
    await field(page, label).click();
    await expect(field(page, label)).toBeFocused();
    await expect(field(page, label)).toBeInViewport({ratio: 0.99});
    await expect(button(page, action)).toBeInViewport({ratio: 0.99});
  }
}

test('the keyboard leaves room for Card Link and its error', async ({
  page,
  phone,
  stack,
}) => {
  await phone.open(await createMember(stack, {linked: false}));
  await expectUsable(page, ['Card number'], 'Link card');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeInViewport({ratio: 0.99});
});

test('the keyboard leaves room for the entry forms', async ({
  page,
  phone,
  member,
  today,
}) => {
  // The totals differ, which makes the total bar its tallest.
  await leaveDraft(page, member, today, () => ({printedTotalYen: 1_000}));
  await phone.open(member);
  await button(page, 'Manual entry').click();
  await expectUsable(page, ['Amount', 'Store', 'Memo'], 'Save');
  await button(page, 'Back').click();

  await resumeDraft(page);
  await button(page, /Printed ¥1,000$/).click();
  await expectUsable(page, ['Amount'], 'Done');
  await button(page, 'Cancel').click();
  await row(page, '牛乳').click();
  await expectUsable(page, ['Name', 'Unit price', 'Quantity'], 'Done');
  await button(page, 'Scan barcode').click();
  await button(page, 'Type the digits').click();
  await expectUsable(page, ['Barcode digits'], 'Look up');
  for (const way of ['Cancel', 'Close', 'Cancel']) {
    await button(page, way).click();
  }
  await expectUsable(page, ['Store', 'Memo'], 'Register');

  await button(page, 'Register').click();
  await button(page, 'Register ¥1,616').click();
  await expect(page.getByTestId('points-earned')).toBeVisible();
  await row(page, 'スーパーひだまり').click();
  await button(page, 'Edit').click();
  await expectUsable(page, ['Store', 'Memo'], 'Save');
});

test('the keyboard leaves room for Search and the forms in Settings', async ({
  page,
  phone,
  member,
}) => {
  await phone.open(member);
  await openTab(page, 'History');
  await button(page, 'Search').click();
  await field(page, 'Store, item, category or memo').fill('牛乳');
  await expectUsable(page, ['Store, item, category or memo'], 'Clear');
  await button(page, 'Back').click();

  await openFromSettings(page, 'Budget');
  await row(page, 'Overall budget').click();
  await expectUsable(page, ['Amount per period'], 'Save');
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();

  await openFromSettings(page, 'Categories');
  await button(page, 'Add category').click();
  await expectUsable(page, ['Name'], 'Save');
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();

  await openFromSettings(page, 'Recurring entries');
  await button(page, 'Add recurring entry').click();
  await expectUsable(page, ['Amount', 'Name or store', 'Memo'], 'Save');
});
