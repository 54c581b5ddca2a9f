import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderDown from 'lucide-react-native/icons/folder-down';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';

import {useAccountantExport} from '~components/ledger/useAccountantExport';
import {MenuRow} from '~components/lists/MenuRow';
import {MonthRangeSheet} from '~components/sheets/MonthRangeSheet';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {formatLastExport} from '~formatting/backup';
import {useBackupActions, useBackupPicker} from '~hooks/useBackup';
import {useLedger} from '~hooks/useLedger';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {ImportPreviewSheet} from './ImportPreviewSheet';
import {SettingsGroup} from './SettingsGroup';

export const DataSettings = () => {
  const navigation = useNavigation();
  const currentLedger = useLedger();
  const today = useToday();
  const {showSheet} = useOverlays();
  const pickBackup = useBackupPicker();
  const {exportBackup, saveBackup, importBackup} = useBackupActions();
  const exportEntries = useAccountantExport();

  const chooseBackup = async () => {
    const backup = await pickBackup();
    if (backup) {
      await showSheet(ImportPreviewSheet, {backup, currentLedger, onImport: importBackup});
    }
  };

  const chooseExportPeriod = async () => {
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
      <MenuRow
        icon={Upload}
        title={ar.backup.export}
        value={formatLastExport(currentLedger.settings.lastExportAt, today)}
        onPress={exportBackup}
      />
      <MenuRow icon={FolderDown} title={ar.backup.saveToFile} onPress={saveBackup} />
      <MenuRow icon={Download} title={ar.backup.import} onPress={chooseBackup} />
      <MenuRow
        icon={History}
        title={ar.earlierCopies.title}
        description={ar.earlierCopies.description}
        onPress={() => navigation.navigate(ROUTES.earlierCopies)}
      />
      <MenuRow
        icon={FileInput}
        title={ar.projectImport.title}
        description={ar.projectImport.description}
        onPress={() => navigation.navigate(ROUTES.projectImport)}
      />
      <MenuRow
        icon={FileSpreadsheet}
        title={ar.csv.title}
        description={ar.csv.description}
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
