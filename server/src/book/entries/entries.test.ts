import {randomUUID} from 'node:crypto';
import {addDays} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {raceAt, refusalOf, sql, stackForTests, TODAY} from '../../test/harness';
import {editOf, everyPage, newMember} from '../../test/members';

const stack = stackForTests();
let me;
beforeEach(async () => {
  me = await newMember(stack);
});

describe('a new entry', () => {
  test('comes back as it was sent, with its lines in order', async () => {
    const pork = me.line('豚こま "𠮷" \\ \'); --', 580, {
      taxRate: 8,
      ocrConfidence: 0.62,
      barcode: '4901234567894',
    });
    const lines = [
      pork,
      me.line('割引', -116, {role: 'discount', parentLineId: pork.id}),
      me.line('外税', 37, {role: 'tax'}),
    ];

    const {entry} = await me.register({lines, memo: '週末'});

    expect(entry).toMatchObject({
      lines,
      totalYen: 501,
      memo: '週末',
      version: 1,
      date: TODAY,
    });
    expect(await me.api.readEntry(entry.id)).toEqual(entry);
    expect(await me.entries()).toEqual([entry]);
  });

  test.each([
    [1, 'receipt_in_future'],
    [-90, 'accepted'],
    [-91, 'receipt_too_old'],
  ])(
    'dated %i days from today is %s as a receipt, and accepted by hand',
    async (days, result) => {
      const date = addDays(TODAY, days);

      expect(await refusalOf(me.register({date}))).toBe(result);
      expect(await me.register({date, source: 'manual'})).toMatchObject({
        entry: {date},
        points: null,
      });
    },
  );

  test('may have the most lines, with the largest amounts, and can be edited', async () => {
    const lines = [
      me.line('a', 1, {taxRate: 8}),
      me.line('b', 1, {taxRate: 10}),
    ];
    while (lines.length < LIMITS.linesPerEntry) {
      lines.push(
        me.line('+', LIMITS.entryYen, {role: 'adjustment', taxRate: 8}),
        me.line('-', -LIMITS.entryYen, {role: 'adjustment', taxRate: 10}),
      );
    }
    const entry = await me.enter({lines});
    await me.api.changeEntry(entry.id, editOf(entry));

    expect(await me.api.readEntry(entry.id)).toMatchObject({lines, version: 2});
  });
});

describe('sending again', () => {
  test('after a lost reply gives one entry, one award and the original result', async () => {
    const receipt = await me.receipt();
    const first = await me.api.addEntry(receipt);

    expect(first.points.result).toBe('earned');
    expect(await me.api.addEntry(receipt)).toEqual(first);
    expect(await me.api.addEntry({...receipt, memo: 'never stored'})).toEqual(
      first,
    );
    expect(await me.entries()).toHaveLength(1);
    expect((await me.api.listAwards()).awards).toMatchObject(
      first.points.awards,
    );
  });

  test('while the first is still being stored gives both the same answer', async () => {
    const receipt = await me.receipt();
    const send = () => me.api.addEntry(receipt);

    const [first, second] = await raceAt(stack, 'entries', [send, send]);

    expect(second).toEqual(first);
  });

  test('gives each first answer after later edits and past the age limit', async () => {
    const receipt = await me.receipt();
    const created = await me.api.addEntry(receipt);
    const edit = editOf(created.entry, {
      date: addDays(TODAY, -1),
      memo: 'first',
    });
    const edited = await me.api.changeEntry(receipt.id, edit);
    stack.clock.setToday(addDays(TODAY, 200));
    const latest = await me.api.changeEntry(
      receipt.id,
      editOf(edited, {memo: 'second'}),
    );

    expect(await me.api.addEntry(receipt)).toEqual(created);
    expect(await me.api.changeEntry(receipt.id, edit)).toEqual(edited);
    expect(await me.entries()).toEqual([latest]);
    expect(latest.version).toBe(3);
  });

  test('never brings a deleted entry back', async () => {
    const entry = await me.enter({lines: [me.line('パン', 150)]});
    await me.api.deleteEntry(entry.id);

    expect(await refusalOf(me.api.addEntry(entry))).toBe('entry_deleted');
    expect(await refusalOf(me.api.changeEntry(entry.id, editOf(entry)))).toBe(
      'entry_deleted',
    );
    expect(await refusalOf(me.api.readEntry(entry.id))).toBe('entry_deleted');
    expect(await refusalOf(me.api.deleteEntry(entry.id))).toBe('accepted');
    expect(await me.entries()).toEqual([]);
    expect(
      await sql(stack, 'SELECT FROM line_items WHERE entry_id = $1', entry.id),
    ).toEqual([]);
  });
});

describe('an edit', () => {
  test('replaces the lines, keeps the photo and earns nothing', async () => {
    const {entry} = await me.register();
    stack.clock.setToday(addDays(TODAY, 1));
    const lines = [me.line('卵', 102), ...entry.lines];

    const edited = await me.api.changeEntry(
      entry.id,
      editOf(entry, {lines, totalYen: 300}),
    );

    expect(edited).toMatchObject({
      lines,
      version: 2,
      receiptImageKey: entry.receiptImageKey,
    });
    expect(await me.api.readEntry(entry.id)).toEqual(edited);
    expect(await me.api.readPointSummary()).toMatchObject({
      balance: 1,
      registrationDays: 1,
    });
  });

  test('that another phone has overtaken fails, even when both arrive together', async () => {
    const entry = await me.enter();
    const edit = memo => () =>
      refusalOf(me.api.changeEntry(entry.id, editOf(entry, {memo})));

    expect(await raceAt(stack, 'entries', [edit('one'), edit('two')])).toEqual([
      'accepted',
      'entry_overtaken',
    ]);
    expect(await me.api.readEntry(entry.id)).toMatchObject({
      memo: 'one',
      version: 2,
    });
  });

  test('of an old receipt is held to the age limit only if it changes the date', async () => {
    const {entry} = await me.register();
    stack.clock.setToday(addDays(TODAY, 200));
    const change = more =>
      refusalOf(me.api.changeEntry(entry.id, editOf(entry, more)));

    expect(await change({date: addDays(TODAY, 1)})).toBe('receipt_too_old');
    expect(await change({memo: 'still editable'})).toBe('accepted');
  });

  test("cannot escape a receipt's rules by calling it manual", async () => {
    const {entry} = await me.register();
    const change = more =>
      me.api.changeEntry(entry.id, editOf(entry, {source: 'manual', ...more}));

    expect(await refusalOf(change({lines: []}))).toBe('invalid_input');
    expect(await refusalOf(change({date: '2020-01-01'}))).toBe(
      'receipt_too_old',
    );
    expect(await change({})).toMatchObject({source: 'receipt'});
  });
});

test("another member's ids are refused and change nothing", async () => {
  const other = await newMember(stack);
  const theirs = await other.enter({lines: [other.line('秘密', 100)]});

  expect(await refusalOf(me.api.readEntry(theirs.id))).toBe('not_found');
  expect(await refusalOf(me.api.changeEntry(theirs.id, editOf(theirs)))).toBe(
    'not_found',
  );
  expect(await refusalOf(me.api.deleteEntry(theirs.id))).toBe('not_found');
  expect(await refusalOf(me.register({id: theirs.id}))).toBe('id_taken');
  const mine = await me.enter({
    lines: [me.line('same line id', 1, {id: theirs.lines[0].id})],
  });

  expect(await other.entries()).toEqual([theirs]);
  expect(await me.entries()).toEqual([mine]);
  expect(await me.api.readPointSummary()).toMatchObject({
    balance: 0,
    registrationDays: 0,
  });
});

describe('a listing', () => {
  const range = {from: '2027-03-25', to: '2027-04-24'};

  test('includes both ends of its range, and pages newest first without a gap or a repeat', async () => {
    const dates = ['2027-03-24', '2027-03-25', '2027-04-24', '2027-04-25'];
    const entries = Array.from({length: 900}, (_, at) => ({
      ...me.manual({date: dates[at % 4]}),
      rowKeys: [`row${at}`],
    }));
    const {id} = await me.api.startImport({
      id: randomUUID(),
      fileName: 'a.csv',
      categories: [],
    });
    await me.api.addImportedEntries(id, entries);

    const pages = await everyPage(cursor =>
      me.api.listEntries({...range, cursor}),
    );
    const listed = pages.flatMap(page => page.entries);

    expect(pages).toHaveLength(3);
    expect(new Set(listed.map(entry => entry.id)).size).toBe(450);
    expect(listed.map(entry => entry.date)).toEqual([
      ...Array(225).fill(range.to),
      ...Array(225).fill(range.from),
    ]);
  });

  test.each(['nonsense', `2027-02-30_1_${randomUUID()}`])(
    'refuses a cursor that it never gave (%#)',
    async cursor => {
      expect(await refusalOf(me.api.listEntries({...range, cursor}))).toBe(
        'invalid_input',
      );
    },
  );
});
