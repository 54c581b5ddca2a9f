import {ar} from '~translations/ar';

import {formatChargeDate, formatChargeName} from './charges';
import {formatIban} from './iban';
import {formatList} from './text';

// The IBAN has a line of its own, so that it is easy to copy.
const listBankLines = ({bankName, iban}) =>
  iban
    ? [
        ar.reminder.bankHeading,
        bankName && ar.reminder.bankName(bankName),
        ar.reminder.ibanHeading,
        formatIban(iban),
      ]
    : [bankName && ar.reminder.bankName(bankName)];

const joinLines = (lines, separator = '\n') => lines.filter(Boolean).join(separator);

/** The message that asks a client for their `ClientDues`. */
export const formatReminder = ({client, totals, lines}, settings, formatMoney) => {
  const request = [
    ar.reminder.greeting(client.name, formatMoney(totals.due)),
    ...lines.map(({charge, project}) =>
      ar.reminder.line(
        formatList(project.name, formatChargeName(charge), formatChargeDate(charge)),
        formatMoney(charge.openAmount),
      ),
    ),
    totals.credit > 0 && ar.reminder.afterCredit(formatMoney(totals.credit)),
  ];
  return joinLines(
    [
      joinLines(request),
      joinLines(listBankLines(settings)),
      ar.reminder.closing(settings.officeName),
    ],
    '\n\n',
  );
};
