import { PhotoRow } from '@/components/punch/photo-row';
import { ZonePlot } from '@/components/punch/zone-plot';
import { PunchRow } from '@/components/time/punch-row';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Fact } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { marksToShow, type PunchDetail, punchReviewApi, REVIEW_MARKS } from '@/shared/api/punch-review';
import { REJECT_REASONS } from '@/shared/api/punches';
import { compassPoint } from '@/shared/compass';
import { PASSING_FACE_SCORE, PASSING_LIVENESS } from '@/shared/face-scores';
import { formatDistance, formatInstant } from '@/shared/format';
import { PunchDecision, type QueueProps } from './punch-decision';

function Score({ label, score, passing }: { label: string; score: number | null; passing: number }) {
  if (score === null) return null;
  // Rounded down, so that a failing score never reads as the pass mark.
  const shown = (Math.floor(score * 100) / 100).toFixed(2);
  return score >= passing ? (
    <Pill tone="good" label={`${label} ${shown}`} />
  ) : (
    <Pill tone="danger" label={`${label} ${shown}, needs ${passing.toFixed(2)}`} />
  );
}

function Faces({ punch }: { punch: PunchDetail }) {
  return (
    <>
      {punch.selfieUrl ? (
        <PhotoRow
          photos={[
            { url: punch.selfieUrl, label: 'Selfie' },
            ...punch.referenceUrls.map((url) => ({ url, label: 'Reference' })),
            { url: punch.headTurnUrl, label: punch.turnSide ? `Turn to their ${punch.turnSide}` : 'Head turn' },
          ]}
        />
      ) : (
        <Text variant="caption">
          {punch.evidenceWithheld ? 'Your role doesn’t see selfies or places.' : 'No selfie is stored for this punch.'}
        </Text>
      )}
      {punch.faceScore !== null && (
        <Row wrap gap={6}>
          <Score label="Match" score={punch.faceScore} passing={PASSING_FACE_SCORE} />
          <Score label="Liveness" score={punch.liveness} passing={PASSING_LIVENESS} />
        </Row>
      )}
    </>
  );
}

function Whereabouts({ punch }: { punch: PunchDetail }) {
  const { fix, office, madeElsewhere, distanceM, deviceModel, deviceSharedWith } = punch;
  const wasAnywhere = punch.remotePlace === 'anywhere';
  return (
    <Row wrap gap={16} align="flex-start">
      {fix && office && <ZonePlot fix={fix} office={office} />}
      <Stack gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
        {office && wasAnywhere && <Fact label="Nearest office" value={office.name} />}
        {office && !wasAnywhere && <Fact label="Zone" value={`${office.name}, ${formatDistance(office.radiusM)}`} />}
        {madeElsewhere && <Fact label="Zone" value="Another office" />}
        {fix && office && distanceM !== null && (
          <Fact
            label="Place"
            value={`${formatDistance(distanceM)} ${compassPoint(office, fix)}, ±${formatDistance(fix.accuracyM)}`}
          />
        )}
        {punch.kioskName && <Fact label="Kiosk" value={punch.kioskName} />}
        {fix && wasAnywhere && <Fact label="Coordinates" value={`${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)}`} />}
        {deviceModel && <Fact label="Device" value={deviceModel} />}
        {deviceSharedWith.length > 0 && <Fact label="Also used by" value={deviceSharedWith.join(', ')} />}
        {!punch.otherChecks && <Fact label="Received" value={formatInstant(punch.receivedAt)} />}
      </Stack>
    </Row>
  );
}

/** For a punch that was rejected for its age, its clock or a revoked kiosk. */
function Timing({ punch: { at, receivedAt, capturedAt, rejectReason, otherChecks } }: { punch: PunchDetail }) {
  if (!otherChecks) return null;
  const checks = { ...REJECT_REASONS, passed: { label: 'Passed' }, waiting: { label: 'Still being checked' } };
  return (
    <Stack gap={4}>
      <Fact label="Time that counts if accepted" value={formatInstant(at)} />
      <Fact label="Arrived" value={formatInstant(receivedAt)} />
      {rejectReason === 'clock_changed' && capturedAt && (
        <Fact label="The device’s clock showed" value={formatInstant(capturedAt)} />
      )}
      <Fact label="Place and face" value={checks[otherChecks].label} />
    </Stack>
  );
}

/** What is in doubt comes first, so that a phone shows it together with the buttons. */
function Evidence({ punch }: { punch: PunchDetail }) {
  const isAboutPlace = punch.rejectReason === 'outside_zone' || punch.rejectReason === 'low_accuracy';
  const faces = <Faces punch={punch} />;
  const whereabouts = <Whereabouts punch={punch} />;
  return (
    <>
      {isAboutPlace ? whereabouts : faces}
      <Divider />
      {isAboutPlace ? faces : whereabouts}
    </>
  );
}

/** All that HR needs to judge one punch, with the buttons to accept or void it. */
export function PunchCard({ id, ...queue }: QueueProps & { id: string }) {
  return (
    <QueryView query={useApi(punchReviewApi.get, { id })}>
      {(punch) => (
        <Card title={punch.employeeName} action={<PunchDecision key={id} punch={punch} {...queue} />}>
          <PunchRow punch={punch} />
          <Timing punch={punch} />
          {marksToShow(punch).map((mark) => (
            <Banner
              key={mark}
              tone={punch.inReview ? 'warning' : 'neutral'}
              title={REVIEW_MARKS[mark].label}
              message={REVIEW_MARKS[mark].meaning}
            />
          ))}
          {punch.note && <Banner tone="neutral" title="HR’s reason" message={punch.note} />}
          <Evidence punch={punch} />
        </Card>
      )}
    </QueryView>
  );
}
