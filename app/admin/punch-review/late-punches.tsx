import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { FreshRead } from '@/components/form/fresh-read';
import { GuidedForm } from '@/components/form/guided-form';
import { TextField } from '@/components/form/typed-fields';
import { useGuidedForm } from '@/components/form/use-guided-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useApiIfAllowed } from '@/hooks/use-access';
import { latePunchApi } from '@/shared/api/punch-review';
import type { Received } from '@/shared/contract/route';
import { countOf, formatInstant } from '@/shared/format';

type Summary = Received<typeof latePunchApi.summary>;
type Passed = NonNullable<Summary['passed']>;

const HEADING = { back: true, eyebrow: 'Punch review', title: 'Accept late punches' };

const punchesOf = (count: number) => countOf(count, 'punch', 'punches');

function AcceptTogether({ kioskId, ...words }: { title: string; message: string; kioskId?: string }) {
  const { navigate } = useNavigation();
  return (
    <Banner tone="warning" {...words}>
      <Row>
        <Button
          size="small"
          icon="checkmark-done"
          label="Accept them together"
          onPress={() => navigate('LatePunches', kioskId ? { kioskId } : undefined)}
        />
      </Row>
    </Banner>
  );
}

export function LatePunchesBanners() {
  const { passed, revokedKiosks = [] } = useApiIfAllowed(latePunchApi.summary, {}).data ?? {};
  return (
    <>
      {passed && (
        <AcceptTogether
          title={`${punchesOf(passed.punches)} arrived after more than 24 hours, and passed every other check`}
          message="This happens when the server or the signal is down. That time is unpaid until you accept it."
        />
      )}
      {revokedKiosks.map(({ id, name, punches }) => (
        <AcceptTogether
          key={id}
          kioskId={id}
          title={`${punchesOf(punches)} from ${name ? `the kiosk “${name}”` : 'a kiosk'} arrived after it was revoked, and passed every other check`}
          message="That time is unpaid until you accept it. If the kiosk was lost or stolen, decide each punch by itself."
        />
      ))}
    </>
  );
}

function AcceptForm({ kioskId, ...summary }: Summary & { passed: Passed; kioskId?: string }) {
  // Punches that arrive while it is open are left for the next time.
  const [{ passed, beingChecked, notPassed }] = useState(summary);
  const { goBack } = useNavigation();
  const showUndoable = useUndoNotice();
  const flow = useGuidedForm(latePunchApi.accept, {
    initial: { kioskId, receivedBy: passed.receivedBy },
    onDone(outcome) {
      showUndoable(`Accepted ${punchesOf(outcome.accepted)}`, outcome);
      goBack();
    },
  });
  const facts = (
    <>
      <Fact label="To accept" value={`${punchesOf(passed.punches)} of ${countOf(passed.people, 'person', 'people')}`} />
      <Fact label="Earliest" value={formatInstant(passed.firstAt)} />
      <Fact label="Latest" value={formatInstant(passed.lastAt)} />
    </>
  );
  return (
    <GuidedForm
      {...HEADING}
      flow={flow}
      submitLabel={`Accept ${punchesOf(passed.punches)}`}
      steps={[
        {
          title: 'Punches',
          fields: ['reason'],
          content: (
            <Card>
              {facts}
              {notPassed > 0 && <Fact label="Left in review for their place or face" value={punchesOf(notPassed)} />}
              {beingChecked > 0 && <Fact label="Still being checked" value={punchesOf(beingChecked)} />}
              <TextField
                control={flow.form.control}
                name="reason"
                label="Reason"
                hint="Each punch will count at its own time. The reason is logged, and the employees see it."
              />
            </Card>
          ),
          summary: (
            <>
              {facts}
              <Fact label="Reason" value={flow.values.reason} />
            </>
          ),
        },
      ]}
    />
  );
}

export function LatePunchesScreen({ route }: StaticScreenProps<{ kioskId?: string } | undefined>) {
  const kioskId = route.params?.kioskId;
  return (
    <FreshRead route={latePunchApi.summary} input={{ kioskId }} heading={HEADING}>
      {({ passed, ...others }) =>
        passed ? (
          <AcceptForm kioskId={kioskId} passed={passed} {...others} />
        ) : (
          <Screen {...HEADING}>
            <EmptyState
              icon="shield-checkmark"
              title="Nothing to accept"
              message="No late punch that passed its place and face checks is waiting."
            />
          </Screen>
        )
      }
    </FreshRead>
  );
}
