import { parseArgs } from 'node:util';
import { startTestServer } from '@/test/support/company';
import { differences } from './compare';
import { misspellingsIn } from './misspellings';
import { playCase, readCases } from './play';

async function main() {
  const { values, positionals } = parseArgs({ options: { json: { type: 'boolean' } }, allowPositionals: true });
  if (!positionals.length) throw new Error('Usage: npm run -s cases -- [--json] FILE...');
  const cases = positionals.flatMap(readCases);
  const server = await startTestServer({ environment: { LOG_LEVEL: 'error' } });
  const results = [];
  for (const each of cases)
    results.push(
      await playCase(server, each).catch((error) => ({
        name: each?.name,
        error: error.fields ? JSON.stringify(error.fields) : error.message,
      })),
    );
  await server.close();
  if (values.json) return console.log(JSON.stringify(results));

  const problems = results.map(
    (result, index) =>
      misspellingsIn(cases[index]) ?? (result.error ? [result.error] : differences(cases[index].expect, result)),
  );
  results.forEach(({ name }, index) =>
    console.log([`${problems[index].length ? 'FAIL' : 'ok  '} ${name}`, ...problems[index]].join('\n       ')),
  );
  const failed = problems.filter((found) => found.length).length;
  console.log(`${cases.length - failed} passed, ${failed} failed`);
  if (failed) process.exitCode = 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
