import { bankTemplateApi } from '@/shared/api/bank-templates';
import { deductionApi } from '@/shared/api/deductions';
import { employeeApi } from '@/shared/api/employees';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { type Bank, isBank, isWallet } from '@/shared/banks';
import { addDays } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import type { Call } from '@/shared/contract/client';
import { pesos } from '@/shared/money';
import { type FileFormat, type ReportKind, REPORTS } from '@/shared/report-catalogue';
import type { Demo } from './organisation';

export const MADE_UP_BANKS = {
  bpi: { companyCode: '12345', fundingAccount: '0011223344', branchCode: '001' },
  bdo: { companyCode: 'M7X', fundingAccount: '0055667788' },
  metrobank: { companyCode: '00042', branchCode: '066' },
  security_bank: { fundingAccount: '0000012345678', branchCode: '0514' },
  rcbc: { branchCode: '215' },
  chinabank: { accountType: 'SA' },
};
export const MADE_UP_CODES = { banks: MADE_UP_BANKS, pagibigBranch: '88' };

/** BPI aside, every bank that has a layout of its own, and two that have none. */
export const ACCOUNT_LENGTHS = {
  bdo: 12,
  metrobank: 10,
  security_bank: 13,
  unionbank: 12,
  landbank: 10,
  rcbc: 12,
  eastwest: 12,
  chinabank: 12,
  maya: 11,
  gcash: 11,
  other_bank: 11,
};

const SAMPLED_AT: Partial<Record<FileFormat, Bank>> = {
  bank_csv: 'other_bank',
  template: 'other_bank',
  xendit: 'gcash',
};

/** A report's formats, with those that all banks share left to one bank. */
export const sampledFormatsOf = (report: ReportKind) =>
  REPORTS[report].formats.filter((format) => !isBank(report) || (SAMPLED_AT[format] ?? report) === report);

export const MADE_UP_TEMPLATE = [
  'RURAL BANK PAYROLL UPLOAD',
  'Posting Date,,Total Amount,',
  'Account No.,Account Name,Amount,Currency',
  '00112233445,JUAN DELA CRUZ,1000.00,PHP',
].join('\r\n');

export async function addTemplate(hr: Call, whose: { payMethod: Bank; employerId?: string }) {
  await hr(bankTemplateApi.upload, { ...whose, fileName: 'Payroll upload.csv' }, new Blob([MADE_UP_TEMPLATE]));
  const { id, version, sheets } = (await hr(bankTemplateApi.latest, whose)).template!;
  const matched = { ...sheets[0]!.likelyMatches, id, version };
  await hr(bankTemplateApi.match, matched);
  return { ...matched, version: version + 1 };
}

/** Gives every file something to hold: someone at each bank, a Pag-IBIG loan and a leaver. */
export async function prepareForFiles({ hr, people, firstDay }: Demo) {
  await hr(fileSettingsApi.update, {
    ...MADE_UP_CODES,
    signatoryName: people[0]!.name,
    signatoryPosition: people[0]!.position,
  });
  await addTemplate(hr, { payMethod: 'other_bank' });
  const banks = codesOf(ACCOUNT_LENGTHS);
  for (const [index, { id }] of people.slice(-banks.length).entries()) {
    const payMethod = banks[index % banks.length]!;
    await hr(employeeApi.update, {
      ...(await hr(employeeApi.get, { id })),
      payMethod,
      bankAccount: String(481_516_234 + 7919 * index).padStart(
        ACCOUNT_LENGTHS[payMethod],
        isWallet(payMethod) ? '09' : '0',
      ),
    });
  }
  const { id: employeeId, officeIds, shiftId, payGroupId, restDays, department } = people[4]!;
  await hr(deductionApi.create, {
    employeeId,
    kind: 'pagibig_loan',
    name: 'Pag-IBIG multi-purpose loan',
    principal: pesos(30_000),
    monthlyAmount: pesos(1250),
    startDate: firstDay,
  });
  await hr(employeeApi.create, {
    employeeNo: '00099',
    firstName: 'Carlo',
    middleName: 'Muñoz',
    lastName: 'Evangelista',
    position: 'Finance Manager',
    hiredOn: firstDay,
    separatedOn: addDays(firstDay, 40),
    leavingReason: 'resigned',
    ...{ officeIds, shiftId, payGroupId, restDays, department },
    rateKind: 'monthly',
    rate: pesos(68_000),
    punchExempt: true,
    sss: '3400099001',
    tin: '000099001',
    philhealth: '000000990012',
    hdmf: '100000990012',
  });
}
