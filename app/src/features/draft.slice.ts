import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ReceiptDraft} from '@tsumoreshi/core/receipt/draft';

export interface Draft extends ReceiptDraft {
  /** Fixed from the start, so that registering a draft twice makes one entry. */
  entryId: string;
  photoName: string;
  memo: string;
}

const initialState: {byMember: Record<string, Draft>} = {byMember: {}};

/** The one receipt that each member of this phone has read and not yet registered. */
export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftSaved(
      state,
      {payload}: PayloadAction<{accountKey: string; draft: Draft}>,
    ) {
      state.byMember[payload.accountKey] = payload.draft;
    },
    draftDropped(state, {payload: accountKey}: PayloadAction<string>) {
      const {[accountKey]: dropped, ...others} = state.byMember;
      state.byMember = others;
    },
  },
});

export const {draftSaved, draftDropped} = draftSlice.actions;
