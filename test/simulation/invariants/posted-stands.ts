import { byId } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';

/** Everything that the simulation sends is lawful, so a refusal of it counts like a 500. */
export function* nothingFails({ refusals }) {
  for (const { error, record, date } of refusals) {
    const answer = error.fields ? Object.values(error.fields).join(' ') : error.message;
    yield {
      record,
      date,
      fault: `got ${error.status} ${error.code} for “${error.route?.summary ?? 'a job'}”: ${answer}`,
    };
  }
}

function* payslipsStand({ runs, posted, records }) {
  const payslips = byId(posted);
  for (const run of runs) {
    const name = `${run.name} of ${formatRange(run)}`;
    for (const { id, employeeId, seal } of run.seals)
      if (payslips.get(id)?.seal !== seal)
        yield { record: byId(records).get(employeeId), fault: `has a payslip in ${name} that changed after posting.` };
    const net = sumOf(run.seals, ({ id }) => payslips.get(id)?.net ?? 0);
    if (net !== run.confirmedNet)
      yield {
        date: run.end,
        fault: `confirmed ${formatPeso(run.confirmedNet)} for ${name}, and ${formatPeso(net)} is posted.`,
      };
  }
}

function* closedYearsStand({ closedYears, forms, records }) {
  for (const { year, employerId, alphalist: filed } of closedYears) {
    const now = forms.years.find((form) => form.year === year && form.employerId === employerId)?.alphalist ?? [];
    for (const record of records) {
      const rowIn = (alphalist) => alphalist.find(({ tin }) => tin === record.tin)?.row ?? {};
      const before = rowIn(filed);
      const after = rowIn(now);
      const changed = Object.keys({ ...before, ...after }).find((key) => String(before[key]) !== String(after[key]));
      if (changed) yield { record, fault: `has another “${changed}” on the alphalist for ${year} than was filed.` };
    }
  }
}

export function* postedPayStands(seen) {
  yield* nothingFails(seen);
  yield* payslipsStand(seen);
  yield* closedYearsStand(seen);
}
