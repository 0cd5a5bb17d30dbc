import type { ReactNode } from 'react';
import { ListSearch } from '@/components/records/list-search';
import { Pager } from '@/components/records/pager';
import { SelectionBar, Tick, useQueueTicks } from '@/components/records/selection';
import { useListState } from '@/components/records/use-list-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Fact } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { type RowOf, useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { countOf, formatInstant } from '@/shared/format';

type WaitingSignIn = RowOf<typeof signInAssistApi.waiting>;

function ConfirmButton({ ids, label }: { ids: string[]; label: string }) {
  const { run, busy } = useAction(() => call(signInAssistApi.confirm, { ids }), {
    confirm: {
      title: `Confirm ${countOf(ids.length, 'sign-in')}?`,
      message: 'Whoever holds that phone, or reads that mailbox, will see the person’s pay and can approve as them.',
      action: 'Confirm',
    },
    onDone: ({ confirmed }) => showDone(`${countOf(confirmed, 'sign-in')} confirmed`),
  });
  return <Button size="small" label={label} busy={busy} onPress={run} />;
}

function SignInCard({ signIn, tick }: { signIn: WaitingSignIn; tick: ReactNode }) {
  const { id, email, devices } = signIn;
  const refuse = useAction(() => call(signInAssistApi.refuse, { id }), {
    confirm: {
      title: `Not ${signIn.employeeName}’s?`,
      message: email
        ? 'The address is taken off their record, and whoever signed in with it is signed out.'
        : 'That device is signed out. They can be given a new code.',
      action: 'Refuse it',
      destructive: true,
    },
    done: 'Sign-in refused',
  });
  return (
    <Card title={signIn.employeeName} subtitle={`Number ${signIn.employeeNo}`} action={tick}>
      {signIn.opensApprovals && <Pill tone="warning" label="This opens their approvals" />}
      {signIn.opensAdminArea && <Pill tone="warning" label="This opens the admin area too" />}
      {email && <Fact label="E-mail" value={email} />}
      <Fact label={email ? 'Entered by' : 'Code issued by'} value={signIn.helperName} />
      <Fact label="When" value={formatInstant(signIn.madeAt)} />
      <Fact label="Signed in on" value={devices.join(', ') || 'No device yet'} />
      {devices.length > 0 && <Fact label="Reference on their screen" value={signIn.reference} />}
      <Row wrap gap={8} justify="flex-end">
        <Button kind="danger" size="small" label="Not theirs" busy={refuse.busy} onPress={refuse.run} />
        <ConfirmButton ids={[id]} label="It’s theirs" />
      </Row>
    </Card>
  );
}

export function WaitingSignInsScreen() {
  const { searchBox, search, offset, onMove } = useListState('sign-ins', null);
  const query = useApi(signInAssistApi.waiting, { search, offset }, { keepPrevious: true });
  const { rows = [], total = 0 } = query.data ?? {};
  const ticks = useQueueTicks(rows.map(({ id }) => id));
  return (
    <Screen
      back
      eyebrow="People"
      title="Sign-ins to confirm"
      subtitle="A colleague issued these codes or entered these addresses. Ask each person whether it is theirs. Until then their pay or their approvals stay closed."
      footer={
        rows.length > 1 && (
          <SelectionBar
            ticks={ticks}
            search={undefined}
            total={rows.length}
            actions={() => <ConfirmButton ids={ticks.flipped} label="Confirm selected" />}
          />
        )
      }
    >
      <Row>
        <ListSearch {...searchBox} />
      </Row>
      <QueryView query={query}>
        {() =>
          total ? (
            <Pager offset={offset} total={total} onMove={onMove}>
              {rows.map((row) => (
                <SignInCard
                  key={row.id}
                  signIn={row}
                  tick={rows.length > 1 && <Tick ticks={ticks} row={{ id: row.id, name: row.employeeName }} />}
                />
              ))}
            </Pager>
          ) : (
            <EmptyState
              icon="checkmark-done"
              title="Nothing to confirm"
              message={search ? 'Nobody by that name is waiting.' : 'Home will tell you when someone is waiting.'}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
