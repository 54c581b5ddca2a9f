import {toDateString} from '~domain/dates';
import {applySettingsDefaults} from '~domain/ledger';
import {findLatestChange} from '~domain/ledgerSummary';
import {logError} from '~services/logError';

import {ledgerClosed, ledgerOpened} from '../ledgerSlice';
import {recoveryAcknowledged, todayChanged} from '../sessionSlice';
import {resumeLockout} from './lock';

/** The notice is stored, as the next save makes the ledger load like any other. */
const loadRecoveryNotice = async ({repository, flags}, status, ledger) => {
  if (status !== 'recovered') {
    return flags.readRecoveryNotice();
  }
  const notice = {savedAt: repository.getRecoveredSaveTime() ?? findLatestChange(ledger)};
  await flags.writeRecoveryNotice(notice);
  return notice;
};

export const openLedger = () => (dispatch, _getState, services) =>
  services.enqueueWrite(async () => {
    const {status, ledger: storedLedger} = await services.repository.loadLedger();
    if (storedLedger) {
      const ledger = applySettingsDefaults(storedLedger);
      const [recoveryNotice] = await Promise.all([
        loadRecoveryNotice(services, status, ledger),
        dispatch(resumeLockout(ledger.settings)),
      ]);
      dispatch(ledgerOpened({ledger, isLocked: Boolean(ledger.settings.pinHash), recoveryNotice}));
      await services.flags.markSetupDone();
    } else {
      const isLost = status === 'missing' && (await services.flags.isSetupDone());
      dispatch(ledgerClosed({status: isLost ? 'lost' : status}));
    }
    // An export that cannot be deleted now is deleted by the next export, start or erase.
    await services.exporter.deleteExports().catch(error => logError('deleteExports', error));
  });

/** Also saves the recovered ledger as the live file, or the next start would recover it again. */
export const acknowledgeRecovery = () => (dispatch, getState, services) => {
  dispatch(recoveryAcknowledged());
  return services.enqueueWrite(async () => {
    await services.flags.writeRecoveryNotice(null);
    await services.repository
      .saveLedger(getState().ledger)
      .catch(error => logError('acknowledgeRecovery', error));
  });
};

// The ledger is deleted last: an interruption leaves either the whole ledger or no data.
// Exports share the write queue, so one that has started is complete before it is deleted here.
export const eraseAllData = () => (dispatch, _getState, services) =>
  services.enqueueWrite(async () => {
    try {
      await services.exporter.deleteExports();
      await services.flags.clearFlags();
      await services.repository.eraseLedger();
    } catch (error) {
      logError('eraseAllData', error);
      return {errorCode: 'erase_failed'};
    }
    dispatch(ledgerClosed({status: 'missing'}));
    return {};
  });

export const refreshToday = () => (dispatch, getState) => {
  const today = toDateString(new Date());
  if (today !== getState().session.today) {
    dispatch(todayChanged(today));
  }
};
