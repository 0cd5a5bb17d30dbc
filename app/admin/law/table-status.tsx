import { IfAllowed } from '@/components/access';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { useToday } from '@/hooks/use-time-clock';
import { lawApi } from '@/shared/api/law';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { DeleteTableButton } from './delete-table';

type Dated = { id?: string; from: CalendarDate };

interface Props {
  table: Dated;
  among: Dated[];
  removal?: typeof lawApi.remove;
}

export function TableStatus({ table, among, removal = lawApi.remove }: Props) {
  const today = useToday();
  const { id } = table;
  return (
    <Row wrap gap={8}>
      {table.from > today ? (
        <Pill tone="info" label="Upcoming" />
      ) : table === inForceOn(among, today) ? (
        <Pill tone="good" label="In force" />
      ) : (
        <Pill label="Replaced" />
      )}
      <IfAllowed to={removal}>{id && <DeleteTableButton id={id} removal={removal} />}</IfAllowed>
    </Row>
  );
}
