import {StyleSheet, View} from 'react-native';

import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

import {GroupedRow} from './GroupedRow';
import {Amount} from '../base/Amount';
import {Badge} from '../base/Badge';
import {IconTile} from '../base/IconTile';
import {OptionalTouchable} from '../base/OptionalTouchable';
import {Text} from '../base/Text';

const Caption = ({text}) =>
  Boolean(text) && (
    <Text variant="small" color="textSecondary" align="end">
      {text}
    </Text>
  );

/**
 * A line of money: what it is at the start, and at the end its amount, two captions and `badge`,
 * which is a Badge's props. `children` go under the line, outside its touch target.
 */
export const EntryRow = ({
  icon,
  tone,
  title,
  subtitle,
  note,
  amount,
  amountColor,
  caption,
  footnote,
  badge,
  isFirst,
  isLast,
  onPress,
  children,
}) => {
  const formatMoney = useMoneyFormatter();
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <OptionalTouchable
        label={formatList(
          title,
          subtitle,
          note,
          formatMoney(amount),
          caption,
          badge?.text,
          footnote,
        )}
        style={styles.row}
        onPress={onPress}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.description}>
          <Text weight="semibold" numberOfLines={2}>
            {isolateText(title)}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {isolateText(subtitle)}
            </Text>
          )}
          {Boolean(note) && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {isolateText(note)}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          <Amount amount={amount} color={amountColor} align="end" />
          <Caption text={caption} />
          <Caption text={footnote} />
          {badge && <Badge {...badge} />}
        </View>
      </OptionalTouchable>
      {children}
    </GroupedRow>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    minHeight: 70,
    paddingVertical: SPACING.md,
  },
  description: {flex: 1},
  figures: {maxWidth: '44%', alignItems: 'flex-end', gap: 2},
});
