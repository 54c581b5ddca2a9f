import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectHasSaveError,
  selectHasStoredPin,
  selectRecoveryNotice,
  selectStatus,
} from '~redux/selectors/session';
import {saveErrorDismissed} from '~redux/sessionSlice';
import {enterBackground, enterForeground} from '~redux/thunks/lock';
import {acknowledgeRecovery, openLedger, refreshToday} from '~redux/thunks/session';
import {checkStoredPin, completeSetup} from '~redux/thunks/setup';

// Also bounds how long a change of clock or time zone goes unnoticed.
const MAX_DATE_CHECK_INTERVAL_MS = 60_000;

/** Loads the ledger, then follows the date and the app's background state. Returns the status. */
export const useSessionLifecycle = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectStatus);

  useEffect(() => {
    if (status === 'loading') {
      dispatch(openLedger());
    }
  }, [dispatch, status]);

  useEffect(() => {
    let timeoutId;
    const checkDate = () => {
      dispatch(refreshToday());
      const delayMs = Math.min(startOfTomorrow() - Date.now(), MAX_DATE_CHECK_INTERVAL_MS);
      timeoutId = setTimeout(checkDate, delayMs);
    };
    checkDate();
    return () => clearTimeout(timeoutId);
  }, [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        dispatch(enterBackground());
      } else if (appState === 'active') {
        dispatch(refreshToday());
        dispatch(enterForeground());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  return status;
};

export const useStartActions = () => {
  const dispatch = useDispatch();
  return {
    retryOpen: () => dispatch(openLedger()),
    saveSetup: values => dispatch(completeSetup(values)),
  };
};

/** Whether Setup keeps the PIN of files that could not be opened, instead of asking for one. */
export const useHasStoredPin = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectStatus);
  useEffect(() => {
    if (status === 'unreadable') {
      dispatch(checkStoredPin());
    }
  }, [dispatch, status]);
  return useSelector(selectHasStoredPin);
};

export const useSaveError = () => {
  const dispatch = useDispatch();
  return {
    hasSaveError: useSelector(selectHasSaveError),
    dismissSaveError: () => dispatch(saveErrorDismissed()),
  };
};

export const useRecoveryNotice = () => {
  const dispatch = useDispatch();
  return {
    recoveryNotice: useSelector(selectRecoveryNotice),
    acknowledgeRecovery: () => dispatch(acknowledgeRecovery()),
  };
};
