import {useSelector, useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {updateSettings} from '~domain/commands/settings';
import {selectIssuedCounts} from '~redux/selectors/payments';
import {selectCurrencyCode, selectSettings} from '~redux/selectors/records';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {useCommands} from './useCommands';
import {hasIssuedReceipts} from './useIssuedReceiptsPrompt';

export const useSettings = () => useSelector(selectSettings);

export const useCurrencyCode = () => useSelector(selectCurrencyCode);

export const useOfficeName = () => useSelector(state => selectSettings(state).officeName);

export const useSettingsActions = () => {
  const store = useStore();
  const {runCommand} = useCommands();
  const {showDialog} = useOverlays();
  return {
    saveOffice: fields => runCommand(updateSettings, fields, {successMessage: ar.office.saved}),
    changeCurrency: async currency => {
      const counts = selectIssuedCounts(store.getState(), {});
      const isConfirmed = await showDialog({
        variant: 'warning',
        title: ar.settings.currencyTitle(getCurrency(currency).name),
        message: hasIssuedReceipts(counts)
          ? `${ar.settings.currencyMessage}\n${ar.issuedReceipts.changeMessage(counts)}`
          : ar.settings.currencyMessage,
        confirmLabel: ar.settings.currencyConfirm,
      });
      if (isConfirmed) {
        await runCommand(
          updateSettings,
          {currency},
          {progressMessage: ar.common.saving, successMessage: ar.settings.currencySaved},
        );
      }
    },
  };
};
