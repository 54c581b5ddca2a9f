import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {Children} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '~contexts/theme';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';
import {MAX_BAR_FONT_SCALE} from '~theme/typography';
import {isolateText} from '~translations/bidi';

import {DraftingGrid} from './DraftingGrid';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

const SHORT_TITLE_LENGTH = 16;
const MEDIUM_TITLE_LENGTH = 26;
// The width of a second button, in characters of the title.
const BUTTON_LENGTH = 5;

const getTitleVariant = (title, buttonCount) => {
  const length = title.length + (buttonCount > 1 ? BUTTON_LENGTH : 0);
  if (length <= SHORT_TITLE_LENGTH) {
    return 'title';
  }
  return length <= MEDIUM_TITLE_LENGTH ? 'heading' : 'section';
};

const Subtitle = ({text, onPress}) => {
  const styles = useStyles();
  const caption = (
    <Text
      variant="caption"
      color="onHeaderSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.subtitle}>
      {isolateText(text)}
    </Text>
  );
  return onPress ? (
    <Touchable label={text} style={styles.subtitleLink} onPress={onPress}>
      {caption}
      <Icon icon={ChevronLeft} color="onHeaderSecondary" size={15} />
    </Touchable>
  ) : (
    caption
  );
};

/**
 * The pinned part of the header. With `hasPanel`, a HeaderPanel continues it in the scrolling
 * content; otherwise the bar has the rounded corners.
 */
export const TopBar = ({title, subtitle, onSubtitlePress, leading, hasPanel = false, children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, !hasPanel && styles.rounded, {paddingTop: insets.top + SPACING.md}]}>
      <DraftingGrid isFlipped />
      <Row style={styles.row}>
        {leading}
        <View style={[styles.titles, leading && styles.titlesAfterLeading]}>
          <Text
            role="heading"
            variant={getTitleVariant(title, Children.toArray(children).length)}
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {isolateText(title)}
          </Text>
          {Boolean(subtitle) && <Subtitle text={subtitle} onPress={onSubtitlePress} />}
        </View>
        {children}
      </Row>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm + 2,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  rounded: {
    paddingBottom: SPACING.lg,
    borderBottomStartRadius: RADII.header,
    borderBottomEndRadius: RADII.header,
  },
  row: {minHeight: HEIGHTS.touchTarget},
  titles: {flex: 1},
  subtitle: {flexShrink: 1},
  // Extends over the title, to the height of a touch target, without moving the text.
  subtitleLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xxl,
    marginTop: -SPACING.xxl,
  },
  titlesAfterLeading: {marginStart: 2},
}));
