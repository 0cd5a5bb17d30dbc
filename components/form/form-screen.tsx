import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import type { ApiForm } from '@/hooks/use-api-form';
import { useIsDesktop } from '@/hooks/use-theme';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { confirmDiscard } from '@/lib/confirm';
import { hasCode } from '@/shared/contract/api-error';
import { t } from '@/shared/translate';
import { FormFailure } from './form-failure';
import { ReadOnlyContext, SubmitContext, useIsBusy } from './submission';

interface Props<Values extends FieldValues> extends Omit<ScreenProps, 'footer'> {
  form: ApiForm<Values>;
  submitLabel?: string;
  submitIcon?: IconName;
  /** Buttons beside the submit button. */
  otherActions?: ReactNode;
  /** One of those is about to close the form, so there is nothing to ask. */
  leaving?: boolean;
  /** Brings in someone else's edit, once that has made the server refuse the form. */
  onReload?: () => unknown;
  /** For a role that may see these values and not change them. */
  readOnly?: boolean;
}

/** A form whose submit button stays in view, and that asks before typed text is lost. */
export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel = t('Save'),
  submitIcon = 'checkmark',
  otherActions,
  leaving,
  onReload,
  readOnly,
  children,
  ...screen
}: Props<Values>) {
  const navigation = useNavigation();
  const desktop = useIsDesktop();
  const busy = useIsBusy(form);
  const unsaved = form.formState.isDirty && !form.busy && !leaving && !readOnly;
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  if (readOnly)
    return (
      <Screen back {...screen}>
        <Banner message={t('Your role can read this, and not change it.')} />
        <ReadOnlyContext value>{children}</ReadOnlyContext>
      </Screen>
    );
  return (
    <Screen
      back
      {...screen}
      footer={
        <>
          <FormFailure form={form} />
          <Row wrap gap={8} justify="flex-end">
            {onReload && hasCode(form.failure, 'edited_meanwhile') ? (
              <Button kind="secondary" label={t('Load their version')} onPress={onReload} />
            ) : (
              otherActions
            )}
            <Button grow={!desktop} icon={submitIcon} label={submitLabel} busy={busy} onPress={form.submit} />
          </Row>
        </>
      }
    >
      <SubmitContext value={busy ? undefined : form.submit}>{children}</SubmitContext>
    </Screen>
  );
}
