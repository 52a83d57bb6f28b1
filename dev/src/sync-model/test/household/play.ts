import {householdOf} from '../../../contract/test/sharing';
import {BOTH_MONTHS} from '../../../memory-device/test/phone';
import {finish} from '../checks';
import {endFaults, enrolMembers, pause} from '../run';
import {PHONE_STEPS} from '../steps';
import {checkBooks, checkPhone} from './checks';
import {HOUSEHOLD_STEPS, HOUSEHOLD_WEIGHTS} from './steps';

const signIn = (_run, phone) =>
  phone.attempt(() => phone.signIn(phone.member.email));

/** Two members, one with two phones, start, join and leave a household, and move entries between their books. */
export async function playHousehold(run, steps) {
  const {chance, phones} = run;
  const members = await enrolMembers(run);
  members.forEach((member, at) => (member.name = `Person ${at}`));
  phones.push(run.newPhone());
  phones.forEach((phone, at) => (phone.member = members[at % 2]));
  Object.assign(run, {
    members,
    entriesIn: async api => (await api.listEntries(BOTH_MONTHS)).entries,
  });

  for (let taken = 0; taken < steps; taken++) {
    const phone = chance.oneOf([...phones, phones[1]]);
    const name = chance.weighted(HOUSEHOLD_WEIGHTS);
    await phone.revive();
    await (
      PHONE_STEPS[name] ?? (phone.client ? HOUSEHOLD_STEPS[name] : signIn)
    )(run, phone);
    await pause(run);
  }

  await endFaults(run);
  for (const phone of [...phones, ...phones]) {
    await phone.revive();
    await finish(run, phone, phone.member);
  }
  for (const member of members) {
    member.household = await householdOf(member);
  }
  await checkBooks(run);
  for (const phone of phones) {
    await checkPhone(run, phone);
  }
}
