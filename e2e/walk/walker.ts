import type {FileChooser, Page, Request} from '@playwright/test';
import {addDays, monthOf, type Day} from '@tsumoreshi/core/dates';
import {householdOf} from '@tsumoreshi/dev/src/contract/test/sharing';
import {zaimMonth} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {asUtf8} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {fromRoot} from '@tsumoreshi/dev/src/preview/paths';
import type {Random} from '@tsumoreshi/dev/src/random';
import {expect} from '../support/fixtures';
import type {Member} from '../support/member';
import type {Phone} from '../support/phone';
import {chooseText, createChooser, type Interest} from './choices';
import {changeElsewhere} from './other-phone';
import {
  listControls,
  pressControl,
  pressFirstOf,
  typeInto,
  type Control,
} from './screen';
import {inEachLanguage} from './words';

interface Start {
  page: Page;
  phone: Phone;
  random: Random;
  interest: Interest;
  today: Day;
  pageErrors: Error[];
  /** Called at the start, and whenever the walk has deleted the account. */
  newMember: () => Promise<Member>;
}

const BACK = inEachLanguage(({common}) => common.back);
const SIGN_IN = inEachLanguage(({account}) => account.welcome.signIn);

const receiptOn = (day: Day) => [
  'あおば市場',
  day.replaceAll('-', '/'),
  '牛乳 ¥198',
  '食パン ¥158',
  '値引 -20',
  '洗剤 ¥328',
  '合計 ¥664',
];

export type Walker = Awaited<ReturnType<typeof startWalker>>;

/** Uses the app at random. */
export async function startWalker(start: Start) {
  const {page, phone, random, pageErrors, newMember} = start;
  const choose = createChooser(random, start.interest);
  const calls = new Set<Request>();
  const steps: string[] = [];
  let {today} = start;
  let member = await newMember();
  let offline = false;

  async function giveFile(chooser: FileChooser) {
    const buffer = asUtf8(zaimFile(zaimMonth(monthOf(today))));
    const accepted = await chooser.element().getAttribute('accept');
    await chooser.setFiles(
      accepted?.startsWith('image')
        ? fromRoot('app/src/assets/logo.png')
        : {name: 'zaim.csv', mimeType: 'text/csv', buffer},
    );
  }

  /** For the member's own book, until the walk has started a household. */
  const householdApi = async () =>
    member.apiOf((await householdOf(member))?.id);

  async function launch(signingIn?: Member) {
    await phone.open(signingIn);
    calls.clear();
  }

  /** Waits until the server has answered and there is something to press, signing in again if need be. */
  async function look(): Promise<Control[]> {
    const deadline = Date.now() + 30_000;
    while (Date.now() < deadline) {
      const wasCalling = calls.size > 0;
      const controls = await listControls(page);
      // The crash screen reports its error as one of these.
      if (pageErrors.length > 0) {
        throw pageErrors.splice(0)[0];
      }
      if (controls.some(({name}) => SIGN_IN.includes(name))) {
        member = await member.api.readProfile().then(() => member, newMember);
        await setOffline(false);
        await launch(member);
      } else if (controls.length > 0 && !wasCalling && calls.size === 0) {
        return controls;
      }
    }
    throw new Error('The app keeps calling the server, or offers no control.');
  }

  async function setOffline(wanted: boolean) {
    offline = wanted;
    await phone.setNetwork(offline ? 'offline' : 'online');
  }

  async function touch() {
    const controls = await look();
    const index = choose(controls);
    const {role, name, place} = controls[index];
    if (role === 'textbox') {
      const text = chooseText(random, controls[index], today);
      steps.push(`${place}: type "${text.slice(0, 20)}" into "${name}"`);
      await typeInto(page, index, text);
    } else {
      steps.push(`${place}: press ${role} "${name}"`);
      await pressControl(page, index);
    }
  }

  /** What else can happen, by its share of the steps. Each says what it did. */
  const events: [number, () => Promise<string>][] = [
    [0.01, () => launch().then(() => 'restart')],
    [
      0.03,
      async () => {
        if (!(await pressFirstOf(page, BACK))) {
          await page.keyboard.press('Escape');
        }
        return 'go back';
      },
    ],
    [
      0.02,
      async () => {
        await setOffline(!offline);
        return offline ? 'go offline' : 'go online';
      },
    ],
    [
      0.015,
      async () => {
        today = addDays(today, random.pick([-1, 1, 1, 7, 25]));
        await phone.setToday(today);
        await phone.recogniseAs(receiptOn(today));
        return `the date becomes ${today}`;
      },
    ],
    [
      0.03,
      async () =>
        `the other phone ${await changeElsewhere(await householdApi(), random, today)}`,
    ],
    [
      0.02,
      async () => {
        const y = random.whole(280, 480);
        await page.mouse.move(340, y);
        await page.mouse.down();
        await page.mouse.move(140, y, {steps: 4});
        await page.mouse.up();
        return `swipe left at ${y}`;
      },
    ],
    [
      0.015,
      async () => {
        const by = random.pick([-2_000, 600, 2_000]);
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, by);
        return `scroll by ${by}`;
      },
    ],
  ];

  page.on('request', call => call.url().includes('/api/') && calls.add(call));
  page.on('requestfinished', call => calls.delete(call));
  page.on('requestfailed', call => calls.delete(call));
  page.on('popup', popup => popup.close());
  // A restart can take the chooser away first.
  page.on('filechooser', chooser => giveFile(chooser).catch(() => {}));
  await phone.recogniseAs(receiptOn(today));
  await launch(member);
  await expect(page.getByRole('tablist')).toBeVisible();

  return {
    page,
    steps,
    look,
    touch,
    setOffline,
    api: () => member.api,
    householdApi,
    today: () => today,
    async step() {
      const [, event] = events.find(([share]) => random.chance(share)) ?? [];
      if (event) {
        await look();
        steps.push(await event());
      } else {
        await touch();
      }
    },
  };
}
