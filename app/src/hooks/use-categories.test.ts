import {addManual, MARCH} from '@tsumoreshi/dev/src/contract/test/samples';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {holdReplies, quiet} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {Unreachable} from '../middleware/backend-errors';
import {renderForMember} from './test/render-for-member';
import {useBudgets} from './use-budgets';
import {
  useCategories,
  useChangeCategory,
  useDeleteCategory,
  useOrderCategories,
} from './use-categories';
import {useEntries} from './use-entries';

let services, api, first, third, uncategorised;

beforeEach(async () => {
  services = createMemoryServices();
  const member = await services.signIn();
  api = member.api;
  [first, , third] = member.categories;
  uncategorised = member.categories.find(
    ({starterKey}) => starterKey === 'uncategorised',
  );
});

async function launch() {
  const view = await renderForMember(services, () => {
    const {data, refetch} = useCategories();
    return {
      top: data?.[0],
      refetch,
      budgets: useBudgets().data,
      entries: useEntries(MARCH).entries,
      order: useOrderCategories().mutateAsync,
      change: useChangeCategory().mutateAsync,
      remove: useDeleteCategory().mutateAsync,
    };
  });
  await view.becomes({top: {kind: 'expense'}});
  return view;
}

function relaunchOffline(view) {
  view.unmount();
  services.restart();
  services.network.setOnline(false);
  return launch();
}

test('a new order shows before the server answers, and is there offline after a restart', async () => {
  const view = await launch();
  const release = holdReplies(services.device, /orderCategories/);
  void view.result.current.order({kind: 'expense', ids: [third.id]});
  await view.becomes({top: {id: third.id}});
  await release();
  expect((await relaunchOffline(view)).result.current.top.id).toBe(third.id);
});

test('offline, a change fails at once and the old order comes back', async () => {
  const {result, rerender} = await launch();
  services.network.setOnline(false);
  await expect(
    result.current.order({kind: 'expense', ids: [third.id]}),
  ).rejects.toThrow(Unreachable);
  rerender();
  expect(result.current.top.id).toBe(first.id);
});

test('a list fetched before a change does not undo it', async () => {
  const view = await launch();
  const release = holdReplies(services.device, /listCategories/);
  void view.result.current.refetch();
  await quiet();
  await view.result.current.change({id: first.id, name: 'ごはん'});
  await release();
  view.rerender();
  expect(view.result.current.top.name).toBe('ごはん');
  expect((await relaunchOffline(view)).result.current.top.name).toBe('ごはん');
});

test('deleting a category moves its entries and drops its budget, also when the first reply was lost', async () => {
  await addManual(api, {categoryId: first.id});
  await api.setBudget({categoryId: first.id, amountYen: 1_000});
  const {result, becomes} = await launch();
  await becomes({budgets: [{}], entries: [{}]});
  services.backend.setMode('reply-lost');
  await expect(result.current.remove(first.id)).rejects.toThrow(Unreachable);
  services.backend.setMode('online');
  await result.current.remove(first.id);
  await becomes({budgets: [], entries: [{categoryId: uncategorised.id}]});
});
