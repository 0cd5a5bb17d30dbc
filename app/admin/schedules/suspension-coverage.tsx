import { type Control, useWatch } from 'react-hook-form';
import type { RecordValues } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { type SuspendedShift, suspensionApi } from '@/shared/api/suspensions';
import { countOf, formatDay, formatHours } from '@/shared/format';
import { describeSuspendedPay } from '@/shared/suspension-wording';

export type SuspensionControl = Control<RecordValues<typeof suspensionApi>>;

const describeLoss = ({ part }: SuspendedShift) =>
  part ? `The shift of ${formatDay(part.date)} loses ${formatHours(part)}` : 'Called off whole';

/** What the form's values would do, shift by shift. */
export function SuspensionCoverage({ control }: { control: SuspensionControl }) {
  const { dateFrom = '', dateTo, timeFrom, timeTo, officeIds, paid } = useWatch({ control });
  const scope = { dateFrom, dateTo, timeFrom, timeTo, officeIds: officeIds?.join() || undefined };
  const enabled = suspensionApi.coverage.input.safeParse(scope).success;
  const query = useApi(suspensionApi.coverage, scope, { enabled, keepPrevious: true });
  if (!enabled) return null;
  return (
    <QueryView query={query}>
      {({ people, shifts, paidAfterMin }) =>
        people ? (
          <Card
            title={`Covers ${countOf(people, 'person', 'people')}`}
            subtitle="They are told in the app when you save or delete it."
          >
            {shifts.map((shift, index) => (
              <ListRow
                key={index}
                title={shift.name}
                detail={describeLoss(shift)}
                trailing={<Pill tone="neutral" label={countOf(shift.people, 'person', 'people')} />}
              />
            ))}
            <Banner message={describeSuspendedPay(paid ? 0 : paidAfterMin)} />
          </Card>
        ) : (
          <Banner
            tone="warning"
            title="Covers nobody"
            message="Nobody has a shift there at that time. Check the date."
          />
        )
      }
    </QueryView>
  );
}
