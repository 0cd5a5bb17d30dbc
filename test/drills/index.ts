import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { cluster } from './cluster';
import { kills } from './kills';
import { migration } from './migration';
import { outages } from './outages';
import { secondsSince } from './patience';
import { restore } from './restore';

const DRILLS = { kills, outages, cluster, restore, migration };

async function passes(name, seed) {
  const endings = [];
  let output = '';
  const start = performance.now();
  console.log(name);
  try {
    await DRILLS[name]({
      seed,
      atEnd: (ending) => endings.unshift(ending),
      note: (text) => console.log(`  ${text}`),
      keepOutput: (text) => (output = (output + text).slice(-3000)),
    });
    console.log(`  Passed in ${secondsSince(start)} s.`);
    return true;
  } catch (error) {
    console.log('  Failed:', error, `\nThe servers’ last output:\n${output}`);
    return false;
  } finally {
    for (const ending of endings) await ending();
  }
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: 'string', default: '1' } },
  });
  const names = positionals.length ? positionals : Object.keys(DRILLS);
  if (!names.every((name) => Object.hasOwn(DRILLS, name)))
    throw new Error(`Usage: npm run -s drills -- [--seed N] [${Object.keys(DRILLS).join(' ')}]`);
  if (!existsSync(`${process.env.MYSQL_BIN}/mysqld`))
    throw new Error('Set MYSQL_BIN to the folder that holds MySQL 8.4’s mysqld, mysql and mysqldump.');
  let failed = 0;
  for (const name of names) if (!(await passes(name, Number(values.seed)))) failed++;
  console.log(`${names.length - failed} passed, ${failed} failed`);
  return failed;
}

// Exiting is what ends the servers and removes their files.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

main().then(
  (failed) => process.exit(failed ? 1 : 0),
  (error) => {
    console.error(error.message);
    process.exit(1);
  },
);
