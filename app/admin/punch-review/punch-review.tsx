import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { punchReviewApi } from '@/shared/api/punch-review';
import { AllPunches } from './all-punches';
import { HeadTurns } from './head-turns';
import { OftenRefused } from './often-refused';
import { Photos } from './photos';
import { Queue } from './queue';

const TABS = [
  { value: 'queue', label: 'To review', Content: Queue },
  { value: 'photos', label: 'Reference photos', Content: Photos },
  { value: 'refused', label: 'Often refused', Content: OftenRefused },
  { value: 'all', label: 'All punches', Content: AllPunches },
  { value: 'turns', label: 'Head turns', Content: HeadTurns },
] as const;
type Tab = (typeof TABS)[number]['value'];

export function PunchReviewScreen({ route }: StaticScreenProps<{ tab?: Tab } | undefined>) {
  const [, setParams] = useScreenParams();
  const counts = useApi(punchReviewApi.counts, {}).data;
  const waiting: Partial<Record<Tab, number>> = counts
    ? { queue: counts.punches, photos: counts.photos + counts.lookalikes }
    : {};
  const open = TABS.find(({ value }) => value === route.params?.tab) ?? TABS[0];
  return (
    <Screen wide eyebrow="Time" title="Punch review">
      <Tabs<Tab>
        label="Parts of the review"
        options={TABS.map(({ value, label }) => ({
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
