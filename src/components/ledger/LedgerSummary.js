import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {COLLECTIONS} from '~domain/ledger';
import {calculateLedgerTotals, findLatestChange} from '~domain/ledgerSummary';
import {formatAmount} from '~domain/money';
import {formatList} from '~formatting/text';
import {formatTimestamp} from '~formatting/timestamps';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateNumber, isolateText} from '~translations/bidi';
import {getCurrency} from '~translations/currencies';

import {Divider} from '../base/Divider';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

// A row for one of these appears only when a ledger has such records.
const OPTIONAL_COLLECTIONS = ['instalments', 'adjustments'];
const COUNTED_COLLECTIONS = COLLECTIONS.filter(collection => collection !== 'expenseCategories');

// A longer amount does not fit beside its label on a small phone.
const MAX_INLINE_AMOUNT_LENGTH = 10;

const formatLatestChange = ledger => {
  const timestamp = findLatestChange(ledger);
  return timestamp ? formatTimestamp(timestamp).replace('، ', '\n') : '—';
};

const listRows = (ledgers, totals) => {
  const createRow = (label, getValue, textProps) => ({
    label,
    values: ledgers.map(getValue),
    textProps,
  });
  const isShown = collection =>
    !OPTIONAL_COLLECTIONS.includes(collection) ||
    ledgers.some(ledger => ledger[collection].length > 0);
  return [
    createRow(ar.settings.office, ({settings}) => isolateText(settings.officeName), {
      numberOfLines: 2,
    }),
    createRow(ar.backup.latestChange, formatLatestChange),
    createRow(ar.fields.currency, ({settings}) => getCurrency(settings.currency).name),
    ...Object.entries(ar.backup.totalNames).map(([field, label]) =>
      createRow(label, (_ledger, index) => isolateNumber(formatAmount(totals[index][field]))),
    ),
    ...COUNTED_COLLECTIONS.filter(isShown).map(collection =>
      createRow(ar.backup.collectionNames[collection], ledger => String(ledger[collection].length)),
    ),
  ];
};

/** The latest change, totals and counts of ledgers, side by side. A column is `{title, ledger}`. */
export const LedgerSummary = ({columns}) => {
  const styles = useStyles();
  const ledgers = columns.map(({ledger}) => ledger);
  const totals = ledgers.map(calculateLedgerTotals);
  const isLabelAbove = totals
    .flatMap(Object.values)
    .some(amount => formatAmount(amount).length > MAX_INLINE_AMOUNT_LENGTH);
  const labelStyle = isLabelAbove ? styles.labelAbove : styles.label;
  return (
    <View style={styles.table}>
      <Row style={styles.row}>
        <View style={labelStyle} />
        {columns.map(({title}) => (
          <Text key={title} variant="caption" weight="bold" style={styles.value}>
            {title}
          </Text>
        ))}
      </Row>
      {listRows(ledgers, totals).map(({label, values, textProps}) => (
        <View key={label}>
          <Divider />
          <Row
            accessible
            aria-label={formatList(
              label,
              ...columns.map(({title}, index) => `${title} ${values[index]}`),
            )}
            style={styles.row}>
            <Text variant="caption" color="textSecondary" style={labelStyle}>
              {label}
            </Text>
            {columns.map(({title}, index) => (
              <Text
                key={title}
                variant="caption"
                weight="medium"
                style={styles.value}
                {...textProps}>
                {values[index]}
              </Text>
            ))}
          </Row>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {flexWrap: 'wrap', rowGap: 0, paddingVertical: SPACING.xs + 2},
  label: {width: '26%'},
  labelAbove: {width: '100%'},
  value: {flex: 1},
  table: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
}));
