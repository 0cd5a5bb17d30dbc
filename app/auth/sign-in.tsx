import { useState } from 'react';
import { LanguageSwitch } from '@/components/language-switch';
import { Button } from '@/components/ui/button';
import { isBrowser } from '@/lib/device/identity';
import { findInAppBrowser } from '@/lib/device/in-app-browser';
import { currentPairing, showKiosk, useKiosk } from '@/lib/kiosk/pairing';
import { chooseOwnLanguage } from '@/lib/language/choice';
import { useShownLanguage } from '@/lib/language/shown';
import { showArea, useSession } from '@/lib/session';
import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { t } from '@/shared/translate';
import { AuthPage, StepCard } from './auth-page';
import { AuthenticatorStep } from './authenticator-step';
import { CodeStep } from './code-step';
import { LeaveInAppBrowser } from './leave-in-app-browser';
import { LoginStep } from './login-step';
import { PrivacyLink } from './privacy-link';
import { ServerChoice } from './server-choice';
import { UnsentPunches } from './unsent-punches';

type Step = { name: 'login' | 'code' } | { name: 'authenticator'; mailedCode: string };

export function SignInScreen() {
  const [inAppBrowser, setInAppBrowser] = useState(findInAppBrowser);
  const [login, setLogin] = useState('');
  const [step, setStep] = useState<Step>({ name: 'login' });
  const otherSession = useSession(({ sessions }) => sessions.mobile ?? sessions.admin);
  const isKiosk = useKiosk(currentPairing) !== undefined;
  useShownLanguage();
  const codeAdvice = login.includes('@')
    ? t('If {{login}} is on file, a code is on its way. It lasts {{minutes}} minutes.', {
        login,
        minutes: CODE_LIFETIME_MIN,
      })
    : t('Enter the code that HR or your manager gave you, or the one in your e-mail.');
  const startAgain = () => setStep({ name: 'login' });
  function askForCode(typed: string) {
    setLogin(typed);
    setStep({ name: 'code' });
  }
  if (inAppBrowser)
    return (
      <AuthPage>
        <LeaveInAppBrowser {...inAppBrowser} onStay={() => setInAppBrowser(undefined)} />
      </AuthPage>
    );
  return (
    <AuthPage>
      <UnsentPunches />
      {step.name === 'login' && (
        <StepCard
          title={t('Welcome')}
          advice={t('We’ll e-mail you a one-time code. There is no password to remember.')}
        >
          <LoginStep login={login} onSent={askForCode} />
        </StepCard>
      )}
      {step.name === 'code' && (
        <StepCard title={t('Enter your code')} advice={codeAdvice}>
          <CodeStep
            login={login}
            onBack={startAgain}
            onAuthenticatorNeeded={(mailedCode) => setStep({ name: 'authenticator', mailedCode })}
          />
        </StepCard>
      )}
      {step.name === 'authenticator' && (
        <StepCard title={t('One more step')} advice={t('Enter the code that your authenticator app shows for Tapat.')}>
          <AuthenticatorStep credentials={{ email: login, code: step.mailedCode }} onBack={startAgain} />
        </StepCard>
      )}
      <LanguageSwitch align="center" onChoose={chooseOwnLanguage} />
      {otherSession && (
        <Button
          kind="quiet"
          icon="arrow-back"
          label={otherSession.scope === 'admin' ? t('Back to the admin area') : t('Back to my time clock')}
          onPress={() => showArea(otherSession.scope)}
        />
      )}
      {step.name === 'login' && (
        <Button
          kind="quiet"
          size="small"
          icon="tablet-landscape-outline"
          label={isKiosk ? t('Back to the kiosk') : t('Set up a kiosk')}
          onPress={showKiosk}
        />
      )}
      {!isBrowser && step.name === 'login' && <ServerChoice />}
      {step.name === 'login' && <PrivacyLink />}
    </AuthPage>
  );
}
