import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Whether the draft's last write failed, so that a restart would lose it. */
export const draftUnstoredSlice = createSlice({
  name: 'draftUnstored',
  initialState: false,
  reducers: {
    draftWritten: (_, {payload}: PayloadAction<{failed: boolean}>) =>
      payload.failed,
  },
});

export const {draftWritten} = draftUnstoredSlice.actions;
