import type { StaticScreenProps } from '@react-navigation/native';
import { UnmatchedKioskPunches } from '@/app/admin/kiosks/unmatched-punches';
import { OfferedHomes, useOfferedHomeCount } from '@/app/admin/remote-work/offered-homes';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useAccess, useApiIfAllowed } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { enrolmentApi } from '@/shared/api/enrolment';
import { faceCheckApi } from '@/shared/api/face-check';
import { unmatchedKioskPunchApi } from '@/shared/api/kiosks';
import { punchReviewApi } from '@/shared/api/punch-review';
import { homeZoneApi } from '@/shared/api/remote-work';
import { AllPunches } from './all-punches';
import { HeadTurns } from './head-turns';
import { OftenRefused } from './often-refused';
import { Photos } from './photos';
import { Queue } from './queue';

const TABS = [
  { value: 'queue', label: 'To review', Content: Queue, route: punchReviewApi.queue },
  { value: 'numbers', label: 'Wrong numbers', Content: UnmatchedKioskPunches, route: unmatchedKioskPunchApi.list },
  { value: 'photos', label: 'Reference photos', Content: Photos, route: enrolmentApi.offered },
  { value: 'homes', label: 'Homes', Content: OfferedHomes, route: homeZoneApi.offered },
  { value: 'refused', label: 'Often refused', Content: OftenRefused, route: punchReviewApi.oftenRefused },
  { value: 'all', label: 'All punches', Content: AllPunches, route: punchReviewApi.list },
  { value: 'turns', label: 'Head turns', Content: HeadTurns, route: faceCheckApi.setOffice },
] as const;
type Tab = (typeof TABS)[number]['value'];
const SHOWN_ONLY_IN_USE: Tab[] = ['numbers', 'homes'];

export function PunchReviewScreen({ route }: StaticScreenProps<{ tab?: Tab } | undefined>) {
  const [, setParams] = useScreenParams();
  const counts = useApi(punchReviewApi.counts, {}).data;
  const homes = useOfferedHomeCount();
  const numbers = useApiIfAllowed(unmatchedKioskPunchApi.list, { limit: 1 }).data?.total;
  const waiting: Partial<Record<Tab, number>> = counts
    ? { queue: counts.punches, numbers, homes, photos: counts.photos + counts.lookalikes }
    : {};
  const { mayCall } = useAccess();
  const isOfUse = (tab: Tab) => !SHOWN_ONLY_IN_USE.includes(tab) || !!waiting[tab] || tab === route.params?.tab;
  const tabs = TABS.filter((tab) => mayCall(tab.route) && isOfUse(tab.value));
  const open = tabs.find(({ value }) => value === route.params?.tab) ?? tabs[0]!;
  return (
    <Screen wide eyebrow="Time" title="Punch review">
      <Tabs<Tab>
        label="Parts of the review"
        options={tabs.map(({ value, label }) => ({
          value,
          label: waiting[value] ? `${label} · ${waiting[value]}` : label,
        }))}
        chosen={open.value}
        onPress={(tab) => setParams({ tab })}
      />
      <open.Content />
    </Screen>
  );
}
