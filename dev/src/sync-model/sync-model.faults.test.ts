import {startMemoryServer} from '../contract/test/memory-server';
import {playHousehold} from './test/household/play';
import {startRealServerWithoutSignInPage} from './test/real-server';
import {playOwnBooks, runModel} from './test/run';

const SERVERS = {
  'the in-memory backend': {start: startMemoryServer, seedsPerTest: 25},
  'the real server': {start: startRealServerWithoutSignInPage, seedsPerTest: 5},
};

const MODELS = {
  'own books': {
    play: playOwnBooks,
    states: [
      'done',
      'refused',
      'killed',
      'edited',
      'entry_overtaken',
      'setting',
      'offered',
      'receipt_in_future',
    ],
  },
  'a household': {
    play: playHousehold,
    states: ['joined', 'moved', 'left', 'removed', 'kept'],
  },
};

describe.each([
  [1_000, 'own books', 'the in-memory backend', 100],
  [100, 'own books', 'the real server', 50],
  [100, 'a household', 'the in-memory backend', 200],
  [10, 'a household', 'the real server', 200],
])('%i runs with %s on %s, of %i steps', (runs, model, backend, steps) => {
  const {play, states} = MODELS[model];
  const {start, seedsPerTest} = SERVERS[backend];
  const happened = new Set();
  let server;
  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.stop());

  // A few seeds to a test, so that none comes near the time limit on a slow machine.
  test.each(
    Array.from({length: runs / seedsPerTest}, (_, at) => [
      at * seedsPerTest + 1,
      (at + 1) * seedsPerTest,
    ]),
  )(
    'nothing is lost, doubled, revived or shown to another member with seeds %i to %i',
    async (first, last) => {
      for (let seed = first; seed <= last; seed++) {
        await runModel(
          server,
          seed,
          run => play(run, steps),
          event => happened.add(event),
        );
      }
    },
  );

  test('the runs reached the states without which they prove nothing', () => {
    expect([...happened]).toEqual(expect.arrayContaining(states));
  });
});
