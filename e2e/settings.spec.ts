import {randomUUID} from 'node:crypto';
import {addManual} from '@tsumoreshi/dev/src/contract/test/samples';
import sharp from 'sharp';
import {
  button,
  choice,
  chooseFile,
  field,
  openFromSettings,
  openTab,
  row,
  untilAllSent,
} from './support/controls';
import {expect, test} from './support/fixtures';
import {expectSound, inEachLook} from './support/looks';

test('acceptance 10: entries of a deleted category show under Uncategorised', async ({
  page,
  phone,
  member,
}) => {
  await phone.open(member);
  await openFromSettings(page, 'Categories');
  await button(page, 'Add category').click();
  await field(page, 'Name').fill('Pets');
  await choice(page, 'Paw').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Pets')).toBeVisible();
  await untilAllSent(page);
  const pets = (await member.api.listCategories()).find(
    ({name}) => name === 'Pets',
  );
  await addManual(member.api, {storeName: 'Vet', categoryId: pets.id});
  await page.reload();
  await expect(row(page, 'Vet')).toContainText('Pets');

  await openFromSettings(page, 'Categories');
  await button(page, 'Pets').click();
  await button(page, 'Delete category').click();
  await button(page, 'Delete').click();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(row(page, 'Vet')).toContainText('Uncategorised');
});

test('acceptance 11: a dragged category keeps its place after a restart', async ({
  page,
  phone,
  member: {api},
  member,
}) => {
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
  await openFromSettings(page, 'Categories');

  const handleOf = name => page.getByTestId(`drag ${name}`);
  // The list ignores a press until it has measured its rows, so the whole drag is what is tried again.
  await expect(async () => {
    await page.mouse.up();
    await handleOf('Charlie').hover();
    const top = await handleOf('Alpha').boundingBox();
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(top.x + 28, top.y + 30, {steps: 10});
      await page.mouse.move(top.x + 28, top.y + 10, {steps: 5});
      expect((await handleOf('Alpha').boundingBox()).y).toBeGreaterThan(
        top.y + 40,
      );
    }).toPass({timeout: 10_000});
  }).toPass({timeout: 60_000});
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
  await choice(page, 'Graph').click();
  await expect(page.getByRole('button', ours)).toHaveText(order);
});

test('acceptance 12: a gallery photo becomes the wallpaper of Home', async ({
  page,
  phone,
  member,
}) => {
  const background = {r: 0, g: 160, b: 80};
  const buffer = await sharp({
    create: {width: 300, height: 600, channels: 3, background},
  })
    .png()
    .toBuffer();
  await phone.open(member);
  await openFromSettings(page, 'Wallpaper');
  await chooseFile(page, 'Choose a photo', buffer, 'garden.png', 'image/png');
  await expect(choice(page, 'Your photo')).toBeChecked();

  await member.api.setBudget({categoryId: null, amountYen: 50_000});
  await page.setViewportSize({width: 320, height: 568});
  await page.reload();
  await expect(
    page.getByRole('progressbar', {name: 'Budget used'}),
  ).toBeVisible();
  await expect(button(page, 'Scan receipt')).toBeInViewport({ratio: 1});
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
  await openFromSettings(page, 'Language and appearance');
  await choice(page, '日本語').click();
  await choice(page, 'ダーク').click();
  await button(page, '閉じる').click();

  await phone.untilStored('dark');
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
      await row(page, name).click();
      await expectSound(page, landmark);
    };
    const leave = async (...ways) => {
      for (const way of ways) {
        await button(page, way).click();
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
