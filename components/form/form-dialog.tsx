import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { ApiForm } from '@/hooks/use-api-form';
import { FormFailure } from './form-failure';
import { SubmitContext, useIsBusy } from './submission';
import { useCarefulClose } from './use-careful-close';

interface Props<Values extends FieldValues> {
  title: string;
  form: ApiForm<Values>;
  submitLabel: string;
  submitKind?: ButtonProps['kind'];
  /** Buttons beside the submit button. */
  otherActions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A form of a few fields, over the screen that it belongs to. */
export function FormDialog<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  submitKind,
  otherActions,
  onClose,
  children,
}: Props<Values>) {
  const busy = useIsBusy(form);
  const close = useCarefulClose(form, onClose);
  return (
    <Dialog
      title={title}
      onClose={close}
      actions={
        <>
          {otherActions}
          <Button kind={submitKind} label={submitLabel} busy={busy} onPress={form.submit} />
        </>
      }
    >
      <SubmitContext value={busy ? undefined : form.submit}>{children}</SubmitContext>
      <FormFailure brief form={form} />
    </Dialog>
  );
}
