import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IfAllowed } from '@/components/access';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { LIVE, useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { terminalApi, type TerminalDetails } from '@/shared/api/terminals';
import { countOf, formatInstant } from '@/shared/format';
import { ConnectionCard } from './connection-card';
import { HeldDays } from './held-days';
import { TerminalDialog } from './terminal-dialogs';
import { UnmatchedNumbers } from './unmatched-numbers';
import { describeClock, lastHeard } from './wording';

function Warnings({ terminal }: { terminal: TerminalDetails }) {
  const { id, isRevoked, isSilent, lastHeardAt, clock, unreadable } = terminal;
  const setClock = useAction(() => call(terminalApi.setClock, { id }), {
    done: 'Asked. Its next punch shows whether that worked',
  });
  if (isRevoked) return null;
  return (
    <>
      {lastHeardAt === null && (
        <Banner
          tone={isSilent ? 'warning' : 'info'}
          title="Waiting for its first call"
          message="It calls within a minute of a restart. If it doesn’t, check its network, its address and the serial number here."
        />
      )}
      {lastHeardAt !== null && isSilent && (
        <Banner
          tone="warning"
          title={lastHeard(lastHeardAt)}
          message="Check its power and its network. It keeps its punches meanwhile. To pay before it is back, import its log: no punch counts twice."
        />
      )}
      {clock?.isWrong && (
        <Banner
          tone="warning"
          title={`Its clock is ${describeClock(clock.aheadMin)}`}
          message="Its punches wait here until it is right. If it can’t be set from here, set it in the terminal’s menu."
        >
          <IfAllowed to={terminalApi.setClock}>
            <Row>
              <Button kind="secondary" size="small" label="Set its clock" busy={setClock.busy} onPress={setClock.run} />
            </Row>
          </IfAllowed>
        </Banner>
      )}
      {unreadable && (
        <Banner
          tone="warning"
          title={`${countOf(unreadable.lines, 'line')} from it couldn’t be read`}
          message={`That was on ${formatInstant(unreadable.at)}. The others were taken. If someone’s punch is missing, import its log or enter the punch.`}
        />
      )}
    </>
  );
}

function WhatWaits({ terminal }: { terminal: TerminalDetails }) {
  return (
    <>
      <HeldDays terminal={terminal} />
      <UnmatchedNumbers terminal={terminal} />
      {!terminal.heldDays.length && !terminal.unmatched.total && (
        <Card>
          <EmptyState
            icon="checkmark-done"
            title="Nothing waits"
            message="A punch that can’t count at once, such as one of an unmatched number, is kept here."
          />
        </Card>
      )}
    </>
  );
}

export function TerminalScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { navigate } = useNavigation();
  const query = useApi(terminalApi.get, { id }, LIVE);
  const { data } = query;
  const [editing, setEditing] = useState(false);
  const stopEditing = () => setEditing(false);
  return (
    <Screen
      wide
      back
      eyebrow="Terminals"
      title={data?.name ?? 'Terminal'}
      subtitle={data?.officeName}
      actions={
        data && (
          <>
            <Button
              kind="secondary"
              size="small"
              label="Terminal numbers"
              onPress={() => navigate('TerminalNumbers')}
            />
            <IfAllowed to={terminalApi.update}>
              <Button kind="secondary" size="small" label="Edit" onPress={() => setEditing(true)} />
            </IfAllowed>
          </>
        )
      }
    >
      <QueryView query={query}>
        {(terminal) => (
          <>
            <Warnings terminal={terminal} />
            <Columns
              firstShare={1.5}
              first={<WhatWaits terminal={terminal} />}
              second={<ConnectionCard terminal={terminal} />}
              secondLeads={!terminal.waiting}
            />
            {editing && (
              <TerminalDialog
                title="Edit the terminal"
                submitLabel="Save"
                initial={{ name: terminal.name, serial: terminal.serial, officeId: terminal.officeId }}
                send={(fields) => call(terminalApi.update, { ...fields, id }).then(stopEditing)}
                onClose={stopEditing}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
