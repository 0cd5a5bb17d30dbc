import { useLinkTo } from '@/app/admin/shell/gates';
import { ArrangementRow } from '@/components/punch/arrangement-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { type RemoteWork, remoteWorkApi } from '@/shared/api/remote-work';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { worksAtHome } from '@/shared/remote-work';
import { RemoteWorkButton, useEndRemoteWork } from './arrangement-dialog';

function describeHome({ homeSetAt, homeOfferedAt }: RemoteWork) {
  if (homeOfferedAt) return 'The place that they sent is waiting for approval.';
  return homeSetAt ? `Set on ${formatDate(dateAt(homeSetAt))}.` : 'They can’t clock in at home until it is set.';
}

export function RemoteWorkCard({ id }: { id: string }) {
  const linkTo = useLinkTo();
  const query = useApi(remoteWorkApi.ofEmployee, { id });
  const mayChange = useAccess().mayCall(remoteWorkApi.allow);
  const people = { only: [id], count: 1 };
  const end = useEndRemoteWork(people);
  return (
    <Card
      title="Remote work"
      subtitle={query.data?.arrangements.length === 0 ? 'They clock in only at their offices.' : undefined}
      action={mayChange && <RemoteWorkButton people={people} />}
    >
      <QueryView query={query}>
        {(work) => (
          <>
            {work.arrangements.map((arrangement) => (
              <ArrangementRow
                key={arrangement.id}
                arrangement={arrangement}
                today={work.today}
                trailing={
                  mayChange && (
                    <Button kind="secondary" size="small" label="End" onPress={() => end.run(arrangement.id)} />
                  )
                }
              />
            ))}
            {(worksAtHome(work) || work.homeSetAt !== null) && (
              <ListRow
                icon="location"
                color={work.homeSetAt && !work.homeOfferedAt ? 'green' : 'gold'}
                title="Home zone"
                detail={describeHome(work)}
                onPress={linkTo('HomeZone', { id })}
              />
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}
