import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '~contexts/theme';
import {SPACING} from '~theme/metrics';

import {DraftingGrid} from './DraftingGrid';

/** Covers its parent in the header's color and centers its content. */
export const BrandScreen = ({children}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
      <DraftingGrid />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {position: 'absolute', inset: 0, backgroundColor: colors.header},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg},
}));
