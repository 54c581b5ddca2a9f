import {createStackNavigator} from '@react-navigation/stack';

import {ClientDetailScreen} from '~screens/clients/ClientDetailScreen';
import {ExpenseHistoryScreen} from '~screens/entries/ExpenseHistoryScreen';
import {ProjectDetailScreen} from '~screens/projects/ProjectDetailScreen';
import {ProjectListScreen} from '~screens/projects/ProjectListScreen';
import {UncollectedWorkScreen} from '~screens/projects/UncollectedWorkScreen';
import {CategoriesScreen} from '~screens/settings/CategoriesScreen';

import {ROUTES} from './routeNames';
import {useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** Every tab can open every detail screen, so that back returns to where the user came from. */
export const TabStack = ({rootName, RootScreen}) => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name={rootName} component={RootScreen} />
    <Stack.Screen name={ROUTES.projectsByStatus} component={ProjectListScreen} />
    <Stack.Screen name={ROUTES.projectDetail} component={ProjectDetailScreen} />
    <Stack.Screen name={ROUTES.uncollectedWork} component={UncollectedWorkScreen} />
    <Stack.Screen name={ROUTES.expenseHistory} component={ExpenseHistoryScreen} />
    <Stack.Screen name={ROUTES.clientDetail} component={ClientDetailScreen} />
    <Stack.Screen name={ROUTES.categories} component={CategoriesScreen} />
  </Stack.Navigator>
);
