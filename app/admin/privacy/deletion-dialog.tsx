import { useState } from 'react';
import { FormFailure } from '@/components/form/form-failure';
import { TextField } from '@/components/form/typed-fields';
import { useCarefulClose } from '@/components/form/use-careful-close';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { OptionList } from '@/components/ui/option-list';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { type RowOf, useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { DELETION_STATUSES, deletionApi, WHAT_IS_ERASED, WHAT_THE_LAW_KEEPS } from '@/shared/api/privacy';

export type DeletionRequest = RowOf<typeof deletionApi.list>;

const ACKNOWLEDGEMENT = [{ value: true, label: 'I understand that erasing can’t be undone' }];

function Consequences({ request }: { request: DeletionRequest }) {
  return (
    <>
      <Text>Granting it erases their {WHAT_IS_ERASED}.</Text>
      <Text color="muted">{WHAT_THE_LAW_KEEPS}</Text>
      {request.stillEmployed && (
        <Banner
          tone="warning"
          message="They still work here. They will be signed out, and can’t clock in until you enrol them again."
        />
      )}
      {!request.hasEmail && (
        <Banner message="They have no e-mail address, so tell them yourself what is erased and what stays." />
      )}
    </>
  );
}

export function DeletionDialog({ request, onClose }: { request: DeletionRequest; onClose: () => void }) {
  const { id, status } = request;
  const [declining, setDeclining] = useState(false);
  const [understood, setUnderstood] = useState(false);
  const decline = useRouteForm(deletionApi.decline, { initial: { id }, done: 'Request declined', onDone: onClose });
  const close = useCarefulClose(decline, onClose);
  const grant = useAction(() => call(deletionApi.grant, { id }), {
    done: 'Their data is erased',
    onDone: onClose,
    onError: () => setUnderstood(false),
  });
  const actions = declining ? (
    <>
      <Button kind="secondary" label="Go back" onPress={() => setDeclining(false)} />
      <Button label="Send refusal" busy={decline.busy} onPress={decline.submit} />
    </>
  ) : (
    <>
      <Button kind="secondary" label="Decline" onPress={() => setDeclining(true)} />
      <Button kind="danger" label="Erase their data" disabled={!understood} busy={grant.busy} onPress={grant.run} />
    </>
  );
  return (
    <Dialog title={request.employeeName} onClose={close} actions={status === 'pending' && actions}>
      <Fact label="Status" value={DELETION_STATUSES[status]} />
      {request.reason && <Fact label="Their reason" value={request.reason} />}
      {request.remark && <Fact label="Why it was declined" value={request.remark} />}
      {declining && (
        <>
          <TextField
            autoFocus
            control={decline.control}
            name="remark"
            label="Why you are declining"
            hint="They will read this."
            multiline
          />
          <FormFailure brief form={decline} />
        </>
      )}
      {status === 'pending' && !declining && (
        <>
          <Consequences request={request} />
          <OptionList
            several
            options={ACKNOWLEDGEMENT}
            chosen={[understood]}
            onPress={() => setUnderstood(!understood)}
          />
          {grant.error && <Banner tone="danger" message={grant.error.message} />}
        </>
      )}
    </Dialog>
  );
}
