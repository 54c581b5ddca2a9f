import {formatAmount} from '~domain/money';
import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';

import {formatMonthRange} from './dates';
import {formatPaymentMethod, formatReceiptReference} from './payments';
import {formatList} from './text';

const appendNote = (title, note) => (note ? `${title}: ${isolateText(note)}` : title);

const formatTitle = ({type, record, amount}) => {
  const typeName = ar.entryTypes[type];
  switch (type) {
    case 'payment':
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

const formatDetail = ({type, record}) =>
  type === 'recharged_expense'
    ? ar.statement.rechargedDetail
    : record.method && formatPaymentMethod(record);

/**
 * Returns `{title, detail, reference}` for a `StatementLine`; only `title` is always set. The title
 * of a payment without a note has room for its method.
 */
export const describeStatementLine = line => {
  const title = formatTitle(line);
  const detail = formatDetail(line);
  const reference = formatReceiptReference(line.record);
  return title === ar.entryTypes.payment
    ? {title: formatList(title, detail), reference}
    : {title, detail, reference};
};

export const formatStatementPeriod = monthRange =>
  monthRange ? formatMonthRange(monthRange) : ar.statement.wholePeriod;

/**
 * Returns `{label, amount}`. The label gives the sign, so `amount` is absolute. With a
 * `monthRange` the balance may be outdated, so the label does not call it due.
 */
export const describeClosingBalance = (balance, monthRange) => {
  const {periodBalance, periodCredit, closingDue, closingCredit} = ar.statement;
  const [debtLabel, creditLabel] = monthRange
    ? [periodBalance, periodCredit]
    : [closingDue, closingCredit];
  return {label: balance < 0 ? creditLabel : debtLabel, amount: Math.abs(balance)};
};
