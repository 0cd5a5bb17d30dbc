import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { withPlanned } from '@/app/admin/planned-changes';
import { RecordList } from '@/components/records/record-list';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { payItemApi } from '@/shared/api/pay-items';
import { formatDate } from '@/shared/format';
import { wordItemTax } from '@/shared/pay-item-wording';
import { whatItPays, whoGetsIt } from './describe';

export function PayItemList({ children }: { children: ReactNode }) {
  const { navigate } = useNavigation();
  return (
    <RecordList
      api={payItemApi}
      noun="pay item"
      eyebrow="Pay"
      title="Allowances"
      subtitle="Define it once, and it goes to a whole group: by the cutoff, day, hour or piece."
      actions={
        <Button size="small" kind="secondary" label="Service charges" onPress={() => navigate('ServiceCharges')} />
      }
      onOpen={(id) => (id ? navigate('PayItem', { id }) : navigate('PayItemForm'))}
      empty={{
        icon: 'gift',
        title: 'No pay items yet',
        message: 'Add rice, meals, transport, COLA, hazard pay, perfect attendance, a commission or a piece rate.',
      }}
      columns={[
        { title: 'Name', sort: 'name', width: 1.3, cell: (item) => item.name },
        { title: 'Pays', width: 2, cell: withPlanned(whatItPays) },
        { title: 'Given to', width: 1.4, cell: whoGetsIt },
        { title: 'Taxed as', width: 1.4, cell: wordItemTax },
        {
          title: 'Dates',
          width: 1.2,
          cell: ({ startDate, endDate, wageOrderRaise }) => (
            <Stack gap={2}>
              <Text variant="caption">
                {endDate ? `Until ${formatDate(endDate)}` : `From ${formatDate(startDate)}`}
              </Text>
              {wageOrderRaise && <Pill tone="warning" label="Raise due" />}
            </Stack>
          ),
        },
      ]}
    >
      {children}
    </RecordList>
  );
}
