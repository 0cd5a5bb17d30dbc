import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { StoredPhoto } from '@/components/stored-photo';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import { unmatchedKioskPunchApi, type UnmatchedPunch } from '@/shared/api/kiosks';
import { PUNCH_TYPES } from '@/shared/api/punches';
import { formatInstant } from '@/shared/format';
import { KIOSK_PROBLEMS } from '@/shared/kiosk-wording';

function AssignDialog({ punch, onClose }: { punch: UnmatchedPunch; onClose: () => void }) {
  const form = useRouteForm(unmatchedKioskPunchApi.assign, {
    initial: { id: punch.id, employeeId: punch.looksLike?.id, reason: 'The number was mistyped at the kiosk.' },
    done: 'The punch is accepted',
    onDone: onClose,
  });
  return (
    <FormDialog title="Whose punch is this?" form={form} submitLabel="Accept the punch" onClose={onClose}>
      <RecordField control={form.control} name="employeeId" label="Employee" api={employeeApi} />
      <TextField control={form.control} name="reason" label="Reason" hint="It is logged, and the employee sees it." />
    </FormDialog>
  );
}

function UnmatchedCard({ punch }: { punch: UnmatchedPunch }) {
  const [assigning, setAssigning] = useState(false);
  const discard = useAction(() => call(unmatchedKioskPunchApi.discard, { id: punch.id }), {
    confirm: {
      title: 'Discard this punch?',
      message: 'It will count for nobody, and its selfie is deleted.',
      action: 'Discard',
      destructive: true,
    },
    done: 'The punch is discarded',
  });
  return (
    <Card title={PUNCH_TYPES[punch.type]} subtitle={formatInstant(punch.at)} style={{ flexGrow: 1, maxWidth: 560 }}>
      <Row wrap align="flex-start">
        {punch.selfieUrl && <StoredPhoto url={punch.selfieUrl} label="Selfie" style={{ width: 112, height: 140 }} />}
        <Stack gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 }}>
          <Fact label="Number typed" value={punch.typedNo} />
          <Fact label="Looks like" value={punch.looksLike?.name} />
          <Fact label="Kiosk" value={punch.kioskName} />
          <Fact label="Office" value={punch.officeName} />
        </Stack>
      </Row>
      {punch.fromRevokedKiosk && <Banner tone="warning" message="It arrived after its kiosk was revoked." />}
      {punch.rejectReason && <Banner tone="warning" message={KIOSK_PROBLEMS[punch.rejectReason].cause} />}
      <Row wrap gap={8} justify="flex-end">
        <Button kind="danger" size="small" label="Discard" busy={discard.busy} onPress={discard.run} />
        <Button size="small" label="Say whose it is" onPress={() => setAssigning(true)} />
      </Row>
      {assigning && <AssignDialog punch={punch} onClose={() => setAssigning(false)} />}
    </Card>
  );
}

export function UnmatchedKioskPunches() {
  return (
    <QueryView query={useApi(unmatchedKioskPunchApi.list, {})}>
      {({ rows }) =>
        rows.length ? (
          <>
            <Text color="muted">
              These were made under a number that is nobody’s, or that does not go with the face. The oldest come first.
            </Text>
            <Grid columnWidth={340}>
              {rows.map((punch) => (
                <UnmatchedCard key={punch.id} punch={punch} />
              ))}
            </Grid>
          </>
        ) : (
          <Card>
            <EmptyState icon="keypad" title="Every kiosk punch has its person" />
          </Card>
        )
      }
    </QueryView>
  );
}
