import { ArrangementRow } from '@/components/punch/arrangement-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { useParts } from '@/lib/device/parts';
import { homeZoneApi, remoteWorkApi } from '@/shared/api/remote-work';
import { WORST_ACCURACY_M } from '@/shared/geofence';
import { worksAtHome } from '@/shared/remote-work';
import { t } from '@/shared/translate';

/** Every later punch is measured from this fix, so it waits for a better one than a punch needs. */
const GOOD_ACCURACY_M = WORST_ACCURACY_M / 2;

function SendHomeButton({ label }: { label: string }) {
  const { locator } = useParts();
  const send = useAction(
    async () => {
      const fix = await locator.locate(({ accuracyM }) => accuracyM > 0 && accuracyM <= GOOD_ACCURACY_M);
      if (typeof fix === 'string')
        throw new Error(t('Your location wasn’t found. Allow precise location, and try near a window.'));
      await call(homeZoneApi.offer, fix);
    },
    {
      confirm: {
        title: t('Are you at home now?'),
        message: t('HR will see where you are, and can make it your home zone.'),
        action: t('Send this place'),
      },
      done: t('Sent to HR'),
    },
  );
  return (
    <Row>
      <Button kind="secondary" size="small" icon="locate" label={label} busy={send.busy} onPress={send.run} />
    </Row>
  );
}

/** For someone who may work at home. */
export function HomeZoneNotice() {
  const work = useApi(remoteWorkApi.mine, {}).data;
  if (!work || !worksAtHome(work)) return null;
  if (work.homeOfferedAt)
    return (
      <Banner
        title={t('Your home’s place is with HR')}
        message={t('You can clock in there once it is approved. You’ll get a message.')}
      >
        <SendHomeButton label={t('Send it again')} />
      </Banner>
    );
  if (work.homeSetAt) return <SendHomeButton label={t('I have moved')} />;
  return (
    <Banner
      tone="warning"
      title={t('Your home zone isn’t set')}
      message={t('To clock in at home, send your place while you are there.')}
    >
      <SendHomeButton label={t('Send my home’s place')} />
    </Banner>
  );
}

export function MyRemoteWork() {
  const work = useApi(remoteWorkApi.mine, {}).data;
  if (!work?.arrangements.length) return null;
  return (
    <Card title={t('Remote work')} subtitle={t('A night shift goes by the day on which it starts.')}>
      {work.arrangements.map((arrangement) => (
        <ArrangementRow key={arrangement.id} arrangement={arrangement} today={work.today} />
      ))}
      <HomeZoneNotice />
    </Card>
  );
}
