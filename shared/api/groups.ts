import { z } from 'zod';
import { codesOf } from '@/shared/collections';
import { across, id, optional } from '@/shared/contract/fields';
import { department } from './employees';

/** Closest first. Where a person's groups differ, the closest decides. An office's people are those whose home it is. */
export const GROUP_KINDS = { department: 'Department', officeId: 'Office', payGroupId: 'Pay group' };
export type GroupKind = keyof typeof GROUP_KINDS;

export const group = z.object({ department, officeId: optional(id), payGroupId: optional(id) }).check(
  across(['department', 'officeId', 'payGroupId'], (named, refuse) => {
    const [first, second] = codesOf(GROUP_KINDS).filter((kind) => named[kind]);
    if (!first) for (const kind of codesOf(GROUP_KINDS)) refuse(kind, 'Choose whom it is for.');
    if (second) refuse(second, 'It is for a department, an office or a pay group. Choose one.');
  }),
);
export type Group = z.output<typeof group>;

export const kindOf = (named: Group) => codesOf(GROUP_KINDS).find((kind) => named[kind])!;

/** Such as `Department: Acme account` */
export const groupName = z.string();
