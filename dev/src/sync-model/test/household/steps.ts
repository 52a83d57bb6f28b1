import {v4 as uuid} from 'uuid';
import {manual, receipt} from '../../../contract/test/samples';
import {anyEntry, MEMBER_STEPS} from '../steps';

/** A call may be held until a later step, so nothing waits for it. */
const begin = call => void call.catch(() => {});

/** What a member does who may be in a household. Each write adds a mark to the memo. */
export const HOUSEHOLD_STEPS = {
  timer: MEMBER_STEPS.timer,
  fetch: MEMBER_STEPS.fetch,

  async create(run, phone) {
    const {book} = phone.client;
    const id = uuid();
    const memo = run.newMark();
    const addition = run.chance.oneIn(2)
      ? {id, content: receipt({memo}), photoName: await phone.keepPhoto()}
      : {id, content: manual({memo})};
    const promise = {
      author: phone.member,
      mayBeShared: book.kind === 'household',
      edits: [],
    };
    run.promises.set(id, promise);
    promise.isConfirmed =
      (await phone.attempt(() => book.entries.add(addition))) === 'done';
    if (!promise.isConfirmed) {
      run.draftPhotos.add(addition.photoName);
    }
  },

  async edit(run, phone) {
    const {book} = phone.client;
    const entry = await anyEntry(run, phone, ({failure}) => !failure);
    if (entry && phone.client.book === book) {
      const mark = run.newMark();
      const typed = {...entry, memo: `${entry.memo} ${mark}`};
      if (
        (await phone.attempt(() => book.entries.change(entry, typed))) ===
        'done'
      ) {
        run.promises.get(entry.id).edits.push({mark, by: phone.member});
      }
    }
  },

  async remove(run, phone) {
    const entry = await anyEntry(run, phone);
    if (entry) {
      run.promises.get(entry.id).mayBeDeleted = true;
      await phone.attempt(() => phone.client.book.entries.remove(entry));
      phone.client?.endUndo();
    }
  },

  async move(run, phone) {
    const entry = await anyEntry(
      run,
      phone,
      ({status}) => status === 'registered',
    );
    if (entry && phone.client.books.get().household) {
      run.promises.get(entry.id).mayBeShared = true;
      begin(
        phone.client.householdActions
          .moveEntry(entry.id)
          .then(() => run.tally('moved')),
      );
    }
  },

  switchBook(run, {client: {books}}) {
    begin(books.show(run.chance.oneOf([...books.all(), books.all().at(-1)])));
  },

  /** The first member starts it away from these phones, which know nothing of it. Whoever is out joins. */
  async enter(run, phone) {
    const [founder] = run.members;
    if (!run.householdId) {
      const withContents = run.chance.oneIn(2);
      const {id} = await founder.api.startHousehold({
        operationId: uuid(),
        name: founder.name,
        withContents,
      });
      run.householdId = id;
      for (const entry of await run.entriesIn(founder.apiOf(id))) {
        run.promises.get(entry.id).mayBeShared = true;
      }
      return;
    }
    const other = run.members.find(member => member !== phone.member);
    const {householdActions} = phone.client;
    const invitation = await other
      .apiOf(run.householdId)
      .createInvitation()
      .catch(() => null);
    if (invitation) {
      begin(
        householdActions
          .join({code: invitation.code, name: phone.member.name})
          .then(() => run.tally('joined')),
      );
    }
  },

  leave(run, {client, member}) {
    if (client.books.get().household) {
      member.mayHaveBeenOut = true;
      begin(client.householdActions.leave().then(() => run.tally('left')));
    }
  },

  removeOther(run, {client, member}) {
    const other = run.members.find(one => one !== member);
    if (client.books.get().household?.people.length > 1) {
      other.mayHaveBeenOut = true;
      begin(
        client.householdActions
          .remove(other.profile.id)
          .then(() => run.tally('removed')),
      );
    }
  },
};

export const HOUSEHOLD_WEIGHTS = {
  create: 14,
  edit: 10,
  remove: 2,
  move: 6,
  switchBook: 8,
  enter: 8,
  leave: 2,
  removeOther: 3,
  timer: 10,
  fetch: 12,
  release: 26,
  expireTokens: 1,
  connection: 4,
  restart: 1,
  dieAtWrite: 4,
  failWrites: 2,
};
