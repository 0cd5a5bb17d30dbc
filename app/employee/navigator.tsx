import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  type ParamListBase,
  type StaticParamList,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useContainerProps } from '@/app/navigation';
import { useIsEmployed, useRememberPerson } from '@/hooks/use-person';
import { notifications } from '@/lib/device/notifications';
import { HomeScreen } from './home/home';
import { homeScreens } from './home/screens';
import { MoreScreen } from './more/more';
import { moreScreens } from './more/screens';
import { PayslipsScreen } from './payslips/payslips';
import { payslipScreens } from './payslips/screens';
import { punchScreens } from './punch/screens';
import { RequestsScreen } from './requests/requests';
import { requestScreens } from './requests/screens';
import { scheduleScreens } from './schedule/screens';
import { Header } from './shell/header';
import { openSubject } from './shell/open-subject';
import { Reworded } from './shell/reworded';
import { TabBar } from './shell/tab-bar';
import { TabScene } from './shell/tab-scene';
import { timeScreens } from './time/screens';
import { TimeRecordsScreen } from './time/time-records';

const tabs = createBottomTabNavigator({
  tabBar: (props) => (
    <Reworded>
      <TabBar {...props} />
    </Reworded>
  ),
  backBehavior: 'history',
  layout: ({ children }) => (
    <>
      <Reworded>
        <Header />
      </Reworded>
      {children}
    </>
  ),
  screenLayout: ({ children }) => (
    <TabScene>
      <Reworded>{children}</Reworded>
    </TabScene>
  ),
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: 'me', if: useIsEmployed },
    Time: { screen: TimeRecordsScreen, linking: 'me/time', if: useIsEmployed },
    Requests: { screen: RequestsScreen, linking: 'me/requests', if: useIsEmployed },
    Payslips: { screen: PayslipsScreen, linking: 'me/payslips' },
    More: { screen: MoreScreen, linking: 'me/more', if: useIsEmployed },
  },
});

export const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  // The tabs' header and bar keep clear of the notch and the home bar by themselves.
  screenLayout: ({ route, children }) => (
    <SafeAreaView edges={route.name === 'Tabs' ? ['left', 'right'] : undefined} style={{ flex: 1 }}>
      {route.name === 'Tabs' ? children : <Reworded>{children}</Reworded>}
    </SafeAreaView>
  ),
  // Someone who has left keeps only their payslips.
  screens: { Tabs: tabs, ...payslipScreens },
  groups: {
    Employed: {
      if: useIsEmployed,
      screens: {
        ...homeScreens,
        ...punchScreens,
        ...timeScreens,
        ...scheduleScreens,
        ...requestScreens,
        ...moreScreens,
      },
    },
  },
});

export type EmployeeRoutes = StaticParamList<typeof stack>;

const Navigation = createStaticNavigation(stack);

export function EmployeeArea() {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [ready, setReady] = useState(false);
  useRememberPerson();
  useEffect(() => {
    if (ready) return notifications.onTap((subject) => openSubject(navigation.navigate, subject));
  }, [ready, navigation]);
  return <Navigation ref={navigation} onReady={() => setReady(true)} {...useContainerProps('Tabs')} />;
}
