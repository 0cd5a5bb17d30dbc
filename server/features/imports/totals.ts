import { BATCH_ROWS } from '@/server/db/bulk';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import {
  describeTotalsChanges,
  loadTotalsBooks,
  saveTotals,
  type TotalsChange,
} from '@/server/features/timesheets/totals-book';
import { refuseRepeats } from '@/server/rules/imports/sheet-reader';
import { soundsLikeTime, TOTALS_FIELDS } from '@/server/rules/imports/totals-fields';
import { mapInTurns } from '@/server/services/turns';
import { type DateRange, daysBetween } from '@/shared/calendar';
import { batchesOf, codesOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { FIGURES, type Figures, figuresOn, OCCASIONS, PRESENCE_FIGURES, wordFigures } from '@/shared/time-figures';
import { firstOf, type Importer, partToSave, type Source } from './importer';
import { readPeopleSheet } from './people';

type Sheet = Awaited<ReturnType<typeof readPeopleSheet<typeof TOTALS_FIELDS>>>;
type Values = Sheet['rows'][number]['values'];

const LONGEST_SOURCE = 100;

/** Each figure of night time, with the one that it is a part of. */
const NIGHT_PARTS = codesOf(OCCASIONS).flatMap((occasion) => {
  const { regular, overtime, night, nightOvertime } = figuresOn(occasion);
  return [
    { part: night, whole: regular },
    { part: nightOvertime, whole: overtime },
  ];
});

function chosenDates({ choices: { start, end }, findings }: Source): DateRange | undefined {
  if (start && end && start <= end && daysBetween(start, end) < 31) return { start, end };
  findings.refuse('Choose above the first and last day that these totals are for, within one cutoff.');
  return undefined;
}

/** Asks what the file's headers leave open, and gives the function that reads a row by the answers. */
function settleMeanings({ rows, ask, has, layout }: Sheet) {
  const all = rows.map(({ values }) => values);
  const unread = layout.columns.filter(({ field, header, example }) => !field && example && soundsLikeTime(header));
  if (unread.length)
    ask({
      topic: 'unread',
      message: `No figure is read from ${unread.map(({ header }) => `“${header}”`).join(', ')}. Match the columns, or leave them out.`,
      options: { skip: 'Leave them out' },
    });

  const unitless = all.flatMap(({ late, undertime }) => [late ?? [], undertime ?? []].flat());
  const unit = unitless.some(({ minutes, hours }) => minutes !== hours)
    ? ask({
        topic: 'unit',
        message: 'Are lateness and undertime in minutes or in hours?',
        options: { minutes: 'Minutes', hours: 'Hours' },
      })
    : 'hours';

  const nights = NIGHT_PARTS.filter(({ whole }) => whole !== 'ordinaryMin' || has(whole));
  const night = all.some((values) => nights.some(({ part }) => values[part]))
    ? ask({
        topic: 'night',
        message: 'Are night hours counted in the other columns too?',
        detail: 'Take 3 hours of overtime, of which 1 was at night. Would the overtime column say 3, or 2?',
        options: { within: 'Yes, it would say 3', apart: 'No, it would say 2' },
      })
    : 'within';
  if (!unit || !night) return undefined;

  return (values: Values): Figures => {
    const figures: Figures = Object.fromEntries(
      codesOf(FIGURES)
        .filter(has)
        .map((figure) => [figure, values[figure]]),
    );
    const inUnit = (either: Values['late']) => either && (either[unit] ?? either.hours / 60);
    if (has('lateMin')) figures.lateMin ??= values.lateHours ?? inUnit(values.late);
    if (has('undertimeMin')) figures.undertimeMin ??= values.undertimeHours ?? inUnit(values.undertime);
    for (const { part, whole } of night === 'apart' ? nights : [])
      if (figures[part] && (whole !== 'ordinaryMin' || figures[whole] !== undefined))
        figures[whole] = (figures[whole] ?? 0) + figures[part];
    return figures;
  };
}

/** The file's columns replace what a person has for those dates. Their other figures stay, so two files can add up. */
export const planTotals: Importer = async (context, source) => {
  const sheet = await readPeopleSheet(context, source, TOTALS_FIELDS);
  const { has, refuse } = sheet;
  const dates = chosenDates(source);
  const hasFigures = codesOf(FIGURES).some(has);
  if (!hasFigures) source.findings.refuse('No column was recognised as days or hours. Match the file’s columns.');
  const figuresOf = settleMeanings(sheet);
  const saysPresence = PRESENCE_FIGURES.some(has);
  let presence: { answer?: string } | undefined;

  function isTakenAsPresent() {
    if (saysPresence) return !has('daysWorked') && !has('ordinaryMin');
    presence ??= {
      answer: sheet.ask({
        topic: 'presence',
        message: 'The file has no days worked or absent. Were those with no totals yet present on every workday?',
        options: { present: 'Yes, every workday', skip: 'No, leave them out' },
      }),
    };
    return presence.answer === 'present';
  }

  const planned: (TotalsChange & { days: string })[] = [];
  const rows = refuseRepeats(sheet.rows, '', ({ employeeId }) => employeeId, refuse);
  for (const batch of dates && hasFigures && figuresOf ? batchesOf(rows, BATCH_ROWS) : []) {
    const bookOf = await loadTotalsBooks(context, employeeIdsOf(batch), dates!);
    const changes = await mapInTurns(batch, ({ row, values, employeeId }) => {
      const book = bookOf(employeeId);
      const stored = book.totalsIn(dates!).find(({ start, end }) => start === dates!.start && end === dates!.end);
      const kept = { ...stored?.figures };
      if (saysPresence) for (const figure of PRESENCE_FIGURES) delete kept[figure];
      const figures = { ...kept, ...figuresOf!(values) };
      if (PRESENCE_FIGURES.every((figure) => figures[figure] === undefined)) {
        if (isTakenAsPresent()) figures.daysAbsent = 0;
        else if (!saysPresence || !Object.values(figures).some(Boolean))
          return void sheet.leaveOut(row, 'This row has no days worked.');
      }
      const examined = book.examine(dates!, figures);
      for (const { figure, message } of examined.faults)
        if (figure && has(figure)) refuse(row, figure, message);
        else refuse(row, '', `${figure ? FIGURES[figure].label : sheet.subjectOf({ employeeId })}: ${message}`);
      const change =
        !examined.faults.length && book.replace(examined, source.fileName?.slice(0, LONGEST_SOURCE) ?? null);
      return change
        ? { ...change, days: `${examined.daysWorked} of ${countOf(examined.workdays, 'workday')}` }
        : undefined;
    });
    planned.push(...changes);
  }

  const fresh = planned.filter(({ removed }) => !removed.length).length;
  return {
    layout: sheet.layout,
    counts: { 'New totals': fresh, 'Changed totals': planned.length - fresh },
    changes: firstOf(planned, (change) => ({
      subject: sheet.subjectOf(change),
      detail: `${change.days}. ${wordFigures(change.added?.figures ?? {})}`,
    })),
    async save(saving) {
      const part = await partToSave(saving, planned, ({ employeeId }) => employeeId);
      await saveTotals(saving.db, part);
      return describeTotalsChanges(part, (employeeId) => sheet.subjectOf({ employeeId }));
    },
  };
};
