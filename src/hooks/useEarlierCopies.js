import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useToasts} from '~contexts/app';
import {listIntactCopies, readEarlierCopy} from '~redux/thunks/earlierCopies';
import {importBackup} from '~redux/thunks/files';
import {completeSetup} from '~redux/thunks/session';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

/** Returns `{copies}` or `{errorCode}`, and neither while the files are being checked. */
export const useEarlierCopies = (maxCount = Infinity) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});
  useEffect(() => {
    dispatch(listIntactCopies(maxCount)).then(setResult);
  }, [dispatch, maxCount]);
  return result;
};

export const useEarlierCopyActions = () => {
  const {runThunk} = useCommands();
  const {clearToasts} = useToasts();
  const progressMessage = ar.earlierCopies.restoring;

  const readCopy = copyId =>
    runThunk(readEarlierCopy(copyId), {progressMessage: ar.earlierCopies.reading});

  return {
    readCopy,

    restoreCopy: backup => {
      // A pending undo belongs to the ledger that is being replaced.
      clearToasts();
      return runThunk(importBackup(backup, {isEarlierCopy: true}), {
        progressMessage,
        successMessage: ar.earlierCopies.restored,
      });
    },

    /** Restores a copy when no ledger is open. */
    openCopy: async copyId => {
      const {ledger} = await readCopy(copyId);
      if (ledger) {
        await runThunk(completeSetup({backup: ledger, isEarlierCopy: true}), {progressMessage});
      }
    },
  };
};
