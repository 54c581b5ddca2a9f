import {undoChange} from '~domain/commands/undo';

import {commitCommand} from './commit';

/** `change` is the result of a write that was recorded with `undoOffered`. */
export const commitUndo = change => (dispatch, getState) =>
  dispatch(commitCommand(undoChange, {change, changes: getState().undoHistory}));
