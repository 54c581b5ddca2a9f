import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useWatch} from 'react-hook-form';

import {Amount} from '~components/base/Amount';
import {Notice} from '~components/base/Notice';
import {parseAmount} from '~domain/money';
import {useIsSavingOrSaved} from '~hooks/forms/useIsSavingOrSaved';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useTotalsBeforePayment} from '~hooks/usePayments';
import {ar} from '~translations/ar';

export const OverpaymentWarning = ({control, editedPayment}) => {
  const [amountText, projectId, method, chequeStatus] = useWatch({
    control,
    name: ['amount', 'projectId', 'method', 'chequeStatus'],
  });
  const totals = useTotalsBeforePayment(projectId, editedPayment);
  // Once the form is saved, the remaining balance already includes this payment.
  const isSavingOrSaved = useIsSavingOrSaved(control);

  const {amount} = parseAmount(amountText);
  const remaining = totals && totals.remaining - totals.pendingCheques;
  const isBounced =
    method === 'cheque' && (chequeStatus ?? editedPayment?.chequeStatus) === 'bounced';
  const isOverpaid = amount > 0 && amount > remaining && !isBounced && !isSavingOrSaved;
  const message =
    totals?.pendingCheques > 0 ? ar.payments.overpaymentAfterCheques : ar.payments.overpayment;
  useAnnouncement(isOverpaid && message);

  return (
    isOverpaid && (
      <Notice icon={TriangleAlert} message={message}>
        <Amount amount={remaining} variant="caption" color="warning" align="end" />
      </Notice>
    )
  );
};
