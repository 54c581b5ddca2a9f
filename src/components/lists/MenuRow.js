import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';

import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {forceRightToLeft, isolateText} from '~translations/bidi';

import {Amount} from '../base/Amount';
import {Icon} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {OptionalTouchable} from '../base/OptionalTouchable';
import {Text} from '../base/Text';

/**
 * A row that opens something, with an `amount` or a text `value` before its chevron. `alert` comes
 * before the description, in red.
 */
export const MenuRow = ({
  icon,
  tone,
  title,
  titleColor = tone === 'danger' ? 'danger' : 'text',
  alert,
  description,
  amount,
  amountColor,
  value,
  onPress,
}) => {
  const formatMoney = useMoneyFormatter();
  const hasAmount = typeof amount === 'number';
  return (
    <OptionalTouchable
      label={formatList(title, alert, description, hasAmount && formatMoney(amount), value)}
      style={styles.row}
      onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.titles}>
        <Text weight="semibold" color={titleColor}>
          {title}
        </Text>
        {Boolean(alert || description) && (
          <Text variant="caption" color="textSecondary">
            {Boolean(alert) && (
              <Text variant="caption" color="danger">
                {alert}
              </Text>
            )}
            {forceRightToLeft(alert && description ? `، ${description}` : description || '')}
          </Text>
        )}
      </View>
      {hasAmount && (
        <View style={styles.end}>
          <Amount amount={amount} color={amountColor} align="end" />
        </View>
      )}
      {Boolean(value) && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.end}>
          {isolateText(value)}
        </Text>
      )}
      {onPress && <Icon icon={ChevronLeft} color="textSecondary" size={18} />}
    </OptionalTouchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: SPACING.sm + 2,
  },
  titles: {flex: 1, marginStart: 2},
  end: {maxWidth: '40%'},
});
