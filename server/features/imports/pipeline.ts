import { and, eq } from 'drizzle-orm';
import { importFiles, importParts } from '@/server/db/schema/imports';
import { handle, handleInSteps } from '@/server/http/handler';
import { writeAuditEntries } from '@/server/services/audit';
import { atomically, type Context } from '@/server/services/context';
import { defineJob, enqueue } from '@/server/services/jobs/queue';
import { recordingPayChanges } from '@/server/services/pay-changes/record';
import { narrowTo } from '@/server/services/reach';
import { refuseUnusableSpreadsheet } from '@/server/services/spreadsheets/read';
import { unreadable } from '@/server/services/spreadsheets/refusals';
import { rehearse } from '@/server/services/trial';
import { undoably } from '@/server/services/undo/record';
import { IMPORT_KINDS, importApi, type ImportChoices, IMPORTED_WITH, type ImportKind } from '@/shared/api/imports';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { findFile, openFile, sourceOf, type StoredFile, storeFile, takeOverMends } from './files';
import { firstOf, type Importer, type Plan } from './importer';
import { planLeaveBalances } from './leave-balances';
import { planMasterlist } from './masterlist';
import { planBalances } from './opening-balances';
import { planParallelRun } from './parallel-run';
import { planEarnings, planLoans } from './pay-items';
import { planQuantities } from './quantities';
import { refuseUnusablePunchFile } from './read-punches';
import { planTerminalLog } from './terminal-log';
import { planTotals } from './totals';

const IMPORTERS: Record<ImportKind, Importer> = {
  employees: planMasterlist,
  balances: planBalances,
  leave: planLeaveBalances,
  loans: planLoans,
  earnings: planEarnings,
  quantities: planQuantities,
  totals: planTotals,
  punches: planTerminalLog,
  register: planParallelRun,
};

const firstFew = <Item>(items: Item[]) => firstOf(items, (item) => item);

async function planImport(context: Context, file: StoredFile, choices: ImportChoices) {
  const source = await sourceOf(context, file, choices);
  const plan = await IMPORTERS[file.kind](context, source);
  const { findings } = source;
  return {
    ...plan,
    ...findings.inOrder(),
    findings,
    counts: Object.entries(plan.counts).map(([label, count]) => ({ label, count })),
  };
}

async function planToSave(...reading: Parameters<typeof planImport>) {
  const { problems, ...plan } = await planImport(...reading);
  if (!problems.length) return plan;
  throw conflict(
    'has_problems',
    `The file has ${countOf(problems.length, 'problem')}, so nothing was imported.`,
    firstFew(problems),
  );
}

/** With the corrections as they were when HR pressed Import. */
type ImportOrder = Pick<StoredFile, 'id' | 'kind' | 'mends'> & { choices: ImportChoices; actorId: string };

export const importJob = defineJob<ImportOrder>({
  kind: 'import',
  run: (outer, { id, kind, mends, choices, actorId }, report) =>
    atomically(outer, async (context) => {
      const { db } = context;
      // Imports of one kind take turns, so that two uploads of a file can't both find its rows new.
      await db
        .select({ id: importFiles.id })
        .from(importFiles)
        .where(eq(importFiles.kind, kind))
        .orderBy(importFiles.id)
        .for('update');
      const file = await findFile(context, id);
      if (file.saved) return file.saved;
      const { counts, save } = await planToSave(context, { ...file, mends }, choices);
      const change = { id, kind: `${kind as Exclude<ImportKind, 'register'>}_import`, subject: file.name } as const;
      const saved = await undoably({ ...context, actor: { employeeId: actorId } }, change, () =>
        recordingPayChanges(context, () => save(context, report)),
      );
      const changes = saved.result ?? [];
      const summary = {
        subject: file.name,
        after: Object.fromEntries(counts.map(({ label, count }) => [label, count])),
      };
      const action = `Import ${IMPORT_KINDS[kind].toLowerCase()}`;
      await writeAuditEntries(
        context,
        [...changes, summary].map((change) => ({ ...change, actorId, action })),
      );
      await db.delete(importParts).where(eq(importParts.fileId, id));
      await db.update(importFiles).set({ saved: counts, mends: null }).where(eq(importFiles.id, id));
      return counts;
    }),
});

export const pipelineHandlers = [
  handle(importApi.upload, async (context) => {
    const { input, file, audit } = context;
    narrowTo(context, IMPORTED_WITH[input.kind]);
    if (!file.bytes.length) throw unreadable('This file is empty.');
    await (input.kind === 'punches' ? refuseUnusablePunchFile : refuseUnusableSpreadsheet)(file.bytes);
    audit({ subject: input.fileName, after: { kind: input.kind, fileName: input.fileName } });
    const id = await storeFile(context, input.kind, input.fileName, file.bytes);
    if (input.replaces) await takeOverMends(context, id, input.replaces);
    return { id };
  }),

  handle(importApi.preview, async (context) => {
    const file = await openFile(context, context.input.id);
    const {
      layout = null,
      unmatched = [],
      loggedNames = [],
      ...plan
    } = await planImport(context, file, context.input.choices);
    const problems = firstFew(plan.problems);
    return {
      ...plan,
      id: file.id,
      fileName: file.name,
      layout,
      unmatched,
      loggedNames,
      problems,
      matches: firstFew(plan.matches),
      rows: plan.findings.fileRows([...problems.rows, ...plan.changes.rows].flatMap(({ row }) => row ?? [])),
      leftOut: firstFew(plan.leftOut),
      decisions: firstFew(plan.decisions),
    };
  }),

  handleInSteps(importApi.save, (_request, commit) => {
    // The file is read once, however many trials it takes to measure.
    let plan: Pick<Plan, 'save'> | undefined;
    return commit(async (context) => {
      const file = await openFile(context, context.input.id);
      const { kind, name, saved, mends } = file;
      if (!saved)
        await rehearse(context.db, async () => {
          plan ??= await planToSave(context, file, context.input.choices);
          await plan.save(context, async () => {});
        });
      context.audit({ subject: name, after: { kind } });
      return enqueue(context, importJob, { ...context.input, kind, mends, actorId: context.actor.employeeId });
    });
  }),

  handle(importApi.discard, async ({ db, input, caller }) => {
    await db.delete(importFiles).where(and(eq(importFiles.id, input.id), eq(importFiles.uploaderId, caller.id!)));
  }),
];
