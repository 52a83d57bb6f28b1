import {setTimeout as sleep} from 'node:timers/promises';
import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import {startStack} from '../../stack/start-stack';
import {TODAY} from './samples';

export async function startRealServer() {
  const stack = await startStack();
  stack.clock.setToday(TODAY);
  const used = new Set();
  let underWay = 0;
  let expired = new Set();
  // The server cannot be made to wait fifteen minutes, but it refuses a spoilt token in the same way.
  async function spoiling(url, init) {
    const token = init.headers?.Authorization;
    if (token) {
      used.add(token);
    }
    const spoilt = {
      ...init,
      headers: {...init.headers, Authorization: `${token}AAAA`},
    };
    underWay += 1;
    try {
      const response = await fetch(url, expired.has(token) ? spoilt : init);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      underWay -= 1;
    }
  }
  return {
    ...stack,
    backend: createHttpBackend({baseUrl: stack.url, fetch: spoiling}),
    addProduct: product => stack.loadProducts([product]),
    /** Resolves once no call is under way. */
    async idle() {
      do {
        await sleep(1);
      } while (underWay > 0);
    },
    expireAccessTokens() {
      expired = new Set(used);
    },
  };
}
