import {sortPile} from '@tsumoreshi/core/pile/holds';
import {NO_CORRECTIONS} from '@tsumoreshi/core/receipt/test/member';
import {textLines} from '@tsumoreshi/core/receipt/test/paper';
import {shopHabits} from '@tsumoreshi/core/suggestions/shop-habits';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {
  quiet,
  signedInPhone,
} from '@tsumoreshi/dev/src/memory-device/test/phone';
import {v4 as uuid} from 'uuid';
import {isRead} from '../../models/draft';
import {OWN_BOOK} from '../storage-keys';
import {readAgain, readDrafts} from './read-drafts';

const TODAY = '2027-03-10';
const TEXT = textLines(
  'スーパーひだまり\nTEL 03-5550-0100\n2027年3月10日(水) 12:00\n牛乳 ¥1,000\n洗剤 ¥616\n合計 ¥1,616',
);
const never = () => new Promise(() => {});

let stopReading = () => {};
afterEach(() => {
  stopReading();
  jest.useRealTimers();
});

async function read(phone, recognise = async _uri => TEXT) {
  const {categories} = await phone.settings();
  const services = {
    files: phone.files,
    crashReporter: {report: () => {}},
    textRecognition: {recognise},
    pictureJoiner: {join: async () => phone.newPicture()},
  };
  stopReading();
  stopReading = readDrafts(phone.client.drafts, services, () => ({
    today: TODAY,
    categories,
    corrections: NO_CORRECTIONS,
    shops: [],
    habits: shopHabits([], 'expense'),
  }));
  await quiet();
}

const pileOf = phone => phone.client.drafts.pile.get();

const shoot = (phone, shots = 1) =>
  phone.client.drafts.add(
    OWN_BOOK,
    Array.from({length: shots}, () => phone.newPicture()),
  );

async function registerReady(phone) {
  const {ready} = sortPile(pileOf(phone).filter(isRead), [], TODAY);
  for (const {draft, content} of ready) {
    await phone.client.drafts.register(draft, content);
  }
  await quiet();
}

/** Kills the app in place of its nth write. Returns whether it got that far. */
async function killedAt(phone, nth, work) {
  let writes = 0;
  phone.faults.storage = phone.faults.files = (name, proceed) => {
    if (/^(set|remove|keep)/.test(name) && ++writes === nth) {
      phone.kill();
    }
    return proceed();
  };
  let isDone = false;
  void work().then(() => (isDone = true));
  while (!isDone && writes < nth) {
    await quiet();
  }
  await quiet();
  phone.faults.storage = phone.faults.files = undefined;
  await phone.restart();
  await quiet();
  return writes >= nth;
}

test.each([1, 3])(
  'a receipt in %i shots is booked once and leaves no file, whichever write a kill precedes',
  async shots => {
    let nth = 0;
    for (let wasKilled = true; wasKilled;) {
      const {phone, onServer} = await signedInPhone();
      let entryId;
      wasKilled = await killedAt(phone, ++nth, async () => {
        entryId = await shoot(phone, shots);
        await read(phone);
        await registerReady(phone);
      });
      await phone.reconnect();
      await read(phone);
      await registerReady(phone);

      const entry = {id: entryId, version: 1, totalYen: 1616};
      expect(await onServer()).toMatchObject(entryId ? [entry] : []);
      expect(pileOf(phone)).toEqual([]);
      expect(await phone.files.list()).toEqual([]);
    }
    expect(nth).toBeGreaterThan(7);
  },
);

test('a draft whose record outlived its registration does not come back', async () => {
  const {phone, onServer} = await signedInPhone();
  await shoot(phone);
  await read(phone);
  phone.faults.storage = failing(/^removeItem/);
  await registerReady(phone);
  await phone.refresh();
  await phone.restart();
  await quiet();
  expect(await onServer()).toHaveLength(1);
  expect(pileOf(phone)).toEqual([]);
});

test('a photo that fails or hangs holds up no other', async () => {
  const {phone} = await signedInPhone();
  const [failed, hung] = [await shoot(phone), await shoot(phone)];
  await shoot(phone);
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  await read(phone, async uri => {
    if (uri.includes(failed)) {
      throw new Error('Recognition failed');
    }
    return uri.includes(hung) ? never() : TEXT;
  });
  jest.advanceTimersByTime(30_000);
  await quiet();
  expect(pileOf(phone).map(item => item.lines?.length)).toEqual([
    0,
    undefined,
    2,
  ]);
});

test('a photo that three launches died reading is left to be typed in', async () => {
  const {phone} = await signedInPhone();
  await shoot(phone);
  const recognise = jest.fn(never);
  for (let launch = 0; launch < 4; launch++) {
    await phone.restart();
    await read(phone, recognise);
  }
  expect(recognise).toHaveBeenCalledTimes(3);
  expect(pileOf(phone)).toMatchObject([{lines: []}]);
});

test('a reading that cannot be stored keeps its shots, and can be tried again', async () => {
  const {phone} = await signedInPhone();
  const entryId = await shoot(phone, 2);
  phone.faults.files = failing(/^keep/);
  await read(phone);
  expect(phone.client.drafts.progress.get()).toEqual({[entryId]: 'failed'});

  phone.faults.files = undefined;
  readAgain(phone.client.drafts, entryId);
  await quiet();
  expect(await phone.files.list()).toEqual([pileOf(phone)[0].photoName]);
  expect(phone.temporaryFiles()).toEqual([]);
});

test('50 drafts of 500 lines survive a restart, in their order', async () => {
  const {phone} = await signedInPhone();
  for (let count = 0; count < 50; count++) {
    await shoot(phone);
  }
  await read(phone);
  for (const {entryId} of pileOf(phone).toReversed()) {
    phone.client.drafts.change(entryId, ({lines}) => ({
      lines: Array(500).fill(lines[0]),
    }));
  }
  const described = () =>
    pileOf(phone).map(({entryId, lines}) => [entryId, lines.length]);
  const before = described();
  await quiet();
  await phone.restart();
  await quiet();
  expect(described()).toEqual(before);
});

test("a draft keeps a category that is merged with another phone's of the same name", async () => {
  const {phone, api} = await signedInPhone();
  const travel = {kind: 'expense', name: 'Travel', icon: 'airplane'};
  const categoryId = uuid();
  phone.network.setOnline(false);
  await phone.saveSetting('category', categoryId, {...travel, hidden: false});
  const entryId = await shoot(phone);
  await read(phone);
  phone.client.drafts.change(entryId, ({lines}) => ({
    lines: lines.map(line => ({...line, categoryId})),
  }));
  const {id} = await api.addCategory({...travel, id: uuid()});

  await phone.reconnect();
  await phone.restart();

  await phone.client.drafts.loaded;
  expect(pileOf(phone)).toMatchObject([
    {lines: [{categoryId: id}, {categoryId: id}]},
  ]);
});
