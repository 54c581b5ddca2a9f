import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {ChipGroup} from '~components/base/ChipGroup';
import {BackButton} from '~components/layout/BackButton';
import {HeaderButton} from '~components/layout/HeaderButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {Section} from '~components/layout/Section';
import {TopBar} from '~components/layout/TopBar';
import {MonthRangeChip} from '~components/ledger/MonthRangeChip';
import {EmptyState} from '~components/lists/EmptyState';
import {NoMatchState} from '~components/lists/NoMatchState';
import {SearchField} from '~components/lists/SearchField';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {HistoryList} from './HistoryList';

/**
 * The screen of both histories. `strings` is the history's text and `entryStrings` its entries'.
 * `criteria` comes from `useHistoryCriteria`, and `children` are the chips before the months' chip.
 */
export const FilteredHistory = ({
  strings,
  entryStrings,
  totalLabel,
  history,
  criteria,
  summary,
  getRowProps,
  onAdd,
  children,
}) => {
  const {filters, query, isFiltered} = criteria;
  const hasControls = isFiltered || history.rows.length > 0;

  const header = (
    <>
      <HeaderPanel>
        <HeroAmount label={totalLabel} amount={history.total} />
        {hasControls && (
          <View style={styles.search}>
            <SearchField label={strings.search} query={query} onChange={criteria.setQuery} />
          </View>
        )}
      </HeaderPanel>
      {hasControls && (
        <Section style={styles.filters}>
          <ChipGroup>
            {children}
            <MonthRangeChip
              monthRange={filters.monthRange}
              onChange={monthRange => criteria.changeFilters({monthRange})}
            />
          </ChipGroup>
          {summary}
        </Section>
      )}
    </>
  );

  const emptyState = isFiltered ? (
    <NoMatchState
      message={strings.noMatchMessage}
      clearLabel={query ? ar.common.clearSearchAndFilters : ar.common.clearFilters}
      onClear={criteria.clearCriteria}
    />
  ) : (
    <EmptyState
      drawing="receipt"
      title={entryStrings.emptyTitle}
      message={entryStrings.emptyMessage}>
      <Button variant="accent" icon={Plus} label={entryStrings.addFirst} onPress={onAdd} />
    </EmptyState>
  );

  return (
    <Screen>
      <TopBar hasPanel title={strings.title} leading={<BackButton />}>
        <HeaderButton variant="accent" label={entryStrings.add} icon={Plus} onPress={onAdd} />
      </TopBar>
      <HistoryList
        history={history}
        header={header}
        emptyState={emptyState}
        getRowProps={getRowProps}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {marginTop: SPACING.sm},
  filters: {gap: SPACING.sm, paddingBottom: SPACING.sm},
});
