import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type Employment, employmentApi } from '@/shared/api/employments';
import { addDays, type CalendarDate, clippedTo } from '@/shared/calendar';
import { calendarDate } from '@/shared/contract/fields';
import { formatRange } from '@/shared/format';

export const ONLY_A_CORRECTION = 'Change it only to correct a mistake.';

function effectOnPay({ hiredOn, paidFrom, paidThrough }: Employment, corrected: CalendarDate) {
  if (corrected < hiredOn)
    return `They count as employed for ${formatRange({ start: corrected, end: addDays(hiredOn, -1) })} too, and the next payslip pays what posted periods owe for it.`;
  const paid = paidFrom && paidThrough ? [{ start: paidFrom, end: paidThrough }] : [];
  const [lost] = clippedTo(paid, { start: hiredOn, end: addDays(corrected, -1) });
  return lost ? `This takes back the pay that was posted for ${formatRange(lost)}.` : 'This takes back no posted pay.';
}

/** Says what a changed hire date would do. `onLeave` is called before it opens the flow that HR may have meant. */
export function HireDateNotice({
  id,
  employment,
  typed,
  onLeave,
}: {
  id: string;
  employment: Employment;
  typed: unknown;
  onLeave: () => void;
}) {
  const { navigate } = useNavigation();
  const { hiredOn, separatedOn } = employment;
  const corrected = calendarDate.safeParse(typed).data;
  if (!corrected || corrected === hiredOn) return null;
  const flow = separatedOn ? 'Rehire' : 'Separate';
  const isAfterLeaving = separatedOn !== null && corrected > separatedOn;
  function openFlow() {
    onLeave();
    navigate(flow, { id });
  }
  return (
    <Banner
      tone="warning"
      title={isAfterLeaving ? 'This is after their last day.' : effectOnPay(employment, corrected)}
      message={isAfterLeaving ? undefined : 'Their service and leave credits will count from the new date.'}
    >
      {corrected > hiredOn && (
        <Stack gap={8} align="flex-start">
          <Text variant="caption" color="ink">
            {separatedOn
              ? 'If they are coming back, rehire them instead.'
              : 'If they left and came back, separate them and then rehire them instead.'}
          </Text>
          <Button kind="secondary" size="small" label={flow} onPress={openFlow} />
        </Stack>
      )}
    </Banner>
  );
}

export function HireDateDialog({
  id,
  employment,
  onClose,
}: {
  id: string;
  employment: Employment;
  onClose: () => void;
}) {
  const form = useRouteForm(employmentApi.correct, {
    initial: { id, employmentId: employment.id, hiredOn: employment.hiredOn },
    done: 'Saved',
    onDone: onClose,
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'hiredOn' });
  return (
    <FormDialog title="Correct the hire date" form={form} submitLabel="Save" onClose={onClose}>
      <DateField control={control} name="hiredOn" label="Hire date" hint={ONLY_A_CORRECTION} />
      <HireDateNotice id={id} employment={employment} typed={typed} onLeave={onClose} />
    </FormDialog>
  );
}
