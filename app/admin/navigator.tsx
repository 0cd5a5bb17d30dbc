import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useContainerProps } from '@/app/navigation';
import { employeeScreens } from './employees/screens';
import { AdminHomeScreen } from './home/admin-home';
import { officeScreens } from './offices/screens';
import { payGroupScreens } from './pay-groups/screens';
import { payrollScreens } from './payroll/screens';
import { scheduleScreens } from './schedules/screens';
import { AdminShell } from './shell/admin-shell';

const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, children }): ReactElement => (
    <AdminShell openScreens={state.routes.map(({ name }) => name)}>{children}</AdminShell>
  ),
  screens: {
    AdminHome: { screen: AdminHomeScreen, linking: 'hr' },
    ...employeeScreens,
    ...officeScreens,
    ...payGroupScreens,
    ...payrollScreens,
    ...scheduleScreens,
  },
});

export type AdminRoutes = StaticParamList<typeof stack>;

const Navigation = createStaticNavigation(stack);

export default function AdminArea() {
  return <Navigation {...useContainerProps('AdminHome')} />;
}
