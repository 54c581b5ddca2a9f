import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {useOverlays} from '~contexts/app';
import {parseAmount} from '~domain/money';
import {calculateVatShare} from '~domain/vat';
import {formatVatRate} from '~formatting/numbers';
import {useFormField} from '~hooks/forms/useFormField';
import {useAnnouncement} from '~hooks/ui/useAnnouncement';
import {useMoneyFormatter} from '~hooks/useCurrency';
import {HEIGHTS, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {VatShareSheet} from '../sheets/VatShareSheet';

/**
 * The VAT in the amount field `amountName`, on one line that opens a sheet to change it. The value
 * is a VAT override (see domain/vat.js). It renders nothing with neither a `rate` nor a share.
 */
export const VatShareField = ({control, name, amountName, rate}) => {
  const {value: vatOverride, onChange, fieldRef} = useFormField({control, name});
  const {amount = 0} = parseAmount(useWatch({control, name: amountName}));
  const {showSheet} = useOverlays();
  const formatMoney = useMoneyFormatter();
  // The form would validate this field again only when it changes, not when the amount does.
  const error = amount > 0 && vatOverride > amount && ar.errors.vat_above_amount;
  useAnnouncement(error);

  if (rate === 0 && !vatOverride) {
    return null;
  }

  const shareText = formatMoney(vatOverride ?? calculateVatShare(amount, rate));
  const shareLabel = vatOverride ? ar.vat.fixedShare : ar.vat.shareAt(formatVatRate(rate));
  const [label, figure] = vatOverride === 0 ? [ar.vat.none, ''] : [`${shareLabel}: `, shareText];

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Touchable
        label={`${ar.vat.editShare}، ${label}${figure}`}
        style={styles.line}
        onPress={() => showSheet(VatShareSheet, {amount, rate, vatOverride, onChange})}>
        <Text variant="caption" color="textSecondary" style={styles.share}>
          {label}
          <Text variant="caption" weight="bold">
            {figure}
          </Text>
        </Text>
        <Text variant="caption" weight="medium" color="info">
          {ar.common.edit}
        </Text>
      </Touchable>
      {error && (
        <Text role="alert" variant="caption" weight="medium" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The touch target is taller than its text, so it takes part of the gaps around it.
  field: {marginVertical: -SPACING.sm},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: SPACING.xs,
  },
  share: {flex: 1},
});
