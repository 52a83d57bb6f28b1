import {
  addManual,
  item,
  manual,
  MARCH,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {v4 as uuid} from 'uuid';
import {Unreachable} from '../middleware/backend-errors';
import {renderForMember} from './test/render-for-member';
import {useEntries} from './use-entries';
import {useEntryActions} from './use-entry-actions';
import {usePurchases, useSearchResults} from './use-search';

const milk = (totalYen, date) =>
  manual({date, totalYen, lines: [item('牛乳', totalYen)]});

let services, api, recent;

beforeEach(async () => {
  services = createMemoryServices();
  ({api} = await services.signIn());
  await addManual(api, milk(150, '2019-05-01'));
  recent = await addManual(api, milk(200, '2027-03-02'));
});

const useMilk = () => ({
  found: useSearchResults({q: '牛乳'}).data,
  prices: usePurchases({name: '牛乳'}).data,
  actions: useEntryActions(),
});

test('offline, the stored months are searched and the result says so', async () => {
  const first = await renderForMember(services, () => useEntries(MARCH));
  await first.becomes({state: 'ready'});
  first.unmount();
  services.restart();
  services.network.setOnline(false);

  const {becomes} = await renderForMember(services, useMilk);
  await becomes({
    found: {failure: expect.any(Error), count: 1, expenseYen: 200},
    prices: {failure: expect.any(Error), purchases: [{paidYen: 200}]},
  });
  services.network.setOnline(true);
  await becomes({
    found: {count: 2, expenseYen: 350},
    prices: {purchases: [{}, {}]},
  });
});

test('matches and sums follow what is still unsent', async () => {
  const {result, becomes} = await renderForMember(services, useMilk);
  await becomes({found: {count: 2}});
  services.backend.setMode('offline');
  await result.current.actions.remove(recent);
  await result.current.actions.add({
    id: uuid(),
    content: milk(230, '2027-03-09'),
  });
  await becomes({
    found: {
      count: 2,
      expenseYen: 380,
      matches: [{matchedYen: 230}, {matchedYen: 150}],
    },
  });
});

test('an unsent edit of a match past the first page counts once', async () => {
  const oldest = await addManual(api, milk(100, '2018-01-01'));
  for (let count = 0; count < 60; count++) {
    await addManual(api, milk(1, '2020-01-01'));
  }
  services.device.faults.backend = failing(/changeEntry/, new Unreachable());
  const editing = await renderForMember(services, useEntryActions);
  await editing.result.current.change(oldest, {...oldest, memo: 'unsent'});
  editing.unmount();
  services.restart();

  const {result, becomes} = await renderForMember(services, () =>
    useSearchResults({q: '牛乳'}),
  );
  const sums = {count: 63, expenseYen: 510};
  await becomes({data: sums, hasNextPage: true});
  await result.current.fetchNextPage();
  await becomes({data: sums, hasNextPage: false});
  expect(result.current.data.matches).toHaveLength(63);
});
