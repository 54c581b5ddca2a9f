import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo} from 'react';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {Notice} from '~components/base/Notice';
import {SubmitButton} from '~components/forms/SubmitButton';
import {RestorePreview} from '~components/ledger/RestorePreview';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {findLatestChange} from '~domain/ledgerSummary';
import {applyNextNumbers, getNextNumberValues} from '~domain/receiptCounters';
import {createRestoreFormSchema} from '~domain/schemas/numberingForms';
import {useValidatedForm} from '~hooks/forms/useValidatedForm';
import {useLedger} from '~hooks/useLedger';
import {ar} from '~translations/ar';

/** Stays open after a failed save, so that the user can try again. */
export const ImportPreviewSheet = ({backup, onImport, onClose}) => {
  const currentLedger = useLedger();
  const isOlder = useMemo(
    () => findLatestChange(backup) < findLatestChange(currentLedger),
    [backup, currentLedger],
  );
  const form = useValidatedForm({
    schema: createRestoreFormSchema(backup),
    defaultValues: getNextNumberValues(backup),
    onSave: values => onImport(applyNextNumbers(backup, values)),
    onSaved: () => onClose(),
  });

  return (
    <SheetLayout
      title={ar.backup.previewTitle}
      footer={
        <Columns>
          <SubmitButton form={form} variant="danger" label={ar.backup.replace} />
          <Button variant="outline" label={ar.common.cancel} onPress={() => onClose()} />
        </Columns>
      }>
      <Notice
        tone={isOlder ? 'danger' : 'warning'}
        icon={TriangleAlert}
        message={isOlder ? ar.backup.olderNotice : ar.backup.replaceNotice}
      />
      <RestorePreview backup={backup} currentLedger={currentLedger} control={form.control} />
    </SheetLayout>
  );
};
