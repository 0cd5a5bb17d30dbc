import { useState } from 'react';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { payItemApi } from '@/shared/api/pay-items';
import { latestOwnAmounts, OwnAmountDialog, whatTheyGet } from './own-amount-dialog';

/** The company's pay items that one person gets. It shows nothing where there are none. */
export function EmployeeItems({ employeeId }: { employeeId: string }) {
  const items = useApi(payItemApi.ofEmployee, { id: employeeId }).data ?? [];
  const [editedId, setEditedId] = useState<string>();
  const edited = items.find(({ id }) => id === editedId);
  if (!items.length) return null;
  return (
    <Card title="Pay items">
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={item.name}
          detail={`${whatTheyGet(item, item.basis)}\n${latestOwnAmounts(item)}`.trim()}
          onPress={item.changeable ? () => setEditedId(item.id) : undefined}
        />
      ))}
      {edited && (
        <OwnAmountDialog
          item={edited}
          person={{ employeeId, ownAmounts: edited.ownAmounts }}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Card>
  );
}
