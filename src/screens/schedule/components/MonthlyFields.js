import {StyleSheet, View} from 'react-native';

import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {TextField} from '~components/forms/TextField';
import {getMaxDueDate} from '~domain/schedule';
import {useToday} from '~hooks/useToday';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

export const MonthlyFields = ({control}) => {
  const today = useToday();
  return (
    <>
      <AmountField
        control={control}
        name="amount"
        variant="compact"
        label={ar.schedule.monthlyAmount}
        placeholder={ar.schedule.monthlyAmountPlaceholder}
        isOptional
      />
      <View style={styles.columns}>
        <View style={styles.monthCount}>
          <TextField
            control={control}
            name="monthCount"
            label={ar.schedule.monthCount}
            inputMode="numeric"
          />
        </View>
        <View style={styles.firstDate}>
          <DateField
            control={control}
            name="firstDate"
            label={ar.schedule.firstDate}
            maxDate={getMaxDueDate(today)}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: SPACING.sm},
  monthCount: {flex: 1},
  firstDate: {flex: 2.2},
});
