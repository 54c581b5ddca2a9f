import {useWatch} from 'react-hook-form';

import {Card} from '~components/base/Card';
import {getSignColor} from '~components/ledger/appearance';
import {Figures} from '~components/ledger/Figures';
import {calculateNetChange, dropsBelowZero} from '~domain/contract';
import {parseAmount} from '~domain/money';
import {ar} from '~translations/ar';

const toFigure = (remaining, label, overCollectedLabel) => ({
  label: remaining < 0 ? overCollectedLabel : label,
  amount: Math.abs(remaining),
  color: getSignColor(remaining),
});

/** The remaining balance before and after the save. An amount that cannot be saved changes nothing. */
export const RemainingPreview = ({control, totals, editedAdjustment}) => {
  const [type, amountText] = useWatch({control, name: ['type', 'amount']});
  const {amount} = parseAmount(amountText);
  const change = amount > 0 ? calculateNetChange({type, amount}, editedAdjustment) : 0;
  const nextRemaining =
    totals.remaining + (dropsBelowZero(totals.contractValue, change) ? 0 : change);

  return (
    <Card>
      <Figures
        figures={[
          toFigure(totals.remaining, ar.contract.remainingBefore, ar.contract.overCollectedBefore),
          toFigure(nextRemaining, ar.contract.remainingAfter, ar.contract.overCollectedAfter),
        ]}
      />
    </Card>
  );
};
