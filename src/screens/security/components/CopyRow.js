import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import {GroupedRow} from '~components/lists/GroupedRow';
import {MenuRow} from '~components/lists/MenuRow';
import {formatAmountWithCurrency} from '~formatting/numbers';
import {formatTimestamp} from '~formatting/timestamps';
import {ar} from '~translations/ar';

const APPEARANCES = {
  save: {icon: History, tone: 'neutral'},
  import: {icon: Download, tone: 'warning'},
  migration: {icon: RefreshCw, tone: 'info'},
};

/** A copy's totals are in its own currency, which an import may since have replaced. */
export const CopyRow = ({copy: {savedAt, replacedBy, currency, totals}, onPress, ...position}) => {
  const formatTotal = field =>
    `${ar.backup.totalNames[field]} ${formatAmountWithCurrency(totals[field], currency)}`;
  const lines = [
    ar.earlierCopies.replacedBy[replacedBy],
    formatTotal('paid'),
    formatTotal('expenses'),
  ];
  return (
    <GroupedRow {...position}>
      <MenuRow
        {...APPEARANCES[replacedBy]}
        title={formatTimestamp(savedAt)}
        description={lines.filter(Boolean).join('\n')}
        onPress={onPress}
      />
    </GroupedRow>
  );
};
