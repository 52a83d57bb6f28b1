import {
  Offline,
  Unreachable,
} from '@tsumoreshi/app/src/middleware/backend-errors';
import type {ErrorCode} from '@tsumoreshi/core/api/errors';
import type {Around} from './intercept';
import {refuse} from './refusals';

/**
 * `refusing` turns down whatever would change something, and `broken` answers 500 to everything.
 * `reply-lost` carries a call out and then fails it.
 */
type Mode =
  'online' | 'offline' | 'slow' | 'refusing' | 'broken' | 'reply-lost';

interface ModeOptions {
  delayMs?: number;
  code?: ErrorCode;
  reason?: string;
}

const NEVER_REFUSED =
  /^(read|list|find|search|lookUp|preview|download|refresh)/;

// As over a network, so that a caller never holds the backend's own objects.
const copyOf = (reply: unknown): unknown =>
  reply === undefined || reply instanceof Blob
    ? reply
    : JSON.parse(JSON.stringify(reply));

export function createModes() {
  let current: {mode: Mode} & ModeOptions = {mode: 'online'};

  const around: Around = async (name, proceed) => {
    const {
      mode,
      delayMs = 5_000,
      code = 'invalid_input',
      reason = 'The server refused this',
    } = current;
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (mode === 'refusing' && !NEVER_REFUSED.test(name)) {
      refuse(code, reason);
    }
    if (mode === 'broken') {
      refuse('server_fault', reason);
    }
    if (mode === 'reply-lost') {
      await Promise.allSettled([proceed()]);
      throw new Unreachable('No readable reply');
    }
    if (mode === 'offline') {
      throw new Offline();
    }
    return copyOf(await proceed());
  };

  return {
    around,
    setMode(mode: Mode, options?: ModeOptions) {
      current = {mode, ...options};
    },
  };
}
