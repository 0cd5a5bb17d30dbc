import { type Access, accessWhere, covers, hasPayGroup, type Reach, showsPay } from '@/shared/access';

/** All that decides whose reach a person is in. */
export interface Placement {
  employerId: string | null;
  payGroupId: string | null;
  department: string | null;
  officeIds: string[];
}

const isPlacedIn = (reach: Reach, { employerId, payGroupId, department, officeIds }: Placement) =>
  covers(reach, 'employers', employerId) ||
  covers(reach, 'payGroups', payGroupId) ||
  covers(reach, 'departments', department) ||
  officeIds.some((id) => covers(reach, 'offices', id));

/** The permissions that would reach someone so placed. For where they are today, ask the database with `accessAmong`. */
export const accessAt = (access: Access, placement: Placement) =>
  accessWhere(access, (reach) => isPlacedIn(reach, placement));

/** What a pay group pays stays its secret after the person moves to another. */
export const accessWhileIn = (access: Access, payGroupId: string | null) =>
  accessWhere(access, (reach, permission) => !payGroupId || !showsPay(permission) || hasPayGroup(reach, payGroupId));
