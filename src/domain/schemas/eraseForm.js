import * as v from 'valibot';

import {normalizeSearchText} from '../search';

/** Confirms an erase when there is no PIN to ask for. */
export const createEraseFormSchema = expectedWord =>
  v.object({
    confirmationWord: v.pipe(
      v.string(),
      v.check(
        word => normalizeSearchText(word) === normalizeSearchText(expectedWord),
        'wrong_confirmation_word',
      ),
    ),
  });
