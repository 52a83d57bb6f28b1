import {Unreachable} from '@tsumoreshi/app/src/middleware/backend-errors';
import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import {refuse} from '../../memory-backend/refusals';

const FATES = {
  arrives: 10,
  slowRequest: 2,
  slowReply: 5,
  lostReply: 3,
  lateRequest: 2,
  portal: 1,
  busy: 1,
};
// These are awaited by a step or by another call, so nothing else would release them.
const NEVER_HELD = /Session|Partners|DeletedAccounts/;

const portal = createHttpBackend({
  baseUrl: '',
  fetch: async () =>
    new Response('<h1>Wi-Fi login</h1>', {
      headers: {'content-type': 'text/html'},
    }),
});
const portalCalls = {
  ...portal,
  ...portal.forMember({current: async () => 'token'}),
};

const lost = () => Promise.reject(new Unreachable('Lost'));

/** Delays, loses and reorders calls, for `device.faults.backend`. */
export function createBadNetwork(chance) {
  const held = [];
  const heldToTheEnd = [];
  let mended = false;
  const hold = (among = held) =>
    new Promise(resolve => (mended ? resolve() : among.push(resolve)));

  async function around(name, arrive, args) {
    const fates = {
      arrives: arrive,
      slowRequest: () => hold().then(arrive),
      slowReply: () => arrive().finally(hold),
      lostReply: () => arrive().then(lost, lost),
      lateRequest() {
        hold(chance.oneOf([held, heldToTheEnd]))
          .then(arrive)
          .catch(() => {});
        return lost();
      },
      portal: () => portalCalls[name](...args),
      busy: () =>
        refuse(
          chance.oneOf(['partner_unavailable', 'rate_limited', 'server_fault']),
        ),
    };
    const weights = NEVER_HELD.test(name)
      ? {arrives: 10, lostReply: 2, portal: 1}
      : FATES;
    return fates[mended ? 'arrives' : chance.weighted(weights)]();
  }

  return {
    around,
    releaseOne: () => held.splice(chance.below(held.length || 1), 1)[0]?.(),
    mend() {
      mended = true;
      [...held, ...heldToTheEnd].forEach(release => release());
    },
  };
}
