import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { type ReportKind, REPORTS } from '@/shared/report-catalogue';

interface Props {
  bank: ReportKind;
  employerId: string | undefined;
  isMatched?: boolean;
}

export function TemplateRow({ bank, employerId, isMatched }: Props) {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="document-attach"
      color="blue"
      title={`${REPORTS[bank].title} template`}
      detail={
        isMatched ? 'Matched, and ready to be filled in' : 'The bank’s own blank file, and what goes in its columns'
      }
      onPress={() => navigate('BankTemplate', { bank, employerId })}
    />
  );
}

/** Under a file that is made from a template, for those who may change it. */
export function TemplateLink({ bank, employerId }: Props & { employerId: string }) {
  if (!useAccess().holdsForEmployer('payroll', employerId)) return null;
  return (
    <Card>
      <TemplateRow bank={bank} employerId={employerId} />
    </Card>
  );
}
