import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import {useState} from 'react';

import {Button} from '~components/base/Button';
import {Notice} from '~components/base/Notice';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useBackupActions} from '~hooks/useBackup';
import {ar} from '~translations/ar';

const KEPT_NOTICE = {tone: 'success', icon: CircleCheck, message: ar.erase.exported};
const NOT_KEPT_NOTICE = {tone: 'danger', icon: TriangleAlert, message: ar.erase.notExported};

/** Offers a backup before the erase, and shows whether one was kept. */
export const ExportFirstActions = () => {
  const {exportBackup, saveBackup} = useBackupActions();
  const [notice, setNotice] = useState(null);
  useAnnouncement(notice?.message);

  // A cancelled second export does not undo the first.
  const runExport = async deliverBackup => {
    const isKept = await deliverBackup();
    setNotice(current => (isKept ? KEPT_NOTICE : (current ?? NOT_KEPT_NOTICE)));
  };

  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        variant="outline"
        icon={Upload}
        label={ar.erase.exportFirst}
        onPress={() => runExport(exportBackup)}
      />
      <Button
        variant="plain"
        layout="compact"
        icon={FolderDown}
        label={ar.erase.saveFirst}
        onPress={() => runExport(saveBackup)}
      />
    </>
  );
};
