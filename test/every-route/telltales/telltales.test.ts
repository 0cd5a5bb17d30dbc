import { eq, gt, max } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sampledFormatsOf } from '@/dev/demo/files';
import { newId } from '@/server/db/columns';
import { auditEntries } from '@/server/db/schema/audit';
import { messages } from '@/server/db/schema/messages';
import { payslips } from '@/server/db/schema/payslips';
import { canBePreviewed } from '@/shared/contract/preview';
import { isWrite, mayCall } from '@/shared/contract/route';
import { REPORTS } from '@/shared/report-catalogue';
import { declaredJobs, openSandbox } from '@/test/every-route/sandbox';
import { adminCalls, filesToImport, phoneReads, routes, searchableLists } from './calls';
import { plantPeople } from './planted';
import { amount, digits, foundIn, textOf } from './spellings';
import { appointViewers, maySee, telltalesOf, VIEWERS } from './viewers';

const LONGEST_PAGE = 500;

let sandbox;
let telltales;
let calls;
let mail;

/** The owner makes every write. Each is undone, and only its audit entries, messages and mail are kept. */
async function leaveTrail() {
  const { context } = sandbox;
  const { db } = context;
  const lastEntryId = newId();
  const [{ lastMessageId }] = await db.select({ lastMessageId: max(messages.id) }).from(messages);
  const trail = { entries: [], messages: [], mail: [] };
  const writes = calls.filter(({ route }) => isWrite(route));
  const deeds = [
    ...writes.map(
      ({ route, input, file }) =>
        async () =>
          (await sandbox.send('admin', route, input, file)).status === 200,
    ),
    ...declaredJobs
      .filter(({ everySeconds }) => everySeconds)
      .map(
        ({ run }) =>
          () =>
            run(context).then(() => true),
      ),
  ];
  for (const isDone of deeds) {
    if (!(await isDone())) continue;
    trail.mail.push(...(await sandbox.runJobs()).mail);
    trail.entries.push(...(await db.select().from(auditEntries).where(gt(auditEntries.id, lastEntryId))));
    trail.messages.push(...(await db.select().from(messages).where(gt(messages.id, lastMessageId))));
    await sandbox.undo();
  }
  await db.insert(auditEntries).values(trail.entries);
  await db.insert(messages).values(trail.messages.map(({ id, ...message }) => message));
  await sandbox.keep();
  return trail.mail;
}

beforeAll(async () => {
  sandbox = await openSandbox(async (server, company) => {
    const added = await plantPeople(server, company);
    return { ...added, viewers: await appointViewers(server, company, added.planted) };
  });
  const { world, tokens, context } = sandbox;
  Object.assign(tokens, world.viewers.tokens);
  telltales = await telltalesOf(world);
  const ofMover = await context.db
    .select()
    .from(payslips)
    .where(eq(payslips.employeeId, world.planted.mover.person.id));
  calls = adminCalls(world, ofMover);
  mail = await leaveTrail();
});
afterAll(() => sandbox.close());

// Each of these gives all that a caller gets in one way: the call that was made, with its status and reply.

async function* reads(caller, open) {
  for (const call of open.filter(({ route }) => !isWrite(route)))
    yield { ...call, ...(await sandbox.send(caller, call.route, call.input)) };
}

async function* writes(caller, open) {
  for (const call of open.filter(({ route }) => isWrite(route))) {
    const sending = [caller, call.route, call.input, call.file];
    if (canBePreviewed(call.route)) {
      const { status, reply: look } = await sandbox.preview(...sending);
      yield { ...call, status, reply: look };
      // A preview holds the write's reply, unless that is a file or a job's.
      if (status !== 200 || (look.reply && !look.reply.jobId)) continue;
    }
    yield { ...call, ...(await sandbox.send(...sending)) };
    for (const outcome of (await sandbox.runJobs()).outcomes) yield { ...call, ...outcome };
    await sandbox.undo();
  }
}

async function* imports(caller) {
  const { world } = sandbox;
  const places = [world, ...Object.values(world.planted)];
  const choicesFor = {
    punches: [...new Set(places.map(({ office }) => office.id))].map((officeId) => ({
      officeId,
      start: '2026-06-17',
      end: '2026-06-17',
    })),
    register: [...new Set(places.map(({ draft }) => draft.id))].map((payPeriodId) => ({ payPeriodId })),
  };
  for (const upload of filesToImport(world)) {
    const { status, reply } = await sandbox.send(caller, upload.route, upload.input, upload.file);
    if (status === 403) continue;
    const { kind } = upload.input;
    const readers = [
      'importApi.preview',
      ...(kind === 'register' ? ['parallelRunApi.people', 'parallelRunApi.download'] : []),
    ];
    for (const choices of choicesFor[kind] ?? [{ employerId: world.payGroup.employerId }])
      for (const name of readers) {
        const answer = await sandbox.send(caller, routes[name], { id: reply.id, choices: JSON.stringify(choices) });
        yield { ...upload, name, ...answer };
      }
  }
}

async function* pages(caller, name) {
  for (let offset = 0, total = 1; offset < total; offset += LONGEST_PAGE) {
    const answer = await sandbox.send(caller, routes[name], { offset, limit: LONGEST_PAGE });
    for (const row of answer.reply.rows ?? [answer.reply]) yield { name, status: answer.status, reply: row };
    ({ total } = answer.reply);
  }
}

async function* phone(caller) {
  yield* pages(`${caller}sPhone`, 'messageApi.list');
  yield* reads(`${caller}sPhone`, phoneReads(sandbox.world));
}

const WAYS = { reads, writes, imports, phone, log: (caller) => pages(caller, 'auditApi.list') };

/** Leaves out what the caller sent themselves. */
async function findsIn({ name, input = {}, file = '', status, reply }, sought) {
  const text = await textOf(reply);
  expect(status, `${name} gave ${text.slice(0, 200)}`).toBeLessThan(500);
  const found = foundIn(text, sought);
  const sent = foundIn(JSON.stringify(input) + file, found);
  return found
    .filter((telltale) => !sent.includes(telltale))
    .map((telltale) => {
      const at = text.search(telltale.pattern);
      const around = text.slice(Math.max(0, at - 150), at + 60);
      return {
        telltale,
        told: `${name} ${input.report ?? input.kind ?? ''} gave ${telltale.value}, of ${telltale.whose}: ${around}`,
      };
    });
}

test.each([
  [amount(12_345_50), ['1234550', '₱12,345.50', '<v>12345.5</v>', '0000001234550']],
  [digits('3481652911'), ['34-8165291-1', '3 4 8 1 6 5 2 9 1 1']],
])('a value is found in each of its spellings (%#)', (telltale, spellings) => {
  expect(spellings.filter((text) => !foundIn(text, [telltale]).length)).toEqual([]);
});

test('an owner finds every telltale, some by every way, and gets every file in every format', async () => {
  const found = new Set();
  const telling = new Set();
  const downloaded = new Set();
  // Fewer calls are enough to show that they can be found. The sister has most kinds of file.
  const { sister } = sandbox.world.planted;
  const ofSister = [sister.payslip.payPeriodId, sister.payslip.employerId, sister.person.id, sandbox.world.leaver.id];
  const some = calls.filter(({ name, route, input, isVariant }) => {
    if (input.report)
      return input.format && ofSister.includes(input.payPeriodId ?? input.employerId ?? input.employeeId);
    return isWrite(route) ? name === 'rateApi.set' : !isVariant;
  });
  for (const [way, answersTo] of Object.entries(WAYS))
    for await (const answer of answersTo('admin', some)) {
      const { report, format } = answer.input ?? {};
      if (answer.status === 200) downloaded.add(`${report} as ${format}`);
      for (const { telltale } of await findsIn(answer, telltales)) {
        found.add(telltale);
        telling.add(way).add(format);
      }
    }
  await sandbox.undo();
  const files = Object.keys(REPORTS).flatMap((report) =>
    sampledFormatsOf(report).map((format) => `${report} as ${format}`),
  );
  const formats = Object.values(REPORTS).flatMap((report) => report.formats);
  expect({
    notFound: telltales.filter((each) => !found.has(each)).map(({ value, whose }) => `${value}, of ${whose}`),
    notTelling: [...Object.keys(WAYS), ...formats].filter((each) => !telling.has(each)),
    notDownloaded: files.filter((file) => !downloaded.has(file)),
  }).toEqual({ notFound: [], notTelling: [], notDownloaded: [] });
});

/** A search for a hidden value must answer as one for nonsense, or even its count would confirm a guess. */
async function tellingSearches(viewer, isOpen) {
  const { owner, planted } = sandbox.world;
  const { bankAccount, rate } = planted.executive.person;
  const people = [owner, ...Object.values(planted).map(({ person }) => person)];
  const isHidden = (search) => foundIn(search, telltales).some((telltale) => !maySee(viewer, telltale));
  const guesses = [...people.map(({ lastName }) => lastName), bankAccount, String(rate / 100)].filter(isHidden);
  const telling = [];
  for (const { name, route, input } of searchableLists(sandbox.world).filter(isOpen)) {
    // A file is compared by its text, since its bytes hold the moment when it was made.
    async function answerTo(search) {
      const { status, reply } = await sandbox.send(viewer.name, route, { ...input, search });
      return `${status} ${await textOf(reply)}`;
    }
    const toNonsense = guesses.length && (await answerTo('Zzyzx'));
    for (const guess of guesses) if ((await answerTo(guess)) !== toNonsense) telling.push(`${name} finds ${guess}`);
  }
  return telling;
}

test.each(VIEWERS.map((viewer) => [viewer.name, viewer]))(
  'the %s finds none that is hidden from them',
  async (name, viewer) => {
    const { access } = (await sandbox.send(name, routes['accessApi.mine'], {})).reply;
    // roles.test.ts tries the routes that refuse a role outright.
    const isOpen = ({ route }) => route.scope !== 'admin' || mayCall(access, route);
    const finds = [];
    for (const answersTo of Object.values(WAYS))
      for await (const answer of answersTo(name, calls.filter(isOpen)))
        finds.push(...(await findsIn(answer, telltales)));
    const theirMail = mail.filter(({ to }) => to === sandbox.world.viewers.emails[name]);
    finds.push(...(await findsIn({ name: 'Mail', status: 200, reply: theirMail }, telltales)));
    const searches = await tellingSearches(viewer, isOpen);
    await sandbox.undo();

    const leaks = finds.filter(({ telltale }) => !maySee(viewer, telltale));
    expect([...new Set(leaks.map(({ told }) => told)), ...searches]).toEqual([]);
    expect(finds.length).toBeGreaterThan(0);
  },
);
