import TextIcon from 'lucide-react-native/icons/text-align-end';

import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {TextField} from '~components/forms/TextField';
import {createPaymentFormSchema} from '~domain/schemas/paymentForm';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useEntry, useEntryFormValues} from '~hooks/useEntry';
import {useLastPaymentMethod, usePaymentActions} from '~hooks/usePayments';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {EntryFormScreen} from './components/EntryFormScreen';
import {MethodFields} from './components/MethodFields';
import {OverpaymentWarning} from './components/OverpaymentWarning';
import {ProjectField} from './components/ProjectField';
import {ReceiptAction} from './components/ReceiptAction';

export const PaymentFormScreen = ({route}) => {
  const {paymentId, projectId} = route.params ?? {};
  const payment = useEntry('payments', paymentId);
  const entryValues = useEntryFormValues(payment, projectId);
  const lastMethod = useLastPaymentMethod();
  const today = useToday();
  const {savePayment, deletePayment} = usePaymentActions();

  const form = useScreenForm({
    schema: createPaymentFormSchema(today),
    defaultValues: {
      ...entryValues,
      method: payment?.method ?? lastMethod,
      chequeNumber: payment?.chequeNumber ?? '',
      note: payment?.note ?? '',
    },
    onSave: values => savePayment(values, payment),
  });
  const {control} = form;

  return (
    <EntryFormScreen form={form} strings={ar.payments} entry={payment} onDelete={deletePayment}>
      <AmountField
        control={control}
        name="amount"
        label={ar.fields.amount}
        autoFocus={!payment}
        footer={<OverpaymentWarning control={control} editedPayment={payment} />}
      />
      <ProjectField control={control} />
      <MethodFields control={control} />
      <DateField control={control} name="date" label={ar.fields.date} />
      <TextField
        control={control}
        name="note"
        label={ar.fields.note}
        placeholder={ar.payments.notePlaceholder}
        icon={TextIcon}
        isOptional
      />
      {payment && <ReceiptAction control={control} payment={payment} />}
    </EntryFormScreen>
  );
};
