import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {useSyncExternalStore} from 'react';
import {readControls, watchControls} from '../controls';

export const clock: Clock = {
  now: () => new Date(Date.now() + readControls().clockShiftMs),
};

export const today = () => dayInJapan(clock.now());

/** On a phone the date is changed outside the app, which then returns to the foreground. */
export function wakeAppOnNewDate(): void {
  let known = today();
  watchControls(() => {
    if (today() !== known) {
      known = today();
      document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
    }
  });
}

export const useToday = () => useSyncExternalStore(watchControls, today);
