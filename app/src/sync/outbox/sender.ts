import {coalesce} from '../../utils/mutex';
import {createBackOff, type BackOff} from './back-off';
import {changesConsent, dependsOn} from './dependencies';
import {keyOf, type Operation} from './operation';
import type {Outbox} from './outbox';

/** So many in a row may be faults of their own. After that it is the server's or the phone's, and the whole lane waits. */
const FREE_FAILURES = 2;

/**
 * How many operations each lane sends at once. Settings and new entries keep their order. Photos go apart, so that a
 * slow one holds up nothing else. Changes to entries that exist may arrive in any order.
 */
const LANE_WIDTHS = {ordered: 1, photo: 2, edit: 4};

function laneOf(operation: Operation): keyof typeof LANE_WIDTHS {
  if (operation.kind !== 'entry') {
    return 'ordered';
  }
  if (operation.photoName && !operation.deleting) {
    return 'photo';
  }
  return operation.version === null ? 'ordered' : 'edit';
}

interface SenderParts {
  outbox: Outbox;
  /** Takes an operation one step on. It rejects when that must be tried again, and may be killed at any point. */
  deliver: (operation: Operation) => Promise<void>;
  isHeld: (operation: Operation) => boolean;
  onSent: () => Promise<void>;
}

/** Decides what is sent when. None of its calls rejects. */
export function createSender({outbox, deliver, isHeld, onSent}: SenderParts) {
  const underWay = new Map<string, Promise<boolean>>();
  const backOffs = new Map<string, BackOff>();
  const lanes = {
    ordered: createBackOff(FREE_FAILURES),
    photo: createBackOff(FREE_FAILURES),
    edit: createBackOff(FREE_FAILURES),
  };

  function due(key: string) {
    const operation = outbox.find(key);
    const isDue =
      operation?.state === 'queued' &&
      !isHeld(operation) &&
      !backOffs.get(key)?.isWaiting() &&
      !lanes[laneOf(operation)].isWaiting() &&
      ![...outbox.get().settings.values()].some(setting =>
        dependsOn(operation, setting),
      );
    return isDue ? operation : undefined;
  }

  async function drain(key: string, first: Operation) {
    const lane = lanes[laneOf(first)];
    try {
      for (let next: Operation | undefined = first; next; next = due(key)) {
        await deliver(next);
      }
      backOffs.delete(key);
      lane.reset();
      return true;
    } catch (error) {
      const own = backOffs.get(key) ?? createBackOff();
      backOffs.set(key, own);
      own.fail(error);
      lane.fail(error);
      return false;
    } finally {
      underWay.delete(key);
    }
  }

  /** Resolves to whether it got through. */
  function start(key: string) {
    const operation = due(key);
    if (operation && !underWay.has(key)) {
      underWay.set(key, drain(key, operation));
    }
    return underWay.get(key);
  }

  // Consent first, then the other settings. Within each, what keeps failing goes last.
  function sendingOrder(a: Operation, b: Operation) {
    const rank = (one: Operation) =>
      changesConsent(one) ? 0 : 1 + Number(one.kind === 'entry');
    const failures = (one: Operation) =>
      backOffs.get(keyOf(one))?.failures() ?? -1;
    return rank(a) - rank(b) || failures(a) - failures(b);
  }

  let sent = 0;
  async function sendLane(lane: string) {
    const own = outbox.list().filter(one => laneOf(one) === lane);
    for (const key of own.sort(sendingOrder).map(keyOf)) {
      if (!underWay.has(key) && (await start(key))) {
        sent += 1;
      }
    }
  }

  const workers = Object.entries(LANE_WIDTHS).flatMap(([lane, length]) =>
    Array.from({length}, () => coalesce(() => sendLane(lane))),
  );

  /** Sends whatever is not waiting, and then whatever that has freed. */
  async function sendDue() {
    await outbox.load();
    const atFirst = sent;
    for (let before = -1; before !== sent;) {
      before = sent;
      await Promise.all([...workers.map(work => work()), ...underWay.values()]);
    }
    if (sent !== atFirst) {
      await onSent();
    }
  }

  return {
    sendDue,

    /** Sends one operation now, ahead of any backlog. */
    async send(key: string) {
      const operation = outbox.find(key);
      if (!operation) {
        return;
      }
      backOffs.get(key)?.reset();
      lanes[laneOf(operation)].reset();
      if (await start(key)) {
        void (operation.kind === 'entry' ? onSent() : sendDue());
      }
    },

    /** For when there is reason to think that a fault has passed. */
    sendAll() {
      [...backOffs.values(), ...Object.values(lanes)].forEach(one =>
        one.reset(),
      );
      return sendDue();
    },
  };
}
