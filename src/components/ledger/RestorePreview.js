import {RECEIPT_COUNTERS} from '~domain/receiptSeries';
import {ar} from '~translations/ar';

import {LedgerSummary} from './LedgerSummary';
import {NextNumberFields} from './NextNumberFields';

/** The next receipt numbers of `backup`, and what it holds beside `currentLedger`, if any. */
export const RestorePreview = ({backup, currentLedger, control}) => (
  <>
    <NextNumberFields
      control={control}
      counters={RECEIPT_COUNTERS.filter(
        counter => counter === 'lastReceiptNumber' || backup.settings[counter] > 0,
      )}
      hint={ar.numbering.restoreHint}
    />
    <LedgerSummary
      columns={[
        {title: ar.backup.inFile, ledger: backup},
        {title: ar.backup.onDevice, ledger: currentLedger},
      ].filter(({ledger}) => ledger)}
    />
  </>
);
