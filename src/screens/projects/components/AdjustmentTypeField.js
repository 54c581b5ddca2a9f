import {useWatch} from 'react-hook-form';

import {SegmentedControl} from '~components/base/SegmentedControl';
import {calculateUnearnedAmount} from '~domain/contract';
import {ADJUSTMENT_TYPES} from '~domain/ledger';
import {formatPlainAmount} from '~domain/money';
import {ar} from '~translations/ar';

const TYPE_OPTIONS = ADJUSTMENT_TYPES.map(value => ({value, label: ar.entryTypes[value]}));

/** A cancellation starts with the part of the contract that is not yet earned. */
export const suggestAmountText = (type, account) => {
  const amount = type === 'cancellation' ? calculateUnearnedAmount(account) : 0;
  return amount > 0 ? formatPlainAmount(amount) : '';
};

/** The amount follows the type's suggestion until the user has typed another. */
export const AdjustmentTypeField = ({form, account}) => {
  const [type, amountText] = useWatch({control: form.control, name: ['type', 'amount']});

  const changeType = nextType => {
    const isSuggested = amountText === '' || amountText === suggestAmountText(type, account);
    const nextText = isSuggested ? suggestAmountText(nextType, account) : amountText;
    form.setFieldValue('type', nextType);
    // Setting the same text validates it against the new type.
    if (amountText !== '' || nextText !== '') {
      form.setFieldValue('amount', nextText);
    }
  };

  return <SegmentedControl options={TYPE_OPTIONS} value={type} onChange={changeType} />;
};
