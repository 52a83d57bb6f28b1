import type {Event, ReactNativeConfig} from '@bugsnag/react-native';

/** Bugsnag's own marker. A user id or address left empty would be filled in for us. */
const REDACTED = '[REDACTED]';
const APP_BUNDLE = /\.(js)?bundle\b/;

/** Only an event's JSON form lists its metadata sections, and Bugsnag's types leave it out. */
type SerialisableEvent = Event & {toJSON(): {metaData: object}};

function scrub(event: Event): void {
  for (const error of event.errors) {
    // Any message may quote a store, a product or a card; class and stack find the fault.
    error.errorMessage = REDACTED;
    // The stack parser takes a message line such as "at Aeon 12:30" for a frame.
    error.stacktrace = error.stacktrace.filter(({file}) =>
      APP_BUNDLE.test(file),
    );
  }
  // Bugsnag copies a thrown value that is no Error into the metadata.
  const {metaData} = (event as SerialisableEvent).toJSON();
  Object.keys(metaData).forEach(section => event.clearMetadata(section));
  event.context = undefined;
  event.request = {clientIp: REDACTED};
  event.setUser(REDACTED);
}

/** Bugsnag options that leave a report with the error's class, its stack, and the app and phone versions. */
export const crashPrivacy: ReactNativeConfig = {
  onError: scrub,
  // Console lines, request addresses and state changes can all hold purchases.
  onBreadcrumb: () => false,
};
