import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { SpreadButton } from '@/app/admin/pay-items/spread-button';
import { PagedTable } from '@/components/records/paged-table';
import { Grid, Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { type RowOf, useApi } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { call } from '@/lib/api';
import { payrollApi, PROBLEM_KINDS, type ProblemKind, type WordedProblem } from '@/shared/api/payroll';
import { formatDay } from '@/shared/format';
import { ExemptButton } from './exempt-button';
import { includesAny, whomToAsk } from './menders';
import { PLACES, PROBLEM_GUIDES } from './problem-guides';
import { RecomputeButton } from './recompute-button';
import { ReviewAbsencesButton } from './review-absences-button';
import { titleOfRun } from './run-period';

interface PersonProps {
  periodId: string;
  kind: ProblemKind;
  runsPayroll: boolean;
  row: RowOf<typeof payrollApi.problems>;
}

function Person({ periodId, kind, runsPayroll, row }: PersonProps) {
  const { id, employeeId, employeeName, problems, permissions } = row;
  const { navigate } = useNavigation();
  const { fixedIn, mender } = PROBLEM_GUIDES[kind];
  const place = fixedIn === 'payslip' ? undefined : PLACES[fixedIn];
  const mayOpen = !place || includesAny(permissions, place.opensWith);
  const referral = place && whomToAsk(mender ?? place.mender, permissions);
  const mendsHere = runsPayroll && !referral;
  const open = ({ date = '', subjectId = '' }: WordedProblem) =>
    ({
      day: () => navigate('AttendanceDay', { employeeId, date }),
      punchReview: () => navigate('PunchReview'),
      roster: () => navigate('Roster', { week: date }),
      request: () => navigate('AdminRequest', { id: subjectId }),
      record: () => navigate('EmployeeForm', { id: employeeId }),
      person: () => navigate('Employee', { id: employeeId }),
      pay: () => navigate('Employee', { id: employeeId, tab: 'pay' }),
      deduction: () => navigate('Deduction', { id: subjectId }),
      earning: () => navigate('Allowance', { id: subjectId }),
      cash_request: () => navigate('CashRequest', { id: subjectId }),
      payslip: () => navigate('AdminPayslip', { id }),
    })[fixedIn]();
  const isDesktop = useIsDesktop();
  const recompute = runsPayroll && <RecomputeButton id={periodId} employeeId={employeeId} />;
  const absentFrom = kind === 'always_absent' && problems[0]?.date;
  return (
    <Row wrap={!isDesktop} gap={16} style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 6 }}>
      <Row justify="space-between" style={{ width: isDesktop ? 180 : '100%' }}>
        <Stack gap={2} style={{ flexShrink: 1 }}>
          <Text variant="strong">{employeeName}</Text>
          {referral && <Text variant="caption">{referral}</Text>}
        </Stack>
        {!isDesktop && recompute}
      </Row>
      <Stack style={isDesktop ? { flex: 1 } : { width: '100%' }}>
        <Grid columnWidth={problems[0]?.date ? 190 : 400} gap={16}>
          {problems.map((problem, index) => {
            const [title = '', detail] = problem.date
              ? [formatDay(problem.date), problem.detail]
              : problem.detail.split('\n');
            return (
              <ListRow key={index} title={title} detail={detail} onPress={mayOpen ? () => open(problem) : undefined} />
            );
          })}
        </Grid>
      </Stack>
      {mendsHere && absentFrom && (
        <ReviewAbsencesButton periodId={periodId} employeeId={employeeId} name={employeeName} date={absentFrom} />
      )}
      {mendsHere && kind === 'may_be_exempt' && <ExemptButton periodId={periodId} employeeId={employeeId} />}
      {mendsHere && kind === 'heavy_arrears' && (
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
  const { holdsForGroup } = useAccess();
  const runsPayroll = period !== undefined && holdsForGroup('payroll', period.payGroupId);
  return (
    <Screen
      wide
      back
      eyebrow={period ? `Review of ${titleOfRun(period)}` : 'Review'}
      title={PROBLEM_KINDS[kind]}
      subtitle={`${PROBLEM_GUIDES[kind].effect}${runsPayroll ? ' Once one is fixed, recompute that person.' : ''}`}
    >
      <PagedTable
        route={payrollApi.problems}
        label="people"
        filters={{ id, kind }}
        empty={{ icon: 'checkmark-circle', title: 'All clear', message: 'Nobody in this draft has this problem.' }}
        columns={[
          {
            title: 'Employee, and what was found',
            cell: (row) => <Person key={row.id} periodId={id} {...{ kind, runsPayroll, row }} />,
          },
        ]}
      />
    </Screen>
  );
}
