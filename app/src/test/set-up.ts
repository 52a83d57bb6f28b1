import {configure} from '@testing-library/react-native';

// A file's first render loads, and on a cold cache compiles, much of React Native.
configure({asyncUtilTimeout: 20_000});

// The whole app runs, and it syncs in the background. Tests wait for what they expect instead of wrapping that in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
