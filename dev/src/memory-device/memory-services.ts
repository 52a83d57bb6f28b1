import type {Services} from '@tsumoreshi/app/src/services/services';
import {createSession} from '@tsumoreshi/app/src/sync/session';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {Day} from '@tsumoreshi/core/dates';
import {createMemoryBackend} from '../memory-backend/memory-backend';
import {newTestCard} from '../partners/test-cards';
import {createMovableClock} from '../stack/movable-clock';
import {openBareSession} from './bare-session';
import {createMemoryDevice} from './memory-device';
import {
  createMemoryCamera,
  createMemoryDatePicker,
  createMemoryScanner,
} from './memory-views';

interface MemoryOptions {
  today?: Day;
  language?: Language;
}

/**
 * A whole `Services` for a test, with the controls of each stand-in. The file picker is cancelled and photos hold
 * no text until the test replaces that method.
 */
export function createMemoryServices({
  today = '2027-03-10',
  language = 'en',
}: MemoryOptions = {}) {
  const clock = createMovableClock();
  clock.setToday(today);
  const server = createMemoryBackend(clock);
  const device = createMemoryDevice(server);
  let email = 'member@example.com';

  const plain: Pick<
    Services,
    | 'documents'
    | 'gallery'
    | 'links'
    | 'locale'
    | 'pictureJoiner'
    | 'shareSheet'
    | 'signInBrowser'
    | 'textRecognition'
  > = {
    documents: {pickCsv: async () => null},
    gallery: {pick: async () => [device.newPicture()]},
    links: {openInBrowser: async () => {}, openSettings: async () => {}},
    locale: {language: () => language},
    pictureJoiner: {join: async () => device.newPicture()},
    shareSheet: {shareCsv: async () => true, shareText: async () => {}},
    signInBrowser: {
      authorise: async (_partner, nonce) => server.authorise(email, nonce),
    },
    textRecognition: {recognise: async () => []},
  };

  function launch() {
    const launched = device.launch();
    return {...launched, backend: {...server, ...launched.backend}};
  }

  const services = {
    ...plain,
    ...launch(),
    clock,
    camera: createMemoryCamera(device.newPicture),
    scanner: createMemoryScanner(),
    datePicker: createMemoryDatePicker(),
  } satisfies Services;

  return Object.assign(services, {
    device,

    /** Kills the app that has these services, and readies them for its next launch. */
    restart: () => void Object.assign(services, launch()),

    /** Whom the partner's page signs in from now on. */
    chooseAccount(address: string) {
      email = address;
    },

    /** Leaves the phone signed in, for an app that is yet to start. `api` is that member's, on another phone. */
    async signIn({card = true} = {}) {
      const {api, apiOf, profile} = await openBareSession(
        server,
        server.authorise(email),
      );
      if (card) {
        await api.linkCard(newTestCard(), language);
      }
      const session = createSession(services);
      await session.signIn();
      await session.get().client?.close();
      return {
        api,
        apiOf,
        memberId: profile.id,
        categories: await api.listCategories(),
      };
    },
  });
}
