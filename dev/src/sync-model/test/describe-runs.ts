import {playHousehold} from './household/play';
import {playOwnBooks, runModel} from './run';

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

/** Each row is a number of runs, a model and a number of steps. */
export const describeRuns = ({start, seedsPerTest}, rows) =>
  describe.each(rows)('%i runs with %s, of %i steps', (runs, model, steps) => {
    const {play, states} = MODELS[model];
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
