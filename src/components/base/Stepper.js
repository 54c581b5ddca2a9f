import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {createThemedStyles} from '~contexts/theme';
import {RADII} from '~theme/metrics';

import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

// How far a compact stepper's touch targets extend past its background.
const TARGET_OVERHANG = 6;

/** Time runs right to left. A step with no handler is disabled. */
export const Stepper = ({
  variant,
  text,
  previousLabel,
  nextLabel,
  isCompact = false,
  onPrevious,
  onNext,
}) => {
  const styles = useStyles();
  const renderStep = (label, icon, onPress) => (
    <IconButton
      label={label}
      icon={icon}
      isRepeatable
      isDisabled={!onPress}
      style={isCompact && styles.compactStep}
      onPress={onPress}
    />
  );
  return (
    <Row variant="spread" gap={0} style={isCompact && styles.compact}>
      {renderStep(previousLabel, ChevronRight, onPrevious)}
      <Text variant={variant} weight="semibold" align="center">
        {text}
      </Text>
      {renderStep(nextLabel, ChevronLeft, onNext)}
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  compact: {
    minWidth: 144,
    marginVertical: TARGET_OVERHANG,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  compactStep: {margin: -TARGET_OVERHANG},
}));
