import {v4 as uuid} from 'uuid';
import {expectRefusal, newMember} from './members';
import {rentRule} from './samples';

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
      payment: null,
      onHoliday: 'keep',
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

  test('an occurrence that a holiday moves into another month is made once, also when the rule changes', async () => {
    const {api, starter} = await newMember(server);
    const id = uuid();
    await api.saveRecurring(
      id,
      rentRule(starter('housing'), {
        dayOfMonth: 1,
        onHoliday: 'before',
        startMonth: '2027-04',
        payment: 'bank',
      }),
    );
    expect(await api.saveRecurring(id, {memo: ''})).toMatchObject({
      onHoliday: 'before',
      payment: 'bank',
    });
    server.clock.setToday('2027-04-30');
    await api.saveRecurring(id, {onHoliday: 'after'});
    server.clock.setToday('2027-05-31');

    expect(
      (await api.listEntries({from: '2027-01-01', to: '2027-12-31'})).entries,
    ).toMatchObject([
      {date: '2027-04-30', payment: 'bank'},
      {date: '2027-04-01'},
    ]);
  });
}
