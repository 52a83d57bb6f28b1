import type {Clock} from '@tsumoreshi/core/dates';
import type {Backend} from './backend';
import type {Camera} from './device/camera';
import type {CrashReporter} from './device/crash-reporter';
import type {DatePicker} from './device/date-picker';
import type {Documents} from './device/documents';
import type {Files} from './device/files';
import type {Gallery} from './device/gallery';
import type {Keychain} from './device/keychain';
import type {Links} from './device/links';
import type {Locale} from './device/locale';
import type {Network} from './device/network';
import type {PictureJoiner} from './device/picture-joiner';
import type {Scanner} from './device/scanner';
import type {ShareSheet} from './device/share-sheet';
import type {SignInBrowser} from './device/sign-in-browser';
import type {Storage} from './device/storage';
import type {TextRecognition} from './device/text-recognition';

/** Everything outside the app's own code. An entry point builds these and hands them to `<App>`. */
export interface Services {
  backend: Backend;
  clock: Clock;
  camera: Camera;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  documents: Documents;
  files: Files;
  gallery: Gallery;
  keychain: Keychain;
  links: Links;
  locale: Locale;
  network: Network;
  pictureJoiner: PictureJoiner;
  scanner: Scanner;
  shareSheet: ShareSheet;
  signInBrowser: SignInBrowser;
  storage: Storage;
  textRecognition: TextRecognition;
}
