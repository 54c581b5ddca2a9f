import {useSelector} from 'react-redux';

import {listPaymentsGainingVat, saveVatSettings} from '~domain/commands/vat';
import {getPaymentVatRate, getSavedVatRate} from '~domain/vat';
import {selectProjectOptionsWithoutVat} from '~redux/selectors/projects';
import {selectPayments, selectProjectsById, selectSettings} from '~redux/selectors/records';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

/** Returns `getVatRate(projectId)` for the form of `editedPayment`, or of a new payment. */
export const usePaymentVatRates = editedPayment => {
  const settings = useSelector(selectSettings);
  const projectsById = useSelector(selectProjectsById);
  return projectId => {
    const rate = getPaymentVatRate(settings, projectsById.get(projectId), editedPayment);
    return projectId === editedPayment?.projectId ? getSavedVatRate(editedPayment, rate) : rate;
  };
};

export const useProjectOptionsWithoutVat = () => useSelector(selectProjectOptionsWithoutVat);

export const useCountOfPaymentsGainingVat = (projectIds, rate) =>
  listPaymentsGainingVat(useSelector(selectPayments), projectIds, rate).length;

export const useVatActions = () => {
  const {runCommand} = useCommands();
  return {
    saveVatSettings: values =>
      runCommand(
        saveVatSettings,
        values,
        values.projectIds?.length > 0
          ? {undoMessage: ar.vat.applied(values.projectIds.length)}
          : {successMessage: ar.vat.saved},
      ),
  };
};
