import {createSlice} from '@reduxjs/toolkit';

import {toDateString} from '~domain/dates';

import {ledgerClosed, ledgerOpened, ledgerSaved} from './ledgerSlice';

export const createSessionState = status => ({
  /** loading, ready, missing, lost (set up before, but no file), unreadable or unsupported_version */
  status,
  wasRecovered: false,
  isLocked: false,
  isInBackground: false,
  hasSaveError: false,
  today: toDateString(new Date()),
});

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => createSessionState('loading'),
  reducers: {
    saveFailed: session => ({...session, hasSaveError: true}),
    saveErrorDismissed: session => ({...session, hasSaveError: false}),
    recoveryAcknowledged: session => ({...session, wasRecovered: false}),
    backgroundEntered: session => ({...session, isInBackground: true}),
    foregroundEntered: (session, {payload}) => ({
      ...session,
      isInBackground: false,
      isLocked: session.isLocked || payload.shouldLock,
    }),
    unlocked: session => ({...session, isLocked: false}),
    todayChanged: (session, {payload}) => ({...session, today: payload}),
  },
  extraReducers: builder =>
    builder
      .addCase(ledgerOpened, (session, {payload: {isLocked, wasRecovered}}) => ({
        ...session,
        status: 'ready',
        hasSaveError: false,
        isLocked,
        wasRecovered,
      }))
      .addCase(ledgerSaved, session => ({...session, hasSaveError: false}))
      .addCase(ledgerClosed, (session, {payload}) => ({
        ...session,
        status: payload.status,
        hasSaveError: false,
      })),
});

export const {
  saveFailed,
  saveErrorDismissed,
  recoveryAcknowledged,
  backgroundEntered,
  foregroundEntered,
  unlocked,
  todayChanged,
} = sessionSlice.actions;
