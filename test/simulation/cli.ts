import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { countOf } from '@/shared/format';
import { startTestServer } from '@/test/support/company';
import { INVARIANTS } from './invariants';
import { simulate } from './simulate';

const USAGE = 'Usage: npm run -s simulate -- [--json] [--seed N] [--people N] [--months N]';
const MOST = { seed: 2 ** 31 - 1, people: 2000, months: 60 };
const MOST_LISTED = 20;

function readOptions() {
  const number = (usual) => ({ type: 'string', default: String(usual) });
  const options = {
    json: { type: 'boolean' },
    seed: number(randomInt(MOST.seed)),
    people: number(40),
    months: number(12),
  };
  const { values } = parseArgs({ options });
  for (const [name, most] of Object.entries(MOST)) {
    const least = name === 'seed' ? 0 : 1;
    if (!/^\d+$/.test(values[name]) || values[name] < least || values[name] > most)
      throw new Error(`--${name} takes a whole number from ${least} to ${most}.\n${USAGE}`);
    values[name] = Number(values[name]);
  }
  return values;
}

function report({ personYears, actions, violations }) {
  for (const { invariant, message } of violations.slice(0, MOST_LISTED))
    console.log(`Invariant ${invariant}. ${message}`);
  const [first] = violations;
  if (first) {
    console.log(`\nThe shortest story of seed ${first.seed} that breaks “${INVARIANTS[first.invariant].title}”:`);
    console.log(`${first.story.map((line) => `  ${line}`).join('\n')}\n`);
  }
  console.log(`${personYears} person-years, ${countOf(actions, 'action')}, ${countOf(violations.length, 'violation')}`);
}

async function main() {
  const { json, seed, people, months } = readOptions();
  console.error(`Simulating --seed ${seed} --people ${people} --months ${months}`);
  const server = await startTestServer({ environment: { LOG_LEVEL: 'error' } });
  const result = await simulate(server, { seed, people, months }).finally(server.close);
  if (json) console.log(JSON.stringify(result));
  else report(result);
  if (result.violations.length) process.exitCode = 1;
}

main().catch((error) => {
  console.error(error.message);
  process.exit(2);
});
