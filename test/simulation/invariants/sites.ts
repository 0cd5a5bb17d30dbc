import { isWithin } from '@/shared/calendar';
import { formatMinutes, formatRange } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { SITE } from '@/test/simulation/truth/company';

/** Where they really were, with the minutes that the first two invariants have judged. */
const minutesAtSite = ({ record, days }, counts = (_date) => true) =>
  [...record.person.siteDays].filter(counts).map((date) => days.get(date)?.paidMin ?? 0);

/** An overpayment that is shown as owed counts as taken back. */
const paidFrom = (pool, { payslips }) =>
  sumOf(
    payslips
      .flatMap(({ lines }) => lines)
      .filter(({ code, label }) => code === 'service_charge' && label[2] === pool.start),
    ({ amount, workings }) => workings.find(([key]) => key === 'overpayment_deferred')?.[1] ?? amount,
  );

function* poolIsShared(pool, files) {
  const sharers = files.map((file) => {
    const { managerFrom } = file.record.person;
    const minutes = minutesAtSite(file, (date) => isWithin(date, pool) && !(date >= managerFrom));
    const worked = pool.sharedBy === 'days' ? minutes.filter(Boolean).length : sumOf(minutes, Number);
    return { record: file.record, worked, paid: paidFrom(pool, file) };
  });
  const allWorked = sumOf(sharers, ({ worked }) => worked);
  const name = `the service charge of ${formatRange(pool)}`;
  for (const { record, worked, paid } of sharers) {
    const due = worked && (pool.amount * worked) / allWorked;
    if (Math.abs(paid - due) >= 1)
      yield {
        record,
        date: pool.end,
        fault: `got ${formatPeso(paid)} of ${name}, and is due ${formatPeso(Math.round(due))}.`,
      };
  }
  const paid = sumOf(sharers, (sharer) => sharer.paid);
  if (allWorked && paid !== pool.amount) yield { date: pool.end, fault: `paid out ${formatPeso(paid)} of ${name}.` };
}

/** Cost is where the work was done, and each service charge goes whole to those who earned it. */
export function* sitesAgree({ forms, files, records }) {
  for (const { offices, payslips } of forms.journals)
    if (sumOf(offices, ({ cost }) => cost) !== sumOf(payslips, ({ employerCost }) => employerCost))
      yield { date: payslips[0].periodEnd, fault: `has offices whose costs don’t add up to ${payslips[0].run.name}.` };
  // The rest needs everyone's days.
  if (!files.length || files.length < records.length) return;

  const atSite = forms.journals.flatMap(({ offices }) => offices).filter(({ client }) => client === SITE.client);
  const costed = sumOf(atSite, ({ workedMin }) => workedMin);
  const worked = sumOf(files, (file) => sumOf(minutesAtSite(file), Number));
  if (costed !== worked)
    yield { fault: `costs ${formatMinutes(costed)} to ${SITE.client}, where ${formatMinutes(worked)} were worked.` };
  for (const pool of records[0].person.company.pools) yield* poolIsShared(pool, files);
}
