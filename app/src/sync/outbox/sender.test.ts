import {receipt} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {signedInPhone} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Refusal, Unreachable} from '../../middleware/backend-errors';
import {keepInSync} from '../keep-in-sync';
import {failureOf} from './operation';

const RECEIPTS = 25;
const refusal = (status, retryAfterMs) =>
  new Refusal(status, failureOf('server_fault'), retryAfterMs);

let phone, onServer, uploads;

beforeEach(async () => {
  jest.useFakeTimers();
  ({phone, onServer} = await signedInPhone());
  phone.network.setOnline(false);
  for (let count = 0; count < RECEIPTS; count++) {
    await phone.add(receipt());
  }
  uploads = 0;
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function serveWith(fault = (_name, proceed) => proceed()) {
  phone.faults.backend = (name, ...rest) => {
    uploads += Number(name === 'uploadPhoto');
    return fault(name, ...rest);
  };
}

async function launchFor(minutes) {
  await phone.restart();
  phone.network.setOnline(true);
  keepInSync(phone.client, phone.network);
  await jest.advanceTimersByTimeAsync(minutes * 60_000);
}

// Four go before the first wait, and two after each wait that ends within the two minutes.
test.each([
  ['shortest', 0, 4 + 2 * 4],
  ['longest', 0.99, 4 + 2 * 3],
])(
  'while uploads fail, few are tried with the %s waits, and a reconnect tries at once',
  async (_waits, jitter, tries) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    serveWith(failing(/uploadPhoto/, refusal(500)));
    await launchFor(2);
    expect(uploads).toBe(tries);
    serveWith();
    phone.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await onServer()).toHaveLength(RECEIPTS);
  },
);

test('Retry-After is honoured, also after a reconnect', async () => {
  serveWith(failing(/uploadPhoto/, refusal(429, 600_000)));
  await launchFor(5);
  serveWith();
  await phone.reconnect();
  expect(uploads).toBeLessThanOrEqual(2);
  await jest.advanceTimersByTimeAsync(330_000);
  expect(await onServer()).toHaveLength(RECEIPTS);
});

test('Retry-After outlasts the failure of a call that was under way beside it', async () => {
  const errors = [refusal(429, 600_000)];
  serveWith((name, proceed) =>
    name === 'uploadPhoto'
      ? Promise.reject(errors.pop() ?? new Unreachable())
      : proceed(),
  );
  await launchFor(5);
  expect(uploads).toBe(2);
});

test.each([
  [
    'entries are answered with 500',
    () => serveWith(failing(/addEntry/, refusal(500))),
  ],
  ['storage is full', () => (phone.faults.storage = failing(/^set/))],
  [
    'the replies to uploads are lost',
    () =>
      serveWith((name, proceed) =>
        name === 'uploadPhoto'
          ? proceed().then(() => Promise.reject(new Unreachable()))
          : proceed(),
      ),
  ],
])('no photo is sent twice when %s', async (_fault, begin) => {
  serveWith();
  begin();
  await launchFor(30);
  serveWith();
  delete phone.faults.storage;
  await launchFor(1);
  expect([uploads, (await onServer()).length]).toEqual([RECEIPTS, RECEIPTS]);
});

test('a photo that hangs holds up only its own entry', async () => {
  const [{id}] = phone.unsent();
  serveWith((name, proceed, args) =>
    name === 'uploadPhoto' && args[1] === id
      ? new Promise(() => {})
      : proceed(),
  );
  await launchFor(0.1);
  expect(await onServer()).toHaveLength(RECEIPTS - 1);
});
