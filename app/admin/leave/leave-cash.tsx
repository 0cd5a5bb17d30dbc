import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { ConvertTab } from './convert-tab';
import { DueTab } from './due-tab';
import { ExpiredTab } from './expired-tab';

const counted = (label: string, people = 0) => (people ? `${label} (${people.toLocaleString('en-US')})` : label);

export function LeaveCashScreen({ route }: StaticScreenProps<{ tab?: string } | undefined>) {
  const [, setParams] = useScreenParams();
  const { due, expired } = useApi(leaveCashApi.waiting, {}).data ?? {};
  const wanted = route.params?.tab;
  const tabs = [
    { value: 'convert', label: 'Convert', Content: ConvertTab },
    { value: 'due', label: counted('Due in cash', due), Content: DueTab },
  ];
  if (expired || wanted === 'expired')
    tabs.push({ value: 'expired', label: counted('Expired', expired), Content: ExpiredTab });
  const { value, Content } = tabs.find((tab) => tab.value === wanted) ?? tabs[0]!;
  return (
    <Screen wide back eyebrow="Leave" title="Leave to cash">
      <Tabs label="Stages" options={tabs} chosen={value} onPress={(tab) => setParams({ tab })} />
      <Content />
    </Screen>
  );
}
