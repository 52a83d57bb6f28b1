import {AppRegistry} from 'react-native';
import {App} from '@tsumoreshi/app/src/app';
import {createHttpBackend} from '@tsumoreshi/app/src/services/http-backend.service';
import type {Services} from '@tsumoreshi/app/src/services/services';
import {syncWithServer} from './dev-api';
import {camera} from './device/camera';
import {clock, wakeAppOnNewDate} from './device/clock';
import {datePicker} from './device/date-picker';
import {documents} from './device/documents';
import {files} from './device/files';
import {gallery} from './device/gallery';
import {links} from './device/links';
import {fetchInNetworkMode, network} from './device/network';
import {pictureJoiner} from './device/picture-joiner';
import {scanner} from './device/scanner';
import {shareSheet} from './device/share-sheet';
import {signInBrowser} from './device/sign-in-browser';
import {keychain, storage} from './device/storage';
import {textRecognition} from './device/text-recognition';

const services: Services = {
  backend: createHttpBackend({
    baseUrl: `${window.location.origin}/api`,
    fetch: fetchInNetworkMode,
  }),
  camera,
  clock,
  // As an uncaught error, so that it reaches the console and fails a browser test.
  crashReporter: {report: error => window.reportError(error)},
  datePicker,
  documents,
  files,
  gallery,
  keychain,
  links,
  locale: {language: () => (navigator.language.startsWith('ja') ? 'ja' : 'en')},
  network,
  pictureJoiner,
  scanner,
  shareSheet,
  signInBrowser,
  storage,
  textRecognition,
};

const Preview = () => <App services={services} />;

AppRegistry.registerComponent('Preview', () => Preview);

void syncWithServer().finally(() => {
  wakeAppOnNewDate();
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
});
