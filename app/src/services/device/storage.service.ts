import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Storage} from './storage';

// A named store, because the default export is the old one, whose `setMany` is not atomic.
export const storage: Storage = createAsyncStorage('tsumoreshi');
