import { useState } from 'react';
import { z } from 'zod';
import { AuthPage, StepCard } from '@/app/auth/auth-page';
import { CodeField } from '@/components/form/code-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { signOut } from '@/lib/api';
import { hideKiosk, useKiosk } from '@/lib/kiosk/pairing';
import { confirm } from '@/lib/confirm';
import { useSession } from '@/lib/session';
import { t } from '@/shared/translate';
import { PinPad } from './keypad';

// A foreman hands their own phone round, so the way back to their payslips is locked, offline too.

const EXIT_DIGITS = 4;
const MOST_WRONG_TRIES = 5;

const exitPinFields = z.object({
  pin: z.string().regex(new RegExp(`^\\d{${EXIT_DIGITS}}$`), {
    error: () => t('Enter {{digits}} digits.', { digits: EXIT_DIGITS }),
  }),
});

export const useHasAccountToGuard = () => useSession(({ sessions }) => Object.values(sessions).some(Boolean));

export function ChooseExitPin() {
  const form = useApiForm(exitPinFields, async ({ pin }) => useKiosk.setState({ exitLock: { pin, wrongTries: 0 } }));
  return (
    <AuthPage>
      <StepCard
        eyebrow={t('Kiosk')}
        title={t('Choose an exit PIN')}
        advice={t('You will need it to leave the kiosk, so your crew can’t open your account.')}
      >
        <CodeField form={form} name="pin" label={t('Exit PIN of {{digits}} digits', { digits: EXIT_DIGITS })} />
        <Button label={t('Open the kiosk')} onPress={form.submit} />
      </StepCard>
      <Button kind="quiet" icon="arrow-back" label={t('Go back')} onPress={hideKiosk} />
    </AuthPage>
  );
}

async function signOutAndLeave() {
  const question = {
    title: t('Sign out of this phone?'),
    message: t('Its owner will need a new sign-in code. The crew’s punches are still sent.'),
    action: t('Sign out'),
    destructive: true,
  };
  if (!(await confirm(question))) return;
  signOut();
  useKiosk.setState({ showing: false, exitLock: undefined });
}

function ExitDialog({ pin, wrongTries, onClose }: { pin: string; wrongTries: number; onClose: () => void }) {
  function tryPin(typed: string) {
    const isRight = typed === pin;
    useKiosk.setState({ showing: !isRight, exitLock: { pin, wrongTries: isRight ? 0 : wrongTries + 1 } });
  }
  return (
    <Dialog title={t('Leave the kiosk')} onClose={onClose}>
      {wrongTries < MOST_WRONG_TRIES ? (
        <>
          <Text align="center" color={wrongTries ? 'danger' : 'muted'}>
            {wrongTries
              ? t('The last PIN was wrong. Try again.')
              : t('Enter the exit PIN that this phone’s owner chose.')}
          </Text>
          <PinPad digits={EXIT_DIGITS} onSubmit={tryPin} />
        </>
      ) : (
        <Banner tone="danger" message={t('Too many wrong PINs were tried. The only way out now is to sign out.')} />
      )}
      <Button kind="quiet" size="small" label={t('Sign out and leave')} onPress={signOutAndLeave} />
    </Dialog>
  );
}

export function ExitButton() {
  const { exitLock } = useKiosk();
  const hasAccount = useHasAccountToGuard();
  const [asking, setAsking] = useState(false);
  const leave = () => (hasAccount ? setAsking(true) : useKiosk.setState({ showing: false, exitLock: undefined }));
  return (
    <>
      <Button kind="quiet" size="small" icon="exit-outline" label={t('Leave the kiosk')} onPress={leave} />
      {asking && exitLock && <ExitDialog {...exitLock} onClose={() => setAsking(false)} />}
    </>
  );
}
