import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';

import {useTheme} from '~providers/ThemeProvider';
import {ClientFormScreen} from '~screens/clients/ClientFormScreen';
import {ReceiptScreen} from '~screens/documents/ReceiptScreen';
import {StatementScreen} from '~screens/documents/StatementScreen';
import {ExpenseFormScreen} from '~screens/entries/ExpenseFormScreen';
import {PaymentFormScreen} from '~screens/entries/PaymentFormScreen';
import {ProjectFormScreen} from '~screens/projects/ProjectFormScreen';
import {EraseScreen} from '~screens/settings/EraseScreen';
import {OfficeFormScreen} from '~screens/settings/OfficeFormScreen';
import {PinFormScreen} from '~screens/settings/PinFormScreen';

import {DoubleTapGuard} from './DoubleTapGuard';
import {ROUTES} from './routeNames';
import {TabNavigator} from './TabNavigator';
import {useStackOptions} from './useStackOptions';

const Stack = createStackNavigator();

/** Forms and documents open above the tabs, which hides the tab bar. */
export const RootNavigator = () => {
  const {scheme, colors} = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer direction="rtl" theme={theme}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        <Stack.Screen name={ROUTES.projectForm} component={ProjectFormScreen} />
        <Stack.Screen name={ROUTES.paymentForm} component={PaymentFormScreen} />
        <Stack.Screen name={ROUTES.expenseForm} component={ExpenseFormScreen} />
        <Stack.Screen name={ROUTES.clientForm} component={ClientFormScreen} />
        <Stack.Screen name={ROUTES.officeForm} component={OfficeFormScreen} />
        <Stack.Screen name={ROUTES.pinForm} component={PinFormScreen} />
        <Stack.Screen name={ROUTES.erase} component={EraseScreen} />
        <Stack.Screen name={ROUTES.receipt} component={ReceiptScreen} />
        <Stack.Screen name={ROUTES.statement} component={StatementScreen} />
      </Stack.Navigator>
      <DoubleTapGuard />
    </NavigationContainer>
  );
};
