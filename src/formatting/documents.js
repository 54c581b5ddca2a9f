import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';

import {formatMonthRange} from './dates';
import {formatPaymentMethod, formatReceiptReference} from './payments';
import {formatList} from './text';

/** The description of a statement line: a contract, or a payment with its method and receipt. */
export const formatStatementLine = ({type, record: payment}) =>
  type === 'payment'
    ? formatList(
        ar.statement.payment,
        formatPaymentMethod(payment),
        formatReceiptReference(payment),
      )
    : ar.fields.contractValue;

export const formatStatementPeriod = monthRange =>
  monthRange ? formatMonthRange(monthRange) : ar.statement.wholePeriod;

/** A period's closing balance may be long out of date, so it is not called what the client owes. */
export const formatClosingLabel = (balance, monthRange) => {
  if (monthRange) {
    return ar.statement.periodBalance;
  }
  return balance < 0 ? ar.statement.closingCredit : ar.statement.closingDue;
};

export const formatLetterheadLines = ({officeAddress, officePhone, registrationNumber}) =>
  [
    officeAddress && isolateText(officeAddress),
    officePhone && ar.office.phoneLine(isolateNumber(officePhone)),
    registrationNumber && ar.office.registrationLine(isolateNumber(registrationNumber)),
  ].filter(Boolean);
