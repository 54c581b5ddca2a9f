import {useState} from 'react';

import {getYear} from '~domain/dates';
import {getRelativePeriods, isSamePeriod} from '~domain/periods';
import {formatMonthRange} from '~formatting/dates';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {MonthGrid} from './MonthGrid';
import {Button} from '../base/Button';
import {Chip} from '../base/Chip';
import {ChipGroup} from '../base/ChipGroup';
import {Text} from '../base/Text';
import {SheetLayout} from '../overlays/SheetLayout';

const listPresets = today => [
  {title: ar.period.all, range: undefined},
  ...Object.entries(getRelativePeriods(today)).map(([key, range]) => ({
    title: ar.periodNames[key],
    range,
  })),
];

/** Closes with `{monthRange}`, which is undefined for all months. */
export const MonthRangeSheet = ({
  title = ar.period.title,
  confirmLabel = ar.period.apply,
  initialRange,
  onClose,
}) => {
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const [startMonth, setStartMonth] = useState(null);
  const [year, setYear] = useState(getYear(initialRange?.to ?? today));

  const selectPreset = preset => {
    setRange(preset.range);
    setStartMonth(null);
    setYear(getYear(preset.range?.to ?? today));
  };

  // The first tap selects one month; the second extends the range in either direction.
  const selectMonth = month => {
    const [from, to] = [startMonth ?? month, month].sort();
    setRange({from, to});
    setStartMonth(startMonth ? null : month);
  };

  return (
    <SheetLayout
      title={title}
      footer={<Button label={confirmLabel} onPress={() => onClose({monthRange: range})} />}>
      <ChipGroup>
        {listPresets(today).map(preset => (
          <Chip
            key={preset.title}
            title={preset.title}
            isSelected={isSamePeriod(preset.range, range)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipGroup>
      <MonthGrid year={year} range={range} onYearChange={setYear} onSelect={selectMonth} />
      <Text variant="caption" weight="medium" color="textSecondary" align="center">
        {range ? formatMonthRange(range) : ar.period.hint}
      </Text>
    </SheetLayout>
  );
};
