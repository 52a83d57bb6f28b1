import {withBearer} from '@tsumoreshi/app/src/middleware/bearer.middleware';
import type {Backend, MemberApi} from '@tsumoreshi/app/src/services/backend';
import type {Partners} from '@tsumoreshi/core/api/auth';
import {productSchema, type Product} from '@tsumoreshi/core/api/products';
import type {Clock} from '@tsumoreshi/core/dates';
import {budgetCalls} from './budget-calls';
import {categoryCalls} from './category-calls';
import {changeCalls} from './change-calls';
import {entryCalls} from './entry-calls';
import {householdCalls} from './household-calls';
import {importCalls} from './import-calls';
import {intercept, interceptBackend} from './intercept';
import {invitationCalls} from './invitation-calls';
import {lookUpCalls} from './look-up-calls';
import {createModes} from './modes';
import {moveCalls} from './move-calls';
import {photoCalls} from './photo-calls';
import {pointCalls, setCrediting} from './point-calls';
import {profileCalls} from './profile-calls';
import {
  callerOf,
  newAccount,
  newShared,
  type Caller,
  type Shared,
} from './records';
import {makeDueOccurrences, recurringCalls} from './recurring-calls';
import {asRefusal} from './refusals';
import {createSessions} from './sessions';

const PARTNERS: Partners = {
  signIn: {
    authorizationEndpoint: 'https://id.midori.example/auth',
    tokenEndpoint: 'https://id.midori.example/token',
    clientId: 'tsumoreshi',
    scopes: ['openid', 'email'],
  },
  programmeName: 'Midori Point',
  cardRegistrationUrl: 'https://midori.example/register',
  reviewServiceName: 'Kaimono Review',
};

const callsOf = (...parts: [Caller, Shared]): MemberApi => ({
  ...profileCalls(...parts),
  ...changeCalls(...parts),
  ...householdCalls(...parts),
  ...invitationCalls(...parts),
  ...categoryCalls(...parts),
  ...budgetCalls(...parts),
  ...entryCalls(...parts),
  ...moveCalls(...parts),
  ...photoCalls(...parts),
  ...pointCalls(...parts),
  ...lookUpCalls(...parts),
  ...importCalls(...parts),
  ...recurringCalls(...parts),
});

/** The whole server in memory. The contract suite holds it to what the real one does. */
export function createMemoryBackend(clock: Clock) {
  const shared = newShared(clock);
  const sessions = createSessions(shared);
  const {around, setMode} = createModes();
  const everyCall = callsOf(callerOf(newAccount('', clock), shared), shared);

  const backend: Backend = {
    ...intercept(sessions.calls, (_name, proceed) =>
      proceed().catch(asRefusal),
    ),
    address: 'https://api.tsumoreshi.example',
    readPartners: async () => PARTNERS,
    // Each call goes to the account that its own token opens, as on the server.
    forMember: (tokens, bookId) =>
      intercept(everyCall, (name, _proceed, args) =>
        withBearer(tokens, async token => {
          const caller = callerOf(sessions.accountOf(token), shared, bookId);
          makeDueOccurrences(caller.book, clock);
          return Reflect.apply(
            callsOf(caller, shared)[name as keyof MemberApi],
            null,
            args,
          );
        }).catch(asRefusal),
      ),
  };

  return {
    ...interceptBackend(backend, around),
    ...sessions.controls,
    setMode,
    setCrediting: (isCrediting: boolean) => setCrediting(shared, isCrediting),
    /** Returns the function that restores the backend to how it is now. */
    backUp() {
      const {clock: _clock, ...stored} = shared;
      const saved = structuredClone(stored);
      const restoreSessions = sessions.backUp();
      return () => {
        Object.assign(shared, structuredClone(saved));
        restoreSessions();
      };
    },
    addProduct(product: Product) {
      const {barcode, name} = productSchema.parse(product);
      shared.products.set(barcode, name);
    },
  };
}
