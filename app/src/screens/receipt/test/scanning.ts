import {screen} from '@testing-library/react-native';
import {createMemoryServices} from '@tsumoreshi/dev/src/memory-device/memory-services';
import {press, renderApp} from '../../../test/render-app';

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
