import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, DateField, SelectField } from '@/components/form/picked-fields';
import { describeStanding } from '@/components/leave/wording';
import { Banner } from '@/components/ui/banner';
import { optionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { useLeaveBalances } from '@/hooks/use-leave';
import { HALVES, leaveSpan, requestApi } from '@/shared/api/requests';
import type { Sent } from '@/shared/contract/route';
import { countOf } from '@/shared/format';

/** `employeeId` and `approved` are only for an administrator who files for someone. */
export type RequestValues = Sent<typeof requestApi.file> & { employeeId?: string; approved?: boolean };

const PARTS_OF_DAY = [{ value: null, label: 'Whole day' }, ...optionsOf(HALVES)];

export function DateRangeFields({ control }: { control: Control<RequestValues> }) {
  return (
    <Grid columnWidth={145}>
      <DateField control={control} name="dateFrom" label="First day" />
      <DateField control={control} name="dateTo" label="Last day (optional)" />
    </Grid>
  );
}

function Cost({ control }: { control: Control<RequestValues> }) {
  const { employeeId, ...values } = useWatch({ control });
  const span = leaveSpan.safeParse({ ...values, dateTo: values.dateTo ?? values.dateFrom }).data;
  const { data } = useApi(
    employeeId ? requestApi.leaveCostFor : requestApi.leaveCost,
    { ...span!, employeeId },
    { enabled: !!span },
  );
  if (!data) return null;
  if (data.refusal) return <Banner tone="warning" message={data.refusal} />;
  if (!data.days) return <Banner tone="warning" message="These dates hold no workday, so no leave is needed." />;
  return <Banner tone="good" message={`This takes ${countOf(data.days, 'day')}.`} />;
}

export function LeaveFields({ control }: { control: Control<RequestValues> }) {
  const [employeeId, leaveTypeId] = useWatch({ control, name: ['employeeId', 'leaveTypeId'] });
  const query = useLeaveBalances(employeeId);
  const chosen = query.data?.find((each) => each.leaveTypeId === leaveTypeId);
  return (
    <QueryView query={query}>
      {(balances) =>
        balances.length ? (
          <>
            <SelectField
              control={control}
              name="leaveTypeId"
              label="Leave type"
              hint={chosen && describeStanding(chosen)}
              options={balances.map((each) => ({
                value: each.leaveTypeId,
                label: each.name,
                detail: describeStanding(each),
              }))}
            />
            <DateRangeFields control={control} />
            <ChipsField control={control} name="half" label="Part of the day" options={PARTS_OF_DAY} />
            <Cost control={control} />
          </>
        ) : (
          <Banner tone="warning" message="There are no leave types yet. HR adds them in the admin area." />
        )
      }
    </QueryView>
  );
}
