import { z } from 'zod';
import { ENROLS_FACES } from '@/shared/access';
import { id, oneOf, reason, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';

/** The side is the person's own, as a mirror shows it. */
export const headTurn = z.object({ id, side: z.enum(['left', 'right']) });
export type HeadTurn = z.output<typeof headTurn>;
export type TurnSide = HeadTurn['side'];

export const FACE_CHECKS = { selfie: 'Selfie', head_turn: 'Selfie and head turn', exempt: 'Exempt' };
export type FaceCheck = keyof typeof FACE_CHECKS;

export const faceCheckApi = {
  get: route({
    method: 'GET',
    path: '/admin/employees/:id/face-check',
    scope: 'admin',
    permission: ENROLS_FACES,
    about: 'employee',
    summary: 'Read how an employee’s face is checked',
    input: withId,
    output: z.object({ check: oneOf(FACE_CHECKS), reason: z.string().nullable() }),
  }),
  set: route({
    method: 'PUT',
    path: '/admin/employees/:id/face-check',
    scope: 'admin',
    permission: ENROLS_FACES,
    about: 'employee',
    summary: 'Change face check',
    input: withId.extend({ check: oneOf(FACE_CHECKS), reason }),
    output: nothing,
  }),
  offices: route({
    method: 'GET',
    path: '/admin/head-turn-offices',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'List offices with whether each asks for a head turn',
    input: nothing,
    output: z.array(z.object({ id, name: z.string(), required: z.boolean() })),
  }),
  setOffice: route({
    method: 'PUT',
    path: '/admin/head-turn-offices/:id',
    scope: 'admin',
    permission: 'settings',
    about: 'company',
    summary: 'Change an office’s head turn',
    input: withId.extend({ required: z.boolean() }),
    output: nothing,
  }),
};
