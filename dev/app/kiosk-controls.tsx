import { Chips } from '@/components/ui/chips';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { TEST_LOGINS } from '@/dev/demo/logins';
import { http } from '@/lib/api';
import { currentPairing, pairAsKiosk, showKiosk, useKiosk } from '@/lib/kiosk/pairing';
import { showError } from '@/lib/notices';
import type { PairingCode } from '@/shared/api/kiosks';
import { useChoices } from './choices';

/** The real pairing, with a code that the demo's owner makes. */
async function openKiosk() {
  if (currentPairing()?.revoked === false) return showKiosk();
  await pairAsKiosk((await http.post<PairingCode>('/dev-panel/kiosk-code')).data);
}

export function KioskControls({ onChoose }: { onChoose: () => void }) {
  const { showing } = useKiosk();
  const { atKiosk } = useChoices();
  function open() {
    onChoose();
    openKiosk().catch(showError);
  }
  if (!showing)
    return (
      <ListRow
        icon="tablet-landscape"
        color="violet"
        title="A kiosk"
        detail="Pairs this browser to the head office"
        onPress={open}
      />
    );
  return (
    <>
      <Text variant="eyebrow">At the kiosk</Text>
      <Chips
        label="At the kiosk"
        options={TEST_LOGINS.map(({ portrait, firstName, employeeNo }) => ({
          value: portrait,
          label: `${firstName}, ${employeeNo}`,
        }))}
        chosen={atKiosk}
        onPress={(portrait) => useChoices.setState({ atKiosk: portrait, subject: 'self' })}
      />
    </>
  );
}
