import FileText from 'lucide-react-native/icons/file-text';
import {useFormState} from 'react-hook-form';

import {Button} from '~components/base/Button';
import {Notice} from '~components/base/Notice';
import {formatReceiptNumber} from '~formatting/numbers';
import {usePaymentActions} from '~hooks/usePayments';
import {ar} from '~translations/ar';

const getReceiptLabel = ({receiptNumber}) =>
  receiptNumber ? ar.receipt.open(formatReceiptNumber(receiptNumber)) : ar.receipt.issue;

/** Opens the saved payment's receipt or, while the form has changes, asks to save them first. */
export const ReceiptAction = ({control, payment}) => {
  const {isDirty} = useFormState({control});
  const {openReceipt} = usePaymentActions();
  return isDirty ? (
    <Notice tone="info" icon={FileText} message={ar.receipt.saveFirst} />
  ) : (
    <Button
      variant="outline"
      icon={FileText}
      label={getReceiptLabel(payment)}
      onPress={() => openReceipt(payment.id)}
    />
  );
};
