import { useWhose } from '@/app/admin/reports/use-whose';
import { DateChoice } from '@/components/form/date-choice';
import { Labelled } from '@/components/form/labelled';
import { Card } from '@/components/ui/card';
import type { Option } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useToday } from '@/hooks/use-time-clock';
import { officeApi } from '@/shared/api/offices';
import { addMonths, startOfMonth } from '@/shared/calendar';
import { calendarDate } from '@/shared/contract/fields';

const MONTHS_SHOWN_FIRST = 6;

/** What the address asks for, and what else could be chosen. */
export function useCostScope() {
  const [{ employerId, officeId, client, start, end }] = useScreenParams();
  const today = useToday();
  const { whose, employers, loaded } = useWhose({ report: 'labour_cost', employerId }, today);
  const offices = useApi(officeApi.list, { limit: 500 }).data?.rows ?? [];
  return {
    loaded,
    employers,
    offices,
    scope: {
      employerId: whose.employerId,
      officeId,
      client,
      start: calendarDate.safeParse(start).data ?? addMonths(startOfMonth(today), 1 - MONTHS_SHOWN_FIRST),
      end: calendarDate.safeParse(end).data ?? today,
    },
  };
}

export function ScopeChoices({ scope, employers, offices }: ReturnType<typeof useCostScope>) {
  const [, setParams] = useScreenParams();
  const clients = [...new Set(offices.flatMap(({ client }) => client ?? []))].sort();
  const select = (
    field: 'employerId' | 'officeId' | 'client',
    label: string,
    options: Option<string | undefined>[],
  ) => (
    <Labelled label={label}>
      <Select
        label={label}
        options={options}
        value={scope[field]}
        onChange={(value) => setParams({ [field]: value })}
      />
    </Labelled>
  );
  const date = (field: 'start' | 'end', label: string) => (
    <Labelled label={label}>
      <DateChoice label={label} value={scope[field]} onChange={(value) => value && setParams({ [field]: value })} />
    </Labelled>
  );
  return (
    <Card>
      <Grid columnWidth={150}>
        {date('start', 'First day')}
        {date('end', 'Last day')}
        {employers.length > 0 && select('employerId', 'Employer', employers)}
        {offices.length > 1 &&
          select('officeId', 'Office', [
            { value: undefined, label: 'All offices' },
            ...offices.map(({ id, name }) => ({ value: id, label: name })),
          ])}
        {clients.length > 0 &&
          select('client', 'Client', [
            { value: undefined, label: 'All clients' },
            ...clients.map((name) => ({ value: name, label: name })),
          ])}
      </Grid>
    </Card>
  );
}
