import {StyleSheet} from 'react-native';

import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

import {Text} from '../base/Text';

// The characters that fit in two lines of the top bar, beside three buttons on a narrow phone.
const MAX_BAR_TITLE_LENGTH = 36;

/** Shows in full, in the header panel, a title that the top bar truncates. */
export const OverflowTitle = ({title}) =>
  title.length > MAX_BAR_TITLE_LENGTH && (
    <Text variant="caption" weight="medium" color="onHeader" style={styles.title}>
      {isolateText(title)}
    </Text>
  );

const styles = StyleSheet.create({
  title: {marginBottom: SPACING.sm},
});
