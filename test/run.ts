import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { titled } = parseArgs({ options: { titled: { type: 'string' } } }).values;
const folder = mkdtempSync(path.join(tmpdir(), 'tapat-tests-'));
const report = path.join(folder, 'report.json');
const totals = { passed: 0, failed: 0 };

const run = (command) =>
  spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report } })
    .status === 0;

/** A runner that fails without naming a failed test counts as one failure. */
function runSuite(command, countsIn) {
  rmSync(report, { force: true });
  const succeeded = run(command);
  const [passed, failed] = existsSync(report) ? countsIn(JSON.parse(readFileSync(report, 'utf8'))) : [0, 0];
  totals.passed += passed;
  totals.failed += succeeded ? failed : Math.max(1, failed);
}

const jestCounts = ({ numPassedTests, numFailedTests }) => [numPassedTests, numFailedTests];
const only = (flag) => (titled ? `${flag} "${titled}"` : '');

runSuite(`vitest run --reporter=default --reporter=json --outputFile="${report}" ${only('-t')}`, jestCounts);
if (!titled) runSuite(`jest --json --outputFile="${report}"`, jestCounts);
runSuite(`npm run -s build && playwright test --reporter=list,json ${only('-g')}`, ({ stats }) => [
  stats.expected,
  stats.unexpected,
]);
rmSync(folder, { recursive: true });

if (!process.env.FACE_PHOTOS)
  console.log('The matcher’s accuracy tests were skipped: set FACE_PHOTOS to a folder of real photos to run them.');
console.log(`${totals.passed} passed, ${totals.failed} failed`);
process.exitCode = totals.failed ? 1 : 0;
