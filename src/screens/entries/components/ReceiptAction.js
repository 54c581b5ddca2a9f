import FileText from 'lucide-react-native/icons/file-text';
import {useFormState} from 'react-hook-form';

import {Button} from '~components/base/Button';
import {Notice} from '~components/base/Notice';
import {formatReceiptNumber} from '~formatting/numbers';
import {getPaymentStrings} from '~formatting/payments';
import {usePaymentActions} from '~hooks/usePayments';

/** Opens the saved receipt or voucher or, while the form has changes, asks to save them first. */
export const ReceiptAction = ({control, payment}) => {
  const {isDirty} = useFormState({control});
  const {openReceipt} = usePaymentActions();
  const {receipt} = getPaymentStrings(payment);
  const {id, receiptNumber} = payment;
  return isDirty ? (
    <Notice tone="info" icon={FileText} message={receipt.saveFirst} />
  ) : (
    <Button
      variant="outline"
      icon={FileText}
      label={receiptNumber ? receipt.open(formatReceiptNumber(receiptNumber)) : receipt.issue}
      onPress={() => openReceipt(id)}
    />
  );
};
