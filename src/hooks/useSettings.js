import {useSelector} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {updateSettings} from '~domain/commands/settings';
import {selectSettings} from '~redux/selectors/records';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {useCommands} from './useCommands';

export const useSettings = () => useSelector(selectSettings);

export const useOfficeName = () => useSelector(state => selectSettings(state).officeName);

export const useSettingsActions = () => {
  const {runCommand} = useCommands();
  const {showDialog} = useOverlays();
  return {
    saveOffice: fields => runCommand(updateSettings, fields, {successMessage: ar.office.saved}),
    changeCurrency: async currency => {
      const isConfirmed = await showDialog({
        variant: 'warning',
        title: ar.settings.currencyTitle(getCurrency(currency).name),
        message: ar.settings.currencyMessage,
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
