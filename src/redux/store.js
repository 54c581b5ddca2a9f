import {configureStore} from '@reduxjs/toolkit';

import {createServices} from '~services/index';

import {ledgerSlice} from './ledgerSlice';
import {sessionSlice} from './sessionSlice';

export const createStore = platform =>
  configureStore({
    reducer: {ledger: ledgerSlice.reducer, session: sessionSlice.reducer},
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: createServices(platform)},
        // Both development checks would walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
