import {button} from './support/controls';
import {expect, test} from './support/fixtures';
import {expectSound} from './support/looks';

test('Welcome leads to the privacy notice, the contact and the licences', async ({
  page,
  phone,
}) => {
  await phone.open();
  await button(page, 'Privacy and contact').click();
  const opening = page.context().waitForEvent('page');
  await button(page, /^Privacy notice/).click();
  const notice = await opening;
  await expectSound(notice, 'What outlives a deleted account');
  await notice.getByRole('link', {name: 'Contact us'}).click();
  await expect(notice.getByText('help@tsumoreshi.example')).toBeVisible();
  await notice.close();

  await button(page, 'Open-source licences').click();
  await button(page, /^Noto Sans JP/).click();
  await expectSound(page, /SIL OPEN FONT LICENSE/);
});

test('a member deletes their account on the web, after signing in and confirming', async ({
  page,
  stack,
  member,
}) => {
  const submit = async (name: string, value: string) => {
    await page.locator(`input[name=${name}]`).fill(value);
    await page.getByRole('button').click();
  };
  await page.goto(`${stack.url}/delete-account`);
  await page.getByRole('link', {name: 'English'}).click();
  await page.getByRole('link', {name: 'Sign in with partner account'}).click();
  await submit('email', member.email);
  await page.locator('input[name=code]').waitFor();
  const mail = stack.mailbox
    .to(member.email)
    .findLast(({subject}) => subject.includes('sign-in code'));
  await submit('code', mail?.text.match(/\d{6}/)?.[0] ?? '');

  await expectSound(page, 'Delete your account?');
  expect((await member.api.readProfile()).id).toBe(member.id);
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(member.api.readProfile()).rejects.toMatchObject({status: 401});
});
