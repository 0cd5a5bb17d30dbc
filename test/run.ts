import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { titled } = parseArgs({ options: { titled: { type: 'string' } } }).values;
const folder = mkdtempSync(path.join(tmpdir(), 'tapat-tests-'));
const report = path.join(folder, 'report.json');
const totals = { passed: 0, failed: 0 };
const failures = [];

const run = (command) =>
  spawnSync(command, { shell: true, stdio: 'inherit', env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report } })
    .status === 0;

/** A runner that fails without naming a failed test counts as one failure. */
function runSuite(command, outcomeIn) {
  rmSync(report, { force: true });
  const succeeded = run(command);
  const outcome = existsSync(report) ? outcomeIn(JSON.parse(readFileSync(report, 'utf8'))) : {};
  const { passed = 0, failed = 0, causes = [] } = outcome;
  totals.passed += passed;
  totals.failed += succeeded ? failed : Math.max(1, failed);
  failures.push(...causes);
}

const jestOutcome = ({ numPassedTests, numFailedTests, testResults }) => ({
  passed: numPassedTests,
  failed: numFailedTests,
  causes: testResults.flatMap(({ name, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status === 'failed')
      .map(({ fullName, failureMessages }) => `${name}: ${fullName}\n${failureMessages.join().slice(0, 1000)}`),
  ),
});
const only = (flag) => (titled ? `${flag} "${titled}"` : '');

runSuite(`vitest run --reporter=default --reporter=json --outputFile="${report}" ${only('-t')}`, jestOutcome);
if (!titled) runSuite(`jest --json --outputFile="${report}"`, jestOutcome);
runSuite(`npm run -s build && playwright test --reporter=list,json ${only('-g')}`, ({ stats }) => ({
  passed: stats.expected,
  failed: stats.unexpected,
}));
rmSync(folder, { recursive: true });

// The later runners' output has pushed these far up the screen.
for (const failure of failures) console.log(`\nFailed: ${failure}`);
if (!process.env.FACE_PHOTOS)
  console.log('The matcher’s accuracy tests were skipped: set FACE_PHOTOS to a folder of real photos to run them.');
console.log(`${totals.passed} passed, ${totals.failed} failed`);
process.exitCode = totals.failed ? 1 : 0;
