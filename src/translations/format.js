import {ar} from './ar';
import {isolateNumber, isolateText} from './bidi';

const getYear = dateOrMonth => dateOrMonth.slice(0, 4);

const formatMonthName = dateOrMonth => ar.dates.months[Number(dateOrMonth.slice(5, 7)) - 1];

export const formatMonth = month => `${formatMonthName(month)} ${getYear(month)}`;

export const formatDayAndMonth = date => `${Number(date.slice(8))} ${formatMonthName(date)}`;

export const formatDate = date => `${formatDayAndMonth(date)} ${getYear(date)}`;

/** Omits the year when it is the current one. */
export const formatShortDate = (date, today) =>
  getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatDate(date);

export const formatMonthRange = ({from, to}) => {
  if (from === to) {
    return formatMonth(from);
  }
  const start = getYear(from) === getYear(to) ? formatMonthName(from) : formatMonth(from);
  return `${start} – ${formatMonth(to)}`;
};

export const formatPercent = percent => isolateNumber(`${percent}%`);

export const formatProgressOffer = progress =>
  ar.projects.raiseProgress(formatPercent(progress), formatPercent(100));

export const formatReceiptNumber = number => String(number).padStart(4, '0');

/** Joins the non-empty parts with Arabic commas. */
export const formatList = (...parts) => parts.filter(Boolean).map(isolateText).join('، ');

/** Formats an axis amount, in hundredths, as "120 ألف". */
export const formatCompactAmount = amount => {
  const units = amount / 100;
  const scale = ar.chart.scales.find(({value}) => units >= value);
  return scale ? `${units / scale.value} ${scale.label}` : String(units);
};

export const formatPaymentMethod = ({method, chequeNumber}) =>
  method === 'cheque' && chequeNumber
    ? ar.payments.chequeWithNumber(isolateNumber(chequeNumber))
    : ar.paymentMethods[method];

export const formatReceiptReference = ({receiptNumber}) =>
  receiptNumber && ar.receipt.reference(formatReceiptNumber(receiptNumber));

export const getRemainingLabel = remaining =>
  remaining < 0 ? ar.totals.overCollected : ar.totals.remaining;

/** The description of a statement line: a contract, or a payment with its method and receipt. */
export const formatStatementLine = ({payment}) =>
  payment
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

/** An error code may carry a limit after a colon: "too_long:80". */
export const formatError = errorCode => {
  const [code, limit] = errorCode.split(':');
  return limit ? ar.errors[code](Number(limit)) : ar.errors[code];
};

/** Names the cause and, from a path such as "payments.3.amount", the record and the field. */
export const formatBackupError = ({errorCode, path}) => {
  const cause = ar.backup.errors[errorCode] ?? formatError(errorCode);
  if (!path) {
    return cause;
  }
  const [collection, ...rest] = path.split('.');
  const hasIndex = /^\d+$/.test(rest[0]);
  const record = hasIndex
    ? ar.backup.recordNames[collection](Number(rest[0]) + 1)
    : ar.backup.collectionNames[collection];
  return ar.backup.recordError(record, ar.fields[rest[hasIndex ? 1 : 0]], cause);
};
