import { useLinkTo, useMayOpen } from '@/app/admin/shell/gates';
import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/rows';
import { useApiIfAllowed } from '@/hooks/use-access';
import { terminalApi } from '@/shared/api/terminals';
import { lastHeard, punches } from './wording';

/** Says which terminals' punches a run may lack, and otherwise shows nothing. */
export function TerminalsOfRun({ id }: { id: string }) {
  const terminals = useApiIfAllowed(terminalApi.ofRun, { id }).data;
  const linkTo = useLinkTo();
  const keepsTime = useMayOpen()('Terminal');
  if (!terminals?.length) return null;
  return (
    <Banner
      tone="warning"
      title="Punches from a terminal may be missing"
      message={`${keepsTime ? 'See' : 'Ask a timekeeper to see'} to this before you post. A punch that counts later is paid on the next payslip.`}
    >
      {terminals.map(({ id: terminalId, name, officeName, isSilent, lastHeardAt, waiting }) => (
        <ListRow
          key={terminalId}
          title={`${name}, ${officeName}`}
          detail={[isSilent && lastHeard(lastHeardAt), waiting && `${punches(waiting)} waiting`]
            .filter(Boolean)
            .join(' · ')}
          onPress={linkTo('Terminal', { id: terminalId })}
        />
      ))}
    </Banner>
  );
}
