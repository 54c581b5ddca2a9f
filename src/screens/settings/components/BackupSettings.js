import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import History from 'lucide-react-native/icons/history';
import Upload from 'lucide-react-native/icons/upload';

import {MenuRow} from '~components/lists/MenuRow';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {formatLastExport} from '~formatting/backup';
import {useBackupActions, useBackupPicker} from '~hooks/useBackup';
import {useSettings} from '~hooks/useSettings';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {ImportPreviewSheet} from './ImportPreviewSheet';
import {SettingsGroup} from './SettingsGroup';

export const BackupSettings = () => {
  const navigation = useNavigation();
  const {lastExportAt} = useSettings();
  const today = useToday();
  const {showSheet} = useOverlays();
  const pickBackup = useBackupPicker();
  const {exportBackup, saveBackup, importBackup} = useBackupActions();

  const chooseBackup = async () => {
    const backup = await pickBackup();
    if (backup) {
      await showSheet(ImportPreviewSheet, {backup, onImport: importBackup});
    }
  };

  return (
    <SettingsGroup title={ar.backup.title}>
      <MenuRow
        icon={Upload}
        title={ar.backup.export}
        value={formatLastExport(lastExportAt, today)}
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
    </SettingsGroup>
  );
};
