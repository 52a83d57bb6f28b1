import {randomUUID} from 'node:crypto';
import {addManual} from '@tsumoreshi/dev/src/contract/test/samples';
import sharp from 'sharp';
import {button, openTab} from './support/controls';
import {expect, test} from './support/fixtures';
import {expectSound, inEachLook} from './support/looks';

test('acceptance 10', async ({page, phone, member}) => {
  await phone.open(member);
  await openTab(page, 'Settings');
  await button(page, /^Categories/).click();
  await button(page, 'Add category').click();
  await page.getByLabel('Name').fill('Pets');
  await page.getByRole('radio', {name: 'Paw'}).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Pets')).toBeVisible();
  const pets = (await member.api.listCategories()).find(
    ({name}) => name === 'Pets',
  );
  await addManual(member.api, {storeName: 'Vet', categoryId: pets.id});
  await page.reload();
  await expect(button(page, 'Vet')).toContainText('Pets');

  await openTab(page, 'Settings');
  await button(page, /^Categories/).click();
  await button(page, 'Pets').click();
  await button(page, 'Delete category').click();
  await button(page, /^Delete$/).click();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(button(page, /^Vet/)).toContainText('Uncategorised');
});

test('acceptance 11', async ({page, phone, member: {api}, member}) => {
  const ids = [];
  for (const name of ['Alpha', 'Bravo', 'Charlie']) {
    const {id} = await api.addCategory({
      id: randomUUID(),
      kind: 'expense',
      name,
      icon: 'paw',
    });
    await addManual(api, {categoryId: id, totalYen: 900 - 100 * ids.push(id)});
  }
  await api.orderCategories({kind: 'expense', ids});
  await phone.open(member);
  await openTab(page, 'Settings');
  await button(page, /^Categories/).click();

  await page.getByTestId('drag Charlie').hover();
  const top = await page.getByTestId('drag Alpha').boundingBox();
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(top.x + 28, top.y + 30, {steps: 10});
    await page.mouse.move(top.x + 28, top.y + 10, {steps: 5});
    expect(
      (await page.getByTestId('drag Alpha').boundingBox()).y,
    ).toBeGreaterThan(top.y + 40);
  }).toPass();
  await page.mouse.up();
  await expect
    .poll(async () => (await api.listCategories())[0].name)
    .toBe('Charlie');

  await page.reload();
  const ours = {name: /Alpha|Bravo|Charlie/};
  const order = [/Charlie/, /Alpha/, /Bravo/];
  await button(page, 'Manual entry').click();
  await expect(page.getByRole('radio', ours)).toHaveText(order);
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await page.getByRole('radio', {name: 'Graph'}).click();
  await expect(page.getByRole('button', ours)).toHaveText(order);
});

test('acceptance 12', async ({page, phone, member}) => {
  const background = {r: 0, g: 160, b: 80};
  const buffer = await sharp({
    create: {width: 300, height: 600, channels: 3, background},
  })
    .png()
    .toBuffer();
  await phone.open(member);
  await openTab(page, 'Settings');
  await button(page, 'Wallpaper').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({name: 'garden.png', mimeType: 'image/png', buffer});
  await expect(page.getByRole('radio', {name: 'Your photo'})).toBeChecked();

  await page.reload();
  await expect(button(page, 'Scan receipt')).toBeVisible();
  const gutter = async () => [
    ...(await sharp(
      await page.screenshot({clip: {x: 4, y: 400, width: 1, height: 1}}),
    )
      .removeAlpha()
      .raw()
      .toBuffer()),
  ];
  await expect
    .poll(gutter)
    .toEqual(Object.values(background).map(level => expect.closeTo(level, -1)));
});

test('language and appearance are kept', async ({page, phone, member}) => {
  await phone.open(member);
  await openTab(page, 'Settings');
  await button(page, 'Language and appearance').click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('radio', {name: '日本語'}).click();
  await button(page, '閉じる').click();

  await page.reload();
  await expect(button(page, 'レシートを撮る')).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(30, 41, 59)',
  );
});

inEachLook(({common, settings}) => {
  test('Settings is sound', async ({page, phone, member}) => {
    const {budgets, categories, card, deleteAccount} = settings;
    const open = async (name, landmark) => {
      await button(page, new RegExp(`^${name}`)).click();
      await expectSound(page, landmark);
    };
    const leave = async (...ways) => {
      for (const way of ways) {
        await button(page, new RegExp(`^${way}$`)).click();
      }
    };
    await phone.open(member);
    await openTab(page, common.tabs.Settings);
    await expectSound(page, settings.groups.account);

    await open(budgets.title, budgets.byCategory);
    await open(budgets.overall, budgets.amount);
    await leave(common.close, common.back);
    await open(settings.monthStart.title, settings.monthStart.points);
    await leave(common.close);
    await open(categories.title, categories.hint);
    await open('(Food|食費)', categories.hideNote);
    await open(categories.delete, /“Food”|「食費」/);
    await leave(common.cancel, common.close, common.back);
    await open(settings.wallpaper.title, settings.wallpaper.intro);
    await leave(common.back);
    await open(settings.display.title, settings.display.dark);
    await leave(common.close);
    await page.getByRole('switch').click();
    await expectSound(page, settings.sharing.never);
    await leave(common.close);
    await open(card.title, card.unlink);
    await leave(common.close);
    await open(settings.faq.title, /[?？]$/);
    await leave(common.back);
    await open(common.signOut, settings.signOut.message);
    await leave(common.cancel);
    await open(deleteAccount.title, deleteAccount.points);
  });
});
