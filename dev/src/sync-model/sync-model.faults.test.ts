import {startMemoryServer} from '../contract/test/memory-server';
import {startRealServer} from '../contract/test/real-server';
import {runModel} from './test/run';

// A few seeds to a test, so that none comes near the time limit on a slow machine.
describe.each([
  [500, 'the in-memory backend', 100, 25, startMemoryServer],
  [100, 'the real server', 50, 5, startRealServer],
])('%i runs on %s, of %i steps', (runs, _name, steps, seedsPerTest, start) => {
  const happened = new Set();
  let server;
  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.stop());

  test.each(
    Array.from({length: runs / seedsPerTest}, (_, at) => [
      at * seedsPerTest + 1,
      (at + 1) * seedsPerTest,
    ]),
  )(
    'nothing is lost, doubled, revived or shown to another member with seeds %i to %i',
    async (first, last) => {
      for (let seed = first; seed <= last; seed++) {
        await runModel(server, seed, steps, event => happened.add(event));
      }
    },
  );

  test('the runs reached the states without which they prove nothing', () => {
    expect([...happened]).toEqual(
      expect.arrayContaining([
        'done',
        'refused',
        'killed',
        'edited',
        'entry_overtaken',
        'setting',
        'offered',
        'receipt_in_future',
      ]),
    );
  });
});
