import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';

import {useTheme} from '~contexts/theme';
import {getTint} from '~theme/colors';
import {RADII, SPACING} from '~theme/metrics';
import {ar} from '~translations/ar';

import {STATUS_APPEARANCE} from './appearance';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';

/** `variant` is "label", or "menu" when the badge opens the status sheet. */
export const StatusBadge = ({status, variant = 'label'}) => {
  const {colors} = useTheme();
  const {icon, tone} = STATUS_APPEARANCE[status];
  const isMenu = variant === 'menu';
  return (
    <Row
      gap={5}
      style={[
        styles[variant],
        {backgroundColor: getTint(colors, tone), borderColor: colors.headerBorder},
      ]}>
      <Icon icon={icon} color={tone} size={isMenu ? 17 : 14} />
      <Text variant={isMenu ? 'caption' : 'small'} weight="semibold" color={tone}>
        {ar.statuses[status]}
      </Text>
      {isMenu && <Icon icon={ChevronDown} color={tone} size={16} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  label: {paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sm + 2, borderRadius: RADII.pill},
  menu: {
    borderWidth: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
});
