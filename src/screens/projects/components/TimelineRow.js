import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Contrast from 'lucide-react-native/icons/contrast';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import {View} from 'react-native';

import {Amount} from '~components/base/Amount';
import {Badge} from '~components/base/Badge';
import {IconTile} from '~components/base/IconTile';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {createThemedStyles} from '~contexts/theme';
import {countDaysBetween} from '~domain/dates';
import {getInstalmentState} from '~domain/schedule';
import {formatDueDate} from '~formatting/schedule';
import {formatList} from '~formatting/text';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useToday} from '~hooks/useToday';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

const MARKER_SIZE = 32;

const STATE_APPEARANCE = {
  paid: {icon: Check, tone: 'success'},
  part_paid: {icon: Contrast, tone: 'success'},
  covered_by_cheque: {icon: ScrollText, tone: 'info'},
  late: {icon: ClockAlert, tone: 'danger'},
  due: {icon: Clock, tone: 'warning'},
  upcoming: {icon: CalendarClock, tone: 'neutral'},
  awaiting_delivery: {icon: CircleDashed, tone: 'neutral'},
  cancelled: {icon: Ban, tone: 'neutral'},
};

/** Formats the remainder of an instalment that is partly settled, or partly discounted. */
const formatPartialAmount = ({amount, openAmount, paidAmount, chequeAmount}, formatMoney) => {
  if (openAmount > 0) {
    return openAmount < amount && ar.schedule.openAmount(formatMoney(openAmount));
  }
  const settledAmount = paidAmount + chequeAmount;
  return (
    settledAmount > 0 &&
    settledAmount < amount &&
    ar.schedule.reducedAmount(formatMoney(amount - settledAmount))
  );
};

export const TimelineRow = ({charge, isLast, onDeliver}) => {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const {record, amount, date} = charge;
  const state = getInstalmentState(charge);
  const appearance = STATE_APPEARANCE[state];
  const stateText =
    state === 'late' ? ar.schedule.late(countDaysBetween(date, today)) : ar.schedule.states[state];
  const partialAmount = formatPartialAmount(charge, formatMoney);
  const isDeliverable = date === null && !charge.isMatured && charge.openAmount > 0;

  return (
    <View style={styles.row}>
      {!isLast && <View style={styles.connector} />}
      <IconTile {...appearance} size={MARKER_SIZE} isRound />
      <View style={styles.content}>
        <View style={styles.row}>
          <View
            accessible
            aria-label={formatList(
              record.name,
              formatDueDate(date),
              formatMoney(amount),
              stateText,
              partialAmount,
            )}
            style={styles.titles}>
            <Text
              weight="semibold"
              numberOfLines={2}
              color={state === 'cancelled' ? 'textSecondary' : 'text'}>
              {isolateText(record.name)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatDueDate(date)}
            </Text>
          </View>
          <View style={styles.end}>
            <Amount
              amount={amount}
              color={state === 'cancelled' ? 'textSecondary' : 'text'}
              align="end"
            />
            {isDeliverable ? (
              <Touchable
                label={formatList(ar.schedule.deliver, record.name)}
                style={styles.deliverTarget}
                onPress={() => onDeliver(record)}>
                <View style={styles.deliverButton}>
                  <Text variant="caption" weight="medium" color="info">
                    {ar.schedule.deliver}
                  </Text>
                </View>
              </Touchable>
            ) : (
              <Badge tone={appearance.tone} text={stateText} />
            )}
          </View>
        </View>
        {partialAmount && (
          <Text variant="caption" weight="medium">
            {partialAmount}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: SPACING.sm + 2},
  connector: {
    position: 'absolute',
    top: MARKER_SIZE,
    bottom: -SPACING.lg,
    start: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  content: {flex: 1},
  titles: {flex: 1},
  end: {maxWidth: '46%', alignItems: 'flex-end', gap: 2},
  deliverTarget: {justifyContent: 'center', minHeight: HEIGHTS.touchTarget, marginVertical: -6},
  deliverButton: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.info,
    borderRadius: RADII.field,
  },
}));
