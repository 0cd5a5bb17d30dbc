import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { asItStands } from '@/components/time/day-times';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { attendanceApi, type Reviewable } from '@/shared/api/attendance';
import type { Exception } from '@/shared/api/time-records';
import type { Received } from '@/shared/contract/route';
import { reviewsInForce, wordReview } from '@/shared/day-wording';
import { formatMinutes } from '@/shared/format';

export type EmployeeDay = Received<typeof attendanceApi.day>;

const ACCEPTING: Record<Reviewable, string> = {
  absent: 'Mark as reviewed',
  long_gap: 'Excuse',
  double_punch: 'Accept as it is',
  off_shift: 'Accept as it is',
};

const isReviewable = (exception: Exception): exception is Reviewable => exception in ACCEPTING;

const daysOf = ({ employee, date }: EmployeeDay) => [{ employeeId: employee.id, date }];

function DockDialog({ day, onClose }: { day: EmployeeDay; onClose: () => void }) {
  const form = useApiForm(attendanceApi.review.input, (values) => call(attendanceApi.review, values).then(onClose), {
    days: daysOf(day),
    exception: 'long_gap',
    decision: 'docked',
  });
  return (
    <FormDialog title="Dock the gap" form={form} submitLabel="Dock the gap" onClose={onClose}>
      <Text>
        Of the {formatMinutes(asItStands(day).gapMin)} clocked out, the time beyond the break will not be paid.
      </Text>
      <TextField control={form.control} name="note" label="Reason" hint={`${day.employee.name} will see it.`} />
    </FormDialog>
  );
}

/** What HR can say of an exception that may be true as it stands. */
export function ReviewButtons({ day, exception }: { day: EmployeeDay; exception: Exception }) {
  const [docking, setDocking] = useState(false);
  const accept = useAction((accepted: Reviewable) =>
    call(attendanceApi.review, { days: daysOf(day), exception: accepted }),
  );
  const mayReview = useAccess().mayCall(attendanceApi.review);
  if (!mayReview || !isReviewable(exception)) return null;
  return (
    <Row wrap gap={8}>
      <Button
        kind="secondary"
        size="small"
        label={ACCEPTING[exception]}
        busy={accept.busy}
        onPress={() => accept.run(exception)}
      />
      {exception === 'long_gap' && (
        <Button kind="secondary" size="small" label="Dock" onPress={() => setDocking(true)} />
      )}
      {docking && <DockDialog day={day} onClose={() => setDocking(false)} />}
    </Row>
  );
}

/** What HR has said of the day, each with the way to take it back. */
export function DayDecisions({ day }: { day: EmployeeDay }) {
  const undo = useAction((exception: Reviewable) => call(attendanceApi.undoReview, { days: daysOf(day), exception }));
  const mayUndo = useAccess().mayCall(attendanceApi.undoReview);
  const { exceptions } = asItStands(day);
  return reviewsInForce({ exceptions, reviews: day.decisions }).map(({ exception, decision, note }) => (
    <Banner key={exception} tone="good" title={wordReview({ exception, decision })} message={note ?? undefined}>
      {mayUndo && isReviewable(exception) && (
        <Row>
          <Button kind="secondary" size="small" label="Undo" busy={undo.busy} onPress={() => undo.run(exception)} />
        </Row>
      )}
    </Banner>
  ));
}
