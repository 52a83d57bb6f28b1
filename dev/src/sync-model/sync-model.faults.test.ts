import {startMemoryServer} from '../contract/test/memory-server';
import {startRealServer} from '../contract/test/real-server';
import {runModel} from './test/run';

test.each([
  [1_000, 'the in-memory backend', startMemoryServer],
  [12, 'the real server', startRealServer],
])(
  'nothing is lost, doubled, revived or shown to another member in %i runs on %s',
  async (runs, _name, start) => {
    const server = await start();
    const happened = new Set();
    try {
      for (let seed = 1; seed <= runs; seed++) {
        await runModel(server, seed, event => happened.add(event));
      }
    } finally {
      await server.stop();
    }
    // The runs prove nothing unless they reach these states.
    expect([...happened]).toEqual(
      expect.arrayContaining([
        'done',
        'refused',
        'killed',
        'edited',
        'entry_overtaken',
        'receipt_in_future',
      ]),
    );
  },
);
