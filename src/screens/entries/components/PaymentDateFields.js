import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import {useWatch} from 'react-hook-form';

import {Notice} from '~components/base/Notice';
import {DateField} from '~components/forms/DateField';
import {Field} from '~components/forms/Field';
import {SwitchRow} from '~components/forms/SwitchRow';
import {ChequeButtons} from '~components/ledger/ChequeButtons';
import {hasReceivedDate, resolveChequeStatus} from '~domain/cheques';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

const APPEARANCE_BY_STATUS = {
  pending: {tone: 'info', icon: Clock},
  cleared: {tone: 'success', icon: CircleCheck},
  bounced: {tone: 'danger', icon: Undo},
};

const SavedChequeStatus = ({status, onChange}) => (
  <Field label={ar.fields.chequeStatus}>
    <Notice
      {...APPEARANCE_BY_STATUS[status]}
      message={`${ar.chequeStatuses[status]}: ${ar.cheques.statusEffects[status]}`}
    />
    <ChequeButtons status={status} onChange={onChange} />
  </Field>
);

/** A new cheque is pending or not. A saved one can also bounce, and a new status saves its form. */
const ChequeStatusField = ({form, status, isSaved}) => {
  const setStatus = nextStatus => form.setFieldValue('chequeStatus', nextStatus);
  const saveStatus = nextStatus => {
    if (!form.isBusy()) {
      setStatus(nextStatus);
      form.submitForm();
    }
  };
  return isSaved ? (
    <SavedChequeStatus status={status} onChange={saveStatus} />
  ) : (
    <SwitchRow
      label={ar.chequeStatuses.pending}
      description={ar.cheques.statusEffects.pending}
      isOn={status === 'pending'}
      onChange={isOn => setStatus(isOn ? 'pending' : 'cleared')}
    />
  );
};

/** The payment's date and, for a cheque, its status and the day on which it was handed over. */
export const PaymentDateFields = ({form, editedPayment}) => {
  const {control} = form;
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
          form={form}
          status={resolveChequeStatus({chequeStatus, date}, today, editedPayment)}
          isSaved={editedPayment?.method === 'cheque'}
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
