import { useNavigation } from '@react-navigation/native';
import { RecordList } from '@/components/records/record-list';
import { Pill } from '@/components/ui/pill';
import { officeApi, WAGE_REGIONS } from '@/shared/api/offices';

export function OfficesScreen() {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={officeApi}
      noun="office"
      eyebrow="People"
      title="Offices"
      onOpen={(id) => navigate('Office', { id })}
      empty={{ icon: 'location', title: 'No offices yet', message: 'Add each place where people clock in.' }}
      columns={[
        { title: 'Name', sort: 'name', width: 2, cell: ({ name, client }) => (client ? `${name} · ${client}` : name) },
        { title: 'Wage region', sort: 'wageRegion', width: 2, cell: (office) => WAGE_REGIONS[office.wageRegion] },
        {
          title: 'Punches from',
          width: 2,
          cell: ({ allowsBrowser }) => (
            <Pill tone={allowsBrowser ? 'warning' : 'good'} label={allowsBrowser ? 'App and browser' : 'App only'} />
          ),
        },
        {
          title: 'Radius',
          sort: 'radiusM',
          numeric: true,
          cell: (office) => `${office.radiusM.toLocaleString('en-US')} m`,
        },
      ]}
    />
  );
}
