import { codesOf } from './collections';

/** What a role is made of. */
export const PERMISSIONS = {
  people: 'Hire people and keep their records',
  sign_in: 'Help people sign in',
  leave: 'Manage leave and requests',
  announcements: 'Publish announcements',
  time: 'Keep attendance and punches',
  roster: 'Make the roster',
  selfies: 'See selfies and places',
  pay: 'Set rates, bank accounts and pay items',
  payroll: 'Compute, post and pay out payroll',
  approve_payroll: 'Approve payroll',
  books: 'Read posted runs and their files',
  settings: 'Change offices, shifts, holidays and company details',
  audit: 'Read the audit log',
  /** Only owners have it. */
  access: 'Give roles and API keys',
};
export type Permission = keyof typeof PERMISSIONS;
/** One permission, or several of which any will do. */
export type Needed = Permission | readonly Permission[];

export const ANY_STAFF: readonly Permission[] = codesOf(PERMISSIONS);
/** Rates, bank accounts, pay items and drafts. */
export const SEES_PAY = ['pay', 'payroll', 'approve_payroll'] as const;
/** These are held by whole pay groups, since a group's totals would give away whoever was left out. */
export const SEES_POSTED_PAY = [...SEES_PAY, 'books'] as const;
/** Days and their minutes, without selfies or places. */
export const SEES_TIME = ['time', 'roster', 'leave', ...SEES_PAY] as const;
export const SEES_GOVERNMENT_NUMBERS = ['people', ...SEES_POSTED_PAY] as const;
/** Reference photos, and how each person's face is checked. */
export const ENROLS_FACES = ['people', 'selfies'] as const;

/** No API key has these, whatever its roles. */
export const ONLY_FOR_PEOPLE: readonly Permission[] = ['access', 'sign_in', 'approve_payroll'];

export const READY_MADE_ROLES = {
  owner: { name: 'Owner', permissions: ANY_STAFF },
  hr_officer: { name: 'HR officer', permissions: ['people', 'sign_in', 'leave', 'announcements', 'audit'] },
  timekeeper: { name: 'Timekeeper', permissions: ['time', 'roster', 'selfies'] },
  branch_manager: { name: 'Branch manager', permissions: ['time', 'roster', 'selfies', 'sign_in'] },
  payroll_officer: { name: 'Payroll officer', permissions: ['pay', 'payroll', 'books', 'audit'] },
  payroll_approver: { name: 'Payroll approver', permissions: ['approve_payroll', 'books', 'audit'] },
  accountant: { name: 'Accountant', permissions: ['books'] },
} satisfies Record<string, { name: string; permissions: readonly Permission[] }>;
export type ReadyMadeRole = keyof typeof READY_MADE_ROLES;
export const isReadyMade = (role: string): role is ReadyMadeRole => Object.hasOwn(READY_MADE_ROLES, role);

/** What a role can be held for. */
export const REACH_KINDS = {
  everyone: 'Everyone',
  employers: 'Chosen employers',
  offices: 'Chosen offices',
  departments: 'Chosen departments',
  payGroups: 'Chosen pay groups',
};
export type ReachKind = keyof typeof REACH_KINDS;

export const showsPay = (permission: Permission) => SEES_POSTED_PAY.some((each) => each === permission);

export function whyReachIsWrong(held: { role: string; permissions: readonly Permission[]; reach: ReachKind }) {
  const { role, permissions, reach } = held;
  if (role === 'owner' && reach !== 'everyone') return 'An owner is one for everyone.';
  if (role === 'branch_manager' && reach !== 'offices') return 'A branch manager is one for chosen offices.';
  if (permissions.some(showsPay) && (reach === 'offices' || reach === 'departments'))
    return 'A role that sees pay is held for whole pay groups or employers.';
  return undefined;
}

/** Whoever is in any one of these. Departments go by name, and the rest by id. An employer's pay groups are listed too. */
export type LimitedReach = Record<Exclude<ReachKind, 'everyone'>, string[]>;
export type Reach = 'everyone' | LimitedReach;

/** For whom a caller holds each of their permissions. */
export type Access = Partial<Record<Permission, Reach>>;

export const NOBODY: LimitedReach = { employers: [], offices: [], departments: [], payGroups: [] };
export const OWNERS_ACCESS: Access = Object.fromEntries(ANY_STAFF.map((permission) => [permission, 'everyone']));

export const permissionsIn = (needed: Needed): readonly Permission[] =>
  typeof needed === 'string' ? [needed] : needed;

export function joinReaches(one: Reach, other: Reach): Reach {
  if (one === 'everyone' || other === 'everyone') return 'everyone';
  const both = (kind: keyof LimitedReach) => [...new Set([...one[kind], ...other[kind]])];
  return {
    employers: both('employers'),
    offices: both('offices'),
    departments: both('departments'),
    payGroups: both('payGroups'),
  };
}

/** For anyone at all. */
export const holds = (access: Access, needed: Needed) => permissionsIn(needed).some((permission) => access[permission]);

/** Those of a caller's permissions that pass a test, such as reaching one person. */
export const accessWhere = (access: Access, passes: (reach: Reach, permission: Permission) => unknown): Access =>
  Object.fromEntries(Object.entries(access).filter(([permission, reach]) => passes(reach, permission as Permission)));

/** Then whoever is reached by one of the permissions is reached by all. */
export const hasOneReach = (access: Access) =>
  new Set(Object.values(access).map((reach) => JSON.stringify(reach))).size < 2;

export const reachIn = (access: Access, needed: Needed): Reach =>
  permissionsIn(needed)
    .map((permission) => access[permission] ?? NOBODY)
    .reduce(joinReaches, NOBODY);

export const holdsForEveryone = (access: Access, needed: Needed) => reachIn(access, needed) === 'everyone';

/** The database tells departments apart by neither case nor accents. */
export const departmentKey = (name: string) => name.normalize('NFD').replace(/\p{M}/gu, '').normalize().toLowerCase();
export const isAmongDepartments = (names: string[], name: string) =>
  names.map(departmentKey).includes(departmentKey(name));

/** Whether a reach holds the whole of one employer, office, department or pay group. */
export function covers(reach: Reach, kind: keyof LimitedReach, value: string | null) {
  if (reach === 'everyone') return true;
  if (value === null) return false;
  return kind === 'departments' ? isAmongDepartments(reach.departments, value) : reach[kind].includes(value);
}

export const hasPayGroup = (reach: Reach, id: string) => covers(reach, 'payGroups', id);
export const hasEmployer = (reach: Reach, id: string) => covers(reach, 'employers', id);
