import {useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
import {selectIssuedCounts} from '~redux/selectors/payments';
import {ar} from '~translations/ar';

/** Takes the result of `selectIssuedCounts`. */
export const hasIssuedReceipts = ({receiptCount, voucherCount}) => receiptCount + voucherCount > 0;

/**
 * Receipts and vouchers are drawn from the current records, so a change to a name or a currency
 * rewrites them. Returns a function that resolves true when none was issued in `scope`, or when the
 * user accepts. `scope` is `{projectId}`, `{clientId}`, or `{}` for the whole office.
 */
export const useIssuedReceiptsPrompt = () => {
  const store = useStore();
  const {showDialog} = useOverlays();

  return async (scope, {title, confirmLabel}) => {
    const counts = selectIssuedCounts(store.getState(), scope);
    return (
      !hasIssuedReceipts(counts) ||
      showDialog({
        variant: 'warning',
        title,
        message: ar.issuedReceipts.changeMessage(counts),
        confirmLabel,
      })
    );
  };
};
