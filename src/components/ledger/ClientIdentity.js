import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';
import {RADII} from '~theme/metrics';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {CardSubtitle} from './CardSubtitle';
import {Text} from '../base/Text';

const getInitial = name => [...name.replace(ar.clients.namePrefixPattern, '')][0].toUpperCase();

/** A client's initial, name and one line about them. It fills the start of a row. */
export const ClientIdentity = ({name, description, overdue}) => {
  const styles = useStyles();
  return (
    <>
      <View style={styles.avatar}>
        <Text weight="bold" color="info" align="center" maxFontSizeMultiplier={1}>
          {getInitial(name)}
        </Text>
      </View>
      <View style={styles.names}>
        <Text variant="section" numberOfLines={2}>
          {isolateText(name)}
        </Text>
        <CardSubtitle text={description} overdue={overdue} />
      </View>
    </>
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
  names: {flex: 1},
}));
