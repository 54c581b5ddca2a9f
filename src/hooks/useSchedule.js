import {useMemo} from 'react';
import {useSelector, useStore} from 'react-redux';

import {ROUTES} from '~constants/routeNames';
import {useToasts} from '~contexts/app';
import {saveInstalment} from '~domain/commands/records';
import {saveSchedule} from '~domain/commands/schedule';
import {findScheduleError} from '~domain/schedule';
import {selectAccount, selectClientAccount, selectSettledCharges} from '~redux/selectors/accounts';
import {ar} from '~translations/ar';

import {useLastDefined} from './ui/useLastDefined';
import {useRootNavigation} from './ui/useRootNavigation';
import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';
import {useToday} from './useToday';

export const useProjectAccount = projectId =>
  useLastDefined(useSelector(state => selectAccount(state, projectId)));

/** The settled charges of the project's instalments, in the order of its schedule. */
export const useInstalmentCharges = projectId => {
  const instalments = useSelector(state => selectAccount(state, projectId)?.instalments);
  const charges = useSelector(state => selectSettledCharges(state, projectId));
  return useMemo(
    () => (instalments ?? []).map(record => charges.find(charge => charge.record === record)),
    [charges, instalments],
  );
};

/** Returns a function that dates an instalment today, and offers the client's payment request. */
export const useStageDelivery = () => {
  const store = useStore();
  const {runCommand} = useCommands();
  const {showToast} = useToasts();
  const rootNavigation = useRootNavigation();
  const formatMoney = useMoneyFormatter();
  const today = useToday();

  const offerRequest = projectId => {
    const {clientId} = selectAccount(store.getState(), projectId).project;
    const {due} = selectClientAccount(store.getState(), clientId).totals;
    if (due > 0) {
      showToast({
        message: ar.schedule.requestOffer(formatMoney(due)),
        action: {
          label: ar.paymentRequest.title,
          onPress: () => rootNavigation.navigate(ROUTES.paymentRequest, {clientId}),
        },
      });
    }
  };

  return async ({id, name, projectId}) => {
    const {errorCode} = await runCommand(
      saveInstalment,
      {id, dueDate: today},
      {progressMessage: ar.common.saving, undoMessage: ar.schedule.delivered(name)},
    );
    if (!errorCode) {
      offerRequest(projectId);
    }
  };
};

export const useScheduleActions = ({project, totals}) => {
  const {runCommand, confirmDeleteCommand, showError} = useCommands();
  const today = useToday();
  const projectId = project.id;

  return {
    saveRows: async rows => {
      const errorCode = findScheduleError(rows, totals.contractValue, today);
      if (errorCode) {
        showError(errorCode);
        return {errorCode};
      }
      return runCommand(saveSchedule, {projectId, rows}, {successMessage: ar.schedule.saved});
    },

    deleteSchedule: () =>
      confirmDeleteCommand(
        saveSchedule,
        {projectId, rows: []},
        {
          prompt: {
            title: ar.schedule.deleteTitle,
            message: ar.schedule.deleteMessage,
            confirmLabel: ar.schedule.delete,
          },
          successMessage: ar.schedule.deleted,
        },
      ),
  };
};
