import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {formatList} from '~formatting/text';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';
import {getCurrency} from '~translations/currencies';

import {Divider} from '../base/Divider';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

const COUNTED_COLLECTIONS = ['clients', 'projects', 'payments', 'expenses'];

const ROWS = [
  {label: ar.settings.office, getValue: ({settings}) => isolateText(settings.officeName)},
  {label: ar.fields.currency, getValue: ({settings}) => getCurrency(settings.currency).name},
  ...COUNTED_COLLECTIONS.map(collection => ({
    label: ar.backup.collectionNames[collection],
    getValue: ledger => String(ledger[collection].length),
  })),
];

/** The office name and record counts of ledgers, side by side. A column is `{title, ledger}`. */
export const LedgerSummary = ({columns}) => {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <Row style={styles.row}>
        <View style={styles.label} />
        {columns.map(({title}) => (
          <Text key={title} variant="caption" weight="bold" style={styles.value}>
            {title}
          </Text>
        ))}
      </Row>
      {ROWS.map(({label, getValue}) => (
        <View key={label}>
          <Divider />
          <Row
            accessible
            aria-label={formatList(
              label,
              ...columns.map(({title, ledger}) => `${title} ${getValue(ledger)}`),
            )}
            style={styles.row}>
            <Text variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            {columns.map(({title, ledger}) => (
              <Text key={title} variant="caption" weight="medium" style={styles.value}>
                {getValue(ledger)}
              </Text>
            ))}
          </Row>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {paddingVertical: SPACING.sm},
  label: {width: '27%'},
  value: {flex: 1},
  table: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
}));
