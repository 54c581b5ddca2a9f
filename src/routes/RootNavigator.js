import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {ROUTES} from '~constants/routeNames';
import {useTheme} from '~contexts/theme';

import {ROUTES_ABOVE_TABS} from './featureRoutes';
import {renderScreenLayout} from './FocusedStoreProvider';
import {TabNavigator} from './TabNavigator';
import {FIRST_SCREEN_OPTIONS, useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** Forms and documents open above the tabs, which hides the tab bar. */
export const RootNavigator = () => {
  const {scheme, colors} = useTheme();
  const stackOptions = useStackOptions();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer direction="rtl" theme={theme}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} options={FIRST_SCREEN_OPTIONS} />
        {ROUTES_ABOVE_TABS.map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            layout={renderScreenLayout}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
