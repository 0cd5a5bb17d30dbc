import assert from 'node:assert/strict';
import { read, utils } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { groupBy } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { centavosIn, recordsOf } from './reports';

// Stand-ins for the programs that read these files, written from the layouts' descriptions. Each throws where that
// program would refuse. A bank's gives what it would pay, as pairs of account and centavos.

const textIn = ({ bytes }) => Buffer.from(bytes).toString();
const rowsIn = ({ bytes }, sheet) => readSheet(Buffer.from(bytes), ...(sheet ? [sheet] : []));
const sumPaid = (credits) => sumOf(credits, ([, amount]) => amount);

function fieldsOf(record, layout) {
  assert.match(record, layout);
  return layout.exec(record).slice(1);
}

function credit(account, accountRule, amount) {
  assert.match(account, accountRule);
  assert(typeof amount === 'number' && amount > 0, 'An amount must be a number above zero');
  return [account, centavosIn(amount)];
}

const RCBC_RECORD = /^01001(\d{3})000(\d{14})80111(\d{16})[01]\d[0-3]\d{3}0 {25}00001/.source;

export const PORTALS = {
  'bpi bizlink'({ bytes }) {
    assert.equal(Buffer.from(bytes).toString('hex', 0, 4), 'd0cf11e0', 'Only a binary .xls is taken');
    const book = read(bytes);
    const [head, headings, ...rows] = utils.sheet_to_json(book.Sheets[book.SheetNames[0]], { header: 1, defval: '' });
    assert.equal(headings.slice(0, 5).join(), 'DETAIL CONSTANT,EMPLOYEE NAME,EMPLOYEE ACCOUNT,AMOUNT,REMARKS');
    assert(rows.every(([constant, name]) => constant === 'D' && name));
    const credits = rows.map(([, , account, amount]) => credit(account, /^\d{10}$/, amount));
    const [total, count] = fieldsOf(
      head.join('|'),
      /^H\|Payroll Date\|[A-Z][a-z]+ \d\d?, 20\d\d\|Payroll Time\|\|Total Amount\|(.+)\|Total Count\|(\d+)\|FUNDING ACCOUNT\|\d{10}$/,
    );
    assert.deepEqual([centavosIn(total), Number(count)], [sumPaid(credits), credits.length]);
    return credits;
  },

  'landbank bank'(file) {
    assert.match(file.fileName, /^\w{1,8}\.csv$/);
    const records = textIn(file).split('\n').slice(0, -1);
    return records
      .map((record) => fieldsOf(record, /^"(\d{10})","[A-Z ]+, [A-Z ]+",([1-9]\d*)$/))
      .map(([account, centavos]) => [account, Number(centavos)]);
  },

  'rcbc bank'(file) {
    const records = recordsOf(file);
    const sums = fieldsOf(records.pop(), /^H(\d{20})(\d{20})(\d{20})$/).map(Number);
    const credits = records.map((record) => {
      const [branch, account, centavos] = fieldsOf(record, new RegExp(`${RCBC_RECORD} {10}\\d{3} {4}$`));
      assert.equal(Number(branch), Number(account.slice(5, 8)) || 1);
      return [account, Number(centavos)];
    });
    assert.deepEqual(sums, [
      sumOf(credits, ([account]) => Number(account)),
      sumOf(credits, ([, centavos]) => Math.trunc(centavos / 100)),
      sumOf(credits, ([account, centavos]) => Math.trunc(centavos / 100) * (Number(account) % 1_000_000)),
    ]);
    return credits;
  },

  'rcbc bank_short': (file) =>
    recordsOf(file)
      .map((record) => fieldsOf(record, new RegExp(`${RCBC_RECORD}$`)))
      .map(([, account, centavos]) => [account, Number(centavos)]),

  async 'eastwest bank'(file) {
    const [headings, ...rows] = await rowsIn(file);
    const [trailer, count, total] = rows.pop();
    assert.equal(headings.join(), 'HDR,Account Number,Amount,Remarks');
    assert(rows.every(([constant, , , name]) => constant === 'DTL' && name));
    const credits = rows.map(([, account, amount]) => credit(account, /^\d+$/, amount));
    assert.deepEqual([trailer, count, centavosIn(total)], ['TLR', credits.length, sumPaid(credits)]);
    return credits;
  },

  async 'chinabank bank'(file) {
    const [headings, ...rows] = await rowsIn(file);
    assert.equal(headings.join(), 'Last Name,First Name,Account Number,Account Type,Amount');
    assert(rows.flat().every(Boolean));
    return rows.map(([, , account, , amount]) => credit(account, /^\d+$/, amount));
  },

  'maya bank'(file) {
    const [headings, ...records] = recordsOf(file);
    assert.equal(headings, 'Mobile Number,Amount');
    return records
      .map((record) => fieldsOf(record, /^(639\d{9}),(\d+\.\d\d)$/))
      .map(([account, amount]) => [account, centavosIn(amount)]);
  },

  async xendit(file) {
    const accountRules = { PH_GCASH: /^09\d{9}$/, PH_PAYMAYA: /^09\d{9}$/, PH_BDO: /^\d+$/, PH_UBP: /^\d+$/ };
    const [headings, ...rows] = await rowsIn(file, 'Template');
    assert.equal(
      headings.slice(0, 6).join(),
      'Reference ID,Amount,Channel Code,Bank Account Name,Bank Account Number,Description',
    );
    assert(rows.length <= 10_000 && rows.every((row) => row.slice(0, 6).every(Boolean)));
    assert.equal(new Set(rows.map(([reference]) => reference)).size, rows.length, 'A reference is used twice');
    return rows.map(([, amount, channel, , account]) => credit(account, accountRules[channel], amount));
  },
};

/** Each line as programme, month and the two shares. */
export async function readPagibigSheet(file) {
  const [[, employer], [, name], [, address], , headings, ...rows] = await rowsIn(file);
  assert(/^2\d{11}$/.test(employer) && name && address);
  assert.equal(
    headings.join(),
    'Pag-IBIG MID NO.,MP2 ACCOUNT NO.,MEMBERSHIP PROGRAM,LAST NAME,FIRST NAME,NAME EXTENSION,MIDDLE NAME,PERCOV,EE SHARE,ER SHARE,REMARKS',
  );
  return rows.map(([member, mp2, programme, , , , , month, employeeShare, employerShare, remark]) => {
    assert.match(member, /^1\d{11}$/);
    assert.match(
      `${programme}|${mp2}|${employerShare}`,
      /^(F1-Pag-IBIG 1\|null\|\d|M2-Modified Pag-IBIG 2\|5\d{11}\|null)/,
    );
    return [programme.slice(0, 2), month, centavosIn(employeeShare), centavosIn(employerShare), remark];
  });
}

export function readPagibigText(file) {
  const [head, ...records] = recordsOf(file);
  const [month, kind] = fieldsOf(head, /^EH\d\d(20\d{4})2\d{11} {3}P(MC|ST)[ -Z]{200}[\d ]{7}\d{0,15}$/);
  const shares = records.map((record) =>
    fieldsOf(record, /^DT1\d{11}[ -Z]{105}(\d[\d. ]{12})(\d[\d. ]{12})[\d ]{15}(?:19|20)\d{6}$/).map(centavosIn),
  );
  return { month, kind, shares };
}

/** `books` has the company's account codes, tax rates and tracking categories. */
export function importIntoXero(file, books) {
  const lines = parse(textIn(file), { columns: true });
  assert(lines.length < 300, 'Too many lines');
  for (const line of lines) {
    assert.match(line['*Date'], /^\d\d? [A-Z][a-z]{2} 20\d\d$/);
    assert.match(line['*Amount'], /^-?\d+\.\d\d$/);
    assert(books.codes.includes(line['*AccountCode']), 'Unknown account');
    assert(books.taxRates.includes(line['*TaxRate']), 'Unknown tax rate');
    for (const pair of [1, 2].filter((each) => line[`TrackingName${each}`] || line[`TrackingOption${each}`]))
      assert(books.tracking[line[`TrackingName${pair}`]]?.includes(line[`TrackingOption${pair}`]), 'Unknown tracking');
  }
  for (const journal of groupBy(lines, (line) => line['*Narration'] + line['*Date']).values())
    assert.equal(
      sumOf(journal, (line) => centavosIn(line['*Amount'])),
      0,
      'Out of balance',
    );
  return lines;
}

export function importIntoQuickBooks(file, books) {
  const lines = parse(textIn(file), { columns: true });
  for (const line of lines) {
    assert.match(`${line['*JournalNo']} ${line['*JournalDate']}`, /^\S{1,21} [01]\d\/[0-3]\d\/20\d\d$/);
    assert.match(`${line['*Debits']}|${line['*Credits']}`, /^(\d+\.\d\d\||\|\d+\.\d\d)$/);
    assert(books.names.includes(line['*AccountName']), 'Unknown account');
    assert(!line.Location || books.locations.includes(line.Location), 'Unknown location');
  }
  for (const entry of groupBy(lines, (line) => line['*JournalNo']).values())
    assert.equal(
      sumOf(entry, (line) => centavosIn(line['*Debits']) - centavosIn(line['*Credits'])),
      0,
      'Out of balance',
    );
  return lines;
}
