import {randomUUID} from 'node:crypto';
import type {Locator, Page} from '@playwright/test';
import {inventBook, seedBook} from '@tsumoreshi/dev/src/books/invented-book';
import {findAccessFaults} from './support/checks';
import {button, buttons, choice, openTab, shown} from './support/controls';
import {entryOf} from './support/entries';
import {expect, test} from './support/fixtures';
import {expectSound, inEachLook, SMALL_PHONE} from './support/looks';

const MARCH = {from: '2027-03-01', to: '2027-03-31'};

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

test('acceptance 2: an empty book shows the empty state in all three views', async ({
  page,
  phone,
  member,
}) => {
  await phone.open(member);
  await openTab(page, 'History');
  for (const view of ['List', 'Calendar', 'Graph']) {
    await choice(page, view).click();
    await expect(choice(page, view)).toBeChecked();
    await expect(
      shown(page, 'No entries yet — scan your first receipt.'),
    ).toBeInViewport();
    await expect(shown(page, '¥')).toHaveCount(0);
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
  await openTab(page, 'History');

  await swipeLeft(page, bread);
  await expect(button(page, 'Delete')).toBeVisible();
  await swipeLeft(page, flowers);
  await expect(bread).toBeInViewport({ratio: 1});
  await expect(buttons(page, 'Delete')).toHaveCount(1);

  await button(page, 'Delete').click();
  // Together, since Undo is on offer for seconds only.
  await Promise.all([
    expect(flowers).toBeHidden(),
    expect(spending).toContainText('¥400'),
  ]);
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

test('on a small phone nothing covers the list, it is read in order after scrolling, and a tapped day comes into view', async ({
  page,
  phone,
  member,
}) => {
  await seedBook(
    member.api,
    Array.from({length: 22}, (_, at) => (at % 9) + 1).map(day =>
      entryOf(`2027-03-0${day}`, `Shop of day ${day}`, {花: 900}),
    ),
  );
  const oldest = buttons(page, /Shop of day 1/).first();
  await page.setViewportSize(SMALL_PHONE);
  await phone.open(member);
  await openTab(page, 'History');

  expect((await edgesOf(button(page, 'Add an entry'))).bottom).toBeLessThan(
    (await edgesOf(page.getByRole('group', {name: 'Spending'}))).top,
  );
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(oldest).toBeInViewport({ratio: 1, timeout: 500});
  }).toPass();
  const read = await page
    .getByRole('heading', {level: 2})
    .or(buttons(page, /Shop of day/))
    .allTextContents();
  let heading = '';
  for (const text of read) {
    const [, day] = /Shop of day (\d)/.exec(text) ?? [];
    if (day) {
      expect(heading).toContain(` ${day} Mar`);
    } else {
      heading = text;
    }
  }

  await choice(page, 'Calendar').click();
  await choice(page, /^Mon 1 Mar/).click();
  await expect(oldest).toBeInViewport({ratio: 1});
});

test('a tap on a slice of the ring opens its category', async ({
  page,
  phone,
  member,
}) => {
  const [food, eatingOut] = await member.api.listCategories();
  await seedBook(member.api, [
    entryOf('2027-03-09', 'あおば市場', {米: 3000}, food.id),
    entryOf('2027-03-08', '食堂こまち', {定食: 1000}, eatingOut.id),
  ]);
  const ring = page.getByRole('img', {name: 'Spending ¥4,000'});
  await phone.open(member);
  await openTab(page, 'History');
  await choice(page, 'Graph').click();

  await ring.click({position: {x: 40, y: 40}});
  await expect(button(page, 'Back')).toBeVisible();
  await expect(buttons(page, /食堂こまち|あおば市場/)).toHaveText([
    /食堂こまち/,
  ]);
});

inEachLook(({common, history, search}) => {
  test('History and Search are sound', async ({page, phone, member}) => {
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

    const check = (landmark: Locator | string) => expectSound(page, landmark);

    await phone.open(member);
    await openTab(page, common.tabs.History);
    await check(button(page, /花屋すみれ/));
    await swipeLeft(page, button(page, /花屋すみれ/));
    await expect(button(page, common.delete)).toBeVisible();
    await expect.poll(() => findAccessFaults(page)).toEqual([]);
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
    await button(page, common.close).click();

    await button(page, search.title).click();
    await check(search.intro);
    await page.getByRole('textbox').fill('牛乳');
    await check(buttons(page, /^牛乳/).first());
    await buttons(page, /^牛乳/).first().click();
    await check(history.prices.overTime);
  });
});
