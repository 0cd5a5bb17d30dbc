import { useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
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

/** Says what a changed hire date would do. */
export function HireDateNotice({ employment, typed }: { employment: Employment; typed: unknown }) {
  const corrected = calendarDate.safeParse(typed).data;
  if (!corrected || corrected === employment.hiredOn) return null;
  const ifBack = employment.separatedOn
    ? 'If they have come back, leave this date and rehire them.'
    : 'If they left and came back, leave this date: separate them, then rehire them.';
  return (
    <Banner
      tone="warning"
      title={effectOnPay(employment, corrected)}
      message={`Their service and leave credits will count from the new date. ${corrected > employment.hiredOn ? ifBack : ''}`}
    />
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
      <HireDateNotice employment={employment} typed={typed} />
    </FormDialog>
  );
}
