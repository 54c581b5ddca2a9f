import {useWatch} from 'react-hook-form';

import {Chip} from '~components/base/Chip';
import {formatAmount, formatPlainAmount, parseAmount} from '~domain/money';
import {formatList} from '~formatting/text';
import {isolateNumber, isolateText} from '~translations/bidi';

// A chip is one line, and its amount must stay visible after a long name.
const MAX_TITLE_LENGTH = 24;

const shortenTitle = title => {
  const characters = [...title];
  return characters.length > MAX_TITLE_LENGTH
    ? `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`
    : title;
};

/** Puts `amount` in the form's amount field, and is selected while the field holds it. */
export const AmountChip = ({form, title, amount, onPress}) => {
  const typedAmount = parseAmount(useWatch({control: form.control, name: 'amount'})).amount;
  const amountText = formatAmount(amount);
  return (
    <Chip
      title={`${isolateText(shortenTitle(title))}: ${isolateNumber(amountText)}`}
      label={formatList(title, amountText)}
      isSelected={typedAmount === amount}
      onPress={() => {
        form.setFieldValue('amount', formatPlainAmount(amount));
        onPress?.();
      }}
    />
  );
};
