import { Pill } from '@/components/ui/pill';
import type { ListedTerminal } from '@/shared/api/terminals';

export function StatusPill({ terminal: { isRevoked, isSilent, lastHeardAt } }: { terminal: ListedTerminal }) {
  if (isRevoked) return <Pill label="Revoked" />;
  if (isSilent) return <Pill tone="danger" label="Silent" />;
  return lastHeardAt ? <Pill tone="good" label="In touch" /> : <Pill tone="info" label="Not heard yet" />;
}
