import { and, eq } from 'drizzle-orm';
import { importFiles, importParts } from '@/server/db/schema/imports';
import { handle, handleInSteps } from '@/server/http/handler';
import { Findings } from '@/server/rules/imports/findings';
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
import { contentsOf, findFile, findOwnFile, storeFile } from './files';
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

async function planImport(
  context: Context,
  { id, kind, name }: { id: string; kind: ImportKind; name: string },
  choices: ImportChoices,
) {
  const findings = new Findings();
  const plan = await IMPORTERS[kind](context, {
    bytes: await contentsOf(context.db, id),
    fileName: name,
    choices,
    findings,
  });
  return {
    ...plan,
    ...findings.inOrder(),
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

export const importJob = defineJob<{ id: string; kind: ImportKind; choices: ImportChoices; actorId: string }>({
  kind: 'import',
  run: (outer, { id, kind, choices, actorId }, report) =>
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
      const { counts, save } = await planToSave(context, file, choices);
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
      await db.update(importFiles).set({ saved: counts }).where(eq(importFiles.id, id));
      return counts;
    }),
});

/** From here on, the request goes by the permission of the file's kind. */
async function openFile(context: Context, id: string) {
  const file = await findOwnFile(context, id);
  narrowTo(context, IMPORTED_WITH[file.kind]);
  return file;
}

export const pipelineHandlers = [
  handle(importApi.upload, async (context) => {
    const { input, file, audit } = context;
    narrowTo(context, IMPORTED_WITH[input.kind]);
    if (!file.bytes.length) throw unreadable('This file is empty.');
    await (input.kind === 'punches' ? refuseUnusablePunchFile : refuseUnusableSpreadsheet)(file.bytes);
    audit({ subject: input.fileName });
    return { id: await storeFile(context, input.kind, input.fileName, file.bytes) };
  }),

  handle(importApi.preview, async (context) => {
    const file = await openFile(context, context.input.id);
    const {
      layout = null,
      unmatched = [],
      loggedNames = [],
      ...plan
    } = await planImport(context, file, context.input.choices);
    return {
      ...plan,
      id: file.id,
      fileName: file.name,
      layout,
      unmatched,
      loggedNames,
      problems: firstFew(plan.problems),
      leftOut: firstFew(plan.leftOut),
      decisions: firstFew(plan.decisions),
    };
  }),

  handleInSteps(importApi.save, (_request, commit) => {
    // The file is read once, however many trials it takes to measure.
    let plan: Pick<Plan, 'save'> | undefined;
    return commit(async (context) => {
      const file = await openFile(context, context.input.id);
      const { kind, name, saved } = file;
      if (!saved)
        await rehearse(context.db, async () => {
          plan ??= await planToSave(context, file, context.input.choices);
          await plan.save(context, async () => {});
        });
      context.audit({ subject: name, after: { kind } });
      return enqueue(context, importJob, { ...context.input, kind, actorId: context.actor.employeeId });
    });
  }),

  handle(importApi.discard, async ({ db, input, caller }) => {
    await db.delete(importFiles).where(and(eq(importFiles.id, input.id), eq(importFiles.uploaderId, caller.id!)));
  }),
];
