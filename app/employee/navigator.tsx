import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useContainerProps } from '@/app/navigation';
import { HomeScreen } from './home/home';
import { homeScreens } from './home/screens';
import { MoreScreen } from './more/more';
import { moreScreens } from './more/screens';
import { PayslipsScreen } from './payslips/payslips';
import { payslipScreens } from './payslips/screens';
import { punchScreens } from './punch/screens';
import { RequestsScreen } from './requests/requests';
import { requestScreens } from './requests/screens';
import { Header } from './shell/header';
import { TabBar } from './shell/tab-bar';
import { timeScreens } from './time/screens';
import { TimeRecordsScreen } from './time/time-records';

const tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  backBehavior: 'history',
  screenOptions: { header: () => <Header /> },
  screens: {
    Home: { screen: HomeScreen, linking: 'me' },
    Time: { screen: TimeRecordsScreen, linking: 'me/time' },
    Requests: { screen: RequestsScreen, linking: 'me/requests' },
    Payslips: { screen: PayslipsScreen, linking: 'me/payslips' },
    More: { screen: MoreScreen, linking: 'me/more' },
  },
});

const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  // The tabs' header and bar keep clear of the notch and the home bar by themselves.
  screenLayout: ({ route, children }) => (
    <SafeAreaView edges={route.name === 'Tabs' ? ['left', 'right'] : undefined} style={{ flex: 1 }}>
      {children}
    </SafeAreaView>
  ),
  screens: {
    Tabs: tabs,
    ...homeScreens,
    ...punchScreens,
    ...timeScreens,
    ...requestScreens,
    ...payslipScreens,
    ...moreScreens,
  },
});

export type EmployeeRoutes = StaticParamList<typeof stack>;

const Navigation = createStaticNavigation(stack);

export function EmployeeArea() {
  return <Navigation {...useContainerProps('Tabs')} />;
}
