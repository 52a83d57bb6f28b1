// iOS words the sentence in the phone's language, so only the domain and number are fixed.
const IOS_CANCEL = /org\.openid\.appauth\.general\D*-3(?!\d)/;
// The second is Android dropping the browser tab when the app is reopened from its icon.
const ANDROID_CANCELS = ['User cancelled flow', 'Data intent is null'];

/** react-native-app-auth has no code for a closed browser; only its message tells. */
export const isSignInCancel = (error: unknown): boolean =>
  error instanceof Error &&
  (IOS_CANCEL.test(error.message) || ANDROID_CANCELS.includes(error.message));
