import {
  addManual,
  item,
  manual,
  MARCH,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {v4 as uuid} from 'uuid';
import {renderForMember} from './test/render-for-member';
import {useEntries} from './use-entries';
import {useEntryActions} from './use-entry-actions';
import {usePurchases, useSearchResults} from './use-search';

const milk = (totalYen, date) =>
  manual({date, totalYen, lines: [item('牛乳', totalYen)]});

let services, recent;

beforeEach(async () => {
  services = createMemoryServices();
  const {api} = await services.signIn();
  await addManual(api, milk(150, '2019-05-01'));
  recent = await addManual(api, milk(200, '2027-03-02'));
});

const useMilk = () => ({
  found: useSearchResults('牛乳').data,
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
