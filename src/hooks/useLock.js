import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectHasPin,
  selectIsCovered,
  selectIsLocked,
  selectLockoutSeconds,
} from '~redux/selectors/session';
import {commitPin, refreshLockout, unlockWithPin, verifyPin} from '~redux/thunks/lock';
import {eraseAllData} from '~redux/thunks/session';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

const COUNTDOWN_INTERVAL_MS = 1000;

export const useHasPin = () => useSelector(selectHasPin);

export const useLockState = () => ({
  isLocked: useSelector(selectIsLocked),
  isCovered: useSelector(selectIsCovered),
});

/** The seconds until PIN input is accepted again; 0 when it is not blocked. */
export const useLockoutSeconds = () => {
  const dispatch = useDispatch();
  const lockoutSeconds = useSelector(selectLockoutSeconds);
  const isBlocked = lockoutSeconds > 0;

  useEffect(() => {
    if (!isBlocked) {
      return;
    }
    dispatch(refreshLockout());
    const intervalId = setInterval(() => dispatch(refreshLockout()), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isBlocked]);

  return lockoutSeconds;
};

/** Returns a function that resolves true when its PIN unlocks the app. */
export const useUnlock = () => {
  const dispatch = useDispatch();
  return async pin => !(await dispatch(unlockWithPin(pin))).errorCode;
};

/** Form handlers. When the form has a `currentPin`, a wrong one becomes that field's error. */
export const usePinProtectedActions = () => {
  const dispatch = useDispatch();
  const {runThunk} = useCommands();

  const checkCurrentPin = async ({currentPin}, formMethods) => {
    const {errorCode} = currentPin === undefined ? {} : await dispatch(verifyPin(currentPin));
    if (errorCode) {
      formMethods.setValue('currentPin', '');
      formMethods.setError('currentPin', {message: errorCode}, {shouldFocus: true});
    }
    return {errorCode};
  };

  const runAfterPinCheck = async (values, formMethods, thunk, feedback) => {
    const pinResult = await checkCurrentPin(values, formMethods);
    return pinResult.errorCode ? pinResult : runThunk(thunk, feedback);
  };

  return {
    savePin: (mode, values, formMethods) =>
      runAfterPinCheck(values, formMethods, commitPin(values.pin), {
        successMessage: ar.pin.saved[mode],
      }),
    eraseData: (values, formMethods) => runAfterPinCheck(values, formMethods, eraseAllData()),
  };
};
