import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { useParts } from '@/lib/device/parts';
import { chooseServer, serverFields, useChosenServer } from '@/lib/server-address';
import { t } from '@/shared/translate';

function ServerDialog({ address, onClose }: { address: string; onClose: () => void }) {
  const form = useApiForm(serverFields, (typed) => chooseServer(typed).then(onClose), { address });
  return (
    <FormDialog title={t('Your company’s server')} form={form} submitLabel={t('Use this server')} onClose={onClose}>
      <Text color="muted">{t('Use only an address that HR gave you. Your selfies and location are sent there.')}</Text>
      <TextField
        control={form.control}
        name="address"
        label={t('Server address')}
        placeholder="tapat.company.ph"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}

/** A build that names no server starts by asking for one. */
export function ServerChoice() {
  const { serverUrl } = useParts();
  const address = (useChosenServer().url ?? serverUrl).replace('https://', '');
  const [open, setOpen] = useState(!address);
  return (
    <>
      <Button
        kind="quiet"
        size="small"
        icon="server-outline"
        label={address ? t('Server: {{address}}', { address }) : t('Choose a server')}
        onPress={() => setOpen(true)}
      />
      {open && <ServerDialog address={address} onClose={() => setOpen(false)} />}
    </>
  );
}
