import {useNavigation} from '@react-navigation/native';

import {Card} from '~components/base/Card';
import {ProgressBar} from '~components/base/ProgressBar';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {getPaidColor} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {ROUTES} from '~constants/routeNames';
import {calculateCollectedPercent} from '~domain/totals';
import {formatPercent} from '~formatting/numbers';
import {ar} from '~translations/ar';

export const TotalsCard = ({totals}) => {
  const navigation = useNavigation();
  const percent = calculateCollectedPercent(totals);
  return (
    <Card>
      <Figures
        figures={[
          {
            label: ar.dashboard.totalContracts,
            amount: totals.contractValue,
            onPress: () => navigation.navigate(ROUTES.projectsByStatus, {status: 'all'}),
          },
          {
            label: ar.dashboard.totalCollected,
            amount: totals.paid,
            color: getPaidColor(totals.paid),
            onPress: () => navigation.navigate(ROUTES.paymentHistory),
          },
        ]}
      />
      {totals.contractValue > 0 && (
        <Row>
          <ProgressBar percent={percent} color="success" />
          <Text variant="small" color="textSecondary">
            {ar.dashboard.collectedShare(formatPercent(percent))}
          </Text>
        </Row>
      )}
    </Card>
  );
};
