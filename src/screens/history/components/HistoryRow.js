import {memo} from 'react';

import {ExpenseRow} from '~components/ledger/ExpenseRow';
import {PaymentRow} from '~components/ledger/PaymentRow';
import {formatDate, formatDayAndMonth} from '~formatting/dates';
import {formatPaymentTitle, formatReceiptReference} from '~formatting/payments';
import {formatList} from '~formatting/text';
import {useClient} from '~hooks/useClients';
import {useProject} from '~hooks/useProjects';
import {ar} from '~translations/ar';

/** A cheque's number starts the note, since it does not fit on the client's line. */
const describePayment = (payment, clientName) => {
  const title = formatPaymentTitle(payment);
  const details = [formatReceiptReference(payment), payment.note];
  return payment.chequeNumber
    ? {subtitle: clientName, note: formatList(title, ...details)}
    : {subtitle: formatList(clientName, title), note: formatList(...details)};
};

/** A payment or an expense with its project, and under them its other searchable fields. */
export const HistoryRow = memo(({row: {type, entry, month}, ...rowProps}) => {
  // The list drops a deleted project's entries one render after the store does.
  const project = useProject(entry.projectId);
  const client = useClient(project?.clientId);
  // The month's heading gives the year.
  const caption = month ? formatDayAndMonth(entry.date) : formatDate(entry.date);

  return type === 'payment' ? (
    <PaymentRow
      payment={entry}
      projectName={project?.name}
      {...describePayment(entry, client?.name)}
      caption={caption}
      {...rowProps}
    />
  ) : (
    <ExpenseRow
      expense={entry}
      subtitle={entry.projectId ? project?.name : ar.officeExpenses}
      note={formatList(entry.description, entry.payee)}
      caption={caption}
      {...rowProps}
    />
  );
});
