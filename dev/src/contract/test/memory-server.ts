import {setImmediate} from 'node:timers/promises';
import {createMemoryBackend} from '../../memory-backend/memory-backend';
import {createMovableClock} from '../../stack/movable-clock';
import {TODAY} from './samples';

export function startMemoryServer() {
  const clock = createMovableClock();
  clock.setToday(TODAY);
  const backend = createMemoryBackend(clock);
  return {
    ...backend,
    backend,
    clock,
    backUp: async () => backend.backUp(),
    idle: () => setImmediate(),
    stop: async () => {},
  };
}
