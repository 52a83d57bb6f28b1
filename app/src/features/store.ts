import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {persistReducer, persistStore} from 'redux-persist';
import type {Storage} from '../services/device/storage';
import {preferencesSlice} from './preferences.slice';

export function openStore(storage: Storage) {
  const preferences = persistReducer(
    // With a time-out, a slow read would start from nothing and then overwrite what was stored.
    {key: 'preferences', storage, version: 1, timeout: 0},
    preferencesSlice.reducer,
  );
  const store = configureStore({
    reducer: {preferences},
    middleware: defaults => defaults({serializableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}

type Store = ReturnType<typeof openStore>['store'];

export const useAppSelector =
  useSelector.withTypes<ReturnType<Store['getState']>>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
