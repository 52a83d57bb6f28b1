import {randomUUID} from 'node:crypto';
import {entryContentSchema, entrySchema} from '@tsumoreshi/core/api/entries';
import {lineSchema} from '@tsumoreshi/core/api/lines';
import {stackForTests} from '../../test/harness';
import {editOf, newFounder, newPartner} from '../../test/members';

const stack = stackForTests({ROLE: 'api'});
const keysOf = object => Object.keys(object).sort();

// A field that is added to a schema fails this test until it is in the sample, and then until it is stored.
test('every field of an entry and its lines is stored by each way of writing it, and no other is answered', async () => {
  const me = await newFounder(stack);
  const item = me.line('牛乳', 198, {
    barcode: '4901234567894',
    quantity: 2,
    taxRate: 8,
    ocrConfidence: 0.25,
    nameSource: 'barcode',
  });
  const {id, ...content} = me.manual({
    date: '2027-01-02',
    storeName: 'ライフ',
    memo: '返品',
    refund: true,
    payment: 'emoney',
    payerId: (await newPartner(stack, me)).id,
    counting: 'excluded',
    lines: [
      item,
      me.line('値引', -20, {role: 'discount', parentLineId: item.id}),
    ],
    medical: [
      {
        lineId: item.id,
        person: '花子',
        kind: 'medicine',
        reimbursedYen: 100,
        qualifies: true,
      },
    ],
  });
  expect([keysOf(content), keysOf(item)]).toEqual([
    keysOf(entryContentSchema.shape),
    keysOf(lineSchema.shape),
  ]);

  const [importedId, restoredId] = [randomUUID(), randomUUID()];
  const edited = await me.enter();
  const started = await me.api.startImport({
    id: randomUUID(),
    fileName: 'a.csv',
    categories: [],
  });
  await me.api.addEntry({...content, id});
  await me.api.changeEntry(edited.id, editOf(edited, content));
  await me.api.addImportedEntries(started.id, [
    {...content, id: importedId, rowKeys: ['a']},
  ]);
  await me.api.addEntry({...content, id: restoredId, restored: editOf(edited)});

  for (const written of [id, edited.id, importedId, restoredId]) {
    const entry = await (await me.fetch(`/entries/${written}`)).json();
    expect(entry).toEqual({...entry, ...content});
    expect(keysOf(entry)).toEqual(
      keysOf(entrySchema.omit({imageHash: true}).shape),
    );
  }
});
