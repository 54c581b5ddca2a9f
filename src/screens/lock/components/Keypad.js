import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import {ActivityIndicator, View} from 'react-native';

import {Icon} from '~components/base/Icon';
import {Text} from '~components/base/Text';
import {Touchable} from '~components/base/Touchable';
import {createThemedStyles, useTheme} from '~contexts/theme';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

export const Keypad = ({
  keySize,
  isDisabled,
  isChecking,
  canSubmit,
  onDigit,
  onDelete,
  onSubmit,
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const keyStyle = [styles.key, {width: keySize, height: keySize}];

  const renderDigit = digit => (
    <Touchable
      key={digit}
      label={String(digit)}
      isRepeatable
      isDisabled={isDisabled}
      style={[keyStyle, styles.digitKey]}
      onPress={() => onDigit(digit)}>
      <Text variant="display" weight="medium" color="onHeader" maxFontSizeMultiplier={1.2}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          label={ar.pin.deleteDigit}
          isRepeatable
          isDisabled={isDisabled}
          style={keyStyle}
          onPress={onDelete}>
          <Icon icon={Delete} color="onHeader" size={28} />
        </Touchable>
        {renderDigit(0)}
        <Touchable
          label={ar.pin.unlock}
          aria-busy={isChecking}
          isDisabled={isDisabled}
          style={[keyStyle, styles.submitKey]}
          onPress={() => canSubmit && onSubmit()}>
          {isChecking ? (
            <ActivityIndicator color={colors.onAccent} />
          ) : (
            <Icon icon={Check} color="onAccent" size={30} />
          )}
        </Touchable>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  keypad: {gap: SPACING.md + 2},
  // A keypad keeps its left-to-right order in Arabic.
  row: {flexDirection: 'row-reverse', gap: SPACING.xxl + 4},
  key: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
  digitKey: {backgroundColor: colors.headerControl},
  submitKey: {backgroundColor: colors.accent},
}));
