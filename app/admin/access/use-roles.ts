import { useApi } from '@/hooks/use-api';
import { type Permission, PERMISSIONS, READY_MADE_ROLES, type ReadyMadeRole } from '@/shared/access';
import { roleApi } from '@/shared/api/access';
import { codesOf } from '@/shared/collections';

const DOES: Record<ReadyMadeRole, string> = {
  owner: 'Everything, and gives roles',
  hr_officer: 'People, leave, requests and announcements. Never sees pay.',
  timekeeper: 'Attendance, roster and punches. Never sees pay, or government and bank numbers.',
  branch_manager: 'A timekeeper for their own offices, who also helps people sign in',
  payroll_officer: 'Rates, bank accounts, pay items, drafts and files',
  payroll_approver: 'Reviews and approves runs',
  accountant: 'Reads posted runs and their files. Never sees selfies or places.',
};

export interface RoleOption {
  value: string;
  label: string;
  detail: string;
  permissions: readonly Permission[];
}

export const READY_MADE_OPTIONS: RoleOption[] = codesOf(READY_MADE_ROLES).map((code) => ({
  value: code,
  label: READY_MADE_ROLES[code].name,
  detail: DOES[code],
  permissions: READY_MADE_ROLES[code].permissions,
}));

/** The roles that this company put together. */
export function useOwnRoles() {
  const query = useApi(roleApi.list, { limit: 500 });
  const data = query.data?.rows.map(({ id, name, permissions }): RoleOption => ({
    value: id,
    label: name,
    detail: permissions.map((permission) => PERMISSIONS[permission]).join(' · '),
    permissions,
  }));
  return { ...query, data };
}
