import type { Work } from '@/server/rules/pay/service-charge';
import { hasPayGroup, type Reach } from '@/shared/access';
import { forbidden } from '@/shared/contract/api-error';

export const reachesAll = (reach: Reach, sharers: Pick<Work, 'payGroupId'>[]) =>
  sharers.every(({ payGroupId }) => !payGroupId || hasPayGroup(reach, payGroupId));

/** A pool is shared whole, so it would move pay, and tell of hours, outside the caller's pay groups. */
export function refuseSharersOutOfReach(reach: Reach, sharers: Work[]) {
  if (!reachesAll(reach, sharers))
    throw forbidden(
      'Some who share this are in a pay group that you don’t look after. An owner can enter it, or a payroll officer who has all of their groups.',
    );
}
