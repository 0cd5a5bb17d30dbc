import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import type { ApiForm } from '@/hooks/use-api-form';
import { t } from '@/shared/translate';
import { CodeField } from './code-field';
import { TextField } from './typed-fields';

interface Props<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
}

/** Takes an authenticator app's code or, with a keyboard that has letters, a recovery code. */
export function AuthenticatorField<Values extends FieldValues>({ form, name }: Props<Values>) {
  const [recovering, setRecovering] = useState(false);
  function switchWay() {
    form.resetField(name);
    setRecovering(!recovering);
  }
  return (
    <>
      {recovering ? (
        <TextField
          control={form.control}
          name={name}
          label={t('Recovery code')}
          hint={t('Each works once. If you have none, an owner or whoever runs the server can reset your app.')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={form.submit}
        />
      ) : (
        <CodeField form={form} name={name} label={t('Code from the app')} />
      )}
      <Button
        kind="quiet"
        size="small"
        label={recovering ? t('Use the app’s code') : t('Use a recovery code')}
        onPress={switchWay}
      />
    </>
  );
}
