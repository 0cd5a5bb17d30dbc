import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { downloadFile } from '@/dev/company/steps';
import { createScratchDatabase } from '@/dev/server/database';
import { startLocalServer } from '@/dev/server/local-server';
import { verifyBooks } from '@/server/cli/verify';
import { earningApi } from '@/shared/api/earnings';
import { payoutApi } from '@/shared/api/payouts';
import { addMonths, laterOf } from '@/shared/calendar';
import { formsIn } from '@/test/support/form-2316';
import { centavosIn, pagesOf, tableOf } from '@/test/support/reports';
import { readFixture, restoreRelease } from './earlier-releases';

const read = (name) => readFileSync(`test/fixtures/upgrades/${name}`);

// Release 1.1.0 wrote both companies, and the forms beside them. The second has posted a year's end, with a joiner from
// another employer, two leavers, agency loans, and two minimum-wage earners, one of whom was raised in November.
const COMPANIES = {
  company: readFixture('1.1.0', 'company.sql.gz'),
  'tax-year': read('tax-year-1.1.0.sql.gz'),
};

/** A 2316 is now in BIR's arrangement, so it is compared by whose it is and by the amount of each item. */
const certificateOf = (text, amounts) => ({
  name: /\p{L}+( \d+)?, Ana/u.exec(text)[0],
  amounts: Object.fromEntries(amounts.map(([item, amount]) => [item.replace(/(44|51)A/, '$1'), amount])),
});

/** The changes that are meant: that one, and a label that names union dues. */
function withCorrection(_key, value) {
  if (typeof value !== 'string') return value;
  if (value.includes('BIR Form 2316')) {
    const items = [...value.split('SUMMARY')[1].matchAll(/\b(\d\d[AB]?) .+? (-?[\d,]+\.\d\d)/g)];
    return certificateOf(
      value,
      items.map(([, item, amount]) => [item, centavosIn(amount)]),
    );
  }
  return value.replace(
    'Employees’ SSS, PhilHealth and Pag-IBIG contributions',
    'Employees’ SSS, PhilHealth, Pag-IBIG and union dues',
  );
}

/** The register and the journal have gained these columns. */
const NEW_COLUMNS = ['Office', 'Hours worked', 'Overtime hours', 'Hours absent', 'Minutes late', 'Undertime minutes'];
const withoutNewColumns = (key, value) => (NEW_COLUMNS.includes(key) ? undefined : value);

async function contentsOf(file) {
  if (file.fileName.startsWith('BIR 2316'))
    return (await formsIn(file)).map(({ entries, amounts }) =>
      certificateOf(
        entries,
        Object.entries(amounts).filter(([item]) => parseInt(item) >= 19),
      ),
    );
  if (file.fileName.endsWith('.pdf')) return pagesOf(file);
  if (/\.(csv|xlsx)$/.test(file.fileName)) return JSON.parse(JSON.stringify(await tableOf(file), withoutNewColumns));
  return Buffer.from(file.bytes).toString('latin1');
}

test.each(Object.keys(COMPANIES))('an upgraded company’s forms are as release 1.1.0 made them: %s', async (name) => {
  const { adminId, now, forms } = JSON.parse(gunzipSync(read(`${name}-1.1.0-forms.json.gz`)), withCorrection);
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  await restoreRelease(database.url, '1.1.0', { dump: COMPANIES[name] });
  const server = await startLocalServer(database.url, { now });
  onTestFinished(server.close);
  const hr = actingAs(server, adminId, 'admin');

  // Of its old runs, only those with pay on hold come to Admin Home.
  const waiting = await hr(payoutApi.waiting, {});
  const monthAgo = addMonths(waiting.map(({ payDate }) => payDate).reduce(laterOf), -1);
  expect(waiting.filter(({ payDate, held }) => payDate <= monthAgo && !held)).toEqual([]);
  await verifyBooks(server.context);

  const { rows: paid } = await hr(earningApi.list, { state: 'paid' });
  expect(paid).toHaveLength(name === 'tax-year' ? 1 : 0);
  for (const { id, amount, payState } of paid)
    expect(await hr(earningApi.payslips, { id })).toEqual([{ ...payState.lastPayslip, amount }]);

  for (const { choice, made } of forms) {
    const madeNow = await downloadFile(hr, choice).then(
      async (file) => ({ fileName: file.fileName, contents: await contentsOf(file) }),
      (error) => ({ refused: error.body.code }),
    );
    expect.soft(madeNow, JSON.stringify(choice)).toEqual(made);
  }
});
