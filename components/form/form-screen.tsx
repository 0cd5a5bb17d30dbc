import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import type { ApiForm } from '@/hooks/use-api-form';
import { confirm } from '@/lib/confirm';
import { FormFailure } from './form-failure';

interface Props<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  form: ApiForm<Values>;
  submitLabel?: string;
  /** Buttons beside the submit button. */
  otherActions?: ReactNode;
}

/** A form whose submit button stays in view, and that asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel = 'Save',
  otherActions,
  ...screen
}: Props<Values>) {
  const navigation = useNavigation();
  usePreventRemove(form.formState.isDirty && !form.busy, async ({ data }) => {
    if (
      await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        action: 'Discard',
        destructive: true,
      })
    )
      navigation.dispatch(data.action);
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
    />
  );
}
