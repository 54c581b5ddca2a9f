import Info from 'lucide-react-native/icons/info';

import {ChipGroup} from '~components/base/ChipGroup';
import {Notice} from '~components/base/Notice';
import {ar} from '~translations/ar';

import {AmountChip} from './AmountChip';

/** Offers the over-collection and the most that can be refunded. `totals` leave this refund out. */
export const RefundLimits = ({form, totals: {paid, remaining}}) =>
  paid > 0 ? (
    <ChipGroup>
      {remaining < 0 && -remaining < paid && (
        <AmountChip form={form} title={ar.totals.overCollected} amount={-remaining} />
      )}
      <AmountChip form={form} title={ar.refunds.wholeAmountPaid} amount={paid} />
    </ChipGroup>
  ) : (
    <Notice tone="info" icon={Info} message={ar.refunds.nothingPaid} />
  );
