import {createStackNavigator} from '@react-navigation/stack';

import {ROUTES_INSIDE_TABS} from './featureRoutes';
import {renderScreenLayout} from './FocusedStoreProvider';
import {FIRST_SCREEN_OPTIONS, useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** Every tab can open every detail screen, so that back returns to where the user came from. */
export const TabStack = ({rootName, getRootScreen}) => {
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={renderScreenLayout}>
      <Stack.Screen name={rootName} getComponent={getRootScreen} options={FIRST_SCREEN_OPTIONS} />
      {ROUTES_INSIDE_TABS.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
};
