import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {Notice} from '~components/base/Notice';
import {LedgerSummary} from '~components/ledger/LedgerSummary';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {useLedger} from '~hooks/useLedger';
import {ar} from '~translations/ar';

/** Stays open after a failed save, so that the user can try again. */
export const ImportPreviewSheet = ({backup, onImport, close}) => (
  <SheetLayout
    title={ar.backup.previewTitle}
    footer={
      <Columns>
        <Button
          variant="danger"
          label={ar.backup.replace}
          onPress={async () => (await onImport(backup)) && close()}
        />
        <Button variant="outline" label={ar.common.cancel} onPress={() => close()} />
      </Columns>
    }>
    <Notice icon={TriangleAlert} message={ar.backup.replaceNotice} />
    <LedgerSummary
      columns={[
        {title: ar.backup.inFile, ledger: backup},
        {title: ar.backup.onDevice, ledger: useLedger()},
      ]}
    />
  </SheetLayout>
);
