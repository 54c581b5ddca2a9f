import {Text} from '~components/base/Text';
import {AmountField} from '~components/forms/AmountField';
import {VatShareField} from '~components/ledger/VatShareField';
import {ar} from '~translations/ar';

import {useBalanceFields} from '../hooks/useBalanceFields';

/** `savedVatRate` applies while the form has no valid rate of its own. */
export const OpeningBalanceField = ({control, savedVatRate}) => {
  const {openingAmount, vatRate = savedVatRate} = useBalanceFields(control);
  return (
    <>
      <AmountField
        control={control}
        name="openingAmount"
        label={ar.entryTypes.opening}
        variant="compact"
        isOptional
        footer={
          <Text variant="small" color="textSecondary">
            {ar.projects.openingHint}
          </Text>
        }
      />
      {openingAmount > 0 && (
        <VatShareField
          control={control}
          name="openingVat"
          amountName="openingAmount"
          rate={vatRate}
        />
      )}
    </>
  );
};
