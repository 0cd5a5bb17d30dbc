import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import type { CalendarDate } from '@/shared/calendar';
import { toggled } from '@/shared/collections';
import type { Revision } from '@/shared/contract/dated-terms';
import { formatDate } from '@/shared/format';

interface Props<Values extends FieldValues, Terms> {
  form: Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'reset'>;
  record: (Terms & { planned: (Terms & { from: CalendarDate })[] }) | undefined;
  describe: (terms: Terms) => string;
}

/** Today's terms of a shift or a leave type beside those to come, which its form can edit, move or call off. */
export function PlannedChanges<Values extends FieldValues, Terms>({ form, record, describe }: Props<Values, Terms>) {
  const { effectiveFrom, cancelPlanned = [] } = useWatch({ control: form.control }) as Partial<Revision>;
  if (!record?.planned.length) return null;
  const fill = (values: object) => form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });

  function actionsFor({ from, ...terms }: { from: CalendarDate }) {
    const flip = { cancelPlanned: toggled(cancelPlanned, from) };
    if (!cancelPlanned.includes(from))
      return (
        <>
          <Button
            kind="secondary"
            size="small"
            label="Edit"
            onPress={() => fill({ ...terms, ...flip, effectiveFrom: from })}
          />
          <Button kind="quiet" size="small" label="Call off" onPress={() => fill(flip)} />
        </>
      );
    if (from === effectiveFrom) return <Pill label="In the form below" />;
    return (
      <>
        <Pill tone="warning" label="Goes when you save" />
        <Button kind="quiet" size="small" label="Keep" onPress={() => fill(flip)} />
      </>
    );
  }

  return (
    <Card title="Planned changes" subtitle="Saving a change from an earlier day keeps them.">
      <ListRow title="Now" detail={describe(record)} />
      {record.planned.map((plan) => (
        <ListRow
          key={plan.from}
          title={`From ${formatDate(plan.from)}`}
          detail={describe(plan)}
          trailing={<Row gap={8}>{actionsFor(plan)}</Row>}
        />
      ))}
    </Card>
  );
}

/** For a list's cell: today's, then each planned change that reads differently. */
export const withPlanned =
  <Terms,>(describe: (terms: Terms) => string | null) =>
  (record: Terms & { planned: (Terms & { from: CalendarDate })[] }) =>
    [
      describe(record),
      ...record.planned
        .filter((plan, index) => describe(plan) && describe(plan) !== describe(record.planned[index - 1] ?? record))
        .map((plan) => `From ${formatDate(plan.from)}: ${describe(plan)}`),
    ]
      .filter(Boolean)
      .join('\n') || null;
