import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useApiIfAllowed } from '@/hooks/use-access';
import { LIVE, useApi } from '@/hooks/use-api';
import { type ListedTerminal, terminalApi } from '@/shared/api/terminals';
import { StatusPill } from './status-pill';
import { ApproveTerminal, type TerminalFields } from './terminal-dialogs';
import { lastHeard } from './wording';

function TerminalRow({ terminal }: { terminal: ListedTerminal }) {
  const { navigate } = useNavigation();
  const { id, name, officeName, lastHeardAt, waiting } = terminal;
  return (
    <ListRow
      icon="finger-print"
      title={name}
      detail={`${officeName} · ${lastHeard(lastHeardAt)}`}
      trailing={
        <Row wrap gap={6}>
          {waiting > 0 && <Pill tone="warning" label={`${waiting.toLocaleString('en-US')} waiting`} />}
          <StatusPill terminal={terminal} />
        </Row>
      }
      onPress={() => navigate('Terminal', { id })}
    />
  );
}

export function OfficeTerminals({ officeId }: { officeId: string }) {
  const terminals = useApiIfAllowed(terminalApi.list, { officeId }).data;
  const [adding, setAdding] = useState(false);
  if (!terminals) return null;
  return (
    <Card
      title="Terminals"
      subtitle="A ZKTeco terminal here can send its punches by itself."
      action={
        <IfAllowed to={terminalApi.approve}>
          <Button kind="secondary" size="small" icon="add" label="Add a terminal" onPress={() => setAdding(true)} />
        </IfAllowed>
      }
    >
      {terminals.map((terminal) => (
        <TerminalRow key={terminal.id} terminal={terminal} />
      ))}
      {adding && <ApproveTerminal initial={{ officeId }} onClose={() => setAdding(false)} />}
    </Card>
  );
}

export function TerminalsScreen() {
  const query = useApi(terminalApi.list, {}, LIVE);
  const callers = useApi(terminalApi.callers, {}, LIVE).data ?? [];
  const [adding, setAdding] = useState<Partial<TerminalFields>>();
  return (
    <Screen
      back
      eyebrow="Imports"
      title="Terminals"
      subtitle="ZKTeco terminals that send their punches by themselves."
      actions={
        <IfAllowed to={terminalApi.approve}>
          <Button size="small" icon="add" label="Add a terminal" onPress={() => setAdding({})} />
        </IfAllowed>
      }
    >
      <QueryView query={query}>
        {(terminals) => (
          <Card>
            {terminals.map((terminal) => (
              <TerminalRow key={terminal.id} terminal={terminal} />
            ))}
            {!terminals.length && (
              <EmptyState
                icon="finger-print"
                title="No terminals yet"
                message="One that has Cloud Server Setting or ADMS in its menu can send each punch as it is made. For any other, import its log."
              />
            )}
          </Card>
        )}
      </QueryView>
      {callers.length > 0 && (
        <Card
          title="Calling, but not approved"
          subtitle="Nothing that they send is stored. Approve one only if this number is on your own terminal’s label."
        >
          {callers.map(({ serial, lastHeardAt }) => (
            <ListRow
              key={serial}
              title={serial}
              detail={lastHeard(lastHeardAt)}
              trailing={<Button kind="secondary" size="small" label="Approve" onPress={() => setAdding({ serial })} />}
            />
          ))}
        </Card>
      )}
      {adding && <ApproveTerminal initial={adding} onClose={() => setAdding(undefined)} />}
    </Screen>
  );
}
