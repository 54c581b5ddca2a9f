import Percent from 'lucide-react-native/icons/percent';
import {useWatch} from 'react-hook-form';
import * as v from 'valibot';

import {SegmentedControl} from '~components/base/SegmentedControl';
import {Text} from '~components/base/Text';
import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {TextField} from '~components/forms/TextField';
import {listOptions} from '~components/ledger/options';
import {FormSheet} from '~components/sheets/FormSheet';
import {formatPlainAmount} from '~domain/money';
import {calculatePercentAmount} from '~domain/percent';
import {getMaxDueDate} from '~domain/schedule';
import {createScheduleRowSchema, percentInputSchema} from '~domain/schemas/scheduleForm';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

const PercentField = ({control, contractValue}) => {
  const formatMoney = useMoneyFormatter();
  const text = useWatch({control, name: 'percent'});
  const {success, output: percent} = v.safeParse(percentInputSchema, text);
  return (
    <TextField
      control={control}
      name="percent"
      label={ar.schedule.percent}
      icon={Percent}
      inputMode="decimal"
      footer={
        success && (
          <Text variant="small" color="textSecondary">
            {ar.schedule.percentEquals(formatMoney(calculatePercentAmount(contractValue, percent)))}
          </Text>
        )
      }
    />
  );
};

const RowFields = ({form: {control, setFieldValue}, contractValue, isNew}) => {
  const [unit, timing] = useWatch({control, name: ['unit', 'timing']});
  const today = useToday();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={ar.schedule.rowName}
        placeholder={ar.schedule.rowNamePlaceholder}
        autoFocus={isNew}
      />
      <SegmentedControl
        options={listOptions(ar.schedule.units)}
        value={unit}
        onChange={value => setFieldValue('unit', value)}
      />
      {unit === 'amount' ? (
        <AmountField control={control} name="amount" variant="compact" label={ar.fields.amount} />
      ) : (
        <PercentField control={control} contractValue={contractValue} />
      )}
      <SegmentedControl
        options={listOptions(ar.schedule.timings)}
        value={timing}
        onChange={value => setFieldValue('timing', value)}
      />
      {timing === 'date' && (
        <DateField
          control={control}
          name="dueDate"
          label={ar.fields.dueDate}
          maxDate={getMaxDueDate(today)}
        />
      )}
    </>
  );
};

const formatPositiveNumber = hundredths => (hundredths > 0 ? formatPlainAmount(hundredths) : '');

/** Edits `row`, or adds one for `unscheduledAmount`. `onSave` changes only the editor's draft. */
export const ScheduleRowSheet = ({
  row,
  contractValue,
  unscheduledAmount,
  onSave,
  ...sheetProps
}) => {
  const today = useToday();
  return (
    <FormSheet
      {...sheetProps}
      title={row ? ar.schedule.editRow : ar.schedule.addRow}
      submitLabel={ar.common.done}
      schema={createScheduleRowSchema(today)}
      defaultValues={{
        name: row?.name ?? '',
        unit: row?.percent ? 'percent' : 'amount',
        amount: formatPositiveNumber(row ? row.amount : unscheduledAmount),
        percent: formatPositiveNumber(row?.percent),
        timing: row?.dueDate ? 'date' : 'delivery',
        dueDate: row?.dueDate ?? today,
      }}
      onSave={fields => {
        onSave(fields);
        return {};
      }}
      renderFields={form => <RowFields form={form} contractValue={contractValue} isNew={!row} />}
    />
  );
};
