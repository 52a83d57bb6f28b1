import type {Page} from '@playwright/test';
import {SAMPLE_PRODUCTS} from '@tsumoreshi/dev/src/preview/sample-products';
import {button, field} from './support/controls';
import {leaveDraft, resumeDraft} from './support/draft';
import {expect, test} from './support/fixtures';
import type {Member} from './support/member';

test.beforeEach(async ({page, phone, member, today}) => {
  await leaveDraft(page, member, today);
  await phone.open(member);
  await resumeDraft(page);
});

async function registeredFirstLine(page: Page, member: Member) {
  await button(page, 'Register').click();
  await expect(page.getByTestId('points-earned')).toBeVisible();
  return (await member.api.listEntries({from: '2027-03-01', to: '2027-03-31'}))
    .entries[0]?.lines[0];
}

test('acceptance 4: a known barcode replaces a misread name', async ({
  page,
  phone,
  member,
}) => {
  const {barcode, name} = SAMPLE_PRODUCTS.milk;
  await button(page, 'Scan barcode: 牛乳').click();
  await phone.showBarcode(barcode);
  await expect(button(page, `Scan barcode: ${name}`)).toBeVisible();
  expect(await registeredFirstLine(page, member)).toMatchObject({
    name,
    barcode,
    nameSource: 'barcode',
  });
});

test('acceptance 5: an unknown barcode says so and leaves the name', async ({
  page,
  phone,
  member,
}) => {
  await button(page, 'Scan barcode: 牛乳').click();
  await phone.showBarcode(SAMPLE_PRODUCTS.unknown.barcode);
  await expect(
    page.getByText("This product can't be looked up — edit the name by hand."),
  ).toBeVisible();
  await button(page, 'Edit the name').click();
  await expect(field(page, 'Name')).toHaveValue('牛乳');
  await button(page, 'Cancel').click();
  expect(await registeredFirstLine(page, member)).toMatchObject({
    name: '牛乳',
    nameSource: 'ocr',
  });
});

test('typed digits look a product up from the line editor', async ({
  page,
  member,
}) => {
  const {barcode, name} = SAMPLE_PRODUCTS.milk;
  await button(page, /^牛乳/).click();
  await button(page, 'Scan barcode').click();
  await button(page, 'Type the digits').click();
  await field(page, 'Barcode digits').fill('4599999000018');
  await button(page, 'Look up').click();
  await expect(page.getByText('This is not a product barcode.')).toBeVisible();
  await field(page, 'Barcode digits').fill('４ ５９９９９９ ００００１７');
  await button(page, 'Look up').click();
  await expect(field(page, 'Name')).toHaveValue(name);
  await button(page, 'Done').click();
  expect(await registeredFirstLine(page, member)).toMatchObject({
    name,
    barcode,
    nameSource: 'barcode',
  });
});
