import {createStackNavigator} from '@react-navigation/stack';

import {ROUTES_INSIDE_TABS} from './featureRoutes';
import {useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** Every tab can open every detail screen, so that back returns to where the user came from. */
export const TabStack = ({rootName, RootScreen}) => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name={rootName} component={RootScreen} />
    {ROUTES_INSIDE_TABS.map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);
