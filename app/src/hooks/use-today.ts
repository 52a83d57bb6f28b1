import {dayInJapan, type Day} from '@tsumoreshi/core/dates';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../context/services.context';

// Nothing announces a clock that is set forward or back, so a timer for midnight would not do.
const LOOK_EVERY_MS = 1_000;

function watchClock(look: () => void) {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The day in Japan. Renders again only when that changes. */
export function useToday(): Day {
  const {clock} = useServices();
  return useSyncExternalStore(watchClock, () => dayInJapan(clock.now()));
}
