import { DrizzleQueryError, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { factRevisions } from '@/server/db/schema/attendance';
import { employeeName, employees } from '@/server/db/schema/employees';
import { payPositions } from '@/server/db/schema/pay-positions';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import type { Measurer } from '@/server/http/preview';
import type { Reached } from '@/server/http/trial-runs';
import { effectOn, type Outlook } from '@/server/rules/pay/effect';
import { asScheduled } from '@/server/rules/pay/outlook';
import { type Context, today } from '@/server/services/context';
import { loggable } from '@/server/services/logger';
import { mapInTurns } from '@/server/services/turns';
import { addDays, type CalendarDate, laterOf } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { dateAt, dateOfMinute, type Minute } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { loadExpectedPayslips, loadWorkedDays } from './outlook';

const NOTHING: Outlook = { payslips: [], days: [] };

/** Each person's name, with figures that move whenever their pay is marked or posted. */
async function loadStamps(db: Db, people: Reached[]) {
  const rows = await db
    .select({ id: employees.id, name: employeeName, revision: factRevisions.revision, last: payPositions.payslipId })
    .from(employees)
    .leftJoin(factRevisions, eq(factRevisions.employeeId, employees.id))
    .leftJoin(payPositions, eq(payPositions.employeeId, employees.id))
    .where(inArray(employees.id, idsOf(people)))
    .orderBy(payPositions.employmentId);
  return groupBy(rows, ({ id }) => id);
}

/** A record that can't be worked out has no payslip, as in a draft. It must not stop the write that would mend it. */
function passOver({ log }: Context, employeeId: string, fault: unknown) {
  if (!hasCode(fault, 'bad_record')) log.error('A preview could not be computed', { employeeId, ...loggable(fault) });
  return NOTHING;
}

/** Without `withMarks`, only the posted periods that are already marked are looked at again. */
async function loadOutlooks(
  context: Context,
  people: Reached[],
  now: Minute,
  withMarks: boolean,
): Promise<Map<string, () => Outlook>> {
  if (!people.length) return new Map();
  try {
    const payees = withMarks ? people : people.map((person) => ({ ...person, since: undefined }));
    const payslipsOf = await loadExpectedPayslips(context.db, payees, now);
    const daysOf = await loadWorkedDays(context.db, people, now);
    const outlookOf = (id: string) => {
      try {
        return { payslips: payslipsOf(id, asScheduled), days: daysOf(id) };
      } catch (fault) {
        return passOver(context, id, fault);
      }
    };
    return new Map(people.map(({ id }) => [id, () => outlookOf(id)]));
  } catch (fault) {
    if (fault instanceof DrizzleQueryError) throw fault;
    const half = people.length >> 1;
    if (!half) return new Map(people.map(({ id }) => [id, () => passOver(context, id, fault)]));
    const first = await loadOutlooks(context, people.slice(0, half), now, withMarks);
    return new Map([...first, ...(await loadOutlooks(context, people.slice(half), now, withMarks))]);
  }
}

/** A period can be posted ahead, and a shift can take a punch from the day before it. */
async function firstHarmlessDay(context: Context) {
  const groups = [...(await loadGroupStandings(context.db)).values()];
  return addDays(groups.map(({ postedThrough }) => postedThrough).reduce(laterOf, today(context)), 2);
}

export const payMeasurer: Measurer = {
  harmlessIn(context) {
    let firstDay: Promise<CalendarDate> | undefined;
    return async (from) =>
      dateAt(from) > today(context) && dateAt(from) >= (await (firstDay ??= firstHarmlessDay(context)));
  },

  async read(inside, people, { now, cutIsMeant }) {
    const stampsFirst = await loadStamps(inside.db, people);
    const after = await loadOutlooks(inside, people, now, true);
    return async (outside) => {
      const before = await loadOutlooks(outside, people, now, false);
      const stampsLast = await loadStamps(outside.db, people);
      const options = { today: dateOfMinute(now), cutIsMeant };
      const effects = await mapInTurns(people, ({ id }) => {
        const effect = effectOn(before.get(id)!(), after.get(id)!(), options);
        const employeeName = (stampsFirst.get(id) ?? stampsLast.get(id))?.[0]!.name ?? '';
        return effect && { employeeId: id, employeeName, ...effect };
      });
      const figuresOf = (stamps: ReturnType<typeof stampsFirst.get>) =>
        stamps?.map(({ revision, last }) => [revision, last]).join();
      const disturbed = [...stampsLast].some(
        ([id, stamps]) => stampsFirst.has(id) && figuresOf(stampsFirst.get(id)) !== figuresOf(stamps),
      );
      return { effects, disturbed };
    };
  },
};
