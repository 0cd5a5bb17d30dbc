import { accessApi } from '@/shared/api/access';
import { codesOf } from '@/shared/collections';
import { ROLE_HOLDERS } from './logins';
import type { Demo } from './organisation';

export async function giveRoles({ hr, people }: Demo) {
  for (const role of codesOf(ROLE_HOLDERS)) {
    const { id, office } = people[ROLE_HOLDERS[role]]!;
    const within = role === 'branch_manager' ? [office.id] : [];
    await hr(accessApi.setRoles, { id, grants: [{ role, reach: within.length ? 'offices' : 'everyone', within }] });
  }
}
