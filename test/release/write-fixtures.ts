import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { sessionOf } from '@/dev/company/actors';
import { declaredRoutes } from '@/scripts/contract';
import { media } from '@/server/db/schema/media';
import { MAKATI, startTestServer } from '@/test/support/company';
import { FACE_PHOTOS, faces } from '@/test/support/faces';
import { buildWholeCompany } from '@/test/support/whole-company';

const folder = `test/fixtures/releases/${process.env.npm_package_version}`;
const save = (name, contents) => writeFileSync(path.join(folder, name), contents);

/** What HR reads today, and must still read after any upgrade. */
const readingsOf = ({ owner: { id }, colleague, payslip, loan, vacation, request, punch }) => [
  ...[
    'office',
    'shift',
    'holiday',
    'payGroup',
    'leaveType',
    'approvalChain',
    'announcement',
    'earning',
    'deduction',
    'adjustment',
    'payslip',
    'deletion',
    'terminalNumber',
  ].map((kind) => [`${kind}Api.list`, {}]),
  ['companyApi.get', {}],
  ['employeeApi.get', { id }],
  ['rateApi.list', { id }],
  ['scheduleApi.list', { id }],
  ['deviceApi.ofEmployee', { id }],
  ['enrolmentApi.list', { id }],
  ['leaveApi.ledger', { id, leaveTypeId: vacation.id }],
  ['timeRecordApi.ofEmployee', { id, period: '2026-06-01' }],
  ['openingBalanceApi.list', { employeeId: colleague.id }],
  ['payslipApi.get', { id: payslip.id }],
  ['loanApi.ledger', { id: loan.id }],
  ['requestApi.getAsAdmin', { id: request.id }],
  ['punchReviewApi.get', { id: punch.id }],
];

/** Rows only: the tables are those of this release's migrations. */
function dumpOf(databaseUrl) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const name = pathname.slice(1);
  const options = [
    '--compact',
    '--no-create-info',
    '--no-tablespaces',
    '--complete-insert',
    '--hex-blob',
    '--default-character-set=utf8mb4',
    '--loose-set-gtid-purged=OFF',
    `--ignore-table=${name}.__drizzle_migrations`,
  ];
  return execFileSync(
    path.join(process.env.MYSQL_BIN ?? '', 'mysqldump'),
    ['--no-defaults', `--host=${hostname}`, `--port=${port || 3306}`, `--user=${username}`, ...options, name],
    { env: { ...process.env, MYSQL_PWD: decodeURIComponent(password) }, maxBuffer: Infinity },
  );
}

async function main() {
  if (FACE_PHOTOS) throw new Error('Unset FACE_PHOTOS: fixtures hold drawn portraits only.');
  mkdirSync(folder, { recursive: true });
  const [server, routes] = [await startTestServer(), await declaredRoutes()];
  try {
    const company = await buildWholeCompany(server);
    const readings = [];
    for (const [route, input] of readingsOf(company))
      readings.push({ route, input, reply: await company.hr(routes[route], input) });
    const release = {
      migrations: readMigrationFiles({ migrationsFolder: 'drizzle' }).length,
      now: server.clock.now(),
      office: MAKATI,
      adminId: company.admin.id,
      payGroupId: company.payGroup.id,
      session: await sessionOf(server, company.owner.id, 'mobile'),
      photos: (await server.context.db.select().from(media)).map(({ id, jpeg }) => ({
        id,
        sha256: hash('sha256', jpeg),
      })),
      readings,
    };
    save('release.json', JSON.stringify(release));
    save('company.sql.gz', gzipSync(dumpOf(server.databaseUrl)));
    for (const index of [0, 1, 2]) save(`selfie-${index}.jpg`, await faces.own.selfie());
  } finally {
    await server.close();
  }
  execFileSync('npx', ['jest', '--config', 'test/release/jest.config.js'], {
    stdio: 'inherit',
    env: { ...process.env, FIXTURE_FOLDER: folder },
  });
}

void main();
