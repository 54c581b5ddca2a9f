import {formatAmountInWords} from '~domain/amountInWords';

import {formatChargeDate, formatChargeName} from './charges';

/** The content of the payment request for a `ClientDues`, shared by its preview and its PDF. */
export const buildPaymentRequest = ({totals, lines}, currency) => ({
  total: totals.due,
  totalInWords: formatAmountInWords(totals.due, currency),
  credit: totals.credit,
  lines: lines.map(({charge, project}) => ({
    id: `${project.id}:${charge.type}:${charge.record?.id}`,
    title: formatChargeName(charge),
    projectName: project.name,
    date: formatChargeDate(charge),
    amount: charge.openAmount,
  })),
});
