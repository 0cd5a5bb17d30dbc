import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import type { CalendarDate } from '@/shared/calendar';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';
import { lookOf } from './looks';

export function EmployeeDocuments({ id, separatedOn }: { id: string; separatedOn: CalendarDate | null }) {
  const { navigate } = useNavigation();
  const { holds } = useAccess();
  const documents: ReportKind[] = [
    ...(separatedOn ? (['final_pay'] as const) : []),
    'certificate',
    'bir_2316',
    'time_records',
  ];
  const reports = documents.filter((report) => holds(REPORTS[report].permission));
  if (!reports.length) return null;
  return (
    <Card title="Documents">
      {reports.map((report) => (
        <ListRow
          key={report}
          {...lookOf(report)}
          title={REPORTS[report].title}
          onPress={() =>
            navigate('Report', {
              report,
              employeeId: id,
              ...(report === 'bir_2316' && separatedOn && { year: separatedOn.slice(0, 4) }),
            })
          }
        />
      ))}
    </Card>
  );
}
