import {useMemo} from 'react';

import {NextNumberFields} from '~components/ledger/NextNumberFields';
import {FormSheet} from '~components/sheets/FormSheet';
import {getNextNumberValues} from '~domain/receiptCounters';
import {RECEIPT_COUNTERS} from '~domain/receiptSeries';
import {createNumberingFormSchema} from '~domain/schemas/numberingForms';
import {ar} from '~translations/ar';

export const NumberingSheet = ({ledger, ...sheetProps}) => {
  const schema = useMemo(() => createNumberingFormSchema(ledger), [ledger]);
  return (
    <FormSheet
      {...sheetProps}
      title={ar.numbering.title}
      submitLabel={ar.common.save}
      schema={schema}
      defaultValues={getNextNumberValues(ledger)}
      renderFields={({control}) => (
        <NextNumberFields control={control} counters={RECEIPT_COUNTERS} hint={ar.numbering.hint} />
      )}
    />
  );
};
