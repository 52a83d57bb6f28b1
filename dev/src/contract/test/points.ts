import {v4 as uuid} from 'uuid';
import {newTestCard} from '../../partners/test-cards';
import {newMember} from './members';
import {manual, TODAY} from './samples';

export function pointContract(server) {
  test('the first receipt of a day earns, and nothing else does', async () => {
    const {api, register} = await newMember(server);
    expect((await api.addEntry({id: uuid(), ...manual()})).points).toBeNull();
    expect((await register({refund: true})).points).toBeNull();
    const {entry, points} = await register();
    expect(points).toMatchObject({
      result: 'earned',
      registrationDays: 1,
      nextBonusDays: 10,
      awards: [
        {type: 'registration', points: 1, awardDate: TODAY, entryId: entry.id},
      ],
    });
    expect((await register()).points).toMatchObject({
      result: 'already_earned',
      registrationDays: 1,
      awards: [],
    });
  });

  test("another member's receipt is a duplicate, and one without a card counts for nothing", async () => {
    const photo = uuid();
    const outcomeFor = async options =>
      (await (await newMember(server, options)).register({}, photo)).points;
    expect(await outcomeFor({card: false})).toMatchObject({
      result: 'no_card',
      registrationDays: 0,
    });
    expect(await outcomeFor()).toMatchObject({result: 'earned'});
    expect(await outcomeFor()).toMatchObject({
      result: 'duplicate',
      registrationDays: 0,
    });
  });

  test('a card that moves to another account does not earn twice in a day', async () => {
    const card = newTestCard();
    const results = [];
    for (const {api, register} of [
      await newMember(server),
      await newMember(server),
    ]) {
      await api.linkCard(card, 'en');
      results.push((await register()).points.result);
      await api.unlinkCard();
    }
    expect(results).toEqual(['earned', 'already_earned']);
  });

  test('the first four days pay nothing but count toward the bonus', async () => {
    const {api, profile, register} = await newMember(server);
    const days = Array.from(
      {length: 10},
      (_, at) => `2027-03-${String(at + 1).padStart(2, '0')}`,
    );
    const results = [];
    for (const date of days) {
      server.clock.setToday(date);
      results.push((await register({date})).points.result);
    }
    expect(results).toEqual([
      ...Array(4).fill('before_first_day'),
      ...Array(6).fill('earned'),
    ]);
    expect(await api.readPointSummary()).toMatchObject({
      userId: profile.id,
      balance: 11,
      monthKey: '2027-03',
      monthRegistrationPoints: 6,
      monthBonusPoints: 5,
      countedDays: days,
      nextBonusDays: 15,
      nextBonusPoints: 10,
    });
    const {awards} = await api.listAwards();
    expect(awards.map(({awardDate}) => awardDate)).toEqual([
      TODAY,
      ...days.slice(4).reverse(),
    ]);
  });
}
