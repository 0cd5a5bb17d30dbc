import { datesIn, yearOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { payOut } from './tapat/bank';
import { connect, hurried, sideBySide } from './tapat/connection';
import { readYear } from './tapat/forms';
import { runPeriod, runSpecial } from './tapat/payroll';
import { deliveriesByDay, deliverPunches } from './tapat/punches';
import { readEverything } from './tapat/readings';
import { setUp } from './tapat/set-up';
import { EMPLOYERS, runDayOf } from './truth/company';

const THIRTEENTH_MONTH_DAY = '12-14';
const YEAR_FORMS_DUE = '01-31';

/** What a step works with. `kept` is its own, from one step of an incident to the next. */
function deskFor(tapat, { record, kept }, run) {
  const asKept = (call) => (record?.careless ? hurried(call, record) : call);
  const callers = { hr: asKept(tapat.hr), colleague: asKept(tapat.colleague), worker: asKept(record?.call) };
  return { ...callers, tapat, record, id: record?.id, kept, run };
}

/** One record's steps keep their order. Gives whether there were any. */
async function take(tapat, steps, run = undefined) {
  await sideBySide(groupBy(steps, ({ record }) => record).values(), async (own) => {
    for (const step of own) await tapat.attempt(() => step.act(deskFor(tapat, step, run)), step.record);
  });
  return steps.length > 0;
}

async function closeYear(tapat, year) {
  for (const employer of EMPLOYERS) tapat.seen.closedYears.push(await readYear(tapat, tapat.idOf(employer), year));
}

async function payrollOfTheDay(tapat, company, steps) {
  const { today } = tapat;
  for (const group of tapat.groups) {
    const period = company.periods.get(group).find((each) => runDayOf(group, each) === today);
    const stepsAt = (moment) => steps.filter((step) => step.group === group && step.moment === moment);
    if (period) await runPeriod(tapat, group, period, (moment, run) => take(tapat, stepsAt(moment), run));
    if (today.endsWith(THIRTEENTH_MONTH_DAY)) await runSpecial(tapat, group, { kind: 'thirteenth_month' });
  }
  for (const run of tapat.runsToPay) await payOut(tapat, run);
  tapat.runsToPay.clear();
  if (today.endsWith(YEAR_FORMS_DUE)) await closeYear(tapat, yearOf(today) - 1);
}

/** Lives an unfolded story through a fresh install, day by day, and gives all that was seen. */
export async function live(server, truth) {
  const { company, records } = truth;
  await server.reset();
  const tapat = connect(server);
  await setUp(tapat, truth);
  const stepsByDay = groupBy(truth.steps, ({ day }) => day);
  const deliveries = deliveriesByDay(records);

  for (const today of datesIn({ start: company.start, end: company.lastPostingDay })) {
    const steps = stepsByDay.get(today) ?? [];
    tapat.wakeOn(today);
    await take(
      tapat,
      steps.filter(({ moment }) => moment === 'morning'),
    );
    await deliverPunches(tapat, deliveries.get(today) ?? []);
    await tapat.attempt(() => payrollOfTheDay(tapat, company, steps));
    // A company whose payroll or import was refused can't go on.
    if (tapat.seen.refusals.some(({ record }) => !record)) return { ...tapat.seen, cutShort: true };
  }
  return readEverything(tapat, records);
}
