import {StyleSheet} from 'react-native';

import {useTheme} from '~contexts/theme';
import {getTint} from '~theme/colors';
import {RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';

import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

/** A small tinted pill that states a record's status. */
export const Badge = ({tone = 'neutral', icon, text}) => {
  const {colors} = useTheme();
  return (
    <Row gap={SPACING.xs} style={[styles.badge, {backgroundColor: getTint(colors, tone)}]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text
        variant="small"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}>
        {text}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {paddingVertical: 2, paddingHorizontal: SPACING.sm, borderRadius: RADII.button},
  text: {flexShrink: 1},
});
