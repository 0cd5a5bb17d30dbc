import { hash } from 'node:crypto';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import type { UndoRecord } from '@/server/db/schema/undo';
import { partNotAllowed } from '@/server/features/employees/record-access';
import type { Context } from '@/server/services/context';
import { accessAmong } from '@/server/services/reach';
import { TRACKED } from '@/server/services/undo/tables';
import { batchesOf, codesOf } from '@/shared/collections';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { findTakenAddresses, findTakenTerminalNumbers } from './employee-records';
import { findPayObstacles, findUsesOfRehires } from './employments';
import { findLaterEdits, findLostReferences } from './later-edits';
import { findUsesOfNewPeople } from './new-people';
import { changedRows, loadParts, type Obstacle, type Part } from './parts';
import { findPaidEarnings, findSpentLeave, findTakenLoans } from './pay-items';
import { describeReversal } from './payments';
import { countPunches } from './punches';
import { findBrokenReportingLines } from './reporting-lines';
import { findRetypedDays } from './typed-days';

type CountedPart = Part & { punchCount: number };

/** Of a person's obstacles HR is told the first, so the most telling come first. */
async function findObstacles(context: Context, record: UndoRecord, parts: Part[]): Promise<Obstacle[]> {
  const { db } = context;
  return [
    ...(await findPayObstacles(db, parts)),
    ...(await findUsesOfNewPeople(context, parts)),
    ...(await findUsesOfRehires(db, parts)),
    ...(await findTakenLoans(db, parts, record)),
    ...findPaidEarnings(parts),
    ...(await findSpentLeave(db, parts, record)),
    ...findLaterEdits(parts),
    ...(await findRetypedDays(context, parts)),
    ...(await findTakenAddresses(context, parts)),
    ...(await findLostReferences(db, parts)),
  ];
}

/** Sorts these people into those for whom the change can be undone, and those for whom it can't. */
export async function assess(
  context: Context,
  record: UndoRecord,
  people: string[],
  { lock = false, isShare = false } = {},
) {
  const { db } = context;
  const parts: CountedPart[] = [];
  const reasons = new Map<string, string>();
  const isFree = ({ employeeId }: { employeeId: string }) => !reasons.has(employeeId);
  function block(obstacles: Obstacle[]) {
    for (const obstacle of obstacles) if (isFree(obstacle)) reasons.set(obstacle.employeeId, obstacle.reason);
  }

  for (const ids of batchesOf(people, BATCH_ROWS)) {
    const batch = await loadParts(db, record, ids, lock);
    const punched = await countPunches(db, record.id, batch);
    const counts = new Map(punched.map(({ employeeId, asImported }) => [employeeId, asImported]));
    block(await findObstacles(context, record, batch));
    block(
      punched
        .filter(({ acceptedByHr }) => acceptedByHr)
        .map(({ employeeId }) => ({ employeeId, reason: 'HR has decided on one of these punches since.' })),
    );
    parts.push(...batch.map((part) => ({ ...part, punchCount: counts.get(part.employeeId) ?? 0 })));
  }
  // Terminal numbers move no pay, and a trial's share may hold only one of two people who swapped theirs.
  if (isShare) for (const part of parts) part.rows = part.rows.filter(({ table }) => table !== 'terminalNumbers');
  // These tie people to each other, so leaving someone out for one can leave another out for the other.
  for (let found = -1; found < reasons.size;) {
    found = reasons.size;
    block(await findTakenTerminalNumbers(context, parts.filter(isFree)));
    block(await findBrokenReportingLines(db, parts.filter(isFree)));
  }

  const accessOf = await accessAmong(context, people);
  return {
    isAllowed: !parts.some(({ employeeId, recordParts = [] }) => partNotAllowed(accessOf(employeeId), recordParts)),
    free: parts.filter(isFree),
    blocked: parts
      .filter((part) => !isFree(part))
      .map(({ employeeId, employeeName }) => ({ employeeId, employeeName, reason: reasons.get(employeeId)! }))
      .sort((a, b) => a.employeeName.localeCompare(b.employeeName)),
    leaveOut: reasons.size ? hash('sha256', [...reasons.keys()].sort().join(), 'base64url') : null,
  };
}

/** What undoing these parts does, in words. */
export async function describeSteps(db: Db, parts: CountedPart[]) {
  const payment = parts[0]?.payment;
  if (payment) return describeReversal(db, payment);
  const staying = parts.filter(({ isNew }) => !isNew);
  const step = (verb: string, count: number, one: string, many?: string) =>
    count ? [`${verb} ${countOf(count, one, many)}`] : [];
  return [
    ...step('Removes', parts.length - staying.length, 'new person', 'new people'),
    ...step(
      'Removes',
      sumOf(parts, ({ punchCount }) => punchCount),
      'punch',
      'punches',
    ),
    ...step(
      'Puts',
      sumOf(parts, ({ taps = 0 }) => taps),
      'punch back to wait on its terminal’s page',
      'punches back to wait on their terminal’s page',
    ),
    ...step(
      'Sends back to review',
      sumOf(parts, ({ latePunches = [] }) => latePunches.length),
      'late punch',
      'late punches',
    ),
    ...step(
      'Puts back',
      sumOf(parts, ({ typedDays = [] }) => typedDays.length),
      'timesheet day as it was',
      'timesheet days as they were',
    ),
    ...codesOf(TRACKED).flatMap((table) => {
      const rows = changedRows(staying, table);
      const added = rows.filter(({ before }) => !before).length;
      const { noun } = TRACKED[table];
      return [...step('Removes', added, `new ${noun}`), ...step('Puts back', rows.length - added, `earlier ${noun}`)];
    }),
  ];
}
