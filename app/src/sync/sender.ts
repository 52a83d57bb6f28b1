import {coalesce} from './in-turn';
import type {Outbox} from './outbox';
import type {Pending} from './pending';

interface SenderParts {
  outbox: Outbox;
  deliver: (pending: Pending) => Promise<void>;
  isHeld: (id: string) => boolean;
  /** The server's book has changed, and nothing more is being sent. */
  onSent: () => void;
}

/** Decides what is sent when: one operation at a time for an entry, and no entry waits on another's fault. */
export function createSender({outbox, deliver, isHeld, onSent}: SenderParts) {
  const underWay = new Map<string, Promise<void>>();
  /** Entries whose last try failed. They go last, so that one that keeps timing out delays no other. */
  const stalled = new Set<string>();
  let delivered = false;

  function due(id: string) {
    const pending = outbox.find(id);
    const isWaiting = pending?.removal ? isHeld(id) : pending?.failure;
    return isWaiting ? undefined : pending;
  }

  async function drain(first: Pending) {
    const {id} = first;
    try {
      for (let next: Pending | undefined = first; next; next = due(id)) {
        await deliver(next);
        delivered = true;
      }
      stalled.delete(id);
    } catch {
      stalled.add(id);
    } finally {
      underWay.delete(id);
    }
  }

  function sendEntry(id: string) {
    const pending = due(id);
    if (pending && !underWay.has(id)) {
      underWay.set(id, drain(pending));
    }
    return underWay.get(id);
  }

  function announce() {
    if (delivered) {
      delivered = false;
      onSent();
    }
  }

  return {
    /** Sends one entry now, ahead of any backlog. Never rejects. */
    async send(id: string) {
      await sendEntry(id);
      announce();
    },

    /** Tries everything that is due, once. Never rejects. */
    sendAll: coalesce(async () => {
      await outbox.load();
      const ids = outbox.list().map(({id}) => id);
      for (const id of [
        ...ids.filter(one => !stalled.has(one)),
        ...ids.filter(one => stalled.has(one)),
      ]) {
        await sendEntry(id);
      }
      announce();
    }),
  };
}
