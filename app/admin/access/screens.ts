import type { Section } from '@/app/admin/section';
import { ApiKeysScreen } from './api-keys';
import { NewApiKeyScreen } from './new-api-key';
import { RoleScreen } from './role';
import { RolesScreen } from './roles';
import { StaffScreen } from './staff';
import { StaffRolesScreen } from './staff-roles';

export const accessScreens = {
  Staff: { screen: StaffScreen, linking: 'hr/access' },
  StaffRoles: { screen: StaffRolesScreen, linking: 'hr/access/person/:id' },
  Roles: { screen: RolesScreen, linking: 'hr/access/roles' },
  Role: { screen: RoleScreen, linking: 'hr/access/roles/edit/:id?' },
  ApiKeys: { screen: ApiKeysScreen, linking: 'hr/access/keys' },
  NewApiKey: { screen: NewApiKeyScreen, linking: 'hr/access/keys/new' },
};

export const accessSections: Section[] = [
  {
    screen: 'Staff',
    label: 'Roles and access',
    icon: 'key-outline',
    color: 'gold',
    alsoFoundBy: ['Administrators and owners', 'Permissions', 'API keys', 'Maker and checker'],
  },
];
