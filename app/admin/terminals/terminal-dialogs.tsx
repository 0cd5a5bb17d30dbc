import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField, RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { officeApi } from '@/shared/api/offices';
import { terminalApi } from '@/shared/api/terminals';
import type { Sent } from '@/shared/contract/route';
import { AddressDialog, type SecretAddress } from './address-dialog';

export type TerminalFields = Sent<typeof terminalApi.approve>;

interface Props {
  title: string;
  submitLabel: string;
  initial: Partial<TerminalFields>;
  send: (fields: TerminalFields) => Promise<unknown>;
  onClose: () => void;
}

export function TerminalDialog({ initial, send, ...dialog }: Props) {
  const form = useApiForm(terminalApi.approve.input, send, initial);
  return (
    <FormDialog form={form} {...dialog}>
      <TextField control={form.control} name="name" label="Name" hint="Where it stands, such as Main gate." />
      <TextField
        control={form.control}
        name="serial"
        label="Serial number"
        hint="On its label, and in its menu under System Info."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <RecordField
        control={form.control}
        name="officeId"
        label="Office"
        hint="An office’s terminals share one list of user numbers."
        api={officeApi}
      />
    </FormDialog>
  );
}

/** The form, then the secret address, and then the new terminal's page. */
export function ApproveTerminal({ initial, onClose }: Pick<Props, 'initial' | 'onClose'>) {
  const { navigate } = useNavigation();
  const [address, setAddress] = useState<SecretAddress>();
  function finish(id: string) {
    onClose();
    navigate('Terminal', { id });
  }
  if (address) return <AddressDialog address={address} onClose={() => finish(address.id)} />;
  return (
    <TerminalDialog
      title="Add a terminal"
      submitLabel="Approve"
      initial={initial}
      send={(fields) => call(terminalApi.approve, fields).then(setAddress)}
      onClose={onClose}
    />
  );
}

export function HistoryDialog({ id, onClose }: { id: string; onClose: () => void }) {
  const form = useRouteForm(terminalApi.askForHistory, { initial: { id }, done: 'Asked', onDone: onClose });
  return (
    <FormDialog title="Ask for earlier punches" form={form} submitLabel="Ask" onClose={onClose}>
      <Text>It sends them when it next calls. None counts twice, and old ones wait for you to accept.</Text>
      <DateField control={form.control} name="start" label="First day" />
      <DateField control={form.control} name="end" label="Last day" />
    </FormDialog>
  );
}
