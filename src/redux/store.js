import {configureStore} from '@reduxjs/toolkit';

import {createServices} from '~services/index';

import {ledgerSlice} from './ledgerSlice';
import {createSessionState, sessionSlice} from './sessionSlice';
import {undoSlice} from './undoSlice';

/** With a `status` other than "loading", the app does not open the saved ledger. */
export const createStore = (platform, status = 'loading') =>
  configureStore({
    reducer: {
      ledger: ledgerSlice.reducer,
      session: sessionSlice.reducer,
      undoHistory: undoSlice.reducer,
    },
    preloadedState: {session: createSessionState(status)},
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: createServices(platform)},
        // Both development checks would walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
