import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {RADII} from '~theme/metrics';
import {ar} from '~translations/ar';

import {Text} from '../base/Text';

const getInitial = name => [...name.replace(ar.clients.namePrefixPattern, '')][0].toUpperCase();

export const ClientAvatar = ({name}) => {
  const styles = useStyles();
  return (
    <View style={styles.avatar}>
      <Text weight="bold" color="info" align="center" maxFontSizeMultiplier={1}>
        {getInitial(name)}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  avatar: {
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    backgroundColor: colors.infoTint,
  },
}));
