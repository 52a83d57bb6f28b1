import {v4 as uuid} from 'uuid';
import {openBareSession} from '../../memory-device/bare-session';
import {newTestCard} from '../../partners/test-cards';
import {createBadNetwork} from './bad-network';
import {createBadPhone} from './bad-phone';
import {createBounds} from './bounds';
import {createChance} from './chance';
import {checkOwnWork, checkSettled} from './checks';
import {checkRestore} from './restore';
import {checkSettings} from './settings';
import {MEMBER_STEPS, PHONE_STEPS, STEP_WEIGHTS} from './steps';

const RESTORE_EVERY = 5;

function createRun(server, seed, tally, bounds) {
  const chance = createChance(seed);
  const network = createBadNetwork(chance);
  const newPhone = () => createBadPhone(server, network, chance, bounds);
  let marks = 0;
  return {
    seed,
    server,
    chance,
    network,
    tally,
    emails: [`${uuid()}@example.com`, `${uuid()}@example.com`],
    phones: [newPhone(), newPhone()],
    newPhone,
    /** For each entry, what its member has been told. */
    promises: new Map(),
    /** The same for each setting. */
    settingPromises: new Map(),
    /** Photos whose entry was not confirmed, so that they still belong to a draft. */
    draftPhotos: new Set(),
    newMark: () => (++marks).toString(36),

    /** After a kill, a change may or may not have been stored, and nothing is expected of it. */
    note(promise, phone, told, expected, mark) {
      tally(told);
      if (told !== 'refused') {
        promise.writers.add(phone);
        promise.expected = told === 'done' ? expected : null;
      }
      if (told === 'done' && mark) {
        promise.marks.add(mark);
      }
    },
  };
}

/** One time in three, the next step begins among this one's storage calls. */
export const pause = run => run.chance.oneIn(3) || run.server.idle();

async function takeStep(run) {
  const phone = run.chance.oneOf([...run.phones, run.phones[0]]);
  const name = run.chance.weighted(STEP_WEIGHTS);
  await phone.revive();
  const step =
    PHONE_STEPS[name] ??
    (phone.client ? MEMBER_STEPS[name] : PHONE_STEPS.changeMember);
  await step(run, phone);
  await pause(run);
}

export async function enrolMembers({emails, server}) {
  const members = [];
  for (const email of emails) {
    const member = await openBareSession(
      server.backend,
      await server.authorise(email),
    );
    await member.api.linkCard(newTestCard(), 'en');
    members.push({...member, email});
  }
  return members;
}

export async function endFaults(run) {
  for (const phone of run.phones) {
    Object.assign(phone, {failingWrites: 0, writesLeft: Infinity});
    phone.network.setOnline(true);
  }
  run.network.mend();
  await run.server.idle();
}

/** Two members share two phones, each with a book of their own. */
export async function playOwnBooks(run, steps) {
  const {chance, seed, server} = run;
  const backUpAt = seed % RESTORE_EVERY === 0 && chance.below(steps);
  const members = await enrolMembers(run);
  let restore;
  for (let step = 0; step < steps; step++) {
    if (step === backUpAt) {
      await server.idle();
      restore = await server.backUp();
    }
    await takeStep(run);
  }
  await endFaults(run);
  for (const phone of run.phones) {
    await phone.revive();
    await (phone.client && checkOwnWork(run, phone));
  }
  for (const member of members.reverse()) {
    await checkSettled(run, member);
    await checkSettings(run, member);
  }
  await (restore && checkRestore(run, members.at(-1), restore));
}

/** Plays one run through every kind of fault. Throws if a promise made to a member is broken. */
export async function runModel(server, seed, play, tally) {
  const bounds = createBounds();
  const run = createRun(server, seed, tally, bounds);
  try {
    await bounds.within(() => play(run));
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${cause.message}`, {cause});
  } finally {
    run.phones.forEach(phone => phone.session && phone.die());
  }
}
