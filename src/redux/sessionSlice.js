import {createSlice} from '@reduxjs/toolkit';

import {toDateString} from '~domain/dates';

import {ledgerClosed, ledgerOpened, ledgerSaved} from './ledgerSlice';

export const createSessionState = status => ({
  /** loading, ready, missing, lost (set up before, but no file), unreadable or unsupported_version */
  status,
  /** `{savedAt}` of the copy that a recovery opened, until the user confirms the notice. */
  recoveryNotice: null,
  /** Whether the files have a PIN, while the status is unreadable. */
  hasStoredPin: false,
  isLocked: false,
  lockout: {endUptimeMs: 0, seconds: 0},
  timeoutCount: 0,
  isInBackground: false,
  backgroundedAtUptimeMs: 0,
  hasSaveError: false,
  today: toDateString(new Date()),
});

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => createSessionState('loading'),
  reducers: {
    saveFailed: session => ({...session, hasSaveError: true}),
    saveErrorDismissed: session => ({...session, hasSaveError: false}),
    recoveryAcknowledged: session => ({...session, recoveryNotice: null}),
    storedPinChecked: (session, {payload}) => ({...session, hasStoredPin: payload}),
    lockoutEndSet: (session, {payload}) => ({...session, lockout: payload}),
    backgroundEntered: (session, {payload}) => ({
      ...session,
      isInBackground: true,
      backgroundedAtUptimeMs: payload.uptimeMs,
    }),
    foregroundEntered: (session, {payload}) => ({
      ...session,
      isInBackground: false,
      isLocked: session.isLocked || payload.shouldLock,
      timeoutCount: session.timeoutCount + (payload.shouldLock ? 1 : 0),
    }),
    unlocked: session => ({...session, isLocked: false}),
    todayChanged: (session, {payload}) => ({...session, today: payload}),
  },
  extraReducers: builder =>
    builder
      .addCase(ledgerOpened, (session, {payload: {isLocked, recoveryNotice}}) => ({
        ...session,
        status: 'ready',
        hasSaveError: false,
        hasStoredPin: false,
        isLocked,
        recoveryNotice,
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
  storedPinChecked,
  lockoutEndSet,
  backgroundEntered,
  foregroundEntered,
  unlocked,
  todayChanged,
} = sessionSlice.actions;
