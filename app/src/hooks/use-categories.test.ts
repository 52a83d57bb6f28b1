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
    const {data} = useCategories();
    return {
      top: data?.[0],
      budgets: useBudgets(MARCH).data,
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

test('a name that is taken is refused at once, also offline', async () => {
  const {result} = await launch();
  services.network.setOnline(false);
  await expect(
    result.current.change({opened: first, name: third.name}),
  ).rejects.toThrow('category_name_taken');
});

test('deleting a category moves its entries and drops its budget, also when the first reply was lost', async () => {
  await addManual(api, {categoryId: first.id});
  await api.setBudget({categoryId: first.id, amountYen: 1_000});
  const {result, becomes} = await launch();
  await becomes({budgets: [{}], entries: [{}]});
  services.device.faults.backend = (name, proceed) =>
    name === 'deleteCategory'
      ? proceed().then(() => Promise.reject(new Unreachable()))
      : proceed();
  await result.current.remove(first.id);
  await becomes({budgets: []});
  await quiet();
  services.network.setOnline(true);
  await becomes({budgets: [], entries: [{categoryId: uncategorised.id}]});
});
