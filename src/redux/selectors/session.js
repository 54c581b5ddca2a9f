export const selectStatus = state => state.session.status;
export const selectToday = state => state.session.today;
export const selectHasSaveError = state => state.session.hasSaveError;
export const selectRecoveryNotice = state => state.session.recoveryNotice;
export const selectHasStoredPin = state => state.session.hasStoredPin;
export const selectLockoutSeconds = state => state.session.lockout.seconds;
export const selectIsLocked = state => state.session.isLocked;
export const selectHasPin = state => Boolean(state.ledger?.settings.pinHash);

/** The content is covered in the background, so it cannot show before the timeout is checked. */
export const selectIsCovered = state => state.session.isInBackground && selectHasPin(state);
