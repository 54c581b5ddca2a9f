import {useSelector} from 'react-redux';

import {findRecord} from '~domain/commands/records';
import {formatPlainAmount} from '~domain/money';
import {selectLedger, selectProjects} from '~redux/selectors/records';

import {useLastDefined} from './ui/useLastDefined';
import {useToday} from './useToday';

/** The payment or expense that a form edits; undefined without an `id`. */
export const useEntry = (collection, id) =>
  useLastDefined(useSelector(state => id && findRecord(selectLedger(state), collection, id)));

/** The initial values that the entry forms share. An office's only project is preselected. */
export const useEntryFormValues = (entry, presetProjectId) => {
  const projects = useSelector(selectProjects);
  const today = useToday();
  const onlyProjectId = projects.length === 1 ? projects[0].id : '';
  return {
    amount: entry ? formatPlainAmount(entry.amount) : '',
    projectId: entry?.projectId ?? presetProjectId ?? onlyProjectId,
    date: entry?.date ?? today,
  };
};
