import {findAccessFaults, findCutOffText} from './support/checks';
import {button, field} from './support/controls';
import {expect, test, WHILE_READING} from './support/fixtures';

test.describe('beside the dev panel', () => {
  test.use({viewport: {width: 1440, height: 900}, today: '2027-03-02'});

  test('the first steps lead from Welcome to points, and on to a full book', async ({
    page,
    stack,
  }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    const partner = app.frameLocator('iframe');
    const press = (name, within = app) => button(within, name).click();

    await press(/Jump to the 5th/, page);
    await expect(page.getByLabel('Today')).toHaveValue('2027-03-05');

    await press('Sign in with partner account');
    await partner.getByRole('textbox').fill('hanako@example.com');
    await press(/Send code/, partner);
    // Until the panel next reads the mailbox, it shows an earlier test's code.
    const code = () => page.getByLabel('Newest sign-in code').innerText();
    await expect(async () =>
      expect(stack.mailbox.to('hanako@example.com')[0].text).toContain(
        await code(),
      ),
    ).toPass();
    await partner.locator('input[name=code]').fill(await code());
    await press(/Sign in/, partner);

    const card = await page
      .getByText(/^7000 /)
      .first()
      .innerText();
    await field(app, 'Card number').fill(card);
    await press('Link card');

    await press(/Corner shop/, page);
    await press('Scan receipt');
    await press('Take photo');
    await expect(app.getByText('Printed ¥810')).toBeVisible(WHILE_READING);
    await press(/^Register$/);
    await expect(app.getByText('Points earned today')).toBeVisible();

    await press('Fill the book with three years', page);
    // On Home, which is under the result.
    await expect(
      app.getByText('¥99,500 set aside for bills still due').last(),
    ).toBeAttached(WHILE_READING);
  });
});

test('in a narrow window the panel never covers the app', async ({page}) => {
  await page.goto('/');
  const panel = page.getByRole('complementary');
  const gap = async () => {
    const app = await page.locator('iframe').boundingBox();
    return (await panel.boundingBox()).y - (app.y + app.height);
  };
  await expect.poll(gap).toBeCloseTo(0);

  await panel.getByRole('button', {expanded: false}).click();
  await panel.getByRole('button', {name: 'Offline'}).click();
  await expect.poll(gap).toBeCloseTo(0);
  expect(await findCutOffText(page)).toEqual([]);
  await expect.poll(() => findAccessFaults(page, 'aside')).toEqual([]);

  await page.reload();
  await panel.getByRole('button', {expanded: false}).click();
  await expect(
    panel.getByRole('button', {name: 'Offline', pressed: true}),
  ).toBeVisible();
});

test('with replies lost, the server books a receipt that the app still holds', async ({
  page,
  phone,
  member,
}) => {
  await phone.open(member);
  await phone.holdReceipt('convenience');
  await button(page, 'Scan receipt').click();
  await button(page, 'Gallery').click();
  await expect(page.getByText('Printed ¥810')).toBeVisible(WHILE_READING);

  await phone.setNetwork('reply-lost');
  await button(page, 'Register').click();
  const balance = async () => (await member.api.readPointSummary()).balance;
  await expect.poll(balance).toBe(1);
  await expect(page.getByText('Points earned today')).toBeHidden();

  await phone.setNetwork('online');
  await expect(page.getByText('Points earned today')).toBeVisible({
    timeout: 30_000,
  });
  expect(await balance()).toBe(1);
});

test('another origin can neither read the mail nor move the date', async ({
  request,
  baseURL,
  stack,
}) => {
  const read = headers => request.get('/dev/state', {headers, maxRedirects: 0});
  const origin = 'https://other.example';

  expect((await read({})).status()).toBe(200);
  expect((await read({origin})).status()).toBe(403);
  expect((await read({'sec-fetch-site': 'same-site'})).status()).toBe(403);
  expect((await read({host: 'other.example'})).headers().location).toBe(
    `${baseURL}/`,
  );

  const move = (today, headers) =>
    request.put('/dev/today', {headers, data: {today}});
  expect((await move('2030-01-01', {origin})).status()).toBe(403);
  expect((await move('2030-02-30', {})).status()).toBe(400);
  expect(stack.clock.now().getFullYear()).toBe(2027);
});

test('the cut-off check finds clipped text and no other', async ({page}) => {
  const box = 'width: 60px; overflow: hidden';
  await page.setContent(`
    <p style="${box}; white-space: nowrap; text-overflow: ellipsis">Ends in an ellipsis</p>
    <p style="${box}; height: 20px">Wraps out of its box</p>
    <p style="${box}; white-space: nowrap; overflow: auto">Scrolls into view</p>
    <p style="${box}">Wraps and fits</p>`);
  expect(await findCutOffText(page)).toEqual([
    'Ends in an ellipsis',
    'Wraps out of its box',
  ]);
});
