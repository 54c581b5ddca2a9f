import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {memo} from 'react';
import {View} from 'react-native';

import {Card} from '~components/base/Card';
import {Divider} from '~components/base/Divider';
import {Icon} from '~components/base/Icon';
import {Row} from '~components/base/Row';
import {Text} from '~components/base/Text';
import {getPaidColor, getSignColor} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {ROUTES} from '~constants/routeNames';
import {createThemedStyles} from '~contexts/theme';
import {getRemainingLabel} from '~formatting/projects';
import {formatList} from '~formatting/text';
import {useClientSummary} from '~hooks/useClients';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

const getInitial = name => [...name.replace(ar.clients.namePrefixPattern, '')][0].toUpperCase();

export const ClientCard = memo(({clientId}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatMoney = useMoneyFormatter();
  const summary = useClientSummary(clientId);
  // The list drops a deleted client one render after the store does.
  if (!summary) {
    return null;
  }
  const {client, projectCount, contractValue, paid, remaining} = summary;
  const figures = [
    {label: ar.totals.contracts, amount: contractValue},
    {label: ar.totals.paid, amount: paid, color: getPaidColor(paid)},
    {label: getRemainingLabel(remaining), amount: remaining, color: getSignColor(remaining)},
  ];

  return (
    <Card
      label={formatList(
        client.name,
        ar.counts.projects(projectCount),
        ...figures.map(({label, amount}) => `${label} ${formatMoney(amount)}`),
      )}
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.clientDetail, {clientId})}>
      <Row gap={SPACING.sm + 2}>
        <View style={styles.avatar}>
          <Text weight="bold" color="info" align="center" maxFontSizeMultiplier={1}>
            {getInitial(client.name)}
          </Text>
        </View>
        <View style={styles.names}>
          <Text variant="section" numberOfLines={2}>
            {isolateText(client.name)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {ar.counts.projects(projectCount)}
          </Text>
        </View>
        <Icon icon={ChevronLeft} color="textSecondary" size={18} />
      </Row>
      <Divider />
      <Figures figures={figures} isDivided={false} />
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.sm + 2,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md + 1,
  },
  avatar: {
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    backgroundColor: colors.infoTint,
  },
  names: {flex: 1},
}));
