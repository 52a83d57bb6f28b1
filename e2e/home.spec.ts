import {addManual} from '@tsumoreshi/dev/src/contract/test/samples';
import {
  button,
  choice,
  field,
  openFromSettings,
  openTab,
  row,
  shown,
} from './support/controls';
import {expect, test} from './support/fixtures';
import {expectSound, inEachLook} from './support/looks';

test.use({today: '2027-04-18'});

test('acceptance 9: the budget bar turns amber in a period from the 25th', async ({
  page,
  phone,
  member,
}) => {
  await addManual(member.api, {date: '2027-03-24', totalYen: 7_000});
  await addManual(member.api, {date: '2027-03-25', totalYen: 40_000});
  await addManual(member.api, {date: '2027-04-24', totalYen: 1_000});
  await phone.open(member);
  await openFromSettings(page, 'Month start day');
  await choice(page, '25').click();
  await button(page, 'Save').click();

  await openTab(page, 'Home');
  await button(page, 'Set a budget').click();
  await row(page, 'Overall budget').click();
  await field(page, 'Amount per period').fill('５０，０００');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  const bar = page
    .getByRole('progressbar', {name: 'Budget used'})
    .locator('> *');
  await expect(shown(page, '25 Mar–24 Apr')).toBeVisible();
  await expect(shown(page, '¥9,000 left')).toBeVisible();
  await expect(shown(page, '¥1,285 a day for 7 days')).toBeVisible();
  await expect(bar).toHaveCSS('background-color', 'rgb(194, 106, 5)');

  await addManual(member.api, {date: '2027-04-18', totalYen: 9_001});
  await page.reload();
  await expect(shown(page, '¥1 over')).toBeVisible();
  await expect(bar).toHaveCSS('background-color', 'rgb(225, 29, 72)');
});

test('an offline launch shows the book, and the points with their time', async ({
  page,
  phone,
  member,
}) => {
  await addManual(member.api, {date: '2027-04-18', storeName: 'あおば市場'});
  await phone.open(member);
  await expect(shown(page, 'あおば市場')).toBeVisible();
  await expect(shown(page, '10 more days')).toBeVisible();

  await phone.untilStored('あおば市場');
  await phone.untilStored('nextBonusDays');
  await phone.setNetwork('offline');
  await page.reload();
  await expect(shown(page, 'あおば市場')).toBeVisible();
  await openTab(page, 'Points');
  await expect(page.getByTestId('point-balance')).toContainText('0 pt');
  await expect(shown(page, /^As of 18 Apr \d\d:\d\d$/)).toBeVisible();
});

test('a tablet gets a phone-width column', async ({page, phone, member}) => {
  await page.setViewportSize({width: 1024, height: 768});
  await phone.open(member);
  expect(await page.getByRole('tablist').boundingBox()).toMatchObject({
    x: 272,
    width: 480,
  });
});

inEachLook(({common, home, points}) => {
  test('Home and Points are sound', async ({
    page,
    phone,
    member: {api},
    member,
  }) => {
    await phone.open(member);
    await expectSound(page, common.noEntries);

    const [{id: categoryId}] = await api.listCategories();
    await addManual(api, {date: '2027-04-18', totalYen: 1_234_567, categoryId});
    await api.setBudget({categoryId: null, amountYen: 1_500_000});
    await api.setBudget({categoryId, amountYen: 30_000});
    await page.reload();
    await expectSound(page, home.watch);
    await openTab(page, common.tabs.Points);
    await expectSound(page, points.none);
  });
});
