import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import {Card} from '~components/base/Card';
import {Notice} from '~components/base/Notice';
import {Figures} from '~components/ledger/Figures';
import {describeClosingBalance} from '~formatting/statement';
import {ar} from '~translations/ar';

export const StatementSummary = ({
  statement: {closingBalance, futureLineCount},
  monthRange,
  due,
}) => {
  const isDuePartOfBalance = !monthRange && closingBalance > 0;
  return (
    <Card>
      <Figures
        figures={[
          describeClosingBalance(closingBalance, monthRange),
          {
            label: isDuePartOfBalance ? ar.statement.duePart : ar.collections.dueNow,
            amount: due,
            color: due > 0 ? 'danger' : 'text',
          },
        ]}
      />
      {futureLineCount > 0 && (
        <Notice
          tone="info"
          icon={CalendarClock}
          message={ar.statement.futureNotice(futureLineCount)}
        />
      )}
    </Card>
  );
};
