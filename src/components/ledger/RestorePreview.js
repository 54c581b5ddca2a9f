import {RECEIPT_COUNTERS} from '~domain/receiptSeries';
import {ar} from '~translations/ar';

import {LedgerSummary} from './LedgerSummary';
import {NextNumberFields} from './NextNumberFields';

/** What `backup` holds, beside `currentLedger` if there is one, and its next receipt numbers. */
export const RestorePreview = ({backup, currentLedger, control}) => (
  <>
    <LedgerSummary
      columns={[
        {title: ar.backup.inFile, ledger: backup},
        {title: ar.backup.onDevice, ledger: currentLedger},
      ].filter(({ledger}) => ledger)}
    />
    <NextNumberFields
      control={control}
      counters={RECEIPT_COUNTERS.filter(
        counter => counter === 'lastReceiptNumber' || backup.settings[counter] > 0,
      )}
      hint={ar.numbering.restoreHint}
    />
  </>
);
