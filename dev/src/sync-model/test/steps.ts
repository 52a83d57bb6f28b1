import {v4 as uuid} from 'uuid';
import {manual, receipt} from '../../contract/test/samples';
import {checkOwnWork, MARKED_FIELDS, marksOf} from './checks';
import {changeSetting} from './settings';

const DATES = ['2027-02-27', '2027-03-02', '2027-03-10'];
/** The server refuses a receipt of this date. */
const TOMORROW = '2027-03-11';

const anyDate = chance => (chance.oneIn(8) ? TOMORROW : chance.oneOf(DATES));

/** An entry on this phone's screen that it has not been told is deleted. Recent ones come up more often. */
export async function anyEntry(
  {chance, promises},
  phone,
  isWanted = () => true,
) {
  let shown = [];
  await phone.attempt(async () => (shown = await phone.shown()));
  const known = [...promises.keys()].flatMap(
    id => shown.find(entry => entry.id === id && isWanted(entry)) ?? [],
  );
  return phone.dead || !phone.client || known.length === 0
    ? null
    : chance.oneOf(chance.oneIn(2) ? known.slice(-1) : known);
}

/** The other version, which the member sees while an entry is in conflict. */
const rivalOf = (phone, {id, failure}) =>
  failure?.code === 'entry_overtaken'
    ? phone.client.outbox.find(id)?.base
    : null;

async function discard(run, phone, entry) {
  const promise = run.promises.get(entry.id);
  promise.expected = null;
  marksOf(phone.client.outbox.find(entry.id)?.value).forEach(mark =>
    promise.marks.delete(mark),
  );
  await phone.attempt(() => phone.client.book.entries.discard(entry));
}

async function save(run, phone) {
  const {chance} = run;
  const opened = phone.form;
  const promise = run.promises.get(opened?.id);
  phone.form = null;
  if (!promise) {
    return;
  }
  promise.asked ||= opened.failure?.code.startsWith('entry_');
  if (
    opened.failure &&
    (phone.client.outbox.find(opened.id)?.deleting || chance.oneIn(4))
  ) {
    return discard(run, phone, opened);
  }
  // Resending replaces the other version on purpose, so this member types that in as well.
  const mark = run.newMark();
  const sources = [
    opened,
    rivalOf(phone, opened),
    {[chance.oneOf(MARKED_FIELDS)]: mark},
  ];
  const typed = field =>
    [...new Set(sources.flatMap(source => marksOf(source, [field])))].join(' ');
  const written = {
    memo: typed('memo'),
    storeName: typed('storeName'),
    date: opened.failure || chance.oneIn(2) ? anyDate(chance) : opened.date,
  };
  const told = await phone.attempt(() =>
    phone.client.book.entries.change(opened, {...opened, ...written}),
  );
  run.note(promise, phone, told, written, mark);
}

async function open(run, phone) {
  phone.form = await anyEntry(run, phone);
}

/** What a signed-in member does. Each write adds a mark to a field, so that a lost one can be named. */
export const MEMBER_STEPS = {
  open,
  save,
  changeSetting,

  async edit(run, phone) {
    await open(run, phone);
    await save(run, phone);
  },

  /** Edits what another phone has just changed, and opens it again before the answer can come. */
  async clash(run, phone) {
    const isContested = ({id}) =>
      [...run.promises.get(id).writers].some(writer => writer !== phone);
    const entry = (phone.form = await anyEntry(run, phone, isContested));
    await save(run, phone);
    phone.form =
      entry && (await anyEntry(run, phone, ({id}) => id === entry.id));
  },

  async create(run, phone) {
    const {book, memberId} = phone.client;
    const written = {
      memo: run.newMark(),
      storeName: 'shop',
      date: anyDate(run.chance),
    };
    const addition = run.chance.oneIn(2)
      ? {
          id: uuid(),
          content: receipt(written),
          photoName: await phone.keepPhoto(),
        }
      : {id: uuid(), content: manual(written)};
    const promise = {
      memberId,
      marks: new Set(),
      writers: new Set(),
      deletes: new Map(),
    };
    const told = await phone.attempt(() => book.entries.add(addition));
    if (told !== 'refused') {
      run.promises.set(addition.id, promise);
      run.note(promise, phone, told, written, written.memo);
    }
    if (told !== 'done') {
      run.draftPhotos.add(addition.photoName);
    }
    return addition.id;
  },

  /** Deletes a new entry for good, while its create may still be on the way. */
  async regret(run, phone) {
    const created = await MEMBER_STEPS.create(run, phone);
    await MEMBER_STEPS.remove(run, phone, ({id}) => id === created);
    phone.client?.endUndo();
  },

  async remove(run, phone, isWanted) {
    const entry = await anyEntry(run, phone, isWanted);
    if (!entry) {
      return;
    }
    const promise = run.promises.get(entry.id);
    const unsent = entry.failure && phone.client.outbox.find(entry.id)?.value;
    const seen = [entry, rivalOf(phone, entry), unsent].flatMap(one =>
      marksOf(one),
    );
    const removal = {promise, before: promise.expected, seen};
    phone.form = null;
    const told = await phone.attempt(async () =>
      Object.assign(removal, await phone.client.book.entries.remove(entry)),
    );
    promise.deletes.set(removal, told);
    run.note(promise, phone, told, 'deleted');
    phone.undo = told === 'done' && !phone.dead ? removal : null;
  },

  async undo(run, phone) {
    const removal = phone.undo;
    phone.undo = null;
    const told = removal ? await phone.attempt(removal.undo) : 'refused';
    if (told !== 'refused') {
      removal.promise.deletes.set(removal, told === 'done' ? 'undone' : told);
      run.note(removal.promise, phone, told, removal.before);
    }
  },

  endUndo: (_run, phone) => phone.client.endUndo(),
  timer: (_run, phone) => void phone.client.sendAll(),
  fetch: (_run, phone) => void phone.refresh(),
  look: checkOwnWork,
};

/** What happens to a phone, whoever is signed in. */
export const PHONE_STEPS = {
  release: run => run.network.releaseOne(),
  expireTokens: run => run.server.expireAccessTokens(),
  connection: (run, phone) => phone.network.setOnline(!run.chance.oneIn(3)),
  restart: (_run, phone) => phone.die(),
  dieAtWrite: (run, phone) => (phone.writesLeft = 1 + run.chance.below(5)),
  failWrites: (run, phone) => (phone.failingWrites = 1 + run.chance.below(3)),

  async changeMember(run, phone) {
    Object.assign(phone, {form: null, undo: null});
    const email = run.chance.oneOf([...run.emails, run.emails[0]]);
    if ((await phone.attempt(phone.session.signOut)) === 'done') {
      await phone.attempt(() => phone.signIn(email));
    }
  },
};

export const STEP_WEIGHTS = {
  create: 7,
  edit: 6,
  clash: 5,
  open: 3,
  save: 7,
  remove: 3,
  regret: 2,
  undo: 4,
  endUndo: 3,
  timer: 10,
  fetch: 8,
  changeSetting: 8,
  look: 10,
  release: 22,
  expireTokens: 2,
  connection: 4,
  restart: 1,
  dieAtWrite: 4,
  failWrites: 2,
  changeMember: 1,
};
