import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PhotoRow } from '@/components/punch/photo-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid, Row } from '@/components/ui/layout';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { type RowOf, useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { enrolmentApi, MOST_REFERENCE_PHOTOS, photosIn } from '@/shared/api/enrolment';
import { formatInstant } from '@/shared/format';
import { ReasonDialog } from './reason-dialog';

function OfferedPhoto({ offer, onDecline }: { offer: RowOf<typeof enrolmentApi.offered>; onDecline: () => void }) {
  const approve = useAction(() => call(enrolmentApi.approve, { id: offer.id }), {
    done: `${offer.employeeName} is enrolled`,
  });
  const newUrls = photosIn(offer);
  const replaced = offer.enrolledUrls.length + newUrls.length - MOST_REFERENCE_PHOTOS;
  return (
    <Card
      title={offer.employeeName}
      subtitle={`Consented on ${formatInstant(offer.consentedAt)}. Approve only if every new photo shows them.`}
    >
      <PhotoRow
        photos={[
          ...newUrls.map((url) => ({ url, label: 'New photo' })),
          ...offer.enrolledUrls.map((url, index) => ({ url, label: index < replaced ? 'To be replaced' : 'Enrolled' })),
        ]}
      />
      <Row wrap gap={8}>
        <Button size="small" icon="checkmark" label="Approve" busy={approve.busy} onPress={approve.run} />
        <Button kind="danger" size="small" icon="close" label="Decline" onPress={onDecline} />
      </Row>
    </Card>
  );
}

function Lookalike({ pair: { id, photos } }: { pair: RowOf<typeof enrolmentApi.lookalikes> }) {
  const { navigate } = useNavigation();
  const dismiss = useAction(() => call(enrolmentApi.dismissLookalike, { id }));
  return (
    <Card
      title="One face, two employees"
      subtitle="Either could punch for the other. Remove the wrong photo, or confirm that these are two people."
    >
      <PhotoRow photos={photos.map(({ photoUrl, employeeName }) => ({ url: photoUrl, label: employeeName }))} />
      <Row wrap gap={8}>
        {photos.map(({ employeeId, employeeName }) => (
          <Button
            key={employeeId}
            kind="secondary"
            size="small"
            label={`Open ${employeeName}`}
            onPress={() => navigate('Employee', { id: employeeId })}
          />
        ))}
        <Button kind="quiet" size="small" label="They are two people" busy={dismiss.busy} onPress={dismiss.run} />
      </Row>
    </Card>
  );
}

function PhotoCards({ onDecline }: { onDecline: (offerId: string) => void }) {
  const offered = useApi(enrolmentApi.offered, { limit: 12 });
  const lookalikes = useApi(enrolmentApi.lookalikes, { limit: 12 });
  return (
    <QueryView query={offered}>
      {(offers) => (
        <QueryView query={lookalikes}>
          {(pairs) => {
            const unseen = offers.total + pairs.total - offers.rows.length - pairs.rows.length;
            if (!offers.total && !pairs.total)
              return (
                <Card>
                  <EmptyState
                    icon="images"
                    title="No photos to look at"
                    message="Reference photos that employees take wait here, and so does any face that is enrolled twice."
                  />
                </Card>
              );
            return (
              <>
                <Grid columnWidth={380} gap={16}>
                  {offers.rows.map((offer) => (
                    <OfferedPhoto key={offer.id} offer={offer} onDecline={() => onDecline(offer.id)} />
                  ))}
                  {pairs.rows.map((pair) => (
                    <Lookalike key={pair.id} pair={pair} />
                  ))}
                </Grid>
                {unseen > 0 && <Text color="muted">{unseen} more will show as you decide these.</Text>}
              </>
            );
          }}
        </QueryView>
      )}
    </QueryView>
  );
}

/** The dialog stands outside the list, so that a typed reason outlasts a change in it. */
export function Photos() {
  const [decliningId, setDecliningId] = useState<string>();
  return (
    <>
      <PhotoCards onDecline={setDecliningId} />
      {decliningId && (
        <ReasonDialog
          route={enrolmentApi.decline}
          id={decliningId}
          title="Decline these photos"
          action="Decline photos"
          hint="The new photos will be deleted."
          done="Photos declined"
          onClose={() => setDecliningId(undefined)}
        />
      )}
    </>
  );
}
