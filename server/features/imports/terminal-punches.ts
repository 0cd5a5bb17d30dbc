import type { Db } from '@/server/db/connection';
import { type NewPunch, storePunchBatches } from '@/server/features/punches/intake';
import { batchesOfPeople, loadTapBasis, PEOPLE_AT_ONCE } from '@/server/features/terminals/tap-basis';
import { type LoggedTap, punchesFromTaps } from '@/server/rules/imports/new-punches';
import { onTheirShift } from '@/server/rules/imports/punches/night-rows';
import type { Tap } from '@/server/rules/imports/punches/taps';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { mapInTurns } from '@/server/services/turns';
import { noteForUndo, undoIdOf } from '@/server/services/undo/record';
import type { DateRange } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import type { Report } from './importer';
import type { Person } from './people';

export interface PersonLog {
  person: Person;
  taps: (LoggedTap & Pick<Tap, 'day' | 'guessedFrom'>)[];
}
export type PlannedPunches = ReturnType<typeof punchesFromTaps> & { person: Person };

export async function planPunches(db: Db, logs: PersonLog[], range: DateRange, now: number) {
  const planned: PlannedPunches[] = [];
  for (const batch of batchesOfPeople(logs, ({ person }) => person.id)) {
    const ids = batch.map(({ person }) => person.id);
    const basis = await loadTapBasis(db, ids, range);
    planned.push(
      ...(await mapInTurns(batch.entries(), ([index, { person, taps }]) => {
        const { facts, stored } = basis[index]!;
        return { person, ...punchesFromTaps(onTheirShift(taps, facts, now), facts, stored) };
      })),
    );
  }
  return planned;
}

export async function savePunches({ db, clock }: Context, officeId: string, planned: PlannedPunches[], report: Report) {
  const receivedAt = clock.now();
  const importId = undoIdOf(db);
  for (const { person, added } of planned) {
    const times = added.map(({ at }) => at).sort((a, b) => a - b);
    noteForUndo(db, person.id, { punches: { first: times[0]!, last: times.at(-1)! } });
    notePayAdded(db, 'imported_punches', [{ employeeId: person.id, count: added.length }]);
  }
  const punchesOf = ({ person, added }: PlannedPunches) =>
    added.map(({ at, type, typeInferred, terminalNo }): NewPunch => ({
      employeeId: person.id,
      at: new Date(at),
      type,
      typeInferred,
      terminalNo,
      officeId,
      receivedAt,
      importId,
      status: 'accepted',
      source: 'terminal',
    }));
  async function* batches() {
    for (const [index, batch] of batchesOf(planned, PEOPLE_AT_ONCE).entries()) {
      await report({ done: index * PEOPLE_AT_ONCE, total: planned.length });
      yield batch.flatMap(punchesOf);
    }
  }
  await storePunchBatches(db, batches());
}
