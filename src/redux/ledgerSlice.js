import {createSlice, prepareAutoBatched} from '@reduxjs/toolkit';

// Immer does not traverse a frozen object, so replacing the ledger costs the same at any size.
const replaceLedger = (_ledger, {payload}) => Object.freeze(payload.ledger);

export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState: null,
  reducers: {
    ledgerOpened: replaceLedger,
    // Subscribers are notified at the next frame, by which time the saved form has lost focus.
    ledgerSaved: {reducer: replaceLedger, prepare: prepareAutoBatched()},
    lockoutChanged: replaceLedger,
    ledgerClosed: () => null,
  },
});

export const {ledgerOpened, ledgerSaved, lockoutChanged, ledgerClosed} = ledgerSlice.actions;
