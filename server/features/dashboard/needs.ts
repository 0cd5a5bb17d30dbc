import { countNeeds } from '@/server/features/employees/filters';
import type { Context } from '@/server/services/context';
import { peopleIn, reachOf } from '@/server/services/reach';
import { holds, type Needed } from '@/shared/access';
import type { Need } from '@/shared/api/employees';
import { codesOf, groupBy } from '@/shared/collections';

/** What it takes to meet each need. */
const MET_WITH: Record<Need, Needed> = {
  pay_group: 'pay',
  rate: 'pay',
  shift: ['people', 'roster'],
  office: 'people',
  face: 'people',
  device_release: 'sign_in',
  bank_account: 'pay',
  government_numbers: ['people', 'pay'],
  email: 'people',
  invitation: 'people',
};

/** Counts each need among the people for whom the caller can meet it. Needs with one reach are counted together. */
export async function countNeedsToMeet(context: Context) {
  const reachFor = (need: Need) => reachOf(context, MET_WITH[need]);
  const counts = Object.fromEntries(codesOf(MET_WITH).map((need) => [need, 0])) as Record<Need, number>;
  const theirs = codesOf(MET_WITH).filter((need) => holds(context.caller.access, MET_WITH[need]));
  for (const alike of groupBy(theirs, (need) => JSON.stringify(reachFor(need))).values()) {
    const { needs } = await countNeeds(context, peopleIn(reachFor(alike[0]!)));
    for (const need of alike) counts[need] = needs[need];
  }
  return counts;
}
