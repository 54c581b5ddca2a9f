import {useWatch} from 'react-hook-form';

import {VatShareField} from '~components/ledger/VatShareField';

export const PaymentVatField = ({control, getVatRate}) => {
  const projectId = useWatch({control, name: 'projectId'});
  return (
    <VatShareField
      control={control}
      name="vatOverride"
      amountName="amount"
      rate={getVatRate(projectId)}
    />
  );
};
