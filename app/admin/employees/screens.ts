import type { Section } from '@/app/admin/section';
import { EmployeeScreen } from './employee';
import { EmployeeFormScreen } from './employee-form';
import { EmployeesScreen } from './employees';

export const employeeScreens = {
  Employees: { screen: EmployeesScreen, linking: 'hr/employees' },
  Employee: { screen: EmployeeScreen, linking: 'hr/employee/:id' },
  EmployeeForm: { screen: EmployeeFormScreen, linking: 'hr/employees/edit/:id?' },
};

export const employeeSections: Section[] = [
  { screen: 'Employees', label: 'Employees', icon: 'people-outline', color: 'rose' },
];
