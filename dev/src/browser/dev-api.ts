import type {Day} from '@tsumoreshi/core/dates';
import type {PanelState} from '../preview/panel-routes';
import {changeControls, readControls} from './controls';

// The reply takes time to arrive, so a smaller difference is no change of date.
const CLOCK_TOLERANCE_MS = 60_000;

async function call(path: string, init?: RequestInit): Promise<PanelState> {
  const response = await fetch(`/dev/${path}`, init);
  if (!response.ok) {
    throw new Error(`The preview server answered ${response.status}.`);
  }
  const state: PanelState = await response.json();
  const clockShiftMs = state.nowMs - Date.now();
  if (
    Math.abs(clockShiftMs - readControls().clockShiftMs) > CLOCK_TOLERANCE_MS
  ) {
    changeControls({clockShiftMs});
  }
  return state;
}

/** Also sets the phone's clock by the server's. */
export const syncWithServer = () => call('state');

/** Null goes back to the real date. */
export const moveToday = (today: Day | null) =>
  call('today', {
    method: 'PUT',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({today}),
  });
