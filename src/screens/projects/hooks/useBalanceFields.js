import {useWatch} from 'react-hook-form';

import {BALANCE_FIELDS, getSignedValue, parseBalanceFields} from '~domain/schemas/projectForm';

/** The project form's parsed balance fields and `signedValue`, each undefined while invalid. */
export const useBalanceFields = control => {
  const typedValues = useWatch({control, name: BALANCE_FIELDS});
  const values = parseBalanceFields(
    Object.fromEntries(BALANCE_FIELDS.map((name, index) => [name, typedValues[index]])),
  );
  return {
    ...values,
    signedValue: values.contractValue === undefined ? undefined : getSignedValue(values),
  };
};
