import type {Day} from '@tsumoreshi/core/dates';
import type {PanelState} from '../preview/panel-routes';
import {changeControls, readControls} from './controls';

// The reply takes time to arrive, so a smaller difference is no change of date.
const CLOCK_TOLERANCE_MS = 60_000;

const withJson = (method: string, body: object): RequestInit => ({
  method,
  headers: {'content-type': 'application/json'},
  body: JSON.stringify(body),
});

async function call<Reply>(path: string, init?: RequestInit): Promise<Reply> {
  const response = await fetch(`/dev/${path}`, init);
  if (!response.ok) {
    throw new Error(`The preview server answered ${response.status}.`);
  }
  return response.json();
}

function followClock(state: PanelState): PanelState {
  const clockShiftMs = state.nowMs - Date.now();
  if (
    Math.abs(clockShiftMs - readControls().clockShiftMs) > CLOCK_TOLERANCE_MS
  ) {
    changeControls({clockShiftMs});
  }
  return state;
}

/** Also sets the phone's clock by the server's. */
export const syncWithServer = () => call<PanelState>('state').then(followClock);

/** Null goes back to the real date. */
export const moveToday = (today: Day | null) =>
  call<PanelState>('today', withJson('PUT', {today})).then(followClock);

export const requestSampleBook = (accessToken: string) =>
  call<{filled: boolean}>('sample-book', withJson('POST', {accessToken}));
