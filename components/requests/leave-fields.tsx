import { type Control, useWatch } from 'react-hook-form';
import { ChipsField, DateField, SelectField } from '@/components/form/picked-fields';
import { describeStanding } from '@/components/leave/wording';
import { Banner } from '@/components/ui/banner';
import { wordedOptionsOf } from '@/components/ui/chips';
import { Grid } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/states';
import { useLeaveBalances } from '@/hooks/use-leave';
import { HALVES } from '@/shared/api/requests';
import { t } from '@/shared/translate';
import type { RequestValues } from './form-values';

const partsOfDay = () => [{ value: null, label: t('Whole day') }, ...wordedOptionsOf(HALVES)];

export function DateRangeFields({ control }: { control: Control<RequestValues> }) {
  return (
    <Grid columnWidth={145}>
      <DateField control={control} name="dateFrom" label={t('First day')} />
      <DateField control={control} name="dateTo" label={t('Last day (optional)')} />
    </Grid>
  );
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
              label={t('Leave type')}
              hint={chosen && describeStanding(chosen)}
              options={balances.map((each) => ({
                value: each.leaveTypeId,
                label: each.name,
                detail: describeStanding(each),
              }))}
            />
            <DateRangeFields control={control} />
            <ChipsField control={control} name="half" label={t('Part of the day')} options={partsOfDay()} />
          </>
        ) : (
          <Banner tone="warning" message={t('There are no leave types yet. HR adds them in the admin area.')} />
        )
      }
    </QueryView>
  );
}
