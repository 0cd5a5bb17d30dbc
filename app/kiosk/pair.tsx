import { AuthPage, StepCard } from '@/app/auth/auth-page';
import { CodeField } from '@/components/form/code-field';
import { FormFailure } from '@/components/form/form-failure';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useApiForm } from '@/hooks/use-api-form';
import { pairAsKiosk } from '@/lib/kiosk/pairing';
import { pairingFields } from '@/shared/api/kiosk-device';
import { t } from '@/shared/translate';

export function PairKiosk({ onCancel }: { onCancel: () => void }) {
  const form = useApiForm(pairingFields, pairAsKiosk);
  useAndroidBack(true, onCancel);
  return (
    <AuthPage>
      <StepCard
        eyebrow={t('Kiosk')}
        title={t('Pair this device')}
        advice={t('Many people can clock in at one kiosk. HR makes its code on the office’s page.')}
      >
        <CodeField form={form} name="code" label={t('Pairing code')} />
        <FormFailure brief form={form} />
        <Button label={t('Pair')} busy={form.busy} onPress={form.submit} />
        <Banner
          tone="neutral"
          message={t(
            'A kiosk that stays in one place signs everyone out. It shows nothing else until HR revokes it from another device.',
          )}
        />
      </StepCard>
      <Button kind="quiet" icon="arrow-back" label={t('Go back')} onPress={onCancel} />
    </AuthPage>
  );
}
