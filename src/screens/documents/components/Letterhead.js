import {View} from 'react-native';

import {Text} from '~components/base/Text';
import {createThemedStyles} from '~contexts/theme';
import {formatLetterheadLines} from '~formatting/documents';
import {SPACING} from '~theme/metrics';
import {isolateText} from '~translations/bidi';

export const Letterhead = ({settings}) => {
  const styles = useStyles();
  return (
    <View style={styles.office}>
      <Text variant="section">{isolateText(settings.officeName)}</Text>
      {formatLetterheadLines(settings).map(line => (
        <Text key={line} variant="small" color="textSecondary">
          {line}
        </Text>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  office: {
    paddingBottom: SPACING.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
}));
