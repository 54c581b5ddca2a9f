import {useOverlays} from '~providers/contexts';
import {ar} from '~translations/ar';
import {formatMonthRange} from '~translations/format';

import {FilterChip} from '../base/FilterChip';
import {MonthRangeSheet} from '../sheets/MonthRangeSheet';

export const MonthRangeChip = ({monthRange, onChange}) => {
  const {showSheet} = useOverlays();
  return (
    <FilterChip
      placeholder={ar.period.all}
      selection={monthRange && formatMonthRange(monthRange)}
      onChoose={async () => onChange((await showSheet(MonthRangeSheet))?.monthRange)}
      onClear={() => onChange(undefined)}
    />
  );
};
