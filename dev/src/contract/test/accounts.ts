import {partnersSchema} from '@tsumoreshi/core/api/auth';
import {newTestCard, TEST_CARDS} from '../../partners/test-cards';
import {expectRefusal, newMember} from './members';

export function accountContract(server) {
  const signIn = async email =>
    server.backend.openSession(await server.authorise(email));

  test('names the partners before anyone has signed in', async () => {
    const partners = partnersSchema.parse(await server.backend.readPartners());
    expect(partners.signIn.scopes).toContain('openid');
  });

  test('a new member has no card and shares nothing, and is the same member next time', async () => {
    const {profile} = await signIn('returning@example.com');
    expect(profile).toMatchObject({
      cardNumberMasked: '',
      cardLinkedAt: null,
      monthStartDay: 1,
      wallpaperKey: null,
      reviewSharing: false,
    });
    expect((await signIn('returning@example.com')).profile).toEqual(profile);
  });

  test('a sign-in code works once, and only with its own verifier', async () => {
    const grant = await server.authorise();
    await server.backend.openSession(grant);
    await expectRefusal(server.backend.openSession(grant), 'sign_in_refused');
    const wrong = {...(await server.authorise()), codeVerifier: 'x'.repeat(43)};
    await expectRefusal(server.backend.openSession(wrong), 'sign_in_refused');
  });

  test('a refresh token may be repeated until the next is used, and then ends the session', async () => {
    const refresh = tokens =>
      server.backend.refreshSession(tokens.refreshToken);
    const first = await signIn();
    await refresh(first);
    const third = await refresh(await refresh(first));
    await expectRefusal(refresh(first), 'session_ended');
    await expectRefusal(refresh(third), 'session_ended');
  });

  test('signing out ends the session, and may be repeated', async () => {
    const {refreshToken} = await signIn();
    await server.backend.closeSession(refreshToken);
    await server.backend.closeSession(refreshToken);
    await expectRefusal(
      server.backend.refreshSession(refreshToken),
      'session_ended',
    );
  });

  test('a signed-out phone learns which accounts were deleted, and an unknown one is not among them', async () => {
    const [gone, stays] = [await newMember(server), await newMember(server)];
    await gone.api.deleteAccount();
    const unknown = '00000000-0000-4000-8000-000000000000';
    expect(
      await server.backend.findDeletedAccounts([
        stays.profile.id,
        gone.profile.id,
        unknown,
      ]),
    ).toEqual([gone.profile.id]);
  });

  test('a refused access token is renewed, once', async () => {
    const {api, profile} = await newMember(server);
    server.expireAccessTokens();
    expect((await api.readProfile()).id).toBe(profile.id);

    const tokens = {
      current: async () => 'wrong',
      renew: jest.fn(async () => 'wrong'),
    };
    await expectRefusal(
      server.backend.forMember(tokens).readProfile(),
      'unauthorised',
    );
    expect(tokens.renew).toHaveBeenCalledTimes(1);
  });

  test('a profile change touches only the fields it names', async () => {
    const {api} = await newMember(server);
    await api.changeProfile({monthStartDay: 25, wallpaperKey: 'sea'});
    const changed = await api.changeProfile({reviewSharing: true});
    expect(changed).toMatchObject({
      monthStartDay: 25,
      wallpaperKey: 'sea',
      reviewSharing: true,
    });
    await expect(api.changeProfile({monthStartDay: 29})).rejects.toMatchObject({
      body: {code: 'invalid_input', fields: [{path: 'monthStartDay'}]},
    });
    expect(await api.readProfile()).toEqual(changed);
  });

  test('consent is taken only from a phone that knows of the last withdrawal', async () => {
    const {api} = await newMember(server);
    const give = async knownWithdrawals =>
      (await api.changeProfile({reviewSharing: true, knownWithdrawals}))
        .reviewSharing;
    await api.changeProfile({reviewSharing: false});
    const {lastWithdrawal} = await api.readChanges();
    expect([await give([]), await give([lastWithdrawal])]).toEqual([
      false,
      true,
    ]);
  });

  test('a card belongs to one account at a time', async () => {
    const [first, second] = [
      await newMember(server, {card: false}),
      await newMember(server, {card: false}),
    ];
    const card = newTestCard();
    const cardNumberMasked = `**** **** **** ${card.slice(-4)}`;
    expect(await first.api.linkCard(card, 'en')).toMatchObject({
      cardNumberMasked,
      cardLinkedAt: expect.any(String),
    });
    await expectRefusal(second.api.linkCard(card, 'en'), 'card_in_use');
    expect(await first.api.unlinkCard()).toMatchObject({
      cardNumberMasked,
      cardLinkedAt: null,
    });
    expect(await second.api.linkCard(card, 'en')).toMatchObject({
      cardNumberMasked,
    });
  });

  test.each(['ja', 'en'])(
    'a rejected card gives its reason in %s',
    async language => {
      const {api} = await newMember(server, {card: false});
      const {number, rejection} = TEST_CARDS.find(card => card.rejection);
      await expect(api.linkCard(number, language)).rejects.toMatchObject({
        body: {code: 'card_rejected', reason: rejection[language]},
      });
      await expectRefusal(api.linkCard('1234', language), 'invalid_input');
    },
  );

  test('deleting the account ends its sessions, and the address starts afresh', async () => {
    const {accessToken, refreshToken, profile} = await signIn(
      'leaving@example.com',
    );
    const api = server.backend.forMember({
      current: async () => accessToken,
      renew: async () => accessToken,
    });
    await api.deleteAccount();
    await expectRefusal(api.readProfile(), 'unauthorised');
    const refresh = () => server.backend.refreshSession(refreshToken);
    await expectRefusal(refresh(), 'account_deleted');
    // That reply can be lost too.
    await expectRefusal(refresh(), 'account_deleted');
    expect((await signIn('leaving@example.com')).profile.id).not.toBe(
      profile.id,
    );
  });
}
