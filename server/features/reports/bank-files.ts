import { nameOf } from '@/server/features/employees/lookup';
import {
  type BankLayout,
  bankWriter,
  type Credit,
  type OnFault,
  recordOf,
  type Transfer,
} from '@/server/rules/reports/bank-file';
import { BANK_LAYOUTS, INSTAPAY_LIMIT, ownCsvLayout, XENDIT_LAYOUT } from '@/server/rules/reports/bank-layouts';
import { uploadSheet } from '@/server/services/spreadsheets/write-upload';
import { mapInTurns } from '@/server/services/turns';
import type { BankSettings } from '@/shared/api/file-settings';
import type { Obstacle } from '@/shared/api/reports';
import { type Bank, BANKS, isWallet, mobileDigitsOf, wordUsualAccount } from '@/shared/banks';
import type { CalendarDate } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { nameOfFile, textFile } from './files';
import type { Payable } from './payables';
import { obstacleOf, type PreparedReport, type ReportRequest, warningAbout } from './report';
import { filledTemplate } from './templates/filled-template';

export interface Payment {
  subject: string;
  date: CalendarDate;
  batch: number;
  /** One for each person. */
  lines: Pick<Payable, 'employee' | 'amount'>[];
}
export type PayoutFile = Pick<PreparedReport, 'obstacles' | 'warnings' | 'write'>;

/** However a wallet's number was entered, files get it as 09…. */
function accountAt(bank: Bank, entered: string) {
  const mobile = isWallet(bank) && mobileDigitsOf(entered);
  return mobile ? `0${mobile}` : entered;
}

function transferOf({ fileSettings, employer }: ReportRequest, bank: Bank, { date, batch, lines }: Payment): Transfer {
  const settings = (fileSettings.banks as Partial<Record<Bank, BankSettings>>)[bank];
  const credits = lines.map(({ employee, amount }, index): Credit => {
    const { employeeNo, lastName, firstName, middleName, email, phone } = employee;
    const person = { employeeNo, lastName, firstName, middleName, email, phone, name: nameOf(employee) };
    return { ...person, sequence: index + 1, account: accountAt(bank, employee.bankAccount ?? ''), amount };
  });
  return { ...settings, accountName: settings?.accountName ?? employer.name, bank, date, batch, credits };
}

function layoutOf({ format, fileSettings }: ReportRequest, bank: Bank): BankLayout {
  if (format === 'bank_csv') return ownCsvLayout(fileSettings);
  return format === 'xendit' ? XENDIT_LAYOUT : BANK_LAYOUTS[bank]![format]!;
}

async function laidOut(layout: BankLayout, name: string, transfer: Transfer, onFault: OnFault): Promise<PayoutFile> {
  const { sheet, lineEnd, mostCredits = Infinity } = layout;
  if (transfer.credits.length > mostCredits)
    onFault(`This format takes at most ${countOf(mostCredits, 'person', 'people')}. Choose another.`);
  const { fileName = `${name}.txt`, header, detail, trailer } = bankWriter(layout, transfer, onFault);
  const rows = [...header, ...(await mapInTurns(transfer.credits, detail)), ...trailer];
  return {
    write: async () =>
      sheet
        ? uploadSheet(name, sheet, rows)
        : textFile(fileName, await mapInTurns(rows, (row) => recordOf(layout, row)), lineEnd),
  };
}

export async function bankFile(request: ReportRequest, bank: Bank, payment: Payment): Promise<PayoutFile> {
  const { db, employer, format } = request;
  const transfer = transferOf(request, bank, payment);
  const ofPeople: Obstacle[] = [];
  const ofSettings = new Set<string>();
  const onFault: OnFault = (message, credit) =>
    credit ? ofPeople.push(obstacleOf(payment.lines[credit.sequence - 1]!.employee, message)) : ofSettings.add(message);

  if (isWallet(bank))
    for (const credit of transfer.credits.filter(({ account }) => account && !mobileDigitsOf(account)))
      onFault(`A ${BANKS[bank]} account is ${wordUsualAccount(bank)}.`, credit);
  const name = nameOfFile(request, payment.subject);
  const file = await (format === 'template'
    ? filledTemplate(db, { employerId: employer.id, name }, transfer, onFault)
    : laidOut(layoutOf(request, bank), name, transfer, onFault));
  return {
    obstacles: [
      ...(file.obstacles ?? []),
      ...[...ofSettings].map((message): Obstacle => ({
        fixIn: 'file_settings',
        name: `${BANKS[bank]} settings`,
        message,
      })),
      ...ofPeople,
    ],
    warnings: [
      ...(file.warnings ?? []),
      format === 'xendit' &&
        warningAbout(
          payment.lines.filter(({ amount }) => amount > INSTAPAY_LIMIT),
          `InstaPay takes at most ${formatPeso(INSTAPAY_LIMIT)}, so check in Xendit how and when it will pay`,
        ),
    ],
    write: file.write,
  };
}
