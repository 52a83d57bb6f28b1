import {waitFor} from '@testing-library/react-native';
import {LIMITS} from '@tsumoreshi/core/limits';
import {
  longZaimBook,
  zaimMonth,
} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {failing} from '@tsumoreshi/dev/src/memory-device/memory-device';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {en} from '../../locales/en';
import {Unreachable} from '../../middleware/backend-errors';
import {createSession} from '../../sync/session';
import {press, renderApp, sees} from '../../test/render-app';

const MARCH = zaimFile(zaimMonth('2027-03'));
// Two batches.
const LONG = longZaimBook(2400);

async function open(row, prepare = async () => {}) {
  const services = createMemoryServices();
  const {api} = await services.signIn();
  await prepare(services, api);
  renderApp(services);
  await press('Settings', 'tab');
  await press(row);
  return {services, api};
}

async function choose(text, overrides = {}) {
  const opened = await open(/^Import/);
  const bytes = Buffer.from(text);
  opened.services.documents.pickCsv = async () => ({
    name: 'book.csv',
    bytes: bytes.length,
    read: async () => bytes,
    ...overrides,
  });
  await press('Choose a file');
  return opened;
}

describe('import', () => {
  it('refuses a file past the limit without reading it', async () => {
    const read = jest.fn();
    await choose('', {bytes: LIMITS.importBytes + 1, read});
    await sees(/larger than 20 MB/);
    expect(read).not.toHaveBeenCalled();
  });

  it.each([
    [/A column is missing: お店/, MARCH.replace('お店', '店')],
    [/“03\/04\/2026” is unclear/, zaimFile([{date: '03/04/2026', yen: 1}])],
  ])('says %s', async (message, file) => {
    await choose(file);
    await sees(message);
  });

  it('can be cancelled while it reads', async () => {
    await choose(MARCH, {read: () => new Promise(() => {})});
    await press('Cancel');
    await sees('Where to get the file');
  });

  it('names an unreadable row, and imports the others', async () => {
    await choose(MARCH.replace(',42000,', ',4.2万,'));
    await sees('Row 12');
    await sees(/not a whole number of yen.\s支出: 4.2万/);
    await press('Import 6 entries');
    await sees('Import complete');
  });

  it("opens History at the file's newest month", async () => {
    await choose(zaimFile(zaimMonth('2024-05')));
    await press('Import 7 entries');
    await press('Open History');
    await sees('May 2024');
    await sees('¥5,980');
  });

  it('continues after a lost reply, and adds nothing twice', async () => {
    const {services, api} = await choose(zaimFile(LONG.rows));
    let batches = 0;
    services.device.faults.backend = async (name, proceed) => {
      const reply = await proceed();
      if (name === 'addImportedEntries' && ++batches === 2) {
        throw new Unreachable();
      }
      return reply;
    };
    await press(`Import ${LONG.entries} entries`);
    await sees('The import is not finished');
    await sees(en.errors.unreachable);
    await press('Continue');
    await sees('Import complete');
    expect(batches).toBe(3);
    expect(await api.listImports()).toMatchObject([{entryCount: LONG.entries}]);
  });

  it('stops on going back, and takes the rest when the file comes again', async () => {
    const {services, api} = await choose(zaimFile(LONG.rows));
    let release;
    services.device.faults.backend = async (name, proceed) => {
      if (name === 'addImportedEntries' && !release) {
        await new Promise(resolve => (release = resolve));
      }
      return proceed();
    };
    const sending = press(`Import ${LONG.entries} entries`);
    await waitFor(() => expect(release).toBeDefined());
    await press('Back');
    release();
    await sending;
    await press('Not now');

    const [{entryCount}] = await api.listImports();
    await press('Choose a file');
    await sees('Already imported');
    await press(`Import ${LONG.entries - entryCount} entries`);
    await sees('Import complete');
  });

  it('says so when an undo fails, and keeps the import', async () => {
    const {services, api} = await choose(MARCH);
    await press('Import 7 entries');
    await press('Import another file');
    await press(/^Undo the import of Zaim/);
    services.backend.setMode('refusing', {code: 'server_fault'});
    await press('Undo import');
    await sees(/wrong on our side/);
    expect(await api.listImports()).toHaveLength(1);
  });
});

describe('export', () => {
  const lunch = date => ({
    kind: 'expense',
    source: 'manual',
    date,
    storeName: null,
    totalYen: 800,
    categoryId: null,
    memo: '',
    refund: false,
    lines: [],
  });

  it('writes only the chosen range, and offers no empty file', async () => {
    const {services} = await open(/^Export/, async (_, api) => {
      for (const date of ['2027-01-31', '2027-02-28', '2027-03-01']) {
        await api.addEntry({...lunch(date), id: crypto.randomUUID()});
      }
    });
    const share = jest.spyOn(services.shareSheet, 'shareCsv');
    await press('Date range', 'radio');
    await press('Last year', 'radio');
    await press('Export as CSV');
    await sees('There are no entries to export.');
    await press('Last month', 'radio');
    await press('Export as CSV');
    await sees('Exported 1 entry.');
    expect(share.mock.calls).toEqual([
      [
        'tsumoreshi_2027-02-01_2027-02-28.csv',
        expect.stringContaining('\r\n2027-02-28,Expense'),
      ],
    ]);
  });

  it('warns of unsent entries, and says that it needs a connection', async () => {
    const {services} = await open(/^Export/, async phone => {
      const session = createSession(phone);
      await session.signIn();
      phone.device.faults.backend = failing(/addEntry/, new Unreachable());
      await session.get().client.book.entries.add({
        id: crypto.randomUUID(),
        content: lunch('2027-03-10'),
      });
      phone.restart();
    });
    await sees(/^1 change has not been sent yet/);
    services.backend.setMode('offline');
    await press('Export as CSV');
    await sees(/needs a connection/);
  });
});
