import type {Locator, Page} from '@playwright/test';
import {en} from '@tsumoreshi/app/src/locales/en';
import {ja} from '@tsumoreshi/app/src/locales/ja';
import {inventBook, seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {randomUUID} from 'node:crypto';
import {findAccessFaults, findCutOffText} from './support/checks';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';

const MARCH = {from: '2027-03-01', to: '2027-03-31'};

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const choice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', {name, exact: true});
// Home stays drawn beneath History.
const shownText = (page: Page, text: string) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)'));
const openHistory = (page: Page) => page.getByRole('tab').nth(1).click();

const edgesOf = (control: Locator) =>
  control.evaluate(
    element => element.getBoundingClientRect().toJSON() as DOMRect,
  );

async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const {right, top} = await edgesOf(row);
  await page.mouse.move(right - 20, top + 8);
  await page.mouse.down();
  await page.mouse.move(right - 200, top + 8, {steps: 12});
  await page.mouse.up();
}

test('acceptance 2', async ({page, phone, member}) => {
  await phone.open(member);
  await openHistory(page);
  for (const view of ['List', 'Calendar', 'Graph']) {
    await choice(page, view).click();
    await expect(choice(page, view)).toBeChecked();
    await expect(
      shownText(page, 'No entries yet — scan your first receipt.'),
    ).toBeInViewport();
    await expect(shownText(page, '¥')).toHaveCount(0);
  }
});

test('a swipe uncovers Edit and Delete, and Undo brings the entry back', async ({
  page,
  phone,
  member,
}) => {
  await seedBook(member.api, [
    entryOf('2027-03-09', '花屋すみれ', {チューリップ: 900}),
    entryOf('2027-03-08', 'パン工房こむぎ', {食パン: 400}),
  ]);
  const [flowers, bread] = [
    button(page, /花屋すみれ/),
    button(page, /パン工房こむぎ/),
  ];
  const spending = page.getByRole('group', {name: 'Spending'});
  await phone.open(member);
  await openHistory(page);

  await swipeLeft(page, bread);
  await expect(button(page, 'Delete')).toBeVisible();
  await swipeLeft(page, flowers);
  await expect(bread).toBeInViewport({ratio: 1});
  await expect(button(page, 'Delete')).toHaveCount(1);

  await button(page, 'Delete').click();
  await expect(flowers).toBeHidden();
  await expect(spending).toContainText('¥400');
  await button(page, 'Undo').click();
  await expect(flowers).toBeInViewport({ratio: 1});
  await expect(spending).toContainText('¥1,300');

  await swipeLeft(page, bread);
  await button(page, 'Delete').click();
  await expect
    .poll(() => member.api.listEntries(MARCH))
    .toMatchObject({entries: [{storeName: '花屋すみれ'}]});

  await swipeLeft(page, flowers);
  await button(page, 'Edit').click();
  await expect(button(page, 'Save')).toBeVisible();
  await button(page, 'Back').click();
  await flowers.click();
  await button(page, 'Back').click();
  await flowers.press('Enter');
  await expect(button(page, 'Back')).toBeVisible();
});

test('on a small phone the add button leaves the last row free, and a tapped day comes into view', async ({
  page,
  phone,
  member,
}) => {
  const categories = await member.api.listCategories();
  await seedBook(member.api, [
    entryOf('2027-03-01', '花屋すみれ', {チューリップ: 900}),
    ...inventBook({categories, from: '2027-03-02', to: '2027-03-10', seed: 1}),
  ]);
  const oldest = button(page, /花屋すみれ/);
  await page.setViewportSize({width: 320, height: 640});
  await phone.open(member);
  await openHistory(page);

  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(oldest).toBeInViewport({ratio: 1, timeout: 500});
    expect((await edgesOf(oldest)).bottom).toBeLessThan(
      (await edgesOf(button(page, 'Add an entry'))).top,
    );
  }).toPass({timeout: 20_000});

  await choice(page, 'Calendar').click();
  await choice(page, /^Mon 1 Mar/).click();
  await expect(oldest).toBeInViewport({ratio: 1});
});

const LOOKS = [
  {texts: en, locale: 'en-US', colorScheme: 'light', width: 390},
  {texts: ja, locale: 'ja-JP', colorScheme: 'dark', width: 320},
] as const;

for (const {texts, locale, colorScheme, width} of LOOKS) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({locale, colorScheme});

    test('history and search are accessible, with no text cut off', async ({
      page,
      phone,
      member,
    }) => {
      const {common, history} = texts;
      const longest = await member.api.addCategory({
        id: randomUUID(),
        kind: 'expense',
        name: '住宅の購入と引っ越しにかかったすべての金',
        icon: 'home',
      });
      const categories = await member.api.listCategories();
      await member.api.changeProfile({monthStartDay: 25});
      await seedBook(member.api, [
        ...inventBook({
          categories,
          from: '2026-12-25',
          to: '2027-03-10',
          seed: 3,
        }),
        entryOf('2027-03-10', '花屋すみれ', {花束: 900}),
        entryOf('2027-02-25', '不動産', {家: 99_999_999}, longest.id),
        {
          ...entryOf('2027-02-25', '宝くじ', {一等: 99_999_999}),
          kind: 'income',
        },
      ]);

      async function check(landmark: Locator) {
        await expect(landmark).toBeVisible();
        await page.setViewportSize({width, height: 844});
        expect.soft(await findAccessFaults(page), `${landmark}`).toEqual([]);
        await page.setViewportSize({width: 320, height: 640});
        await expect
          .poll(() => findCutOffText(page), `${landmark}`)
          .toEqual([]);
      }

      await phone.open(member);
      await openHistory(page);
      await check(button(page, /花屋すみれ/));
      await swipeLeft(page, button(page, /花屋すみれ/));
      await expect(button(page, common.delete)).toBeVisible();
      expect.soft(await findAccessFaults(page)).toEqual([]);
      await choice(page, history.views.calendar).click();
      await check(page.getByRole('radiogroup', {name: history.views.calendar}));
      await choice(page, history.views.graph).click();
      await check(button(page, /^住宅の購入/));
      await button(page, /^住宅の購入/).click();
      await check(button(page, /不動産/));
      await button(page, common.back).click();

      await button(page, new RegExp(history.jump)).click();
      await check(choice(page, '2017'));
      await button(page, common.close).click();
      await button(page, history.add).click();
      await check(button(page, common.manualEntry));

      await button(page, history.search.title).click();
      await check(shownText(page, history.search.intro));
      await page.getByRole('textbox').fill('牛乳');
      await check(button(page, /^牛乳/).first());
      await button(page, /^牛乳/).first().click();
      await check(shownText(page, history.prices.overTime));
    });
  });
}
