import { titleOfRun } from '@/app/admin/payroll/run-period';
import { DateChoice } from '@/components/form/date-choice';
import { Labelled } from '@/components/form/labelled';
import { Card } from '@/components/ui/card';
import { Chips, type Option } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { useApi } from '@/hooks/use-api';
import { useEmployers } from '@/hooks/use-employers';
import { useScreenParams } from '@/hooks/use-screen-params';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import type { reportApi } from '@/shared/api/reports';
import { workforceApi } from '@/shared/api/workforce';
import { type CalendarDate, laterOf, monthOf, yearOf } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { withEmployer } from '@/shared/employer-wording';
import { countOf, formatDate, formatMonth, formatRange } from '@/shared/format';
import { FILE_FORMATS, type ReportKind, REPORTS } from '@/shared/report-catalogue';
import type { Choosing } from './use-choice';

const YEARS_OFFERED = 7;

interface Props extends Choosing {
  report: ReportKind;
  payout: Received<typeof reportApi.preview>['payout'];
}

export function Choices({ report, choice, runs, today, employeeId, employers, ended, payout }: Props) {
  const { nameOf } = useEmployers();
  const { covers, narrows, divides = false, formats, group } = REPORTS[report];
  const offices = useApi(officeApi.list, { limit: 500 }, { enabled: divides }).data?.rows ?? [];
  const departments = useApi(workforceApi.departments, {}, { enabled: divides }).data ?? [];
  const [, setParams] = useScreenParams();
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(yearOf(today) - back));
  const months = years
    .flatMap((year) => Array.from({ length: 12 }, (_, back) => `${year}-${String(12 - back).padStart(2, '0')}`))
    .filter((month) => month <= monthOf(today));

  const select = (
    field: 'employerId' | 'employmentId' | 'payPeriodId' | 'month' | 'year',
    label: string,
    options: Option[],
  ) => (
    <Labelled label={label}>
      <Select
        label={label}
        options={options}
        value={String(choice?.[field])}
        onChange={(value) => setParams({ [field]: value, batch: undefined, date: undefined })}
      />
    </Labelled>
  );
  const date = (field: 'start' | 'end' | 'date', label: string, usual?: CalendarDate) => (
    <Labelled label={label}>
      <DateChoice
        key={choice?.payPeriodId}
        label={label}
        value={choice?.[field] ?? usual ?? null}
        onChange={(value) => value && setParams({ [field]: value })}
      />
    </Labelled>
  );
  // A company with one office, or one department, has nothing to choose.
  const division = (field: 'officeId' | 'department', label: string, all: string, options: Option[]) =>
    divides &&
    !employeeId &&
    (options.length > 1 || choice?.[field] !== undefined) && (
      <Labelled label={label}>
        <Select
          label={label}
          options={[{ value: undefined, label: all }, ...options]}
          value={choice?.[field]}
          onChange={(value) => setParams({ [field]: value })}
        />
      </Labelled>
    );
  const payDate = runs.find(({ id }) => id === choice?.payPeriodId)?.payDate;

  return (
    <Card>
      <Grid columnWidth={260}>
        {choice && employers.length > 0 && select('employerId', 'Employer', employers)}
        {covers === 'run' &&
          select(
            'payPeriodId',
            'Run',
            runs.map((run) => ({
              value: run.id,
              label: `${titleOfRun(run)} · ${withEmployer(run.payGroupName, run.employerName)}`,
              detail: run.status === 'posted' ? `Payday ${formatDate(run.payDate)}` : 'Draft',
            })),
          )}
        {group === 'banks' && payDate && date('date', 'Credit on', payout?.creditDate ?? laterOf(payDate, today))}
        {covers === 'month' &&
          select(
            'month',
            'Month',
            months.map((value) => ({ value, label: formatMonth(value) })),
          )}
        {covers === 'year' &&
          select(
            'year',
            'Year',
            years.map((value) => ({ value, label: value })),
          )}
        {covers === 'dates' && date('start', 'First day')}
        {covers === 'dates' && date('end', 'Last day')}
        {covers === 'day' && date('date', 'As of')}
        {division(
          'officeId',
          'Home office',
          'All offices',
          offices.map(({ id, name }) => ({ value: id, label: name })),
        )}
        {division(
          'department',
          'Department',
          'All departments',
          departments.map((name) => ({ value: name, label: name })),
        )}
        {(narrows || covers === 'employee') && (
          <Labelled label="Employee">
            <RecordPicker
              label="Employee"
              api={employeeApi}
              ids={employeeId ? [employeeId] : []}
              placeholder={narrows ? 'Everyone' : undefined}
              onChange={([id]) => setParams({ employeeId: id })}
            />
          </Labelled>
        )}
        {ended.length > 1 &&
          select(
            'employmentId',
            'Employment',
            ended.map(({ id, hiredOn, separatedOn, employerId }) => ({
              value: id,
              label: withEmployer(formatRange({ start: hiredOn, end: separatedOn! }), nameOf(employerId)),
            })),
          )}
      </Grid>
      {formats.length > 1 && (
        <Labelled label="Format">
          <Chips
            label="Format"
            options={formats.map((value) => ({ value, label: FILE_FORMATS[value] }))}
            chosen={choice?.format}
            onPress={(format) => setParams({ format })}
          />
        </Labelled>
      )}
      {payout && payout.batches.length > 1 && (
        <Labelled
          label="Batch"
          hint="Pay that is released after a file was made goes into a new batch, so that nobody is paid twice."
        >
          <Chips
            label="Batch"
            options={payout.batches.map(({ batch, people, madeAt }) => ({
              value: batch,
              label: `${batch}: ${countOf(people, 'person', 'people')}, ${madeAt ? 'downloaded' : 'new'}`,
            }))}
            chosen={payout.batch}
            // The last is the usual one, and until it is downloaded another run can take its number.
            onPress={(batch) =>
              setParams({ batch: batch === payout.batches.at(-1)?.batch ? undefined : String(batch) })
            }
          />
        </Labelled>
      )}
    </Card>
  );
}
