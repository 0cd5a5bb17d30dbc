import { createStaticNavigation, getStateFromPath, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useContainerProps } from '@/app/navigation';
import { useSession } from '@/lib/session';
import { accessScreens } from './access/screens';
import { announcementScreens } from './announcements/screens';
import { attendanceScreens } from './attendance/screens';
import { auditScreens } from './audit/screens';
import { cashRequestScreens } from './cash-requests/screens';
import { companyScreens } from './company/screens';
import { employeeScreens } from './employees/screens';
import { homeScreens } from './home/screens';
import { importScreens } from './imports/screens';
import { lawScreens } from './law/screens';
import { leaveScreens } from './leave/screens';
import { officeScreens } from './offices/screens';
import { payCatalogueScreens } from './pay-catalogue/screens';
import { payGroupScreens } from './pay-groups/screens';
import { payItemScreens } from './pay-items/screens';
import { serviceChargeScreens } from './service-charges/screens';
import { RequiredSetUp } from './sign-ins/required-set-up';
import { signInScreens } from './sign-ins/screens';
import { sssBenefitScreens } from './sss-benefits/screens';
import { payrollScreens } from './payroll/screens';
import { privacyScreens } from './privacy/screens';
import { punchReviewScreens } from './punch-review/screens';
import { reportScreens } from './reports/screens';
import { requestScreens } from './requests/screens';
import { rosterScreens } from './roster/screens';
import { scheduleScreens } from './schedules/screens';
import { terminalScreens } from './terminals/screens';
import { AdminShell } from './shell/admin-shell';
import { currentSection } from './shell/current-section';
import { type AdminScreen, useMayOpen } from './shell/gates';
import { GatedScreen, WithAccess } from './shell/with-access';

const screens = {
  ...homeScreens,
  ...accessScreens,
  ...announcementScreens,
  ...attendanceScreens,
  ...rosterScreens,
  ...auditScreens,
  ...cashRequestScreens,
  ...companyScreens,
  ...employeeScreens,
  ...importScreens,
  ...lawScreens,
  ...leaveScreens,
  ...officeScreens,
  ...payGroupScreens,
  ...payItemScreens,
  ...payCatalogueScreens,
  ...sssBenefitScreens,
  ...payrollScreens,
  ...privacyScreens,
  ...punchReviewScreens,
  ...reportScreens,
  ...requestScreens,
  ...scheduleScreens,
  ...serviceChargeScreens,
  ...signInScreens,
  ...terminalScreens,
};

export const stack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, children }): ReactElement => (
    <AdminShell section={currentSection(state.routes, screens)} openScreens={state.routes}>
      {children}
    </AdminShell>
  ),
  screenLayout: ({ route, children }): ReactElement => <GatedScreen name={route.name}>{children}</GatedScreen>,
  screens,
});

export type AdminRoutes = StaticParamList<typeof stack>;

const Navigation = createStaticNavigation(stack);

/** A linked or reloaded screen opens over its section, so that Back and Save lead there. */
const openOverSection =
  (mayOpen: (screen: AdminScreen) => boolean): typeof getStateFromPath =>
  (path, options) => {
    const state = getStateFromPath(path, options);
    const [home, linked] = state?.routes ?? [];
    const section = linked && currentSection([linked], screens);
    if (!home || !section || section === linked.name || !mayOpen(section)) return state;
    return { index: 2, routes: [home, { name: section }, linked] };
  };

function AdminNavigation() {
  const container = useContainerProps('AdminHome');
  const mayOpen = useMayOpen();
  return <Navigation {...container} linking={{ ...container.linking, getStateFromPath: openOverSection(mayOpen) }} />;
}

export default function AdminArea() {
  const mustSetUpAuthenticator = useSession(({ sessions }) => sessions.admin?.mustSetUpAuthenticator);
  if (mustSetUpAuthenticator) return <RequiredSetUp />;
  return (
    <WithAccess>
      <AdminNavigation />
    </WithAccess>
  );
}
