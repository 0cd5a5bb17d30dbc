import { useState } from 'react';
import type { z } from 'zod';
import { AuthenticatorField } from '@/components/form/authenticator-field';
import { FormDialog } from '@/components/form/form-dialog';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { secondStep } from '@/shared/api/auth';
import { authenticatorApi } from '@/shared/api/authenticators';
import { dateAt } from '@/shared/company-time';
import type { Received } from '@/shared/contract/route';
import { formatDate } from '@/shared/format';
import { RecoveryCodes } from './recovery-codes';
import { type Offer, SetUp } from './set-up';

const FEW_RECOVERY_CODES = 3;

/** Something that only the app's code, or a recovery code, allows. */
interface Change {
  label: string;
  consequence: string;
  destructive?: boolean;
  make: (proof: z.input<typeof secondStep>) => Promise<unknown>;
}

function ChangeDialog({ change, onClose }: { change: Change; onClose: () => void }) {
  const form = useApiForm(secondStep, (proof) => change.make(proof).then(onClose));
  return (
    <FormDialog
      title={change.label}
      form={form}
      submitLabel={change.destructive ? change.label : 'Continue'}
      submitKind={change.destructive ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <Text>{change.consequence}</Text>
      <AuthenticatorField form={form} name="authenticatorCode" />
    </FormDialog>
  );
}

export function OwnAuthenticator({ setUpAt, recoveryCodesLeft, required }: Received<typeof authenticatorApi.mine>) {
  const [offer, setOffer] = useState<Offer>();
  const [newCodes, setNewCodes] = useState<string[]>();
  const [change, setChange] = useState<Change>();
  const begin = useAction(() => call(authenticatorApi.begin, {}), { onDone: setOffer });
  function finish() {
    setOffer(undefined);
    setNewCodes(undefined);
  }

  if (newCodes)
    return (
      <Card title="Your recovery codes">
        <RecoveryCodes codes={newCodes} onDone={finish} />
      </Card>
    );
  if (offer)
    return (
      <Card title="Set up your authenticator app">
        <SetUp offer={offer} onConfirmed={setNewCodes} onCancel={finish} />
      </Card>
    );
  if (!setUpAt)
    return (
      <Card title="Your authenticator app" action={<Pill label="Off" />}>
        <Text>
          After the mailed code, you will enter a code from an app on your phone. Clocking in doesn’t need it.
        </Text>
        <Button label="Set it up" icon="qr-code-outline" busy={begin.busy} onPress={begin.run} />
      </Card>
    );

  const move: Change = {
    label: 'Move to a new phone',
    consequence: 'Your present app works until the new one is confirmed. You then get new recovery codes.',
    make: (proof) => call(authenticatorApi.begin, proof).then(setOffer),
  };
  const renew: Change = {
    label: 'New recovery codes',
    consequence: 'The recovery codes that you have now will stop working.',
    make: async (proof) => setNewCodes((await call(authenticatorApi.renewRecoveryCodes, proof)).recoveryCodes),
  };
  const turnOff: Change = {
    label: 'Turn off',
    consequence: 'Whoever can read your e-mail will be able to open the admin area as you.',
    destructive: true,
    make: (proof) => call(authenticatorApi.turnOff, proof).then(() => showDone('Turned off')),
  };
  return (
    <Card title="Your authenticator app" action={<Pill tone="good" label="On" />}>
      <Fact label="Set up" value={formatDate(dateAt(setUpAt))} />
      <Fact label="Recovery codes left" value={String(recoveryCodesLeft)} />
      {recoveryCodesLeft <= FEW_RECOVERY_CODES && (
        <Banner tone="warning" message="Get new recovery codes, so that a lost phone can’t lock you out." />
      )}
      <Row wrap gap={8}>
        {(required ? [move, renew] : [move, renew, turnOff]).map((each) => (
          <Button
            key={each.label}
            kind={each.destructive ? 'danger' : 'secondary'}
            size="small"
            label={each.label}
            onPress={() => setChange(each)}
          />
        ))}
      </Row>
      {required && <Text variant="caption">It is required of all staff, so it can’t be turned off.</Text>}
      {change && <ChangeDialog change={change} onClose={() => setChange(undefined)} />}
    </Card>
  );
}
