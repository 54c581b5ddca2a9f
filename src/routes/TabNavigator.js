import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Building from 'lucide-react-native/icons/building-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

import {ROUTES} from '~constants/routeNames';
import {ClientListScreen} from '~screens/clients/ClientListScreen';
import {DashboardScreen} from '~screens/dashboard/DashboardScreen';
import {ProjectListScreen} from '~screens/projects/ProjectListScreen';
import {SettingsScreen} from '~screens/settings/SettingsScreen';
import {ar} from '~translations/ar';

import {BottomBar} from './BottomBar';
import {TabStack} from './TabStack';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    rootName: ROUTES.dashboard,
    getRootScreen: () => DashboardScreen,
    title: ar.tabs.dashboard,
    icon: LayoutGrid,
  },
  {
    rootName: ROUTES.projectList,
    getRootScreen: () => ProjectListScreen,
    title: ar.tabs.projects,
    icon: Building,
  },
  {
    rootName: ROUTES.clientList,
    getRootScreen: () => ClientListScreen,
    title: ar.tabs.clients,
    icon: Users,
  },
  {
    rootName: ROUTES.settings,
    getRootScreen: () => SettingsScreen,
    title: ar.tabs.settings,
    icon: Settings,
  },
];

const renderBottomBar = props => <BottomBar {...props} />;

export const TabNavigator = () => (
  <Tab.Navigator
    backBehavior="history"
    screenOptions={{headerShown: false}}
    tabBar={renderBottomBar}>
    {TABS.map(({rootName, getRootScreen, title, icon}) => (
      <Tab.Screen key={rootName} name={`${rootName}Tab`} options={{title, icon}}>
        {() => <TabStack rootName={rootName} getRootScreen={getRootScreen} />}
      </Tab.Screen>
    ))}
  </Tab.Navigator>
);
