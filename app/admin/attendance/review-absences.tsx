import { Field } from '@/components/form/field';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { OptionList } from '@/components/ui/option-list';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { attendanceApi, type DayInBrief, type ReviewedDays } from '@/shared/api/attendance';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { toggled } from '@/shared/collections';
import type { Sent } from '@/shared/contract/route';
import { countOf, formatDay } from '@/shared/format';

type Day = ReviewedDays['days'][number];
type Review = Sent<typeof attendanceApi.review>;
export type Absence = Day & { name: string };

/** A day with a punch that fits no shift may be no absence at all. */
const isPlainAbsence = (day: DayInBrief) => day.exceptions.length === 1 && openExceptionsOf(day).includes('absent');

export const absencesToReview = ({ id, name, days }: { id: string; name: string; days: DayInBrief[] }): Absence[] =>
  days.filter(isPlainAbsence).map(({ date }) => ({ employeeId: id, date, name }));

const keyOf = ({ employeeId, date }: Day) => `${employeeId} ${date}`;

function AbsenceList({
  absences,
  ticked,
  onChange,
}: {
  absences: Absence[];
  ticked: Day[];
  onChange: (days: Day[]) => void;
}) {
  const keys = ticked.map(keyOf);
  const all = ticked.length === absences.length;
  function flip(key: string) {
    const kept = new Set(toggled(keys, key));
    onChange(absences.filter((absence) => kept.has(keyOf(absence))));
  }
  return (
    <>
      <Row justify="space-between">
        <Text variant="caption">
          {ticked.length} of {absences.length} selected
        </Text>
        <Button
          kind="quiet"
          size="small"
          label={all ? 'Select none' : 'Select all'}
          onPress={() => onChange(all ? [] : absences)}
        />
      </Row>
      <OptionList
        several
        options={absences.map((absence) => ({
          value: keyOf(absence),
          label: absence.name,
          detail: formatDay(absence.date),
        }))}
        chosen={keys}
        onPress={flip}
      />
    </>
  );
}

interface Props {
  absences: Absence[];
  onReviewed?: () => unknown;
  onClose: () => void;
}

export function ReviewAbsencesDialog({ absences, onReviewed, onClose }: Props) {
  async function review(values: Review) {
    const { reviewed } = await call(attendanceApi.review, values);
    showDone(`${countOf(reviewed, 'absence')} reviewed`);
    onClose();
    onReviewed?.();
  }
  const form = useApiForm(attendanceApi.review.input, review, { days: absences, exception: 'absent' });
  return (
    <FormDialog title="Review absences" form={form} submitLabel="Mark as reviewed" onClose={onClose}>
      <Text>A reviewed absence stays in the record and stays unpaid. It no longer needs attention.</Text>
      <TextField control={form.control} name="note" label="Note" hint="Optional. It is logged with your name." />
      <Field<Review, Day[]> control={form.control} name="days" label="True absences">
        {({ value, onChange }) => <AbsenceList absences={absences} ticked={value ?? []} onChange={onChange} />}
      </Field>
    </FormDialog>
  );
}
