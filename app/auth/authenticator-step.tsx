import { AuthenticatorField } from '@/components/form/authenticator-field';
import { FormFailure } from '@/components/form/form-failure';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { type Credentials, deviceQuestion, openAdminArea, openTimeClock } from '@/lib/sign-in';
import { secondStep } from '@/shared/api/auth';
import { ApiError } from '@/shared/contract/api-error';
import { t } from '@/shared/translate';

/** The mailed code was right a moment ago, and its field is no longer on screen. */
function explainExpiry(error: unknown) {
  const hasExpired = error instanceof ApiError && error.fields?.code;
  throw hasExpired ? new Error(t('The mailed code has expired. Start again for a new one.')) : error;
}

export function AuthenticatorStep({ credentials, onBack }: { credentials: Credentials; onBack: () => void }) {
  const form = useApiForm(secondStep, (typed) => openAdminArea({ ...credentials, ...typed }).catch(explainExpiry));
  const timeClock = useAction(() => openTimeClock(credentials), { confirm: deviceQuestion() });
  useAndroidBack(true, onBack);
  return (
    <>
      <AuthenticatorField form={form} name="authenticatorCode" />
      <FormFailure brief form={form} />
      <Button label={t('Sign in')} busy={form.busy} onPress={form.submit} />
      <Row wrap gap={0} justify="space-around">
        <Button kind="quiet" size="small" label={t('Start again')} onPress={onBack} />
        <Button
          kind="quiet"
          size="small"
          label={t('Only my time clock')}
          busy={timeClock.busy}
          onPress={timeClock.run}
        />
      </Row>
    </>
  );
}
