import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/rows';
import { useApiIfAllowed } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { kioskPinApi } from '@/shared/api/kiosks';

const STATES = {
  none: 'They need one to clock in at a kiosk.',
  set: 'They have one. Nobody can read it.',
  paused: 'It is paused, since too many wrong ones were tried.',
};

const REPLACING = { title: 'Issue a new PIN?', message: 'Their present PIN stops working.', action: 'Issue a PIN' };

/** Only for someone who is exempt from the face check, in a company that has a kiosk. */
export function KioskPinRow({ employeeId: id }: { employeeId: string }) {
  const pinState = useApiIfAllowed(kioskPinApi.get, { id }).data?.pinState ?? 'unneeded';
  const issue = useAction(() => call(kioskPinApi.issue, { id }), {
    confirm: pinState === 'none' ? undefined : REPLACING,
  });
  if (pinState === 'unneeded') return null;
  return (
    <>
      <ListRow
        icon="keypad"
        color={pinState === 'set' ? 'green' : 'gold'}
        title="Kiosk PIN"
        detail={STATES[pinState]}
        trailing={<Button kind="secondary" size="small" label="Issue a PIN" busy={issue.busy} onPress={issue.run} />}
      />
      {issue.result && (
        <Banner
          tone="good"
          title={issue.result.pin}
          message={`They give the number ${issue.result.employeeNo}, and then this PIN. It is shown only now.`}
        />
      )}
    </>
  );
}
