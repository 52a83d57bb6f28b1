import {screen, waitFor} from '@testing-library/react-native';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {press, renderApp} from '../../../test/render-app';
import releasedDraft from './draft-format-1.json';

export const printed = ({
  store = 'スーパーひだまり',
  date = '2027年3月10日(水) 12:00',
  soap = '¥616',
} = {}) =>
  [
    store,
    'TEL 03-5550-0100',
    date,
    '牛乳 ¥1,000',
    `洗剤 ${soap}`,
    '合計 ¥1,616',
  ]
    .filter(Boolean)
    .map(text => ({text}));

/** A signed-in phone on which every photo reads as `text`. */
export async function phoneThatReads(text = printed()) {
  const services = createMemoryServices();
  services.textRecognition.recognise = async () => text;
  const member = await services.signIn();
  const book = async () =>
    (await member.api.listEntries({from: '2026-01-01', to: '2027-12-31'}))
      .entries;
  return {...member, services, book};
}

export async function openCamera(services) {
  renderApp(services);
  await press('Scan receipt');
}

export async function takePhoto() {
  await press('Take photo');
  await screen.findByTestId('lines-total');
}

export async function openReview(text = printed()) {
  const phone = await phoneThatReads(text);
  await openCamera(phone.services);
  await takePhoto();
  return phone;
}

/** A phone that holds the draft which 1.0.0 stored for `printed()`, with any changes. */
export async function phoneWithDraft(change = _draft => ({})) {
  const phone = await phoneThatReads();
  const {device, files, storage} = phone.services;
  const photoName = `${phone.memberId}-${releasedDraft.entryId}.jpg`;
  const draft = {...releasedDraft, photoName, ...change(releasedDraft)};
  await files.keep(device.newPicture().uri, photoName);
  await storage.setItem(
    'persist:draft',
    JSON.stringify({
      byMember: JSON.stringify({[phone.memberId]: draft}),
      _persist: JSON.stringify({version: 1, rehydrated: true}),
    }),
  );
  return phone;
}

export const untilStored = ({storage}, text) =>
  waitFor(async () =>
    expect(
      JSON.stringify(await storage.getMany(await storage.getAllKeys())),
    ).toContain(text),
  );

export async function resumeDraft(phone) {
  renderApp(phone.services);
  await press(/A receipt is not registered yet/);
  await screen.findByTestId('lines-total');
  return phone;
}

export async function register(answer?) {
  await press('Register');
  if (answer) {
    await press(answer);
  }
  await screen.findByTestId('points-earned');
}

export async function removeLine(name) {
  await press(new RegExp(`^${name}`));
  await press('Remove line');
}
