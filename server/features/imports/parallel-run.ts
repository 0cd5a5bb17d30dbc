import { eq, inArray } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { handle } from '@/server/http/handler';
import { squashed } from '@/server/rules/imports/cells';
import { numberKey } from '@/server/rules/imports/masterlist-rows';
import { addedUp, type ComparedPayslip, compareRegister } from '@/server/rules/imports/register';
import type { RegisterRow } from '@/server/rules/imports/register-rows';
import type { Review } from '@/server/rules/imports/sheet-reader';
import type { Context } from '@/server/services/context';
import { refuseRunOutOfReach } from '@/server/services/reach';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';
import { mapInTurns } from '@/server/services/turns';
import { type ComparedPerson, type ImportChoices, parallelRunApi, VERDICTS } from '@/shared/api/imports';
import { batchesOf, codesOf, groupBy, idsOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { findOwnFile, sourceOf } from './files';
import { firstOf, type Importer, type Source } from './importer';
import { loadEveryone, rowOwnerFinder } from './people';
import { readRegister } from './read';

async function loadPayslips(db: Db, payPeriodId: string) {
  const { id, gross, net } = payslips;
  const ids = idsOf(await db.select({ id }).from(payslips).where(eq(payslips.payPeriodId, payPeriodId)));
  const loaded: ComparedPayslip[] = [];
  for (const batch of batchesOf(ids, BATCH_ROWS)) {
    const rows = await db
      .select({ id, gross, net, employeeName, employeeNo: employees.employeeNo, lines: payslipDetails.lines })
      .from(payslips)
      .innerJoin(payslipDetails, eq(payslipDetails.payslipId, id))
      .innerJoin(employees, eq(employees.id, payslips.employeeId))
      .where(inArray(id, batch));
    loaded.push(...rows.map((row) => ({ ...row, lines: row.lines.map(({ code, amount }) => ({ code, amount })) })));
  }
  return loaded;
}

function oneRowEach(rows: RegisterRow[], { ask }: Review) {
  const byPerson = groupBy(rows, ({ row, values: { employeeNo } }) => (employeeNo ? numberKey(employeeNo) : row));
  return [...byPerson.values()].map((own) =>
    own.reduce((sum, next) => {
      const message = `Row ${sum.row} is for the same person, ${sum.values.employeeName ?? sum.values.employeeNo}.`;
      const answer = ask({
        topic: 'repeat',
        row: next.row,
        message,
        options: { add: 'Add them up', skip: 'Leave it out' },
      });
      return answer === 'add' ? addedUp(sum, next) : sum;
    }),
  );
}

async function compare(context: Context, source: Source) {
  const { payPeriodId } = source.choices;
  if (payPeriodId) await refuseRunOutOfReach(context, payPeriodId);
  const sheet = await readRegister(source);
  const { has, layout } = sheet;
  const ownerOf = rowOwnerFinder(await loadEveryone(context), sheet, { mayBeStrangers: true });
  const owned = await mapInTurns(sheet.rows, (row) => {
    const owner = ownerOf(row);
    if (owner === undefined) return undefined;
    return owner ? { ...row, values: { ...row.values, employeeNo: owner.employeeNo } } : row;
  });
  const rows = oneRowEach(owned, sheet);
  const computed = payPeriodId ? await loadPayslips(context.db, payPeriodId) : [];
  if (!computed.length)
    source.findings.refuse(
      payPeriodId
        ? 'This period has no payslips yet. Compute it in Run payroll; there is no need to post it.'
        : 'Choose the period to compare with.',
    );
  // A row that can't be read would show as someone missing from the register.
  return { layout, people: source.findings.problems.length ? [] : compareRegister(rows, has, computed) };
}

const differencesOf = (people: ComparedPerson[]) =>
  people.flatMap((person) =>
    person.lines
      .filter(({ old, tapat }) => old !== tapat)
      .map((line) => ({ person, ...line, gap: line.tapat - line.old })),
  );

export const planParallelRun: Importer = async (context, source) => {
  const { layout, people } = await compare(context, source);
  const withVerdict = (wanted: ComparedPerson['verdict']) => people.filter(({ verdict }) => verdict === wanted);
  const byLine = groupBy(differencesOf(withVerdict('differs')), ({ label }) => label);
  const inPayslipOrder = (people[0]?.lines ?? []).filter(({ label }) => byLine.has(label));
  return {
    layout,
    counts: people.length
      ? Object.fromEntries(codesOf(VERDICTS).map((verdict) => [VERDICTS[verdict], withVerdict(verdict).length]))
      : {},
    changes: firstOf(inPayslipOrder, ({ label }) => {
      const lines = byLine.get(label)!;
      const gap = sumOf(lines, (line) => line.gap);
      const total = gap ? `${formatPeso(Math.abs(gap))} ${gap > 0 ? 'more' : 'less'} in Tapat` : 'the same in total';
      return { subject: label, detail: `${countOf(lines.length, 'person', 'people')} · ${total}` };
    }),
    save: () => Promise.reject(conflict('compared_only', 'A register is only compared, and never saved.')),
  };
};

async function comparedPeople(context: Context, { id, choices }: { id: string; choices: ImportChoices }) {
  const source = await sourceOf(context, await findOwnFile(context, id), choices);
  const { people } = await compare(context, source);
  const [problem] = source.findings.problems;
  if (problem) throw conflict('has_problems', problem.message);
  return people;
}

export const parallelRunHandlers = [
  handle(parallelRunApi.people, async (context) => {
    const { search = '', verdict, offset, limit } = context.input;
    const words = search.split(/\s+/).map(squashed);
    const people = (await comparedPeople(context, context.input)).filter(
      (person) =>
        (verdict ? person.verdict === verdict : person.verdict !== 'same') &&
        words.every((word) => squashed(person.employeeName + person.employeeNo).includes(word)),
    );
    return { rows: people.slice(offset, offset + limit), total: people.length };
  }),

  handle(parallelRunApi.download, async (context) =>
    spreadsheetDownload(context.input.format, {
      name: 'Parallel run',
      rows: differencesOf(await comparedPeople(context, context.input)),
      columns: [
        { header: 'Employee number', value: ({ person }) => person.employeeNo },
        { header: 'Employee name', width: 30, value: ({ person }) => person.employeeName },
        { header: 'Result', width: 20, value: ({ person }) => VERDICTS[person.verdict] },
        { header: 'Line', width: 26, value: ({ label }) => label },
        { header: 'Old system', kind: 'amount', value: ({ old }) => old },
        { header: 'Tapat', kind: 'amount', value: ({ tapat }) => tapat },
        { header: 'Difference', kind: 'amount', value: ({ gap }) => gap },
      ],
    }),
  ),
];
