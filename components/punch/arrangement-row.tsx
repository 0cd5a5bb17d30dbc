import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/rows';
import type { RemoteWork } from '@/shared/api/remote-work';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { describeArrangement } from '@/shared/remote-work-wording';
import { t } from '@/shared/translate';

interface Props {
  arrangement: RemoteWork['arrangements'][number];
  today: RemoteWork['today'];
  trailing?: ReactNode;
}

export function ArrangementRow({ arrangement, today, trailing }: Props) {
  return (
    <ListRow
      icon={arrangement.place === 'home' ? 'home' : 'earth'}
      color="violet"
      title={t(REMOTE_PLACES[arrangement.place])}
      detail={describeArrangement(arrangement, today)}
      trailing={trailing}
    />
  );
}
