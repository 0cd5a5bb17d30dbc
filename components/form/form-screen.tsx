import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import type { ApiForm } from '@/hooks/use-api-form';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { confirmDiscard } from '@/lib/confirm';
import { FormFailure } from './form-failure';
import { SubmitContext } from './submit-on-enter';

interface Props<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  form: ApiForm<Values>;
  submitLabel?: string;
  /** Buttons beside the submit button. */
  otherActions?: ReactNode;
  /** One of those is about to close the form, so there is nothing to ask. */
  leaving?: boolean;
}

/** A form whose submit button stays in view, and that asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel = 'Save',
  otherActions,
  leaving,
  children,
  ...screen
}: Props<Values>) {
  const navigation = useNavigation();
  const unsaved = form.formState.isDirty && !form.busy && !leaving;
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  return (
    <Screen
      back
      {...screen}
      footer={
        <>
          <FormFailure form={form} />
          <Row wrap gap={8} justify="flex-end">
            {otherActions}
            <Button icon="checkmark" label={submitLabel} busy={form.busy} onPress={form.submit} />
          </Row>
        </>
      }
    >
      <SubmitContext value={form.busy ? undefined : form.submit}>{children}</SubmitContext>
    </Screen>
  );
}
