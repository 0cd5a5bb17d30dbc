import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { changedFields } from '@/components/form/changed-fields';
import { CodeField } from '@/components/form/code-field';
import { FormDialog } from '@/components/form/form-dialog';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { profileApi } from '@/shared/api/profile';
import type { Sent } from '@/shared/contract/route';
import { t } from '@/shared/translate';

const heading = () => ({ back: true, eyebrow: t('Profile'), title: t('Contact details') });

function ConfirmEmail({
  email,
  onConfirmed,
  onClose,
}: {
  email: string;
  onConfirmed: () => void;
  onClose: () => void;
}) {
  const form = useApiForm(profileApi.confirmEmail.input, (values) =>
    call(profileApi.confirmEmail, values).then(onConfirmed),
  );
  const resend = useAction(() => call(profileApi.update, { email }), { done: t('A new code is on its way') });
  return (
    <FormDialog
      title={t('Confirm your new e-mail')}
      form={form}
      submitLabel={t('Confirm')}
      otherActions={<Button kind="quiet" label={t('Send a new code')} busy={resend.busy} onPress={resend.run} />}
      onClose={onClose}
    >
      <Text>{t('We sent a code to {{email}}. Until you enter it, you sign in as before.', { email })}</Text>
      <CodeField form={form} name="code" />
    </FormDialog>
  );
}

function ContactForm({ contact }: { contact: Sent<typeof profileApi.update> }) {
  const { goBack } = useNavigation();
  const [unconfirmed, setUnconfirmed] = useState<string | null>(null);
  const [saved, setSaved] = useState(contact);
  function finish() {
    setUnconfirmed(null);
    showDone(t('Saved'));
    goBack();
  }
  const form = useApiForm(
    profileApi.update.input,
    async (values) => {
      // Only what was edited is sent, since HR may have changed the rest meanwhile.
      const { emailToConfirm } = await call(profileApi.update, changedFields(saved, values));
      setSaved({ ...values, email: saved.email });
      if (emailToConfirm) setUnconfirmed(emailToConfirm);
      else finish();
    },
    contact,
  );
  const { control } = form;
  return (
    <FormScreen {...heading()} form={form}>
      <Card>
        <TextField
          control={control}
          name="email"
          label={t('E-mail')}
          hint={t('You sign in with it, so a new address gets a code first.')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
        />
        <TextField control={control} name="phone" label={t('Phone')} keyboardType="phone-pad" autoComplete="tel" />
        <TextField control={control} name="address" label={t('Address')} multiline autoComplete="street-address" />
      </Card>
      {unconfirmed && <ConfirmEmail email={unconfirmed} onConfirmed={finish} onClose={() => setUnconfirmed(null)} />}
    </FormScreen>
  );
}

export function ContactDetailsScreen() {
  return (
    <FreshRead route={profileApi.get} input={{}} heading={heading()}>
      {({ email, phone, address }) => <ContactForm contact={{ email, phone, address }} />}
    </FreshRead>
  );
}
