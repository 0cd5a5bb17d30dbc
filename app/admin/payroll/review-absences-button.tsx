import { useState } from 'react';
import { type Absence, absencesToReview, ReviewAbsencesDialog } from '@/app/admin/attendance/review-absences';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { useRecompute } from './recompute-button';

interface Props {
  periodId: string;
  employeeId: string;
  name: string;
  /** Any date in the period. */
  date: CalendarDate;
}

/** Reviews one person's absences in a period, and brings their draft up to date. */
export function ReviewAbsencesButton({ periodId, employeeId: id, name, date }: Props) {
  const [absences, setAbsences] = useState<Absence[]>();
  const recompute = useRecompute({ id: periodId, employeeId: id });
  const open = useAction(() => call(timeRecordApi.ofEmployee, { id, period: date }), {
    onDone({ days }) {
      const left = absencesToReview({ id, name, days });
      // With none left, it is only the draft that is behind.
      if (left.length) setAbsences(left);
      else void recompute.run();
    },
  });
  return (
    <>
      <Button
        size="small"
        kind="secondary"
        icon="checkmark-done"
        label="Review absences"
        busy={open.busy || recompute.busy}
        onPress={open.run}
      />
      {absences && (
        <ReviewAbsencesDialog absences={absences} onReviewed={recompute.run} onClose={() => setAbsences(undefined)} />
      )}
    </>
  );
}
