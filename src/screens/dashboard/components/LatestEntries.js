import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {Link} from '~components/base/Link';
import {SectionHeading} from '~components/layout/SectionHeading';
import {ExpenseRow} from '~components/ledger/ExpenseRow';
import {PaymentRow} from '~components/ledger/PaymentRow';
import {getRowPosition} from '~components/lists/GroupedRow';
import {ROUTES} from '~constants/routeNames';
import {useLatestExpenses, useLatestPayments} from '~hooks/useDashboard';
import {ar} from '~translations/ar';

export const LatestPayments = memo(() => {
  const navigation = useNavigation();
  const items = useLatestPayments();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={ar.dashboard.latestPayments}>
        <Link
          label={ar.common.showAll}
          onPress={() => navigation.navigate(ROUTES.paymentHistory)}
        />
      </SectionHeading>
      {items.map(({payment, project, client}, index) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          projectName={project.name}
          clientName={client.name}
          {...getRowPosition(index, items)}
          onPress={() =>
            navigation.navigate(ROUTES.projectDetail, {projectId: project.id, tab: 'payments'})
          }
        />
      ))}
    </>
  );
});

/** An expense opens its project. An office expense has none, and opens its form. */
export const LatestExpenses = memo(() => {
  const navigation = useNavigation();
  const items = useLatestExpenses();
  if (items.length === 0) {
    return null;
  }

  const openExpense = ({id, projectId}) =>
    projectId === null
      ? navigation.navigate(ROUTES.expenseForm, {expenseId: id})
      : navigation.navigate(ROUTES.projectDetail, {projectId, tab: 'expenses'});

  return (
    <>
      <SectionHeading title={ar.dashboard.latestExpenses}>
        <Link
          label={ar.common.showAll}
          onPress={() => navigation.navigate(ROUTES.expenseHistory)}
        />
      </SectionHeading>
      {items.map(({expense, project}, index) => (
        <ExpenseRow
          key={expense.id}
          expense={expense}
          projectName={project?.name}
          {...getRowPosition(index, items)}
          onPress={() => openExpense(expense)}
        />
      ))}
    </>
  );
});
