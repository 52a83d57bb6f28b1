import {operationsIn, overlay} from '@tsumoreshi/app/src/sync/entries/overlay';
import {awaitsMember} from '@tsumoreshi/app/src/sync/outbox/operation';
import {createSession} from '@tsumoreshi/app/src/sync/session';
import {shownRecords} from '@tsumoreshi/app/src/sync/settings/shown-records';
import {budgetFields} from '@tsumoreshi/core/api/budgets';
import {budgetKeyText} from '@tsumoreshi/core/book/budgets';
import {monthsCovering} from '@tsumoreshi/core/periods';
import {setImmediate} from 'node:timers/promises';
import {v4 as uuid} from 'uuid';
import {startMemoryServer} from '../../contract/test/memory-server';
import {FEBRUARY, manual, MARCH} from '../../contract/test/samples';
import {openBareSession} from '../bare-session';
import {createMemoryDevice} from '../memory-device';

export const BOTH_MONTHS = {from: FEBRUARY.from, to: MARCH.to};

/** Lets everything finish that waits only on memory. */
export const quiet = () => setImmediate();

/** The app's real session and data layer on a phone in memory, with no screens. */
export function createPhone(server) {
  const device = createMemoryDevice(server.backend);
  let grant = null;

  const phone = {
    ...device,
    session: null,
    get client() {
      return phone.session.get().client;
    },

    async restart() {
      const services = device.launch();
      phone.session = createSession({
        ...services,
        clock: server.clock,
        signInBrowser: {authorise: async () => grant},
        // The partner's page is walked before the app asks, so the grant has a nonce of its own.
        backend: {
          ...services.backend,
          openSession: () => services.backend.openSession(grant),
        },
      });
      await phone.session.restore();
      await Promise.all([
        phone.client?.outbox.load(),
        phone.client?.books.loaded,
      ]);
    },

    async signIn(email) {
      grant = await server.authorise(email);
      await phone.session.signIn();
      await phone.client.outbox.load();
    },

    async keepPhoto(file) {
      const photoName = `${phone.client.accountKey}-${uuid()}.jpg`;
      await device.files.keep(device.newPicture(file).uri, photoName);
      return photoName;
    },

    /** Adds an entry, with a photo if it is a receipt, and lets any sending run its course. */
    async add(content = manual(), rest = {}) {
      const photoName =
        content.source === 'receipt'
          ? (rest.photoName ?? (await phone.keepPhoto()))
          : undefined;
      const addition = {id: uuid(), content, photoName, ...rest};
      await phone.client.book.entries.add(addition);
      await quiet();
      return addition;
    },

    async change(opened, change) {
      await phone.client.book.entries.change(opened, {...opened, ...change});
      await quiet();
    },

    /** As pulling a screen down does. */
    async refresh(period = BOTH_MONTHS) {
      const {book, books, queryClient} = phone.client;
      await books.refresh().catch(() => {});
      await Promise.all(
        monthsCovering(period).map(month =>
          queryClient.prefetchQuery({
            ...book.queries.month(month),
            staleTime: 0,
          }),
        ),
      );
    },

    /** What a screen would list, without asking the server. */
    async shown(period = BOTH_MONTHS) {
      const {book, outbox, queryClient} = phone.client;
      const months = monthsCovering(period);
      const queries = months.map(month =>
        queryClient
          .getQueryCache()
          .build(queryClient, book.queries.month(month)),
      );
      await Promise.all(months.map(book.cache.month));
      const cached = queries.flatMap(({state}) => state.data?.entries ?? []);
      return overlay(
        cached,
        operationsIn(book.key, outbox.get().entries),
        period,
      );
    },

    /** The categories, budgets and so on as a screen would show them. */
    async settings() {
      const {book, outbox} = phone.client;
      const cached = await book.cache.records();
      return cached && shownRecords(cached, book.key, outbox.get().settings);
    },

    async saveSetting(...args) {
      await phone.client.book.settings.save(...args);
      await quiet();
    },

    saveBudget(change) {
      const budget = budgetFields.parse(change);
      return phone.saveSetting('budget', budgetKeyText(budget), budget);
    },

    unsent: () =>
      phone.client.outbox.list().filter(({state}) => state !== 'accepted'),

    /** Sends again, or discards, everything that waits for the member. */
    async settle(way) {
      const {books, sendAll} = phone.client;
      for (const operation of phone.unsent().filter(awaitsMember)) {
        const book = books.find(operation.book);
        await book[operation.kind === 'entry' ? 'entries' : 'settings'][way](
          operation,
        );
      }
      await sendAll();
    },

    async reconnect() {
      device.network.setOnline(true);
      await phone.client.sendAll();
      await quiet();
    },
  };
  return phone;
}

/** A signed-in phone with two months cached, and the same member's calls from elsewhere. */
export async function signedInPhone() {
  const server = startMemoryServer();
  const phone = createPhone(server);
  const {api} = await openBareSession(
    server.backend,
    server.authorise('a@example.com'),
  );
  await api.linkCard('7000111122223333', 'en');
  await phone.restart();
  await phone.signIn('a@example.com');
  await phone.refresh();
  const onServer = async () => (await api.listEntries(BOTH_MONTHS)).entries;
  return {server, phone, api, onServer};
}

/** Carries out the matching calls, but keeps their replies back until the returned function is called. */
export function holdReplies(phone, names) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  phone.faults.backend = (name, proceed) =>
    names.test(name) ? proceed().finally(() => released) : proceed();
  return async () => {
    release();
    await quiet();
  };
}
