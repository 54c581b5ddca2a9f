import {useEffect, useEffectEvent, useRef} from 'react';
import {useWatch} from 'react-hook-form';

import {ChipGroup} from '~components/base/ChipGroup';
import {parseAmount} from '~domain/money';
import {usePaymentSuggestions} from '~hooks/usePayments';
import {ar} from '~translations/ar';

import {AmountChip} from './AmountChip';

const NOTHING_FILLED = {note: '', vatOverride: null};

/** Chips that fill in the amount, the note and the VAT, and never replace what the user entered. */
export const PaymentSuggestions = ({form}) => {
  const [projectId, amountText, note, vatOverride] = useWatch({
    control: form.control,
    name: ['projectId', 'amount', 'note', 'vatOverride'],
  });
  const suggestions = usePaymentSuggestions(projectId);
  const filledRef = useRef(NOTHING_FILLED);

  const fillField = (name, currentValue, value) => {
    if (currentValue === filledRef.current[name] || currentValue === NOTHING_FILLED[name]) {
      form.setFieldValue(name, value);
      filledRef.current = {...filledRef.current, [name]: value};
    }
  };

  const applySuggestion = suggestion => {
    filledRef.current = {...filledRef.current, projectId, amount: suggestion.amount};
    fillField('note', note, suggestion.note);
    fillField('vatOverride', vatOverride, suggestion.vatOverride);
  };

  // A chip's note is valid only for its project, and its VAT only for its project and amount.
  const clearOutdatedFields = useEffectEvent(() => {
    const filled = filledRef.current;
    const isSameProject = filled.projectId === projectId;
    if (filled.note && !isSameProject) {
      fillField('note', note, '');
    }
    const isSameAmount = filled.amount === parseAmount(amountText).amount;
    if (filled.vatOverride !== null && !(isSameProject && isSameAmount)) {
      fillField('vatOverride', vatOverride, null);
    }
  });
  useEffect(() => clearOutdatedFields(), [projectId, amountText]);

  return (
    suggestions.length > 0 && (
      <ChipGroup>
        {suggestions.map(suggestion => (
          <AmountChip
            key={suggestion.amount}
            form={form}
            title={suggestion.instalmentName ?? ar.payments.wholeAmountDue}
            amount={suggestion.amount}
            onPress={() => applySuggestion(suggestion)}
          />
        ))}
      </ChipGroup>
    )
  );
};
