import { type Needed, type Permission, permissionsIn } from '@/shared/access';

/** Who can put right what a review or a file has found. */
const MENDERS = {
  time: { needs: 'time', name: 'their timekeeper or branch manager' },
  roster: { needs: 'roster', name: 'their timekeeper or branch manager' },
  leave: { needs: 'leave', name: 'its approver or an HR officer' },
  people: { needs: 'people', name: 'an HR officer' },
  numbers: { needs: ['people', 'pay'], name: 'their present payroll officer' },
  pay: { needs: 'pay', name: 'their present payroll officer' },
} satisfies Record<string, { needs: Needed; name: string }>;
export type Mender = keyof typeof MENDERS;

/** `held` are the user's permissions over the person. */
export const includesAny = (held: Permission[], needed: Needed) =>
  permissionsIn(needed).some((permission) => held.includes(permission));

/** Undefined for a user who can mend it themselves. */
export function whomToAsk(mender: Mender, held: Permission[]) {
  const { needs, name } = MENDERS[mender];
  return includesAny(held, needs) ? undefined : `Ask ${name}.`;
}
