import type { AdminRoutes } from './admin/navigator';
import type { EmployeeRoutes } from './employee/navigator';

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every screen.
    interface RootParamList extends AdminRoutes, EmployeeRoutes {}
  }
}
