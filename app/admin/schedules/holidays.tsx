import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { PresetButton } from '@/app/admin/preset-button';
import { RecordList } from '@/components/records/record-list';
import { Stepper } from '@/components/stepper';
import { optionsOf } from '@/components/ui/chips';
import { Pill } from '@/components/ui/pill';
import { Tabs } from '@/components/ui/tabs';
import { useAccess } from '@/hooks/use-access';
import type { RowOf } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { serverToday } from '@/lib/server-date';
import { HOLIDAY_TYPES, holidayApi } from '@/shared/api/holidays';
import { yearOf } from '@/shared/calendar';
import { countOf, formatDay } from '@/shared/format';
import { SuspensionList } from './suspensions';

const TONES = { regular: 'good', special_non_working: 'info', special_working: 'neutral' } as const;

const TABS = optionsOf({ holidays: 'Holidays', suspensions: 'Work suspensions' });

function describeWhoKeeps({ officeNames, departments, payGroupNames, swaps }: RowOf<typeof holidayApi.list>) {
  const who = [...officeNames, ...departments, ...payGroupNames].join(', ') || 'All';
  return swaps.length ? `${who} · swapped by ${countOf(swaps.length, 'group')}` : who;
}

function HolidayList({ tabs }: { tabs: ReactNode }) {
  const { navigate } = useNavigation();
  const [params, setParams] = useScreenParams();
  const [thisYear] = useState(() => yearOf(serverToday()));
  const year = Number(params.year) || thisYear;
  const mayAdd = useAccess().mayCall(holidayApi.create);
  return (
    <RecordList
      api={holidayApi}
      noun="holiday"
      eyebrow="Time"
      title="Holidays"
      subtitle={
        mayAdd ? 'The national list covers 2025 to 2027. Add the two Eids of 2027 when they are proclaimed.' : undefined
      }
      actions={<PresetButton preset="holidays" />}
      onOpen={(id) => navigate('Holiday', { id })}
      filters={{ year }}
      toolbar={<Stepper noun="year" label={String(year)} onStep={(step) => setParams({ year: String(year + step) })} />}
      empty={{
        icon: 'flag',
        title: `No holidays in ${year}`,
        message: 'Holiday pay is worked out only for the days listed here.',
      }}
      columns={[
        { title: 'Name', sort: 'name', width: 2, cell: (holiday) => holiday.name },
        { title: 'Date', sort: 'date', cell: (holiday) => formatDay(holiday.date) },
        {
          title: 'Type',
          sort: 'type',
          width: 1.7,
          cell: ({ type }) => <Pill tone={TONES[type]} label={HOLIDAY_TYPES[type]} />,
        },
        { title: 'For', width: 1.6, cell: describeWhoKeeps },
      ]}
    >
      {tabs}
    </RecordList>
  );
}

export function HolidaysScreen(): ReactNode {
  const [params, setParams] = useScreenParams();
  const chosen = params.tab === 'suspensions' ? 'suspensions' : 'holidays';
  const tabs = (
    <Tabs label="Days off work" options={TABS} chosen={chosen} onPress={(tab) => setParams({ tab, show: undefined })} />
  );
  return chosen === 'suspensions' ? <SuspensionList tabs={tabs} /> : <HolidayList tabs={tabs} />;
}
