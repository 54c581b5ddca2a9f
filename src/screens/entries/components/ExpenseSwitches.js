import {useWatch} from 'react-hook-form';

import {SwitchField} from '~components/forms/SwitchField';
import {VatShareField} from '~components/ledger/VatShareField';
import {isRechargedInput, OFFICE_OPTION_VALUE} from '~domain/schemas/expenseForm';
import {ar} from '~translations/ar';

/** Whether the client repays the expense and, if not, the VAT that it holds. */
export const ExpenseSwitches = ({control, vatRate, usesVat}) => {
  const [projectId, isRecharged, hasTaxInvoice] = useWatch({
    control,
    name: ['projectId', 'isRecharged', 'hasTaxInvoice'],
  });
  const canHoldVat = usesVat && !isRechargedInput({projectId, isRecharged});
  return (
    <>
      {projectId !== OFFICE_OPTION_VALUE && (
        <SwitchField
          control={control}
          name="isRecharged"
          label={ar.fields.isRecharged}
          description={ar.expenses.rechargedDescription}
        />
      )}
      {canHoldVat && (
        <SwitchField
          control={control}
          name="hasTaxInvoice"
          label={ar.vat.taxInvoice}
          description={ar.vat.taxInvoiceDescription}
        />
      )}
      {canHoldVat && hasTaxInvoice && (
        <VatShareField control={control} name="vatOverride" amountName="amount" rate={vatRate} />
      )}
    </>
  );
};
