import {randomUUID} from 'node:crypto';
import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import {newTestCard} from '@tsumoreshi/dev/src/partners/test-cards';
import type {Stack} from '@tsumoreshi/dev/src/stack/start-stack';

/** A new account, made through the real partner and server without a browser. */
export async function createMember(stack: Stack, {linked = true} = {}) {
  const email = `${randomUUID()}@example.com`;
  const {profile, accessToken} = await stack.signIn(email);
  // An access token outlasts any test.
  const current = async () => accessToken;
  const apiOf = (bookId?: string) =>
    createHttpBackend({baseUrl: stack.url}).forMember(
      {current, renew: current},
      bookId,
    );
  const api = apiOf();
  const cardNumber = newTestCard();
  if (linked) {
    await api.linkCard(cardNumber, 'en');
  }
  return {id: profile.id, email, cardNumber, api, apiOf};
}

export type Member = Awaited<ReturnType<typeof createMember>>;
