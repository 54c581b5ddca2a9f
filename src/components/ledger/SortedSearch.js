import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import {StyleSheet, View} from 'react-native';

import {useOverlays} from '~contexts/app';
import {SORT_KEYS} from '~domain/sorting';
import {formatList} from '~formatting/text';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Row} from '../base/Row';
import {HeaderButton} from '../layout/HeaderButton';
import {HeaderDetail} from '../layout/HeaderDetail';
import {SearchField} from '../lists/SearchField';
import {OptionListSheet} from '../sheets/OptionListSheet';

/** A header's search field and sort button. `defaultSortLabel` names the list's own order. */
export const SortedSearch = ({sortKey, defaultSortLabel, onSortChange, ...searchProps}) => {
  const {showSheet} = useOverlays();
  const labels = {...ar.sorting.labels, default: defaultSortLabel};

  const chooseSortKey = async () => {
    const nextSortKey = await showSheet(OptionListSheet, {
      title: ar.sorting.title,
      options: SORT_KEYS.map(value => ({value, label: labels[value]})),
      value: sortKey,
    });
    if (nextSortKey) {
      onSortChange(nextSortKey);
    }
  };

  return (
    <View style={styles.container}>
      <Row>
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
        <HeaderButton
          label={formatList(ar.sorting.title, labels[sortKey])}
          icon={ArrowDownWideNarrow}
          onPress={chooseSortKey}
        />
      </Row>
      {sortKey !== 'default' && <HeaderDetail icon={ArrowDownWideNarrow} text={labels[sortKey]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  search: {flex: 1},
});
