import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '@tsumoreshi/core/book/starter-categories';
import type {MonthKey} from '@tsumoreshi/core/dates';
import type {Order} from '@tsumoreshi/core/reports/breakdown';
import type {Scheme} from '../utils/palette';

interface Preferences {
  language: Language | 'system';
  appearance: Scheme | 'system';
  legendOrder: Order;
  /** The period whose recap Home no longer offers. */
  dismissedRecap: MonthKey | null;
}

const initialState: Preferences = {
  language: 'system',
  appearance: 'system',
  legendOrder: 'own',
  dismissedRecap: null,
};

/** Choices that belong to this phone, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
