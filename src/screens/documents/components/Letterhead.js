import {View} from 'react-native';

import {Text} from '~components/base/Text';
import {createThemedStyles} from '~contexts/theme';
import {formatLetterheadLines} from '~formatting/documents';
import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

export const Letterhead = ({settings, subtitles}) => {
  const styles = useStyles();
  return (
    <View style={styles.letterhead}>
      <View style={styles.office}>
        <Text variant="section">{isolateText(settings.officeName)}</Text>
        {formatLetterheadLines(settings).map(line => (
          <Text key={line} variant="small" color="textSecondary">
            {line}
          </Text>
        ))}
      </View>
      <View style={styles.subtitles}>
        {subtitles.map(line => (
          <Text key={line} variant="caption" weight="semibold" align="end">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  letterhead: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  office: {flex: 1},
  subtitles: {paddingTop: 3},
}));
