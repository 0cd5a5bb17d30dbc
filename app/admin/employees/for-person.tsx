import type { ReactNode } from 'react';
import { NotInRoleScreen } from '@/components/access';
import { FreshRead } from '@/components/form/fresh-read';
import { AccessToPerson, type Gate, useAccess } from '@/hooks/use-access';
import { accessWhere, hasOneReach } from '@/shared/access';
import { workforceApi } from '@/shared/api/workforce';

interface Props {
  /** Undefined for someone new. */
  id: string | undefined;
  /** What it takes to open the screen for this person. */
  gate: Gate;
  children: ReactNode;
}

const Gated = ({ gate, children }: Props) => (useAccess().passes(gate) ? children : <NotInRoleScreen />);

/** Around one person's screen. Inside it, `useAccess` gives only the permissions that reach them. */
export function ForPerson(props: Props) {
  const { id } = props;
  const { access } = useAccess();
  if (!id || hasOneReach(access)) return <Gated {...props} />;
  return (
    <FreshRead
      key={id}
      route={workforceApi.permissionsOver}
      input={{ id }}
      heading={{ back: true, eyebrow: 'Employee', title: 'Employee' }}
    >
      {(held) => (
        <AccessToPerson value={accessWhere(access, (_, permission) => held.includes(permission))}>
          <Gated {...props} />
        </AccessToPerson>
      )}
    </FreshRead>
  );
}
