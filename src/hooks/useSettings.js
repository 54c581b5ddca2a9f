import {useSelector} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {updateSettings} from '~domain/commands/settings';
import {selectSettings} from '~redux/selectors/records';
import {commitChange} from '~redux/thunks/commit';
import {ar} from '~translations/ar';
import {getCurrency} from '~translations/currencies';

import {useCommands} from './useCommands';

export const useSettings = () => useSelector(selectSettings);

export const useOfficeName = () => useSelector(state => selectSettings(state).officeName);

export const useSettingsActions = () => {
  const {runThunk, runThunkWithProgress} = useCommands();
  const {showDialog} = useOverlays();
  return {
    saveOffice: fields => runThunk(commitChange(updateSettings, fields), ar.office.saved),
    changeCurrency: async currency => {
      const isConfirmed = await showDialog({
        variant: 'warning',
        title: ar.settings.currencyTitle(getCurrency(currency).name),
        message: ar.settings.currencyMessage,
        confirmLabel: ar.settings.currencyConfirm,
      });
      if (isConfirmed) {
        const thunk = commitChange(updateSettings, {currency});
        await runThunkWithProgress(ar.common.saving, thunk, ar.settings.currencySaved);
      }
    },
  };
};
