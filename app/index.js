import 'react-native-get-random-values';
import './global.css';
import {API_URL, BUGSNAG_API_KEY} from '@env';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/app';
import {datePicker} from './src/components/system-date-picker';
import {camera} from './src/services/device/camera.service';
import {startCrashReporter} from './src/services/device/crash-reporter.service';
import {documents} from './src/services/device/documents.service';
import {files} from './src/services/device/files.service';
import {gallery} from './src/services/device/gallery.service';
import {keychain} from './src/services/device/keychain.service';
import {links} from './src/services/device/links.service';
import {locale} from './src/services/device/locale.service';
import {createNetwork} from './src/services/device/network.service';
import {pictureJoiner} from './src/services/device/picture-joiner.service';
import {scanner} from './src/services/device/scanner.service';
import {shareSheet} from './src/services/device/share-sheet.service';
import {signInBrowser} from './src/services/device/sign-in-browser.service';
import {storage} from './src/services/device/storage.service';
import {textRecognition} from './src/services/device/text-recognition.service';
import {createHttpBackend} from './src/services/http-backend.service';

/** @type {import('./src/services/services').Services} */
const services = {
  // First, so that it sees a fault in any of the others.
  crashReporter: startCrashReporter({apiKey: BUGSNAG_API_KEY}),
  backend: createHttpBackend({baseUrl: API_URL}),
  network: createNetwork({baseUrl: API_URL}),
  clock: {now: () => new Date()},
  camera,
  datePicker,
  documents,
  files,
  gallery,
  keychain,
  links,
  locale,
  pictureJoiner,
  scanner,
  shareSheet,
  signInBrowser,
  storage,
  textRecognition,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
