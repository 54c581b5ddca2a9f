import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Row} from '~components/base/Row';
import {getPaidColor, getSignColor} from '~components/ledger/appearance';
import {ClientIdentity} from '~components/ledger/ClientIdentity';
import {Figures} from '~components/ledger/Figures';
import {ROUTES} from '~constants/routeNames';
import {getRemainingLabel} from '~formatting/projects';
import {formatList} from '~formatting/text';
import {useClientSummary} from '~hooks/useClients';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const ClientCard = memo(({clientId}) => {
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const summary = useClientSummary(clientId);
  // The list drops a deleted client one render after the store does.
  if (!summary) {
    return null;
  }
  const {client, distinguishingDetails, projectCount, contractValue, paid, remaining, overdue} =
    summary;
  const description = formatList(ar.counts.projects(projectCount), distinguishingDetails);
  const figures = [
    {label: ar.totals.contracts, amount: contractValue},
    {label: ar.totals.paid, amount: paid, color: getPaidColor(paid)},
    {
      label: getRemainingLabel(remaining),
      amount: Math.abs(remaining),
      color: getSignColor(remaining),
    },
  ];

  return (
    <Card
      isListItem
      label={formatList(
        client.name,
        description,
        ...figures.map(({label, amount}) => `${label} ${formatMoney(amount)}`),
        overdue > 0 && ar.projects.overdue(formatMoney(overdue)),
      )}

      onPress={() => navigation.navigate(ROUTES.clientDetail, {clientId})}>
      <Row gap={SPACING.sm + 2}>
        <ClientIdentity name={client.name} description={description} overdue={overdue} />
      </Row>
      <Divider />
      <Figures figures={figures} isDivided={false} />
    </Card>
  );
});
