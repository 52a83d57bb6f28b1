import {startStack} from '../../stack/start-stack';
import {openSignInPage} from '../../stack/walk-sign-in';
import {CODE_MINUTES, MailedCodes} from './mailed-codes';

describe('a mailed code', () => {
  afterEach(() => jest.useRealTimers());

  test('works once, for its own sign-in', () => {
    const codes = new MailedCodes();
    const code = codes.issue('mine', 'a@example.com');
    expect(['other', 'mine', 'mine'].map(id => codes.check(id, code))).toEqual([
      'spent',
      'right',
      'spent',
    ]);
  });

  test('expires', () => {
    jest.useFakeTimers();
    const codes = new MailedCodes();
    const code = codes.issue('mine', 'a@example.com');
    jest.advanceTimersByTime(CODE_MINUTES * 60_000);
    expect(codes.check('mine', code)).toBe('spent');
  });

  test('is spent after five wrong guesses', () => {
    const codes = new MailedCodes();
    const code = codes.issue('mine', 'a@example.com');
    expect(
      ['1', '2', '3', '4', '5', code].map(guess => codes.check('mine', guess)),
    ).toEqual([...Array(4).fill('wrong'), 'spent', 'spent']);
  });
});

describe('the page', () => {
  let stack;
  beforeAll(async () => {
    stack = await startStack();
  });
  afterAll(() => stack.stop());

  test('refuses a wrong code, and takes an address and a code typed in full width', async () => {
    const {submit} = await openSignInPage(stack.url);
    await submit({email: ' Ｈａｎａ＠example.com '});
    const [code] = stack.mailbox.to('hana@example.com')[0].text.match(/\d{6}/);

    expect((await submit({code: ''})).html).toContain("That code isn't right");
    const {url} = await submit({
      code: code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
    });
    expect(url.href).toMatch(/^jp\.tsumoreshi\.app:\/signed-in\?code=/);
  });

  test('keeps a mistyped address in its field, as text', async () => {
    const {submit} = await openSignInPage(stack.url);
    const {html} = await submit({email: '"><b>hana'});
    expect(html).toContain("doesn't look like an e-mail address");
    expect(html).toContain('value="&#34;&#62;&#60;b&#62;hana"');
  });

  test('says so when the code cannot be mailed', async () => {
    const {submit} = await openSignInPage(stack.url);
    stack.mailbox.setMode('refusing');
    const {html} = await submit({email: 'hana@example.com'});
    stack.mailbox.setMode('up');
    expect(html).toContain("We couldn't send the e-mail");
  });
});
