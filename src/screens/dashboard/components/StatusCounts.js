import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '~components/base/Card';
import {Columns} from '~components/base/Columns';
import {IconTile} from '~components/base/IconTile';
import {Text} from '~components/base/Text';
import {STATUS_APPEARANCE} from '~components/ledger/appearance';
import {ROUTES} from '~constants/routeNames';
import {PROJECT_STATUSES} from '~domain/ledger';
import {formatList} from '~formatting/text';
import {SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';
import {ar} from '~translations/ar';

export const StatusCounts = memo(({counts}) => {
  const navigation = useNavigation();
  return (
    <Columns>
      {PROJECT_STATUSES.map(status => (
        <Card
          key={status}
          label={formatList(ar.statuses[status], ar.counts.projects(counts[status]))}
          style={styles.card}
          onPress={() => navigation.navigate(ROUTES.projectsByStatus, {status})}>
          <View>
            <Text variant="title" maxFontSizeMultiplier={1}>
              {counts[status]}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {ar.statuses[status]}
            </Text>
          </View>
          <IconTile {...STATUS_APPEARANCE[status]} size={34} />
        </Card>
      ))}
    </Columns>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: SPACING.sm + 1,
    paddingHorizontal: SPACING.sm + 2,
  },
});
