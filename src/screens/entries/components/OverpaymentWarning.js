import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useFormState, useWatch} from 'react-hook-form';

import {Notice} from '~components/base/Notice';
import {InlineFigure} from '~components/ledger/InlineFigure';
import {parseAmount} from '~domain/money';
import {calculateRemainingBeforePayment} from '~domain/totals';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useProjectSummary} from '~hooks/useProjects';
import {ar} from '~translations/ar';

export const OverpaymentWarning = ({control, editedPayment}) => {
  const [amountText, projectId] = useWatch({control, name: ['amount', 'projectId']});
  const summary = useProjectSummary(projectId);
  const {amount} = parseAmount(amountText);
  const remaining =
    summary && calculateRemainingBeforePayment(projectId, summary.remaining, editedPayment);
  // Once the form is saved, the remaining balance already includes this payment.
  const {isSubmitting, isSubmitSuccessful} = useFormState({control});
  const isOverpaid = amount > 0 && amount > remaining && !isSubmitting && !isSubmitSuccessful;
  useAnnouncement(isOverpaid && ar.payments.overpayment);

  return (
    isOverpaid && (
      <Notice icon={TriangleAlert} message={ar.payments.overpayment}>
        <InlineFigure
          label={ar.totals.remaining}
          labelColor="warning"
          amount={remaining}
          variant="caption"
          color="warning"
          align="end"
        />
      </Notice>
    )
  );
};
