import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { downloadFile, findPeriodId } from '@/dev/company/steps';
import { sampledFormatsOf } from '@/dev/demo/files';
import type { Demo } from '@/dev/demo/organisation';
import { payslipApi } from '@/shared/api/payslips';
import type { ReportChoice } from '@/shared/api/reports';
import { monthOf, wholeMonth, yearOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { REPORTS } from '@/shared/report-catalogue';

/** Saves every report in each of its formats, and one person's copy of those that can be limited to one. */
export async function saveFiles({ hr, payGroup, people, firstDay }: Demo, folder: string) {
  mkdirSync(folder, { recursive: true });
  const covered = {
    run: { payPeriodId: await findPeriodId(hr, payGroup.id, firstDay) },
    month: { month: monthOf(firstDay) },
    year: { year: yearOf(firstDay) },
    dates: wholeMonth(monthOf(firstDay)),
    day: {},
    employee: { employeeId: (await hr(payslipApi.list, { held: true })).rows[0]?.employeeId },
  };
  async function save(name: string, choice: ReportChoice) {
    const { fileName, bytes } = await downloadFile(hr, { ...covered[REPORTS[choice.report].covers], ...choice });
    writeFileSync(path.join(folder, name + path.extname(fileName)), bytes);
  }
  for (const report of codesOf(REPORTS)) {
    for (const format of sampledFormatsOf(report))
      await save(/^(xlsx|csv|pdf|dat|bank)$/.test(format) ? report : `${report}_${format}`, { report, format });
    if (REPORTS[report].narrows) await save(`${report}_of_one`, { report, employeeId: people[2]!.id });
  }
}
