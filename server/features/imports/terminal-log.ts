import { and, eq, inArray } from 'drizzle-orm';
import { importParts } from '@/server/db/schema/imports';
import { offices } from '@/server/db/schema/offices';
import { loadEmployments } from '@/server/features/employees/history';
import { officesInReach } from '@/server/features/offices/reach';
import type { Tap } from '@/server/rules/imports/punches/taps';
import { wasEmployedAt } from '@/server/rules/terminals/taps';
import type { Context } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { addDays, type DateRange, daysBetween, isWithin } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { countOf, formatDate, formatRange } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { contentsOf, findOwnFile } from './files';
import { firstOf, type Importer, partToSave, type Plan, type Source } from './importer';
import type { Person } from './people';
import { readPunchesAsMatched } from './punch-columns';
import { type PersonLog, type PlannedPunches, planPunches, savePunches } from './terminal-punches';
import { loadWhoseTaps } from './whose-taps';

const OUT_OF_REACH = 'of people whom you don’t look after';

const spanOf = (lines: { at: number }[]): DateRange => ({
  start: dateAt(lines.reduce((first, { at }) => Math.min(first, at), Infinity)),
  end: dateAt(lines.reduce((last, { at }) => Math.max(last, at), -Infinity)),
});

async function chosenScope(context: Context, { choices: { officeId, start, end }, findings }: Source, lines: Tap[]) {
  const hasOffice =
    officeId && (await context.db.$count(offices, and(eq(offices.id, officeId), officesInReach(context, 'time'))));
  if (!hasOffice) findings.refuse('Choose the office where this terminal stands.');
  if (!start || !end)
    return findings.refuse(`Choose the first and last day to import. The log covers ${formatRange(spanOf(lines))}.`);
  if (end < start) return findings.refuse('The last day can’t be before the first.');
  if (daysBetween(start, end) >= IMPORT_LIMITS.logDays)
    return findings.refuse(`Import at most ${IMPORT_LIMITS.logDays} days at a time.`);
  return hasOffice ? { officeId, range: { start, end } } : undefined;
}

function describe({ person, added }: PlannedPunches) {
  const inferred = added.filter(({ typeInferred }) => typeInferred).length;
  const details = [
    `${countOf(added.length, 'punch', 'punches')}, ${formatRange(spanOf(added))}`,
    inferred && `in or out inferred for ${inferred}`,
  ];
  return { subject: `${person.name} (${person.employeeNo})`, detail: details.filter(Boolean).join(' · ') };
}

async function* filesOf(context: Context, { bytes, fileName = '', choices }: Source) {
  yield { name: fileName, bytes };
  for (const id of choices.moreFiles) {
    const { name } = await findOwnFile(context, id);
    yield { name, bytes: await contentsOf(context.db, id) };
  }
}

export const planTerminalLog: Importer = async (context, source): Promise<Plan> => {
  const { taps: lines, layout } = await readPunchesAsMatched(() => filesOf(context, source), source);
  const corrupt = source.findings.leftOut.length;
  const scope = lines.length ? await chosenScope(context, source, lines) : undefined;
  if (!scope)
    return {
      layout,
      counts: { 'Lines read': lines.length, 'Corrupt lines': corrupt },
      changes: { rows: [], total: 0 },
      save: async () => {},
    };

  const { officeId, range } = scope;
  const { whose, unmatchedAmong, loggedNamesAmong } = await loadWhoseTaps(context, officeId);
  const ids = new Set<string>();
  await mapInTurns(lines, (line) => {
    const { person } = whose(line.person);
    if (person) ids.add(person.id);
  });
  const employed = await loadEmployments(context.db, [...ids]);
  const now = +context.clock.now();
  const tooEarly = `dated before ${formatDate(range.start)}`;
  const tooLate = `dated after ${formatDate(range.end)}`;

  function whyOutside({ at, day }: Tap, person?: Person) {
    const date = day ?? dateAt(at);
    if (!isWithin(date, range)) return date < range.start ? tooEarly : tooLate;
    if (at > now) return 'dated in the future. Check the terminal’s clock';
    if (person && !person.isInReach) return OUT_OF_REACH;
    if (!person || wasEmployedAt(at, employed.get(person.id)!)) return undefined;
    return `of ${person.name} dated before their hiring or after their last day`;
  }

  const outside: { line: Tap; why: string }[] = [];
  const matchedByHr: Tap[] = [];
  const strangers: Tap[] = [];
  // The days on either side are not saved, but show which shift a tap at the range's edge belongs to.
  const reach = { start: addDays(range.start, -1), end: addDays(range.end, 1) };
  const logs = new Map<Person, PersonLog>();
  await mapInTurns(lines, (line) => {
    const { person, written } = whose(line.person);
    const why = whyOutside(line, person);
    if (why) outside.push({ line, why });
    else if (!person) strangers.push(line);
    else if (written) matchedByHr.push(line);
    if (!person?.isInReach || !isWithin(dateAt(line.at), reach)) return;
    if (!logs.has(person)) logs.set(person, { person, taps: [] });
    const { at, pressed, day, guessedFrom } = line;
    const terminalNo = written ? null : (line.person.terminalNo ?? null);
    logs.get(person)!.taps.push({ at, pressed, day, guessedFrom, terminalNo, wanted: !why });
  });
  for (const [why, group] of groupBy(outside, (each) => each.why))
    source.findings.leaveOut(`${countOf(group.length, 'line')} ${why}.`, {
      value: formatRange(spanOf(group.map(({ line }) => line))),
    });

  const planned = await planPunches(context.db, [...logs.values()], reach, now);
  const withNew = planned.filter(({ added }) => added.length);
  return {
    layout,
    counts: {
      'New punches': sumOf(planned, ({ added }) => added.length),
      'Already in Tapat': sumOf(planned, ({ stored }) => stored),
      'Repeated taps': sumOf(planned, ({ repeats }) => repeats),
      'Unmatched lines': strangers.length,
      'Outside the dates': outside.filter(({ why }) => why !== OUT_OF_REACH).length,
      'Corrupt lines': corrupt,
    },
    changes: firstOf(withNew, describe),
    unmatched: await unmatchedAmong(strangers),
    loggedNames: loggedNamesAmong(strangers.concat(matchedByHr)),
    async save(saving, report) {
      await saving.db.delete(importParts).where(inArray(importParts.fileId, source.choices.moreFiles));
      await savePunches(saving, officeId, await partToSave(saving, withNew, ({ person }) => person.id), report);
    },
  };
};
