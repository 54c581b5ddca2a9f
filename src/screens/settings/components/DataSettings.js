import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';

import {MonthRangeSheet} from '~components/sheets/MonthRangeSheet';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {countDaysSince} from '~domain/backupReminder';
import {useBackupActions, useBackupPicker} from '~hooks/useBackup';
import {useCsvExport} from '~hooks/useDocuments';
import {useSettings} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {ImportPreviewSheet} from './ImportPreviewSheet';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';

export const DataSettings = () => {
  const navigation = useNavigation();
  const {lastExportAt} = useSettings();
  const today = useToday();
  const {showSheet} = useOverlays();
  const pickBackup = useBackupPicker();
  const {exportBackup, importBackup} = useBackupActions();
  const exportEntries = useCsvExport();

  const chooseBackup = async () => {
    const backup = await pickBackup();
    if (backup) {
      await showSheet(ImportPreviewSheet, {backup, onImport: importBackup});
    }
  };

  const chooseCsvPeriod = async () => {
    const choice = await showSheet(MonthRangeSheet, {
      title: ar.csv.title,
      confirmLabel: ar.csv.export,
    });
    if (choice) {
      await exportEntries(choice.monthRange);
    }
  };

  return (
    <SettingsGroup title={ar.settings.data}>
      <SettingsRow
        icon={Upload}
        title={ar.backup.export}
        value={
          lastExportAt
            ? ar.dates.daysAgo(countDaysSince(lastExportAt, today))
            : ar.backup.neverExported
        }
        onPress={exportBackup}
      />
      <SettingsRow icon={Download} title={ar.backup.import} onPress={chooseBackup} />
      <SettingsRow
        icon={FileSpreadsheet}
        title={ar.csv.title}
        description={ar.csv.description}
        onPress={chooseCsvPeriod}
      />
      <SettingsRow
        icon={Trash}
        tone="danger"
        title={ar.erase.title}
        onPress={() => navigation.navigate(ROUTES.erase)}
      />
    </SettingsGroup>
  );
};
