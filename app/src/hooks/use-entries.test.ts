import {
  addManual,
  edit,
  FEBRUARY,
  manual,
  MARCH,
  receipt,
} from '@tsumoreshi/dev/src/contract/test/samples';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {quiet} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {v4 as uuid} from 'uuid';
import {renderForMember} from './test/render-for-member';
import {useCorrections} from './use-corrections';
import {useEntries, useEntriesByPeriod} from './use-entries';
import {useEntry} from './use-entry';
import {useEntryActions} from './use-entry-actions';
import {usePointSummary} from './use-points';
import {useRegistrations} from './use-registrations';
import {useUnsent} from './use-unsent';

let services, api;

beforeEach(async () => {
  services = createMemoryServices();
  ({api} = await services.signIn());
});

test('offline after a restart, a cached month is ready and another is unavailable until reconnecting', async () => {
  const entry = await addManual(api);
  const first = await renderForMember(services, () => useEntries(MARCH));
  await first.becomes({state: 'ready'});
  first.unmount();
  services.restart();
  services.network.setOnline(false);

  const straddling = {from: '2027-02-25', to: '2027-03-24'};
  const {becomes} = await renderForMember(services, () =>
    useEntriesByPeriod([MARCH, FEBRUARY, straddling]),
  );
  await becomes([
    {state: 'ready', entries: [entry]},
    {state: 'unavailable'},
    {state: 'unavailable'},
  ]);
  services.network.setOnline(true);
  await becomes([
    {state: 'ready'},
    {state: 'ready', entries: []},
    {state: 'ready', entries: [entry]},
  ]);
});

test('entries stay the same objects through a render, a refetch and a new neighbour', async () => {
  await addManual(api, {date: '2027-03-01'});
  const {result, rerender, becomes} = await renderForMember(services, () =>
    useEntries({...MARCH}),
  );
  await becomes({state: 'ready'});
  const before = result.current;
  await before.refetch();
  rerender();
  expect(result.current).toBe(before);

  await addManual(api);
  await before.refetch();
  await becomes({entries: [{}, {}]});
  expect(result.current.entries[1]).toBe(before.entries[0]);
});

test('a queued receipt is in every view at once, and turns into its result', async () => {
  const id = uuid();
  const corrections = {
    stores: [{key: '0312345678', storeName: 'みどり商店'}],
    items: [],
  };
  const counts = [];
  await services.files.keep(services.device.newPicture().uri, 'photo.jpg');
  const {result, becomes} = await renderForMember(services, () => {
    const list = useEntries(MARCH);
    counts.push(list.entries.length);
    return {
      list,
      actions: useEntryActions(),
      one: useEntry(id),
      unsent: useUnsent(),
      registration: useRegistrations()(id),
      balance: usePointSummary().data?.balance,
      corrections: useCorrections(),
    };
  });
  await becomes({list: {state: 'ready'}, balance: 0});
  services.network.setOnline(false);
  await result.current.actions.add({
    id,
    content: receipt(),
    photoName: 'photo.jpg',
    corrections,
  });
  const queued = {status: 'queued'};
  await becomes({
    list: {entries: [queued]},
    one: {entry: queued},
    unsent: {queued: [{id}]},
    registration: queued,
    corrections,
  });

  services.network.setOnline(true);
  await becomes({
    one: {entry: {status: 'registered'}},
    unsent: {queued: []},
    registration: {points: {result: 'earned'}},
    balance: 1,
    corrections,
  });
  expect(counts.join('')).toMatch(/^0+1+$/);
});

test('an entry of a month that is not cached comes from the server, and follows an edit and a delete', async () => {
  const entry = await addManual(api, {date: '2019-05-01'});
  services.network.setOnline(false);
  const {result, becomes} = await renderForMember(services, () => ({
    ...useEntry(entry.id),
    ...useEntryActions(),
  }));
  await becomes({state: 'unavailable'});
  services.network.setOnline(true);
  await becomes({state: 'ready', entry});
  await result.current.change(
    entry,
    manual({date: entry.date, memo: 'edited'}),
  );
  await becomes({entry: {memo: 'edited', status: 'registered'}});
  await result.current.remove(entry);
  await becomes({state: 'gone'});
});

test('a repeated answer does not hide that another phone has moved on', async () => {
  const id = uuid();
  const {result, becomes} = await renderForMember(services, () => ({
    ...useEntries(MARCH),
    ...useEntryActions(),
  }));
  await becomes({state: 'ready'});
  services.backend.setMode('reply-lost');
  await result.current.add({id, content: manual()});
  await result.current.waitForRegistration(id);
  services.backend.setMode('online');
  await edit(api, await api.readEntry(id), {memo: 'later'});
  await result.current.waitForRegistration(id);
  await quiet();
  services.backend.setMode('offline');
  await becomes({entries: [{memo: 'later'}]});
});

test('a delete that is still to be sent counts as unsent', async () => {
  const entry = await addManual(api);
  services.network.setOnline(false);
  const {result, becomes} = await renderForMember(services, () => ({
    ...useUnsent(),
    ...useEntryActions(),
  }));
  await result.current.remove(entry);
  await becomes({count: 1, queued: [{deleting: true}]});
});
