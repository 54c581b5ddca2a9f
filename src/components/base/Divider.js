import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';

export const Divider = ({isVertical = false}) => {
  const styles = useStyles();
  return <View style={isVertical ? styles.vertical : styles.horizontal} />;
};

const useStyles = createThemedStyles(colors => ({
  horizontal: {height: 1, backgroundColor: colors.border},
  vertical: {width: 1, backgroundColor: colors.border},
}));
