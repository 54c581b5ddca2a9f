import {formatPlainAmount} from '~domain/money';
import {createVatShareFormSchema} from '~domain/schemas/vatShare';
import {calculateVatShare} from '~domain/vat';
import {formatVatRate} from '~formatting/numbers';
import {ar} from '~translations/ar';

import {FormSheet} from './FormSheet';
import {Chip} from '../base/Chip';
import {ChipGroup} from '../base/ChipGroup';
import {AmountField} from '../forms/AmountField';

/** Calls `onChange` with the typed share, 0 for none, or null for the share at `rate`. */
export const VatShareSheet = ({amount, rate, vatOverride, onChange, ...sheetProps}) => {
  const suggestedShare = calculateVatShare(amount, rate);

  const chooseOverride = nextOverride => {
    onChange(nextOverride);
    sheetProps.onClose();
  };

  const applyShare = ({vatAmount}) => {
    onChange(vatAmount > 0 && vatAmount === suggestedShare ? null : vatAmount);
    return {};
  };

  return (
    <FormSheet
      {...sheetProps}
      title={ar.vat.shareTitle}
      submitLabel={ar.vat.applyShare}
      schema={createVatShareFormSchema(amount)}
      defaultValues={{vatAmount: formatPlainAmount(vatOverride ?? suggestedShare)}}
      onSave={applyShare}
      renderFields={({control}) => (
        <>
          <ChipGroup>
            {rate > 0 && (
              <Chip
                title={ar.vat.automaticShare(formatVatRate(rate))}
                isSelected={vatOverride === null}
                onPress={() => chooseOverride(null)}
              />
            )}
            <Chip
              title={ar.vat.none}
              isSelected={vatOverride === 0}
              onPress={() => chooseOverride(0)}
            />
          </ChipGroup>
          <AmountField
            control={control}
            name="vatAmount"
            label={ar.fields.vatAmount}
            variant="compact"
            selectTextOnFocus
          />
        </>
      )}
    />
  );
};
