import { HomeZoneScreen } from '@/app/admin/remote-work/home-zone';
import type { Section } from '@/app/admin/section';
import { EmployeeScreen } from './employee';
import { EmployeeFormScreen } from './employee-form';
import { EmployeesScreen } from './employees';
import { RehireScreen } from './guided/rehire';
import { SeparateScreen } from './guided/separate';
import { TransferScreen } from './guided/transfer';

export const employeeScreens = {
  Employees: { screen: EmployeesScreen, linking: 'hr/employees' },
  Employee: { screen: EmployeeScreen, linking: 'hr/employee/:id' },
  EmployeeForm: { screen: EmployeeFormScreen, linking: 'hr/employees/edit/:id?' },
  HomeZone: { screen: HomeZoneScreen, linking: 'hr/employee/:id/home-zone' },
  Separate: { screen: SeparateScreen, linking: 'hr/employee/:id/separate' },
  Rehire: { screen: RehireScreen, linking: 'hr/employee/:id/rehire' },
  Transfer: { screen: TransferScreen, linking: 'hr/employee/:id/transfer' },
};

export const employeeSections: Section[] = [
  { screen: 'Employees', label: 'Employees', icon: 'people-outline', color: 'rose' },
];
