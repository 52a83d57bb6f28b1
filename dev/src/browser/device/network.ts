import type {Network} from '@tsumoreshi/app/src/services/device/network';
import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import {readControls} from '../controls';

// Longer than Register waits for the points, shorter than a call's time-out.
const SLOW_MS = 5000;

const REFUSAL: ErrorBody = {
  code: 'refused_by_panel',
  reason: 'The network mode is set to refuse changes.',
  fields: [],
  requestId: 'preview',
};

const isOnline = () => navigator.onLine && readControls().network !== 'offline';

export const network: Network = {
  isOnline,
  subscribe(listener) {
    const watching = new AbortController();
    let known = isOnline();
    const check = () => {
      if (isOnline() !== known) {
        known = !known;
        listener(known);
      }
    };
    for (const event of ['storage', 'online', 'offline']) {
      window.addEventListener(event, check, {signal: watching.signal});
    }
    return () => watching.abort();
  },
};

// Sessions and uploads are let through, or an entry would never get as far as being sent.
const isChange = ({method, url}: Request) =>
  method !== 'GET' && !/^\/api\/(auth|media)\b/.test(new URL(url).pathname);

export const fetchInNetworkMode: typeof fetch = async (input, init) => {
  const request = new Request(input, init);
  const mode = readControls().network;
  if (mode === 'offline') {
    throw new TypeError('The network mode is offline.');
  }
  if (mode === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_MS));
  }
  if (mode === 'refusing' && isChange(request)) {
    return Response.json(REFUSAL, {status: 422});
  }
  const response = await fetch(request);
  if (mode === 'reply-lost' && isChange(request)) {
    throw new TypeError('The network mode lost the reply.');
  }
  return response;
};
