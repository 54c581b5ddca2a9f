import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';

import {formatIban} from './iban';
import {formatList} from './text';

/** Turning VAT off keeps `vatNumber` in the settings, but takes it off the documents. */
export const formatLetterheadLines = settings => {
  const {officeAddress, officePhone, registrationNumber, vatRate, vatNumber} = settings;
  return [
    officeAddress && isolateText(officeAddress),
    officePhone && ar.office.phoneLine(isolateNumber(officePhone)),
    registrationNumber && ar.office.registrationLine(isolateNumber(registrationNumber)),
    vatRate > 0 && vatNumber && ar.documents.vatNumberLine(isolateNumber(vatNumber)),
  ].filter(Boolean);
};

/** Returns `{heading, iban}`, or null for an office with neither a bank nor an IBAN. */
export const formatBankDetails = ({bankName, iban}) =>
  bankName || iban
    ? {heading: formatList(ar.documents.bankHeading, bankName), iban: iban && formatIban(iban)}
    : null;
