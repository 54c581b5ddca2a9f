import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {NoteField} from '~components/forms/NoteField';
import {formatPlainAmount} from '~domain/money';
import {createRefundFormSchema} from '~domain/schemas/paymentForm';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useEntry} from '~hooks/useEntry';
import {usePaymentActions, useTotalsBeforePayment} from '~hooks/usePayments';
import {useProject} from '~hooks/useProjects';
import {useToday} from '~hooks/useToday';
import {usePaymentVatRates} from '~hooks/useVat';
import {ar} from '~translations/ar';

import {EntryFormScreen} from './components/EntryFormScreen';
import {MethodFields} from './components/MethodFields';
import {PaymentVatField} from './components/PaymentVatField';
import {ReceiptAction} from './components/ReceiptAction';
import {RefundLimits} from './components/RefundLimits';
import {usePaymentFormValues} from './hooks/usePaymentFormValues';

export const RefundFormScreen = ({route}) => {
  const {paymentId, projectId, amount} = route.params;
  const refund = useEntry('payments', paymentId);
  const getVatRate = usePaymentVatRates(refund);
  const paymentValues = usePaymentFormValues(refund, projectId, getVatRate);
  const project = useProject(paymentValues.projectId);
  const totals = useTotalsBeforePayment(paymentValues.projectId, refund);
  const today = useToday();
  const {savePayment, deletePayment} = usePaymentActions();

  const form = useScreenForm({
    schema: createRefundFormSchema({today, getVatRate, paidAmount: totals?.paid ?? 0}),
    defaultValues: {...paymentValues, ...(amount > 0 && {amount: formatPlainAmount(amount)})},
    onSave: values => savePayment(values, refund),
  });
  const {control} = form;

  return (
    <EntryFormScreen
      form={form}
      strings={ar.refunds}
      subtitle={project?.name}
      entry={refund}
      onDelete={deletePayment}>
      <AmountField
        control={control}
        name="amount"
        label={ar.fields.amount}
        autoFocus={!refund}
        footer={totals && <RefundLimits form={form} totals={totals} />}
      />
      <MethodFields control={control} />
      <DateField control={control} name="date" label={ar.fields.date} />
      <PaymentVatField control={control} getVatRate={getVatRate} />
      <NoteField control={control} placeholder={ar.refunds.notePlaceholder} />
      {refund && <ReceiptAction control={control} payment={refund} />}
    </EntryFormScreen>
  );
};
