import {useNavigation} from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {memo} from 'react';

import {Link} from '~components/base/Link';
import {SectionHeading} from '~components/layout/SectionHeading';
import {METHOD_ICONS} from '~components/ledger/appearance';
import {EntryRow} from '~components/lists/EntryRow';
import {getRowPosition} from '~components/lists/GroupedRow';
import {ROUTES} from '~constants/routeNames';
import {formatShortDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

const LatestEntryRow = memo(({entry, tab, ...rowProps}) => {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <EntryRow
      {...rowProps}
      amount={entry.amount}
      caption={formatShortDate(entry.date, today)}
      onPress={() => navigation.navigate(ROUTES.projectDetail, {projectId: entry.projectId, tab})}
    />
  );
});

export const LatestPayments = memo(({items}) => (
  <>
    <SectionHeading title={ar.dashboard.latestPayments} />
    {items.map(({payment, project, client}, index) => (
      <LatestEntryRow
        key={payment.id}
        entry={payment}
        tab="payments"
        icon={METHOD_ICONS[payment.method]}
        tone="success"
        amountColor="success"
        title={project.name}
        subtitle={formatList(client.name, ar.paymentMethods[payment.method])}
        {...getRowPosition(index, items)}
      />
    ))}
  </>
));

export const LatestExpenses = memo(({items}) => {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={ar.dashboard.latestExpenses}>
        <Link
          label={ar.common.showAll}
          onPress={() => navigation.navigate(ROUTES.expenseHistory)}
        />
      </SectionHeading>
      {items.map(({expense, project, category}, index) => (
        <LatestEntryRow
          key={expense.id}
          entry={expense}
          tab="expenses"
          icon={ReceiptText}
          tone="warning"
          title={category.name}
          subtitle={project.name}
          {...getRowPosition(index, items)}
        />
      ))}
    </>
  );
});
