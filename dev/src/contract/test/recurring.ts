import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';

export function recurringContract(server) {
  test('each occurrence is made once, stays deleted, and outlives its rule', async () => {
    const {api, starter} = await newMember(server);
    const id = uuid();
    const rent = {
      kind: 'expense',
      amountYen: 80_000,
      categoryId: starter('housing'),
      storeName: null,
      memo: '家賃',
      dayOfMonth: 31,
      startMonth: '2027-01',
      endMonth: null,
    };
    const made = async () =>
      (await api.listEntries({from: '2027-01-01', to: '2027-12-31'})).entries;

    expect(await api.saveRecurring(id, rent)).toEqual({
      ...rent,
      id,
      nextDate: '2027-03-31',
      madeMonths: ['2027-01', '2027-02'],
      revision: 2,
    });
    const [february] = await made();
    expect(february).toMatchObject({date: '2027-02-28', recurringId: id});
    await api.deleteEntry(february.id);
    await api.saveRecurring(id, {...rent, amountYen: 85_000});
    server.clock.setToday('2027-04-02');
    expect(await api.listRecurring()).toMatchObject([
      {id, nextDate: '2027-04-30'},
    ]);

    await api.deleteRecurring(id);
    await expectRefusal(api.deleteRecurring(id), 'not_found');
    // A phone that still lists the rule would otherwise make every month's rent again.
    await expectRefusal(api.saveRecurring(id, rent), 'entry_deleted');
    expect(await made()).toMatchObject([
      {date: '2027-03-31', totalYen: 85_000},
      {date: '2027-01-31', totalYen: 80_000},
    ]);
  });
}
