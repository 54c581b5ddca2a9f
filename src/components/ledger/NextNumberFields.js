import Hash from 'lucide-react-native/icons/hash';

import {NEXT_NUMBER_FIELDS} from '~domain/receiptCounters';
import {ar} from '~translations/ar';

import {Text} from '../base/Text';
import {TextField} from '../forms/TextField';

/** A field for the next number of each series in `counters`, and `hint` under them. */
export const NextNumberFields = ({control, counters, hint}) => (
  <>
    {counters.map(counter => (
      <TextField
        key={counter}
        control={control}
        name={NEXT_NUMBER_FIELDS[counter]}
        label={ar.numbering[NEXT_NUMBER_FIELDS[counter]]}
        icon={Hash}
        inputMode="numeric"
      />
    ))}
    <Text variant="small" color="textSecondary">
      {hint}
    </Text>
  </>
);
