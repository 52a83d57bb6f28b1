import {coalesce} from '../utils/mutex';
import type {Outbox} from './outbox';
import type {Pending} from './pending';

interface SenderParts {
  outbox: Outbox;
  deliver: (pending: Pending) => Promise<void>;
  isHeld: (id: string) => boolean;
  /** The server's book has changed, and nothing more is being sent. `retried`: an answer may have been a repeated one. */
  onSent: (retried: boolean) => void;
}

/** Decides what is sent when: one operation at a time for an entry, and no entry waits on another's fault. */
export function createSender({outbox, deliver, isHeld, onSent}: SenderParts) {
  const underWay = new Map<string, Promise<boolean>>();
  /** Entries whose last try failed. They go last, so that one that keeps timing out delays no other. */
  const stalled = new Set<string>();

  function due(id: string) {
    const pending = outbox.find(id);
    const isWaiting = pending?.removal ? isHeld(id) : pending?.failure;
    return isWaiting ? undefined : pending;
  }

  /** Resolves to whether anything was delivered. */
  async function drain(first: Pending) {
    const {id} = first;
    let delivered = false;
    try {
      for (let next: Pending | undefined = first; next; next = due(id)) {
        await deliver(next);
        delivered = true;
      }
      stalled.delete(id);
    } catch {
      stalled.add(id);
    }
    underWay.delete(id);
    return delivered;
  }

  function sendEntry(id: string) {
    const pending = due(id);
    if (pending && !underWay.has(id)) {
      underWay.set(id, drain(pending));
    }
    return underWay.get(id);
  }

  return {
    /** Sends one entry now, ahead of any backlog. Never rejects. */
    async send(id: string) {
      const retried = stalled.has(id);
      const isUnderWay = underWay.has(id);
      if ((await sendEntry(id)) && !isUnderWay) {
        onSent(retried);
      }
    },

    /** Tries everything that is due, once. Never rejects. */
    sendAll: coalesce(async () => {
      await outbox.load();
      const inOrder = outbox
        .list()
        .sort((a, b) => Number(stalled.has(a.id)) - Number(stalled.has(b.id)));
      let delivered = false;
      for (const {id} of inOrder) {
        delivered = (await sendEntry(id)) || delivered;
      }
      if (delivered) {
        onSent(true);
      }
    }),
  };
}
