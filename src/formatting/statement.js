import {formatAmount} from '~domain/money';
import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';

import {formatMonthRange} from './dates';
import {formatPaymentMethod, formatReceiptReference} from './payments';

const appendNote = (title, note) => (note ? `${title}: ${isolateText(note)}` : title);

const formatTitle = ({type, record, amount}) => {
  const typeName = ar.entryTypes[type];
  switch (type) {
    case 'payment':
      return record.note || typeName;
    case 'pending_cheque':
      return record.note || ar.entryTypes.payment;
    case 'recharged_expense':
      return record.description || ar.statement.rechargedTitle;
    case 'bounced_cheque':
      return appendNote(
        `${typeName} ${ar.cheques.ofAmount(isolateNumber(formatAmount(amount)))}`,
        record.note,
      );
    default:
      return appendNote(typeName, record.note);
  }
};

/** Returns `{title, detail, reference}` for a `StatementLine`; only `title` is always set. */
export const describeStatementLine = line => ({
  title: formatTitle(line),
  detail:
    line.type === 'recharged_expense'
      ? ar.statement.rechargedDetail
      : line.record.method && formatPaymentMethod(line.record),
  reference: formatReceiptReference(line.record),
});

export const formatStatementPeriod = monthRange =>
  monthRange ? formatMonthRange(monthRange) : ar.statement.wholePeriod;

/**
 * Returns `{label, amount}`. The label tells a credit from a debt, so the amount has no sign. A
 * period's balance may be long out of date, so it is not called what the client owes.
 */
export const describeClosingBalance = (balance, monthRange) => {
  const {periodBalance, periodCredit, closingDue, closingCredit} = ar.statement;
  const [debtLabel, creditLabel] = monthRange
    ? [periodBalance, periodCredit]
    : [closingDue, closingCredit];
  return {label: balance < 0 ? creditLabel : debtLabel, amount: Math.abs(balance)};
};
