import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {isInMonthRange} from '~domain/dates';
import {formatMonth} from '~formatting/dates';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Stepper} from '../base/Stepper';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

export const MonthGrid = ({year, range, onYearChange, onSelect}) => {
  const styles = useStyles();
  return (
    <View style={styles.calendar}>
      <Stepper
        text={String(year)}
        previousLabel={ar.period.previousYear}
        nextLabel={ar.period.nextYear}
        onPrevious={() => onYearChange(year - 1)}
        onNext={() => onYearChange(year + 1)}
      />
      <View style={styles.grid}>
        {ar.dates.months.map((monthName, index) => {
          const month = `${year}-${String(index + 1).padStart(2, '0')}`;
          const isEdge = month === range?.from || month === range?.to;
          const isSelected = Boolean(range) && isInMonthRange(month, range);
          return (
            <Touchable
              key={monthName}
              label={formatMonth(month)}
              aria-selected={isSelected}
              style={[styles.month, isSelected && styles.inRange, isEdge && styles.edge]}
              onPress={() => onSelect(month)}>
              <Text variant="caption" weight="medium" color={isEdge ? 'onPrimary' : 'text'}>
                {monthName}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  calendar: {
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 4},
  month: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '24%',
    minHeight: HEIGHTS.touchTarget,
    borderRadius: RADII.field,
  },
  inRange: {backgroundColor: colors.infoTint},
  edge: {backgroundColor: colors.primary},
}));
