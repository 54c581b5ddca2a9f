import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {Notice} from '~components/base/Notice';
import {LedgerSummary} from '~components/ledger/LedgerSummary';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {formatTimestamp} from '~formatting/timestamps';
import {ar} from '~translations/ar';

/** Closes with true after the restore, and stays open after a failed save. */
export const CopyPreviewSheet = ({savedAt, ledger, currentLedger, onRestore, onClose}) => {
  const restoreCopy = async () => {
    if (!(await onRestore(ledger)).errorCode) {
      onClose(true);
    }
  };
  return (
    <SheetLayout
      title={ar.earlierCopies.previewTitle(formatTimestamp(savedAt))}
      footer={
        <Columns>
          <Button variant="danger" label={ar.earlierCopies.restore} onPress={restoreCopy} />
          <Button variant="outline" label={ar.common.cancel} onPress={() => onClose()} />
        </Columns>
      }>
      <Notice icon={TriangleAlert} message={ar.earlierCopies.restoreNotice} />
      <LedgerSummary
        columns={[
          {title: ar.earlierCopies.inCopy, ledger},
          {title: ar.backup.onDevice, ledger: currentLedger},
        ]}
      />
    </SheetLayout>
  );
};
