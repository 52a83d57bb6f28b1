import {configure} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

// A file's first render loads, and on a cold cache compiles, much of React Native.
configure({asyncUtilTimeout: 20_000});

// The whole app runs, and it syncs in the background. Tests wait for what they expect instead of wrapping that in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// It warns of native views and a UI thread, which Jest does not have.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
