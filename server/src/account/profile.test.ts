import {newTestCard, TEST_CARDS} from '@tsumoreshi/dev/src/partners/test-cards';
import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {call} from '../test/call';
import {eventually} from '../test/eventually';
import {sql} from '../test/harness';

let stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack.stop());

async function newMember(email?) {
  const {accessToken: token, profile} = await stack.signIn(email);
  return {
    read: async () => (await call(stack, 'GET /profile', {token})).body,
    change: body => call(stack, 'PUT /profile', {token, body}),
    link: (cardNumber, headers?) =>
      call(stack, 'POST /card/link', {token, body: {cardNumber}, headers}),
    unlink: () => call(stack, 'DELETE /card/link', {token}),
    row: async () =>
      (await sql(stack, 'select * from members where id = $1', profile.id))[0],
  };
}

describe('the profile', () => {
  test('a change touches only the choices that it names', async () => {
    const member = await newMember();
    const before = await member.read();
    await member.change({monthStartDay: 25});
    await member.change({});
    const {body} = await member.change({
      wallpaperKey: 'sakura',
      cardHash: 'x',
      authUserId: 'x',
    });
    expect(body).toEqual({
      ...before,
      monthStartDay: 25,
      wallpaperKey: 'sakura',
    });
    expect(await member.read()).toEqual(body);
    expect(
      (await member.change({wallpaperKey: null})).body.wallpaperKey,
    ).toBeNull();
  });

  test('a month cannot start on the 29th', async () => {
    const member = await newMember();
    expect(await member.change({monthStartDay: 29})).toMatchObject({
      status: 400,
      body: {code: 'invalid_input', fields: [{path: 'monthStartDay'}]},
    });
  });

  test('consent to sharing keeps the time it was given, until it is withdrawn', async () => {
    const member = await newMember();
    await member.change({reviewSharing: true});
    const given = (await member.row()).review_consent_at;
    expect(given).not.toBeNull();
    await member.change({reviewSharing: true, monthStartDay: 2});
    expect((await member.row()).review_consent_at).toEqual(given);
    await member.change({reviewSharing: false});
    expect((await member.row()).review_consent_at).toBeNull();
  });
});

describe('the card', () => {
  test('links when typed in full-width digits, and its number is not kept', async () => {
    const member = await newMember();
    const {body} = await member.link('７０００－１２３４　５６７８ ９０１２');
    expect(body).toMatchObject({
      cardNumberMasked: '**** **** **** 9012',
      cardLinkedAt: expect.any(String),
    });
    const row = await member.row();
    expect(row.card_reference).toBe(
      stack.loyalty.referenceOf('7000123456789012'),
    );
    expect(JSON.stringify(row)).not.toContain('12345678');
  });

  test('a number of the wrong length never reaches the programme', async () => {
    const member = await newMember();
    const {attempts} = stack.loyalty;
    expect((await member.link('7000 1234')).body.fields).toEqual([
      {path: 'cardNumber', message: 'Must be 16 digits'},
    ]);
    expect(stack.loyalty.attempts).toBe(attempts);
  });

  test.each(['ja', 'en'])(
    "a rejection gives the programme's reason in %s, and keeps the old card",
    async language => {
      const member = await newMember();
      const linked = await member.link(newTestCard());
      for (const {number, rejection} of TEST_CARDS.filter(
        card => card.rejection,
      )) {
        expect(
          await member.link(number, {'accept-language': language}),
        ).toMatchObject({
          status: 422,
          body: {code: 'card_rejected', reason: rejection[language]},
        });
      }
      expect(await member.read()).toEqual(linked.body);
    },
  );

  test('of members who link one card at once, one gets it', async () => {
    const members = await Promise.all([newMember(), newMember(), newMember()]);
    const card = newTestCard();
    const answers = await Promise.all(members.map(member => member.link(card)));
    expect(answers.map(({body}) => body.code ?? 'linked').sort()).toEqual([
      'card_in_use',
      'card_in_use',
      'linked',
    ]);
  });

  test('replacing or unlinking a card frees it, and the masked number stays', async () => {
    const [first, second] = await Promise.all([newMember(), newMember()]);
    const [old, replacement] = [newTestCard(), newTestCard()];
    await first.link(old);
    await first.link(replacement);
    expect((await second.link(old)).status).toBe(200);

    expect((await first.unlink()).body).toMatchObject({
      cardNumberMasked: `**** **** **** ${replacement.slice(-4)}`,
      cardLinkedAt: null,
    });
    expect((await second.link(replacement)).status).toBe(200);
  });

  test('linking and unlinking each send one mail in both languages, however often they are repeated', async () => {
    const member = await newMember('mailed@example.com');
    await member.link('7000000000004321');
    await member.link('7000000000004321');
    await member.unlink();
    await member.unlink();
    await eventually(async () =>
      expect(await sql(stack, 'select from graphile_worker.jobs')).toEqual([]),
    );

    const notices = stack.mailbox.to('mailed@example.com').slice(1);
    expect(notices.map(({subject}) => subject).sort()).toEqual([
      '【つもレシ】カードの連携を解除しました / Your card is unlinked',
      '【つもレシ】カードを連携しました / Your card is linked',
    ]);
    for (const {text} of notices) {
      expect(text).toContain('カード（**** **** **** 4321）');
      expect(text).toContain('card (**** **** **** 4321)');
    }
  });
});
