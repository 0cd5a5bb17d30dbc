import type { Employee } from '@/server/db/schema/employees';
import {
  employerRecord,
  loanSheet,
  memberRecord,
  type PagibigLine,
  savingsSheet,
} from '@/server/rules/reports/pagibig-files';
import { plainCapitals } from '@/server/rules/reports/plain-text';
import { uploadSheet } from '@/server/services/spreadsheets/write-upload';
import { mapInTurns } from '@/server/services/turns';
import type { Obstacle } from '@/shared/api/reports';
import { formatMonth } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { nameOfFile, textFile } from './files';
import {
  chosen,
  companyObstacle,
  distinctPeople,
  obstacleOf,
  type PreparedReport,
  type ReportRequest,
  warningAbout,
} from './report';

type Line = PagibigLine<Employee>;

export const isPagibigUpload = ({ format }: ReportRequest) => format === 'pagibig_sheet' || format === 'pagibig_text';

const sumOfShares = (lines: Line[]) => sumOf(lines, (line) => line.employeeShare + line.employerShare);
const isRefund = (line: Line) => line.employeeShare < 0 || line.employerShare < 0;

function* lackingDetails({ employer }: ReportRequest, lines: Line[]): Generator<Obstacle> {
  if (!employer.hdmf) yield companyObstacle('The Pag-IBIG number is missing.');
  if (!employer.name) yield companyObstacle('The registered name is missing.');
  if (!employer.address) yield companyObstacle('The address is missing.');
  for (const employee of new Set(lines.map((line) => line.employee))) {
    if (!employee.hdmf) yield obstacleOf(employee, 'The Pag-IBIG number is missing.');
    if (!plainCapitals(employee.lastName) || !plainCapitals(employee.firstName))
      yield obstacleOf(employee, 'The name in Latin letters is missing.');
  }
}

async function asText(request: ReportRequest, lines: Line[], isLoans: boolean) {
  const month = chosen(request, 'month');
  const branch = request.fileSettings.pagibigBranch ?? '';
  const obstacles: Obstacle[] = branch
    ? []
    : [{ fixIn: 'file_settings', name: 'File settings', message: 'The Pag-IBIG branch code is missing.' }];
  const kind = isLoans ? 'ST' : 'MC';
  const records = [
    employerRecord(request.employer, { branch, month, kind }, (message) => obstacles.push(companyObstacle(message))),
    ...(await mapInTurns(lines, (line) =>
      memberRecord(line, (message) => obstacles.push(obstacleOf(line.employee, message))),
    )),
  ];
  return { obstacles, write: () => textFile(`${kind}${month.replace('-', '')}.${isLoans ? 'txt' : 'MCL'}`, records) };
}

/** The Fund's own sheet or text. Unlike a list, it stops for a missing number, and totals only what it has a place for. */
export async function pagibigUpload(
  request: ReportRequest,
  all: Line[],
  warnings: (string | false)[],
): Promise<PreparedReport> {
  const month = chosen(request, 'month');
  const subject = formatMonth(month);
  const isLoans = request.choice.report === 'pagibig_loan';
  const isText = request.format === 'pagibig_text';
  const isSheetsOnly = (line: Line) => isText && (line.programme === 'mp2' || line.month !== month);
  const owed = all.filter((line) => !isRefund(line));
  const lines = owed.filter((line) => !isSheetsOnly(line));
  const sheetsOnly = owed.filter(isSheetsOnly);

  async function writeSheet() {
    const { head, row } = isLoans ? loanSheet : savingsSheet;
    const rows = [...head(request.employer), ...(await mapInTurns(lines, row))];
    return uploadSheet(nameOfFile(request, `${subject}, to upload`), { type: 'xlsx' }, rows);
  }
  const file = isText ? await asText(request, lines, isLoans) : { obstacles: [], write: writeSheet };
  return {
    subject,
    people: distinctPeople(lines).length,
    totals: [{ label: 'Total in this file', amount: sumOfShares(lines) }],
    obstacles: [...lackingDetails(request, lines), ...file.obstacles],
    warnings: [
      ...warnings,
      warningAbout(
        sheetsOnly,
        `This text has no place for MP2 savings or an earlier month. Use Pag-IBIG’s sheet instead, or remit ${formatPeso(sumOfShares(sheetsOnly))} separately for`,
      ),
      warningAbout(all.filter(isRefund), 'Left out, as a refund to claim from the Fund'),
      (isText || isLoans) &&
        warningAbout(
          lines.filter(({ employee }) => !employee.birthDate),
          'Listed with no birth date',
        ),
      warningAbout(
        lines.filter(({ programme, employee }) => programme === 'mp2' && !employee.mp2Account?.startsWith('5')),
        'An MP2 account’s number starts with 5, so check that of',
      ),
    ],
    write: file.write,
  };
}
