import { type Access, accessWhere, hasPayGroup, permissionsIn, type Reach, SEES_POSTED_PAY } from '@/shared/access';

/** All that decides whose reach a person is in. */
export interface Placement {
  employerId: string | null;
  payGroupId: string | null;
  department: string | null;
  officeIds: string[];
}

/** The database tells departments apart by neither case nor accents. */
const { compare } = new Intl.Collator('en', { sensitivity: 'base' });

const isPlacedIn = (reach: Reach, { employerId, payGroupId, department, officeIds }: Placement) =>
  reach === 'everyone' ||
  reach.employers.some((id) => id === employerId) ||
  reach.payGroups.some((id) => id === payGroupId) ||
  reach.departments.some((name) => department !== null && compare(name, department) === 0) ||
  reach.offices.some((id) => officeIds.includes(id));

/** The permissions that would reach someone so placed. For where they are today, ask the database with `accessAmong`. */
export const accessAt = (access: Access, placement: Placement) =>
  accessWhere(access, (reach) => isPlacedIn(reach, placement));

/** What a pay group pays stays its secret after the person moves to another. */
export const accessWhileIn = (access: Access, payGroupId: string | null) =>
  accessWhere(
    access,
    (reach, permission) =>
      !payGroupId || !permissionsIn(SEES_POSTED_PAY).includes(permission) || hasPayGroup(reach, payGroupId),
  );
