import {AmountField} from '~components/forms/AmountField';
import {NoteField} from '~components/forms/NoteField';
import {getInitialReceivedDate} from '~domain/cheques';
import {createPaymentFormSchema} from '~domain/schemas/paymentForm';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useEntry} from '~hooks/useEntry';
import {usePayableProjectId, usePaymentActions} from '~hooks/usePayments';
import {useProjectCount} from '~hooks/useProjects';
import {useToday} from '~hooks/useToday';
import {usePaymentVatRates} from '~hooks/useVat';
import {ar} from '~translations/ar';

import {EntryFormScreen} from './components/EntryFormScreen';
import {MethodFields} from './components/MethodFields';
import {OverpaymentWarning} from './components/OverpaymentWarning';
import {PaymentDateFields} from './components/PaymentDateFields';
import {PaymentSuggestions} from './components/PaymentSuggestions';
import {PaymentVatField} from './components/PaymentVatField';
import {ProjectField} from './components/ProjectField';
import {ProjectRequiredScreen} from './components/ProjectRequiredScreen';
import {ReceiptAction} from './components/ReceiptAction';
import {usePaymentFormValues} from './hooks/usePaymentFormValues';

/** The project, the method and the dates repeat. */
const getNextValues = values => ({
  ...values,
  amount: '',
  chequeNumber: '',
  chequeStatus: null,
  vatOverride: null,
  note: '',
});

export const PaymentFormScreen = ({route}) => {
  const {paymentId, projectId, clientId} = route.params ?? {};
  const payment = useEntry('payments', paymentId);
  const payableProjectId = usePayableProjectId(clientId);
  const getVatRate = usePaymentVatRates(payment);
  const paymentValues = usePaymentFormValues(payment, projectId ?? payableProjectId, getVatRate);
  const projectCount = useProjectCount();
  const today = useToday();
  const {savePayment, deletePayment} = usePaymentActions();

  const form = useScreenForm({
    schema: createPaymentFormSchema({today, getVatRate, editedPayment: payment}),
    defaultValues: {
      ...paymentValues,
      chequeStatus: null,
      receivedDate: getInitialReceivedDate(payment, today),
    },
    getNextValues: payment ? undefined : getNextValues,
    onSave: values => savePayment(values, payment),
  });
  const {control} = form;

  if (projectCount === 0) {
    return <ProjectRequiredScreen />;
  }
  return (
    <EntryFormScreen form={form} strings={ar.payments} entry={payment} onDelete={deletePayment}>
      <AmountField
        control={control}
        name="amount"
        label={ar.fields.amount}
        autoFocus={!payment}
        footer={
          <>
            {!payment && <PaymentSuggestions form={form} />}
            <OverpaymentWarning control={control} editedPayment={payment} />
          </>
        }
      />
      <ProjectField control={control} />
      <MethodFields control={control} />
      <PaymentDateFields form={form} editedPayment={payment} />
      <PaymentVatField control={control} getVatRate={getVatRate} />
      <NoteField control={control} placeholder={ar.payments.notePlaceholder} />
      {payment && <ReceiptAction control={control} payment={payment} />}
    </EntryFormScreen>
  );
};
