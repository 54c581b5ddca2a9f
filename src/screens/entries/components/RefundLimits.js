import Info from 'lucide-react-native/icons/info';

import {ChipGroup} from '~components/base/ChipGroup';
import {Notice} from '~components/base/Notice';
import {calculateRefundableAmount} from '~domain/contract';
import {ar} from '~translations/ar';

import {AmountChip} from './AmountChip';

/** Offers the over-collection and the most that can be refunded. `totals` leave this refund out. */
export const RefundLimits = ({form, totals}) => {
  const {paid} = totals;
  const overCollected = calculateRefundableAmount(totals);
  return paid > 0 ? (
    <ChipGroup>
      {overCollected > 0 && overCollected < paid && (
        <AmountChip form={form} title={ar.totals.overCollected} amount={overCollected} />
      )}
      <AmountChip form={form} title={ar.refunds.wholeAmountPaid} amount={paid} />
    </ChipGroup>
  ) : (
    <Notice tone="info" icon={Info} message={ar.refunds.nothingPaid} />
  );
};
