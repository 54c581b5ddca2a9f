import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';

import {Icon} from '~components/base/Icon';
import {IconTile} from '~components/base/IconTile';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {formatList} from '~formatting/text';
import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

export const SettingsRow = ({icon, tone = 'neutral', title, description, value, onPress}) => (
  <Touchable label={formatList(title, description, value)} style={styles.row} onPress={onPress}>
    <IconTile icon={icon} tone={tone} size={36} />
    <View style={styles.titles}>
      <Text weight="medium" color={tone}>
        {title}
      </Text>
      {description && (
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
    {value && (
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
        {isolateText(value)}
      </Text>
    )}
    <Icon icon={ChevronLeft} color="textSecondary" size={18} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  },
  titles: {flex: 1, marginStart: 2},
  value: {maxWidth: '40%'},
});
