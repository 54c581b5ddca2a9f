import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {Columns} from '~components/base/Columns';
import {SwitchRow} from '~components/forms/SwitchRow';
import {VirtualList} from '~components/lists/VirtualList';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const ROW_HEIGHT = 76;
const MAX_VISIBLE_ROWS = 5.5;

const getOptionKey = option => option.value;

/** Closes with the values of the options that are switched on. */
export const ProjectChoiceSheet = ({options, initialIds, onClose}) => {
  const [chosenIds, setChosenIds] = useState(initialIds);
  const areAllChosen = chosenIds.length === options.length;

  const renderOption = ({item: {value, label, description}}) => (
    <View style={styles.row}>
      <SwitchRow
        label={label}
        description={description}
        isOn={chosenIds.includes(value)}
        onChange={isOn =>
          setChosenIds(ids => ids.filter(id => id !== value).concat(isOn ? [value] : []))
        }
      />
    </View>
  );

  return (
    <SheetLayout
      title={ar.vat.existingProjects}
      isScrollable={false}
      footer={
        <Columns>
          <Button label={ar.common.done} onPress={() => onClose(chosenIds)} />
          <Button
            variant="outline"
            label={areAllChosen ? ar.vat.chooseNone : ar.vat.chooseAll}
            onPress={() => setChosenIds(areAllChosen ? [] : options.map(getOptionKey))}
          />
        </Columns>
      }>
      <View
        style={[styles.list, {height: Math.min(options.length, MAX_VISIBLE_ROWS) * ROW_HEIGHT}]}>
        <VirtualList
          data={options}
          keyExtractor={getOptionKey}
          contentContainerStyle={undefined}
          renderItem={renderOption}
        />
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  list: {flexShrink: 1},
  row: {paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm},
});
