import {useState} from 'react';
import {useWatch} from 'react-hook-form';

import {Text} from '~components/base/Text';
import {AmountField} from '~components/forms/AmountField';
import {DateField} from '~components/forms/DateField';
import {FormScreen} from '~components/forms/FormScreen';
import {NoteField} from '~components/forms/NoteField';
import {ROUTES} from '~constants/routeNames';
import {useOverlays} from '~contexts/app';
import {findRecord} from '~domain/commands/records';
import {calculateNetChange, calculateRefundableAmount} from '~domain/contract';
import {calculateEarnedAmount} from '~domain/dues';
import {formatPlainAmount} from '~domain/money';
import {createAdjustmentFormSchema} from '~domain/schemas/adjustmentForm';
import {formatPercent} from '~formatting/numbers';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useRootNavigation} from '~hooks/ui/useRootNavigation';
import {useAdjustmentActions} from '~hooks/useAdjustments';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {useEntry} from '~hooks/useEntry';
import {useHasVat, useProjectDetail} from '~hooks/useProjects';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {AdjustmentTypeField, suggestAmountText} from './components/AdjustmentTypeField';
import {RemainingPreview} from './components/RemainingPreview';

const getFormValues = ({type, amount, date, note}, account, today) => ({
  type,
  amount: amount ? formatPlainAmount(amount) : suggestAmountText(type, account),
  date: date ?? today,
  note: note ?? '',
});

export const AdjustmentFormScreen = ({route: {params}}) => {
  // The form compares with the records as they were when it opened, also while it closes.
  const [adjustment] = useState(useEntry('adjustments', params.adjustmentId));
  const [account] = useState(useProjectDetail(adjustment?.projectId ?? params.projectId));
  const {project, adjustments, totals} = account;
  const today = useToday();
  const hasVat = useHasVat(project);
  const formatMoney = useMoneyFormatter();
  const {saveAdjustment, deleteAdjustment} = useAdjustmentActions(account);
  const {showDialog} = useOverlays();
  const rootNavigation = useRootNavigation();

  const offerRefund = async savedAdjustment => {
    const remaining = totals.remaining + calculateNetChange(savedAdjustment, adjustment);
    const amount = calculateRefundableAmount({paid: totals.paid, remaining});
    const isAccepted =
      amount > 0 &&
      (await showDialog({
        variant: 'question',
        title: ar.contract.refundTitle,
        message: ar.contract.refundMessage(formatMoney(amount)),
        confirmLabel: ar.contract.refundAccept,
        cancelLabel: ar.contract.refundDecline,
      }));
    if (isAccepted) {
      rootNavigation.navigate(ROUTES.refundForm, {projectId: project.id, amount});
    }
  };

  const form = useScreenForm({
    schema: createAdjustmentFormSchema(today, totals.contractValue, adjustment),
    defaultValues: getFormValues(adjustment ?? params, account, today),
    onSave: values => saveAdjustment({...values, id: adjustment?.id}),
    onClosed: ({ledger, id}) => {
      const savedAdjustment = findRecord(ledger, 'adjustments', id);
      return savedAdjustment.type === 'cancellation' && offerRefund(savedAdjustment);
    },
  });
  const {control} = form;
  const type = useWatch({control, name: 'type'});

  return (
    <FormScreen
      form={form}
      title={ar.contract.title}
      subtitle={project.name}
      submitLabel={ar.contract.save}
      deleteLabel={ar.contract.delete}
      onDelete={adjustment && (() => deleteAdjustment(adjustment))}>
      <AdjustmentTypeField form={form} account={account} />
      <AmountField
        control={control}
        name="amount"
        label={hasVat ? ar.contract.amountWithVat : ar.fields.amount}
        autoFocus={!adjustment}
        footer={
          type === 'cancellation' && (
            <Text variant="caption" color="textSecondary">
              {ar.contract.earned(
                formatPercent(project.progress),
                formatMoney(calculateEarnedAmount(project, adjustments)),
              )}
            </Text>
          )
        }
      />
      <RemainingPreview control={control} totals={totals} editedAdjustment={adjustment} />
      <DateField control={control} name="date" label={ar.fields.date} />
      <NoteField control={control} placeholder={ar.contract.notePlaceholders[type]} />
    </FormScreen>
  );
};
