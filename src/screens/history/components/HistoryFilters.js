import {ChipGroup} from '~components/base/ChipGroup';
import {FilterChip} from '~components/base/FilterChip';
import {MonthRangeChip} from '~components/ledger/MonthRangeChip';
import {OptionListSheet} from '~components/sheets/OptionListSheet';
import {useOverlays} from '~contexts/app';
import {useCategoryOptions} from '~hooks/useCategories';
import {useProjectOptions} from '~hooks/useProjects';
import {ar} from '~translations/ar';

export const HistoryFilters = ({filters, onChange}) => {
  const {showSheet} = useOverlays();
  const projectOptions = useProjectOptions();
  const categoryOptions = useCategoryOptions();

  const chooseFilter = async (field, options) =>
    onChange({[field]: await showSheet(OptionListSheet, {title: ar.fields[field], options})});

  return (
    <ChipGroup>
      <FilterChip
        placeholder={ar.history.allProjects}
        selection={filters.project?.name}
        onChoose={() => chooseFilter('projectId', projectOptions)}
        onClear={() => onChange({projectId: undefined})}
      />
      <FilterChip
        placeholder={ar.history.allCategories}
        selection={filters.category?.name}
        onChoose={() => chooseFilter('categoryId', categoryOptions)}
        onClear={() => onChange({categoryId: undefined})}
      />
      <MonthRangeChip
        monthRange={filters.monthRange}
        onChange={monthRange => onChange({monthRange})}
      />
    </ChipGroup>
  );
};
