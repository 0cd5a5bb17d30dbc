import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { byEmployee } from '@/server/features/employees/terms';
import { loadLaw } from '@/server/features/law/tables';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { loadTimeFacts } from '@/server/features/payroll/time-facts';
import { loadShifts } from '@/server/features/schedules/facts';
import { entriesOfDrafts, loadDraftsOf } from '@/server/features/schedules/roster-drafts';
import { handle } from '@/server/http/handler';
import { isEmployedIn } from '@/server/rules/employment';
import { payForDays } from '@/server/rules/pay/items/item-pay';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import { amountOf } from '@/server/rules/pay/parts';
import { wholeSpanOf } from '@/server/rules/pay/spans';
import { withAssignments, workedAsPlanned } from '@/server/rules/roster/duties';
import type { Context } from '@/server/services/context';
import { reachedAmong, reachOf } from '@/server/services/reach';
import { mapInTurns } from '@/server/services/turns';
import { hasPayGroup, SEES_PAY } from '@/shared/access';
import { MOST_PEOPLE_TOTALLED, rosterBoardApi } from '@/shared/api/roster-board';
import { clippedTo, type DateRange, weekHolding } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { periodsTouching } from '@/shared/pay-calendar';
import { ownPeopleOnBoard } from './drafts';

/** A week's days, cut where a cutoff ends. Days in a pay group that the caller doesn't see are left out. */
async function loadSpans(context: Context, ids: string[], week: DateRange) {
  const { db } = context;
  const reach = reachOf(context, SEES_PAY);
  const [employmentsOf, groups] = await Promise.all([loadPayrollEmployments(db, ids), loadGroupStandings(db)]);
  return ids.map(employmentsOf).flatMap((employments) =>
    employments.flatMap((employment) =>
      clippedTo(payGroupRanges(employment), week).flatMap((days) => {
        const group = groups.get(days.payGroupId ?? '');
        if (!group || !hasPayGroup(reach, group.id)) return [];
        const periods = periodsTouching(group, days).map((period) => wholeSpanOf({ ...period, group }));
        return clippedTo(periods, days)
          .filter((span) => isEmployedIn(span, employment))
          .map((span) => ({ employment, employments, span }));
      }),
    ),
  );
}

async function priceWeek(context: Context, ids: string[], week: DateRange) {
  const { db, clock } = context;
  const spans = await loadSpans(context, ids, week);
  if (!spans.length) return [];
  const [{ timeOf }, law, shifts, drafted] = await Promise.all([
    loadTimeFacts(db, spans, minuteOf(clock.now())),
    loadLaw(db),
    loadShifts(db),
    loadDraftsOf(db, ids, week).then(entriesOfDrafts).then(byEmployee),
  ]);
  return mapInTurns(
    groupBy(spans, ({ employment }) => employment.employeeId),
    ([id, own]) => {
      const payWith = (entries: ReturnType<typeof entriesOfDrafts>) =>
        amountOf(
          own.flatMap(({ span }) => {
            const time = timeOf(span, (facts, range) =>
              workedAsPlanned(withAssignments(facts, entries, shifts), range),
            );
            return payForDays(time, law);
          }),
        );
      try {
        const published = payWith([]);
        return { id, published, withDraft: drafted.has(id) ? payWith(drafted.get(id)!) : published };
      } catch (error) {
        if (hasCode(error, 'bad_record')) return undefined;
        throw error;
      }
    },
  );
}

export const costHandler = handle(rosterBoardApi.cost, async (context) => {
  const week = weekHolding(context.input.week);
  const listed = idsOf(await ownPeopleOnBoard(context, week, context.input).limit(MOST_PEOPLE_TOTALLED + 1));
  if (listed.length > MOST_PEOPLE_TOTALLED) return { tooMany: true, people: [] };
  const ids = listed.filter(await reachedAmong(context, listed, SEES_PAY));
  return { tooMany: false, people: await priceWeek(context, ids, week) };
});
