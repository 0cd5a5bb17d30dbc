import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import type { RowOf } from '@/hooks/use-api';
import { payrollApi, type Problem, PROBLEM_KINDS, type ProblemKind } from '@/shared/api/payroll';
import { formatDay } from '@/shared/format';
import { PROBLEM_GUIDES } from './problem-guides';
import { RecomputeButton } from './recompute-button';

function ProblemLinks({ row: { id, employeeId, problems } }: { row: RowOf<typeof payrollApi.problems> }) {
  const { navigate } = useNavigation();
  const open = ({ kind, date = '', subjectId = '' }: Problem) =>
    ({
      day: () => navigate('AttendanceDay', { employeeId, date }),
      request: () => navigate('AdminRequest', { id: subjectId }),
      record: () => navigate('EmployeeForm', { id: employeeId }),
      pay: () => navigate('EmployeePay', { employeeId }),
      deduction: () => navigate('Deduction', { id: subjectId }),
      earning: () => navigate('Allowance', { id: subjectId }),
      payslip: () => navigate('AdminPayslip', { id }),
    })[PROBLEM_GUIDES[kind].fixedIn]();
  return (
    <Row wrap gap={2}>
      {problems.map((problem, index) => (
        <Button
          key={index}
          kind="quiet"
          size="small"
          icon="open-outline"
          label={problem.date ? `${formatDay(problem.date)}: ${problem.detail}` : problem.detail}
          onPress={() => open(problem)}
        />
      ))}
    </Row>
  );
}

export function PayrollProblemsScreen({ route }: StaticScreenProps<{ id: string; kind: ProblemKind }>) {
  const { id } = route.params;
  const kind = Object.hasOwn(PROBLEM_KINDS, route.params.kind) ? route.params.kind : 'missing_punch';
  return (
    <Screen
      wide
      back
      eyebrow="Review"
      title={PROBLEM_KINDS[kind]}
      subtitle={`${PROBLEM_GUIDES[kind].effect} Open one to fix it, then recompute that person.`}
    >
      <PagedTable
        route={payrollApi.problems}
        label="people"
        filters={{ id, kind }}
        empty={{ icon: 'checkmark-circle', title: 'All clear', message: 'Nobody in this draft has this problem.' }}
        columns={[
          { title: 'Employee', sort: 'employeeName', cell: (row) => row.employeeName },
          { title: 'Found', width: 4, cell: (row) => <ProblemLinks row={row} /> },
          {
            title: 'Draft',
            numeric: true,
            cell: ({ employeeId }) => <RecomputeButton key={employeeId} id={id} employeeId={employeeId} />,
          },
        ]}
      />
    </Screen>
  );
}
