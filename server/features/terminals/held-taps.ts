import { and, between, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { terminalTaps as taps } from '@/server/db/schema/terminals';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { handle } from '@/server/http/handler';
import type { Context } from '@/server/services/context';
import { ofPeopleInReach } from '@/server/services/reach';
import { undoably } from '@/server/services/undo/record';
import { heldTapApi, TAP_CLOCKS, TAP_HOLDS } from '@/shared/api/terminals';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { countTaps, discardTaps } from './counted-taps';
import { findTerminal, lockTerminal } from './lookup';
import { holderId, loadTapsToDecide } from './waiting';

const MOST_LISTED = { people: 2000, tapsEach: 12 };

function loadHeldTaps(context: Context, { id, hold, start, end, timeBy }: z.output<typeof heldTapApi.list.input>) {
  const held = and(eq(taps.terminalId, id), eq(taps.hold, hold), between(taps.date, start, end));
  return loadTapsToDecide(context.db, and(held, ofPeopleInReach(context, holderId)), timeBy);
}

async function lockAsSeen(context: Context, input: z.output<typeof heldTapApi.accept.input>) {
  const { name } = await findTerminal(context, input.id);
  await lockTerminal(context.db, input.id);
  const held = await loadHeldTaps(context, input);
  if (!held.length) throw conflict('already_decided', 'These punches are no longer waiting.');
  if (held.length !== input.taps)
    throw conflict('edited_meanwhile', 'These punches changed after you opened them. Look through them again.');
  return { held, subject: `${name}, ${formatRange(input)}` };
}

export const heldTapHandlers = [
  handle(heldTapApi.list, async (context) => {
    await findTerminal(context, context.input.id);
    const held = await loadHeldTaps(context, context.input);
    const names = await namesById(context.db, employeeIdsOf(held));
    const people = [...byEmployee(held)]
      .map(([employeeId, own]) => ({
        employeeId,
        employeeName: names.get(employeeId)!,
        taps: { rows: own.slice(0, MOST_LISTED.tapsEach), total: own.length },
      }))
      .sort((a, b) => a.employeeName.localeCompare(b.employeeName));
    return {
      taps: held.length,
      countable: held.filter(({ obstacle }) => !obstacle).length,
      hasUnproven: held.some(({ proven }) => !proven),
      people: { rows: people.slice(0, MOST_LISTED.people), total: people.length },
    };
  }),

  handle(heldTapApi.accept, async (context) => {
    const { input, audit } = context;
    const { held, subject } = await lockAsSeen(context, input);
    if (input.start !== input.end && held.some(({ proven }) => !proven))
      throw invalid({ end: 'Punches that came without the secret are accepted a day at a time.' });
    const countable = held.filter(({ obstacle }) => !obstacle);
    if (!countable.length) throw conflict('no_effect', 'None of these punches can count.');
    const { undoId } = await undoably(context, { kind: 'taps_accepted', subject }, () =>
      countTaps(context, countable, input.timeBy),
    );
    const times = input.hold === 'clock' ? TAP_CLOCKS[input.timeBy] : undefined;
    audit({ subject, after: { punches: countable.length, heldFor: TAP_HOLDS[input.hold], times } });
    return { undoId, counted: countable.length };
  }),

  handle(heldTapApi.discard, async (context) => {
    const { db, input, audit } = context;
    const { held, subject } = await lockAsSeen(context, input);
    const { undoId } = await undoably(context, { kind: 'taps_discarded', subject }, () => discardTaps(db, held));
    audit({ subject, after: { punches: held.length, heldFor: TAP_HOLDS[input.hold] } });
    return { undoId };
  }),
];
