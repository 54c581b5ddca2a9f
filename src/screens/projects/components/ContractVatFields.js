import Percent from 'lucide-react-native/icons/percent';

import {Card} from '~components/base/Card';
import {SegmentedControl} from '~components/base/SegmentedControl';
import {TextField} from '~components/forms/TextField';
import {Figures} from '~components/ledger/Figures';
import {calculateVatShare} from '~domain/vat';
import {ar} from '~translations/ar';

import {useBalanceFields} from '../hooks/useBalanceFields';

const INCLUSION_OPTIONS = [
  {value: true, label: ar.projects.withVat},
  {value: false, label: ar.projects.withoutVat},
];

/** Whether the typed contract value includes VAT, the value both ways, and the project's rate. */
export const ContractVatFields = ({form}) => {
  const {isVatIncluded, vatRate, signedValue} = useBalanceFields(form.control);
  return (
    <>
      {vatRate !== 0 && (
        <SegmentedControl
          options={INCLUSION_OPTIONS}
          value={isVatIncluded}
          onChange={value => form.setFieldValue('isVatIncluded', value)}
        />
      )}
      {vatRate > 0 && signedValue > 0 && (
        <Card>
          <Figures
            figures={[
              {label: ar.projects.grossValue, amount: signedValue},
              {
                label: ar.projects.netValue,
                amount: signedValue - calculateVatShare(signedValue, vatRate),
              },
            ]}
          />
        </Card>
      )}
      <TextField
        control={form.control}
        name="vatRate"
        label={ar.fields.vatRate}
        icon={Percent}
        inputMode="decimal"
        selectTextOnFocus
      />
    </>
  );
};
