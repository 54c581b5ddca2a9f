import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '~components/base/Button';
import {Divider} from '~components/base/Divider';
import {Icon} from '~components/base/Icon';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {SheetLayout} from '~components/overlays/SheetLayout';
import {OptionListSheet} from '~components/sheets/OptionListSheet';
import {useOverlays} from '~contexts/app';
import {
  assignColumn,
  IMPORT_FIELDS,
  isLayoutComplete,
  REQUIRED_FIELDS,
} from '~domain/projectImport/layout';
import {shortenCellText} from '~formatting/projectImport';
import {formatList} from '~formatting/text';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

const NO_COLUMN = 'none';

const FieldRow = ({field, option, onPress}) => {
  const label = ar.projectImport.fields[field];
  const isMissing = !option && REQUIRED_FIELDS.includes(field);
  const text = option?.label ?? ar.projectImport[isMissing ? 'chooseColumn' : 'noColumn'];
  const emptyColor = isMissing ? 'danger' : 'textSecondary';
  return (
    <Touchable role="combobox" label={formatList(label, text)} style={styles.row} onPress={onPress}>
      <Text weight="semibold">{label}</Text>
      <Text
        color={option ? 'text' : emptyColor}
        align="end"
        numberOfLines={1}
        style={styles.column}>
        {isolateText(text)}
      </Text>
      <Icon icon={ChevronDown} color="textSecondary" size={18} />
    </Touchable>
  );
};

/** Closes with the column index of each field. `sheetColumns` is the result of `listColumns`. */
export const ColumnsSheet = ({sheetColumns, initialColumns, onClose}) => {
  const {showSheet} = useOverlays();
  const [columns, setColumns] = useState(initialColumns);
  const strings = ar.projectImport;
  const options = sheetColumns.map(({columnIndex, header, sample}) => ({
    value: String(columnIndex),
    label: shortenCellText(header) || strings.columnNumber(columnIndex + 1),
    description: shortenCellText(sample),
  }));
  const getValue = field => String(columns[field] ?? NO_COLUMN);

  const chooseColumn = async field => {
    const value = await showSheet(OptionListSheet, {
      title: strings.fields[field],
      options: REQUIRED_FIELDS.includes(field)
        ? options
        : [{value: NO_COLUMN, label: strings.noColumn}, ...options],
      value: getValue(field),
    });
    if (value) {
      setColumns(current =>
        assignColumn(current, field, value === NO_COLUMN ? null : Number(value)),
      );
    }
  };

  return (
    <SheetLayout
      title={strings.columns}
      footer={
        <Button
          label={strings.applyColumns}
          isDisabled={!isLayoutComplete({columns})}
          onPress={() => onClose(columns)}
        />
      }>
      <Text variant="caption" color="textSecondary">
        {strings.columnsHint}
      </Text>
      <View>
        {IMPORT_FIELDS.map((field, index) => (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <FieldRow
              field={field}
              option={options.find(option => option.value === getValue(field))}
              onPress={() => chooseColumn(field)}
            />
          </Fragment>
        ))}
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHTS.touchTarget + SPACING.xs,
  },
  column: {flex: 1},
});
