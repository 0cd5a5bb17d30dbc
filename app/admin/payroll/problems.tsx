import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { SpreadButton } from '@/app/admin/pay-items/spread-button';
import { PagedTable } from '@/components/records/paged-table';
import { Grid, Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { type RowOf, useApi } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { call } from '@/lib/api';
import { payrollApi, PROBLEM_KINDS, type ProblemKind, type WordedProblem } from '@/shared/api/payroll';
import { formatDay } from '@/shared/format';
import { ExemptButton } from './exempt-button';
import { PROBLEM_GUIDES } from './problem-guides';
import { RecomputeButton } from './recompute-button';
import { ReviewAbsencesButton } from './review-absences-button';
import { titleOfRun } from './run-period';

function Person({
  periodId,
  row: { id, employeeId, employeeName, problems },
}: {
  periodId: string;
  row: RowOf<typeof payrollApi.problems>;
}) {
  const { navigate } = useNavigation();
  const open = ({ kind, date = '', subjectId = '' }: WordedProblem) =>
    ({
      day: () => navigate('AttendanceDay', { employeeId, date }),
      request: () => navigate('AdminRequest', { id: subjectId }),
      record: () => navigate('EmployeeForm', { id: employeeId }),
      person: () => navigate('Employee', { id: employeeId }),
      pay: () => navigate('Employee', { id: employeeId, tab: 'pay' }),
      deduction: () => navigate('Deduction', { id: subjectId }),
      earning: () => navigate('Allowance', { id: subjectId }),
      payslip: () => navigate('AdminPayslip', { id }),
    })[PROBLEM_GUIDES[kind].fixedIn]();
  const isDesktop = useIsDesktop();
  const recompute = <RecomputeButton id={periodId} employeeId={employeeId} />;
  const absentFrom = problems.find(({ kind }) => kind === 'always_absent')?.date;
  return (
    <Row wrap={!isDesktop} gap={16} style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 6 }}>
      <Row justify="space-between" style={{ width: isDesktop ? 180 : '100%' }}>
        <Text variant="strong" style={{ flexShrink: 1 }}>
          {employeeName}
        </Text>
        {!isDesktop && recompute}
      </Row>
      <Stack style={isDesktop ? { flex: 1 } : { width: '100%' }}>
        <Grid columnWidth={problems[0]?.date ? 190 : 400} gap={16}>
          {problems.map((problem, index) => {
            const [title = '', detail] = problem.date
              ? [formatDay(problem.date), problem.detail]
              : problem.detail.split('\n');
            return <ListRow key={index} title={title} detail={detail} onPress={() => open(problem)} />;
          })}
        </Grid>
      </Stack>
      {absentFrom && (
        <ReviewAbsencesButton periodId={periodId} employeeId={employeeId} name={employeeName} date={absentFrom} />
      )}
      {problems[0]?.kind === 'may_be_exempt' && <ExemptButton periodId={periodId} employeeId={employeeId} />}
      {problems[0]?.kind === 'heavy_arrears' && (
        <SpreadButton
          deductionIds={problems.flatMap(({ subjectId }) => subjectId ?? [])}
          afterwards={() => call(payrollApi.computeOne, { id: periodId, employeeId })}
        />
      )}
      {isDesktop && recompute}
    </Row>
  );
}

export function PayrollProblemsScreen({ route }: StaticScreenProps<{ id: string; kind: ProblemKind }>) {
  const { id } = route.params;
  const period = useApi(payrollApi.period, { id }).data;
  const kind = Object.hasOwn(PROBLEM_KINDS, route.params.kind) ? route.params.kind : 'missing_punch';
  return (
    <Screen
      wide
      back
      eyebrow={period ? `Review of ${titleOfRun(period)}` : 'Review'}
      title={PROBLEM_KINDS[kind]}
      subtitle={`${PROBLEM_GUIDES[kind].effect} Open one to fix it, then recompute that person.`}
    >
      <PagedTable
        route={payrollApi.problems}
        label="people"
        filters={{ id, kind }}
        empty={{ icon: 'checkmark-circle', title: 'All clear', message: 'Nobody in this draft has this problem.' }}
        columns={[
          { title: 'Employee, and what was found', cell: (row) => <Person key={row.id} periodId={id} row={row} /> },
        ]}
      />
    </Screen>
  );
}
