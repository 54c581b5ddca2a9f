/* global AbortController -- React Native defines it. */
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useToasts} from '~contexts/app';
import {importBackup} from '~redux/thunks/backup';
import {
  findNewestIntactCopy,
  readCopySummaries,
  readEarlierCopy,
} from '~redux/thunks/earlierCopies';
import {completeSetup} from '~redux/thunks/setup';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

/** Returns `{copies, isReading, errorCode}`. `copies` grows as the files are read. */
export const useEarlierCopies = () => {
  const dispatch = useDispatch();
  const [copies, setCopies] = useState([]);
  const [result, setResult] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    const addCopy = copy => setCopies(current => [...current, copy]);
    dispatch(readCopySummaries(addCopy, controller.signal)).then(setResult);
    return () => controller.abort();
  }, [dispatch]);
  return {copies, isReading: result === null, errorCode: result?.errorCode};
};

/** Null while the files are being checked, and when none is intact. */
export const useNewestIntactCopy = () => {
  const dispatch = useDispatch();
  const [copy, setCopy] = useState(null);
  useEffect(() => {
    dispatch(findNewestIntactCopy()).then(setCopy);
  }, [dispatch]);
  return copy;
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
