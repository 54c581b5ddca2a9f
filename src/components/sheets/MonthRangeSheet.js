import {useState} from 'react';

import {getMonth, getYear, shiftMonth} from '~domain/dates';
import {formatMonthRange} from '~formatting/dates';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {MonthGrid} from './MonthGrid';
import {Button} from '../base/Button';
import {Chip} from '../base/Chip';
import {ChipGroup} from '../base/ChipGroup';
import {Text} from '../base/Text';
import {SheetLayout} from '../overlays/SheetLayout';

const getYearRange = year => ({from: `${year}-01`, to: `${year}-12`});

const listPresets = today => {
  const month = getMonth(today);
  const lastMonth = shiftMonth(month, -1);
  const year = getYear(today);
  return [
    {title: ar.period.all, range: undefined},
    {title: ar.period.thisMonth, range: {from: month, to: month}},
    {title: ar.period.lastMonth, range: {from: lastMonth, to: lastMonth}},
    {title: ar.period.thisYear, range: getYearRange(year)},
    {title: ar.period.lastYear, range: getYearRange(year - 1)},
  ];
};

/** Closes with `{monthRange}`, which is undefined for all months. */
export const MonthRangeSheet = ({
  title = ar.period.title,
  confirmLabel = ar.period.apply,
  close,
}) => {
  const today = useToday();
  const [range, setRange] = useState();
  const [startMonth, setStartMonth] = useState(null);
  const [year, setYear] = useState(getYear(today));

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
      footer={<Button label={confirmLabel} onPress={() => close({monthRange: range})} />}>
      <ChipGroup>
        {listPresets(today).map(preset => (
          <Chip
            key={preset.title}
            title={preset.title}
            isSelected={preset.range?.from === range?.from && preset.range?.to === range?.to}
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
