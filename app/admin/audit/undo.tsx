import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FirstRows } from '@/app/admin/imports/lists';
import { useDraftAdvice } from '@/app/admin/imports/use-draft-advice';
import { useMayOpen } from '@/app/admin/shell/gates';
import { WritePreview } from '@/components/effect/write-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Fact, ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { UNDO_KINDS, undoApi } from '@/shared/api/undo';
import type { Received } from '@/shared/contract/route';
import { countOf, formatInstant } from '@/shared/format';

type Plan = Received<typeof undoApi.plan>;
type Outcome = Received<typeof undoApi.undo>;

const people = (count: number) => countOf(count, 'person', 'people');

function BlockedCard({ blocked }: Pick<Plan, 'blocked'>) {
  if (!blocked.total) return null;
  return (
    <Card
      title={`Can’t be undone for ${people(blocked.total)}`}
      subtitle="Their records stay as they are. Undo what came later first, or correct them by hand."
    >
      <FirstRows page={blocked}>
        {({ employeeName, reason }) => <ListRow title={employeeName} detail={reason} />}
      </FirstRows>
    </Card>
  );
}

function Verdict({ plan: { refusal, blocked, people: free }, outcome }: { plan: Plan; outcome?: Outcome }) {
  const draftAdvice = useDraftAdvice();
  if (outcome) return <Banner tone="good" title={`Undone for ${people(outcome.done)}`} message={draftAdvice} />;
  if (refusal?.code === 'already_undone') return <Banner title="Already undone" message={refusal.message} />;
  if (refusal) return <Banner tone="warning" title="This can’t be undone" message={refusal.message} />;
  if (!blocked.total) return null;
  return (
    <Banner
      tone="warning"
      title="Only part of this can be undone"
      message={`You can undo it for ${free.toLocaleString('en-US')} of ${people(free + blocked.total)}, or keep all of it.`}
    />
  );
}

function UndoFlow({ id }: { id: string }) {
  const { canGoBack, goBack, navigate } = useNavigation();
  const [outcome, setOutcome] = useState<Outcome>();
  const query = useApi(undoApi.plan, { id }, { refetchOnMount: 'always' });
  const plan = query.data;
  const isOpen = Boolean(plan && !plan.refusal && !outcome);
  const look = usePreviewedWrite(
    undoApi.undo,
    { id, leaveOut: plan?.leaveOut },
    { enabled: isOpen && query.isFetchedAfterMount },
  );
  const undo = useAction(look.save, { onDone: setOutcome });
  const readsLog = useMayOpen()('AuditLog');
  const leave = () => (canGoBack() ? goBack() : navigate(readsLog ? 'AuditLog' : 'AdminHome'));

  const footer = plan && (
    <Row wrap justify="flex-end" gap={8}>
      <Button kind="secondary" label={isOpen ? 'Keep it' : 'Done'} disabled={undo.busy} onPress={leave} />
      {isOpen && (
        <Button
          icon="arrow-undo"
          label={plan.leaveOut ? `Undo for ${people(plan.people)}` : 'Undo it'}
          busy={undo.busy}
          disabled={!look.preview}
          onPress={undo.run}
        />
      )}
    </Row>
  );

  return (
    <Screen
      back
      eyebrow={readsLog ? 'Audit log' : 'Undo'}
      title={plan?.kind ? `Undo the ${UNDO_KINDS[plan.kind]}` : 'Undo a change'}
      footer={footer}
    >
      <QueryView query={query}>
        {(shown) => (
          <>
            <Verdict plan={shown} outcome={outcome} />
            <Card>
              {shown.subject && <Fact label="About" value={shown.subject} />}
              <Fact label="By" value={shown.madeBy} />
              <Fact label="When" value={formatInstant(shown.madeAt)} />
            </Card>
            <BlockedCard blocked={shown.blocked} />
            {isOpen && (
              <>
                <Card title={`What undoing does for ${people(shown.people)}`}>
                  {shown.steps.map((step) => (
                    <Text key={step}>{step}.</Text>
                  ))}
                </Card>
                <Card title="Effect on pay" subtitle="Posted payslips never change. A difference goes on the next one.">
                  <WritePreview look={look} />
                </Card>
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function UndoScreen({ route }: StaticScreenProps<{ id: string }>) {
  return <UndoFlow key={route.params.id} id={route.params.id} />;
}
