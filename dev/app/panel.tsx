import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PLACES, SUBJECTS } from '@/dev/panel-api';
import { useColors } from '@/hooks/use-theme';
import { useKiosk } from '@/lib/kiosk/pairing';
import { refreshAll } from '@/lib/query-client';
import { useSession } from '@/lib/session';
import { useChoices } from './choices';
import { EnrolMe } from './enrol-me';
import { KioskControls } from './kiosk-controls';
import { TestLogins } from './test-logins';

/** A strip above the app that opens the test logins and the stand-ins' settings. */
export function DevPanel() {
  const colors = useColors();
  const { place, subject } = useChoices();
  const { mobile, admin } = useSession(({ sessions }) => sessions);
  const isKiosk = useKiosk().showing;
  const [open, setOpen] = useState(false);
  function close() {
    setOpen(false);
    void refreshAll();
  }
  return (
    <>
      <Touchable
        aria-label="Dev panel"
        onPress={() => setOpen(true)}
        style={{ padding: 8, backgroundColor: colors.tiles.violet.fill }}
      >
        <Text variant="label" align="center">
          Dev panel:{' '}
          {mobile || admin || isKiosk ? `${PLACES[place]} · ${SUBJECTS[subject]}` : 'tap here for test logins'}
        </Text>
      </Touchable>
      {open && (
        <Dialog title="Dev panel" onClose={close}>
          <KioskControls onChoose={() => setOpen(false)} />
          <Text variant="eyebrow">Sign in as</Text>
          <TestLogins onChoose={() => setOpen(false)} />
          <Text variant="eyebrow">Place</Text>
          <Chips
            label="Place"
            options={optionsOf(PLACES)}
            chosen={place}
            onPress={(chosen) => useChoices.setState({ place: chosen })}
          />
          <Text variant="eyebrow">Camera</Text>
          <Chips
            label="Camera"
            options={optionsOf(SUBJECTS)}
            chosen={subject}
            onPress={(chosen) => useChoices.setState({ subject: chosen })}
          />
          {subject === 'webcam' && mobile && <EnrolMe employeeId={mobile.employeeId} />}
          <Button
            kind="quiet"
            size="small"
            icon="mail-outline"
            label="Read the caught mail"
            onPress={() => Linking.openURL('/dev-panel/mail')}
          />
        </Dialog>
      )}
    </>
  );
}
