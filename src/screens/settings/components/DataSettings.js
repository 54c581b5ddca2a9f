import {useNavigation} from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash-2';

import {MenuRow} from '~components/lists/MenuRow';
import {ExportFormatSheet} from '~components/sheets/ExportFormatSheet';
import {MonthRangeSheet} from '~components/sheets/MonthRangeSheet';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {useSpreadsheetExport} from '~hooks/useSpreadsheetExport';
import {ar} from '~translations/ar';

import {SettingsGroup} from './SettingsGroup';

export const DataSettings = () => {
  const navigation = useNavigation();
  const {showSheet} = useOverlays();
  const {shareWorkbook, shareCsv} = useSpreadsheetExport();

  const chooseExportPeriod = async () => {
    const choice = await showSheet(MonthRangeSheet, {
      title: ar.accountantExport.title,
      confirmLabel: ar.accountantExport.export,
    });
    if (choice) {
      await showSheet(ExportFormatSheet, {
        onShareWorkbook: () => shareWorkbook(choice.monthRange),
        onShareCsv: () => shareCsv(choice.monthRange),
      });
    }
  };

  return (
    <SettingsGroup title={ar.settings.data}>
      <MenuRow
        icon={FileInput}
        title={ar.projectImport.title}
        description={ar.projectImport.description}
        onPress={() => navigation.navigate(ROUTES.projectImport)}
      />
      <MenuRow
        icon={FileSpreadsheet}
        title={ar.accountantExport.title}
        description={ar.accountantExport.description}
        onPress={chooseExportPeriod}
      />
      <MenuRow
        icon={Trash}
        tone="danger"
        title={ar.erase.title}
        onPress={() => navigation.navigate(ROUTES.erase)}
      />
    </SettingsGroup>
  );
};
