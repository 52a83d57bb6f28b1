import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {persistReducer, persistStore} from 'redux-persist';
import type {Storage} from '../services/device/storage';
import {draftUnstoredSlice, draftWritten} from './draft-unstored.slice';
import {draftSlice} from './draft.slice';
import {preferencesSlice} from './preferences.slice';

export function openStore(storage: Storage) {
  // With a time-out, a slow read would start from nothing and then overwrite what was stored.
  const stored = (key: string) => ({key, storage, version: 1, timeout: 0});
  // The library's own handler hears of a failed write, but not of the one that mends it.
  const draftStorage = {
    getItem: (key: string) => storage.getItem(key),
    removeItem: (key: string) => storage.removeItem(key),
    async setItem(key: string, value: string): Promise<void> {
      const failed = await storage.setItem(key, value).then(
        () => false,
        () => true,
      );
      store.dispatch(draftWritten({failed}));
    },
  };
  const reducer = {
    draft: persistReducer(
      {...stored('draft'), storage: draftStorage},
      draftSlice.reducer,
    ),
    draftUnstored: draftUnstoredSlice.reducer,
    preferences: persistReducer(
      stored('preferences'),
      preferencesSlice.reducer,
    ),
  };
  const store = configureStore({
    reducer,
    middleware: defaults => defaults({serializableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}

type Store = ReturnType<typeof openStore>['store'];

export const useAppSelector =
  useSelector.withTypes<ReturnType<Store['getState']>>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
