import {createSlice} from '@reduxjs/toolkit';

import {ledgerClosed, ledgerOpened} from './ledgerSlice';

const MAX_CHANGE_COUNT = 50;

/** The recent changes that offered undo, oldest first. Their ledgers share their records. */
export const undoSlice = createSlice({
  name: 'undoHistory',
  initialState: [],
  reducers: {
    undoOffered: (changes, {payload}) => [...changes, payload].slice(-MAX_CHANGE_COUNT),
    undoHistoryCleared: () => [],
  },
  extraReducers: builder => builder.addCase(ledgerOpened, () => []).addCase(ledgerClosed, () => []),
});

export const {undoOffered, undoHistoryCleared} = undoSlice.actions;
