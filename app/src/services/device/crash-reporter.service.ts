import Bugsnag from '@bugsnag/react-native';
import {crashPrivacy} from './crash-privacy';
import type {CrashReporter} from './crash-reporter';

/** The native side starts Bugsnag from the same setting. With no key, `start` would throw. */
export function startCrashReporter({apiKey}: {apiKey?: string}): CrashReporter {
  const client = apiKey ? Bugsnag.start(crashPrivacy) : null;
  return {report: error => client?.notify(error)};
}
