import {View} from 'react-native';

import {createThemedStyles} from '~contexts/theme';

export const Screen = ({children}) => {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
