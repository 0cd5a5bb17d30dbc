import { CodeField } from '@/components/form/code-field';
import { FormFailure } from '@/components/form/form-failure';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { signIn } from '@/lib/sign-in';
import { authApi, CODE_LIFETIME_MIN, credentials, MOST_LIVE_CODES } from '@/shared/api/auth';
import { hasCode } from '@/shared/contract/api-error';
import { t } from '@/shared/translate';

interface Props {
  login: string;
  onBack: () => void;
  onAuthenticatorNeeded: (mailedCode: string) => void;
}

/** The server answers alike whether or not it mailed a code, so that nobody can learn who works here. */
function adviceAfterAsking(login: string) {
  if (!login.includes('@'))
    return t('A code is e-mailed only if HR has an address for you. If not, ask HR or your manager for a new one.');
  return t(
    'A code is sent only if HR has {{login}} on file, so check its spelling and your spam folder. Up to {{count}} are sent at a time, and each works for {{minutes}} minutes.',
    { login, count: MOST_LIVE_CODES, minutes: CODE_LIFETIME_MIN },
  );
}

export function CodeStep({ login, onBack, onAuthenticatorNeeded }: Props) {
  const form = useApiForm(credentials, (typed) => signIn(typed, onAuthenticatorNeeded), { email: login });
  const resend = useAction(() => call(authApi.requestCode, { email: login }));
  const askHr = useAction(() => call(authApi.askForRelease, form.getValues()));
  useAndroidBack(true, onBack);

  return (
    <>
      <CodeField form={form} name="code" />
      <FormFailure brief form={form} />
      {hasCode(form.failure, 'device_limit') &&
        (askHr.result ? (
          <Banner tone="good" message={t('HR has your request. Sign in again once they have released a device.')} />
        ) : (
          <Button kind="secondary" label={t('Ask HR now')} busy={askHr.busy} onPress={askHr.run} />
        ))}
      <Button label={t('Sign in')} busy={form.busy} onPress={form.submit} />
      <Row wrap gap={0} justify="space-around">
        <Button kind="quiet" size="small" label={t('Change e-mail')} onPress={onBack} />
        <Button kind="quiet" size="small" label={t('Send a new code')} busy={resend.busy} onPress={resend.run} />
      </Row>
      {resend.result && <Banner tone="neutral" message={adviceAfterAsking(login)} />}
    </>
  );
}
