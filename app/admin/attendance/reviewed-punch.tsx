import { useNavigation } from '@react-navigation/native';
import { PunchDecision } from '@/app/admin/punch-review/punch-decision';
import { StoredPhoto } from '@/components/stored-photo';
import { PunchRow } from '@/components/time/punch-row';
import { Button } from '@/components/ui/button';
import { Divider, Row, Stack } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { punchReviewApi } from '@/shared/api/punch-review';
import type { Punch } from '@/shared/api/punches';
import { formatDistance } from '@/shared/format';

/** A punch with its selfie and distance, and the buttons that accept or void it. */
export function ReviewedPunch({ punch, stray }: { punch: Punch; stray: boolean }) {
  const { navigate } = useNavigation();
  const { id } = punch;
  return (
    <Stack gap={10}>
      <Divider />
      <PunchRow punch={punch} stray={stray} />
      <QueryView query={useApi(punchReviewApi.get, { id })}>
        {(detail) => (
          <Row align="flex-start">
            {detail.selfieUrl && (
              <StoredPhoto url={detail.selfieUrl} label="Selfie" style={{ width: 72, height: 90 }} />
            )}
            <Stack grow gap={8}>
              {detail.office && detail.distanceM !== null && (
                <Text>
                  {formatDistance(detail.distanceM)} from {detail.office.name}
                </Text>
              )}
              {detail.note && <Text variant="caption">Reason: {detail.note}</Text>}
              <Row wrap gap={8}>
                <PunchDecision punch={detail} />
                {punch.source !== 'hr' && !detail.evidenceWithheld && (
                  <Button kind="quiet" size="small" label="Details" onPress={() => navigate('AdminPunch', { id })} />
                )}
              </Row>
            </Stack>
          </Row>
        )}
      </QueryView>
    </Stack>
  );
}
