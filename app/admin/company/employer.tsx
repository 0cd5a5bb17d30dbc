import type { RecordScreenProps } from '@/app/admin/record-screen';
import { useLinkTo } from '@/app/admin/shell/gates';
import { RecordForm } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { employerApi } from '@/shared/api/employers';
import { EmployerCards } from './employer-cards';

export function EmployerScreen({ route }: RecordScreenProps) {
  const linkTo = useLinkTo();
  return (
    <RecordForm api={employerApi} noun="sister company" id={route.params?.id}>
      {({ control }, employer) => (
        <>
          {!employer && (
            <Banner message="It pays and files under its own name and numbers, and shares your offices, shifts and owners. Give it a pay group next." />
          )}
          <EmployerCards control={control} />
          {employer && linkTo('PayGroups') && (
            <Card>
              <ListRow
                icon="albums"
                color="green"
                title="Pay groups"
                detail="A person’s pay group says who employs them"
                onPress={linkTo('PayGroups')}
              />
              <ListRow
                icon="settings"
                color="violet"
                title="File settings"
                detail="Its signatory, bank codes and journal accounts"
                onPress={linkTo('FileSettings', { employerId: employer.id })}
              />
            </Card>
          )}
        </>
      )}
    </RecordForm>
  );
}
