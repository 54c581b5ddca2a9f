import {useWatch} from 'react-hook-form';

import {SegmentedControl} from '~components/base/SegmentedControl';
import {Text} from '~components/base/Text';
import {DateField} from '~components/forms/DateField';
import {Field} from '~components/forms/Field';
import {SwitchRow} from '~components/forms/SwitchRow';
import {hasReceivedDate, resolveChequeStatus} from '~domain/cheques';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

const STATUS_OPTIONS = ['pending', 'cleared', 'bounced'].map(value => ({
  value,
  label: ar.chequeStatuses[value],
}));

/** A new cheque is pending or not; only a saved one can have bounced. */
const ChequeStatusField = ({status, isSaved, onChange}) =>
  isSaved ? (
    <Field label={ar.fields.chequeStatus}>
      <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={onChange} />
      <Text variant="small" color="textSecondary">
        {ar.cheques.statusEffects[status]}
      </Text>
    </Field>
  ) : (
    <SwitchRow
      label={ar.chequeStatuses.pending}
      description={ar.cheques.statusEffects.pending}
      isOn={status === 'pending'}
      onChange={isOn => onChange(isOn ? 'pending' : 'cleared')}
    />
  );

/** The payment's date and, for a cheque, its status and the day on which it was handed over. */
export const PaymentDateFields = ({form: {control, setChoice}, editedPayment}) => {
  const [method, date, chequeStatus] = useWatch({
    control,
    name: ['method', 'date', 'chequeStatus'],
  });
  const today = useToday();
  const isCheque = method === 'cheque';
  return (
    <>
      <DateField
        control={control}
        name="date"
        label={isCheque ? ar.cheques.date : ar.fields.date}
      />
      {isCheque && (
        <ChequeStatusField
          status={resolveChequeStatus({chequeStatus, date}, today)}
          isSaved={editedPayment?.method === 'cheque'}
          onChange={status => setChoice('chequeStatus', status)}
        />
      )}
      {hasReceivedDate({method, date}, editedPayment, today) && (
        <DateField
          control={control}
          name="receivedDate"
          label={ar.fields.receivedDate}
          maxDate={today}
        />
      )}
    </>
  );
};
