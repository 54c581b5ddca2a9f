import {useOverlays} from '~contexts/app';
import {formatPeriod} from '~formatting/periods';
import {ar} from '~translations/ar';

import {FilterChip} from '../base/FilterChip';
import {MonthRangeSheet} from '../sheets/MonthRangeSheet';

export const MonthRangeChip = ({monthRange, onChange}) => {
  const {showSheet} = useOverlays();
  return (
    <FilterChip
      placeholder={ar.period.all}
      selection={monthRange && formatPeriod(monthRange)}
      onChoose={async () => onChange((await showSheet(MonthRangeSheet))?.monthRange)}
      onClear={() => onChange(undefined)}
    />
  );
};
