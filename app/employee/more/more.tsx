import Constants from 'expo-constants';
import { type Destination, useDestinations } from '@/app/employee/shell/use-destinations';
import { LanguageSwitch } from '@/components/language-switch';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Badge } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWaitingPunches } from '@/hooks/use-outbox';
import { signOut } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { chooseOwnLanguage } from '@/lib/language/choice';
import { plural, t } from '@/shared/translate';
import { KioskLinks } from './kiosk-links';

function Links({ title, to }: { title?: string; to: (Destination | false)[] }) {
  return (
    <Card title={title}>
      {to
        .filter((each) => each !== false)
        .map(({ label, badge, ...row }) => (
          <ListRow key={label} {...row} title={label} trailing={<Badge count={badge} />} />
        ))}
    </Card>
  );
}

function SignOut() {
  const waiting = useWaitingPunches().length;
  async function signOutIfSure() {
    const question = {
      title: plural(waiting, 'Sign out with {{count}} punch waiting?', 'Sign out with {{count}} punches waiting?'),
      message: t(
        'Nothing is sent until you sign in again on this device, and a punch counts only if it arrives within 24 hours.',
      ),
      action: t('Sign out anyway'),
      destructive: true,
    };
    if (!waiting || (await confirm(question))) signOut();
  }
  return <Button kind="secondary" icon="log-out-outline" label={t('Sign out')} onPress={signOutIfSure} />;
}

export function MoreScreen() {
  const to = useDestinations();
  return (
    <Screen eyebrow={t('Your account')} title={t('More')}>
      <Links to={[to.profile, to.adminArea]} />
      <Card title={t('Language')}>
        <LanguageSwitch onChoose={chooseOwnLanguage} />
      </Card>
      <Links
        title={t('Work')}
        to={[to.schedule, to.announcements, to.fileRequest, to.leave, to.outbox, to.approvals, to.team]}
      />
      <KioskLinks />
      <Links title={t('Privacy')} to={[to.referencePhoto, to.privacyNotice, to.myData]} />
      <SignOut />
      <Text variant="caption" align="center">
        Tapat {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
