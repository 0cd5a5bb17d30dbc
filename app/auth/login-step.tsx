import { FormFailure } from '@/components/form/form-failure';
import { TextField } from '@/components/form/typed-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { authApi, codeRequest } from '@/shared/api/auth';
import { t } from '@/shared/translate';

export function LoginStep({ login, onSent }: { login: string; onSent: (login: string) => void }) {
  const form = useApiForm(
    codeRequest,
    async (values) => {
      await call(authApi.requestCode, values);
      onSent(values.email.trim());
    },
    { email: login },
  );
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('E-mail')}
        placeholder="name@company.ph"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <FormFailure brief form={form} />
      <Button label={t('Send code')} busy={form.busy} onPress={form.submit} />
      <Banner tone="neutral" message={t('No e-mail? Type your employee number, and ask HR for a code.')} />
    </>
  );
}
