import {Card} from '~components/base/Card';
import {ProgressBar} from '~components/base/ProgressBar';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {getPaidColor} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {calculateCollectedPercent} from '~domain/totals';
import {formatPercent} from '~formatting/numbers';
import {ar} from '~translations/ar';

export const CollectionCard = ({totals}) => {
  const percent = calculateCollectedPercent(totals);
  return (
    <Card>
      <Figures
        figures={[
          {label: ar.dashboard.totalContracts, amount: totals.contractValue},
          {
            label: ar.dashboard.totalCollected,
            amount: totals.paid,
            color: getPaidColor(totals.paid),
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
