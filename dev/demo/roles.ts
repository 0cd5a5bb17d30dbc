import { actingAs } from '@/dev/company/actors';
import { accessApi } from '@/shared/api/access';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { codesOf } from '@/shared/collections';
import { DEMO_PEOPLE, ROLE_HOLDERS } from './logins';
import type { Demo } from './organisation';

const MISTYPED = 38;

/** The HR officer corrects an address, which then waits for someone who may see that person's pay. */
export async function correctAnAddress({ server, hr, people }: Demo) {
  const { id } = people[MISTYPED]!;
  const { email } = DEMO_PEOPLE[MISTYPED]!;
  await hr(signInAssistApi.setEmail, { id, email: email.replace('@', 'm@') });
  await actingAs(server, people[ROLE_HOLDERS.hr_officer]!.id, 'admin')(signInAssistApi.setEmail, { id, email });
}

export async function giveRoles({ hr, people }: Demo) {
  for (const role of codesOf(ROLE_HOLDERS)) {
    const { id, office } = people[ROLE_HOLDERS[role]]!;
    const within = role === 'branch_manager' ? [office.id] : [];
    await hr(accessApi.setRoles, { id, grants: [{ role, reach: within.length ? 'offices' : 'everyone', within }] });
  }
}
