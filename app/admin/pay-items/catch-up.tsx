import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { OptionList } from '@/components/ui/option-list';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import type { PayState } from '@/shared/api/pay-states';
import type { CalendarDate } from '@/shared/calendar';
import { type Centavos, formatPeso } from '@/shared/money';

/** The form's end date would bring a stored item back after cutoffs that were posted without it. */
export function reachesOverPosted(
  stored: { endDate: CalendarDate | null; payState: PayState } | undefined,
  endDate: CalendarDate | null | undefined,
) {
  if (!stored?.endDate || !stored.payState.endedBeforePosted) return false;
  return !endDate || endDate > stored.endDate;
}

interface Props extends Pick<ButtonProps, 'label' | 'size' | 'icon'> {
  /** What the posted cutoffs in between come to. */
  missed: Centavos;
  verb: 'pay' | 'take';
  resume: (catchUp: boolean) => Promise<unknown>;
  done: string;
  onDone?: () => void;
}

/** Restores or resumes an item. Where cutoffs were posted without it, it first asks about those. */
export function ResumeButton({ missed, verb, resume, done, onDone, ...button }: Props) {
  const [asking, setAsking] = useState(false);
  const [catchUp, setCatchUp] = useState(false);
  const action = useAction(resume, {
    done,
    onDone() {
      setAsking(false);
      onDone?.();
    },
  });
  const choices = [
    { value: false, label: 'From the next cutoff only' },
    { value: true, label: `Also ${verb} the missed ${formatPeso(missed)}`, detail: 'On their next payslip' },
  ];
  return (
    <>
      <Button
        {...button}
        kind="secondary"
        busy={action.busy && !asking}
        onPress={() => (missed ? setAsking(true) : action.run(false))}
      />
      {asking && (
        <Dialog
          title="And the cutoffs in between?"
          onClose={() => setAsking(false)}
          actions={<Button label={button.label} busy={action.busy} onPress={() => action.run(catchUp)} />}
        >
          <Text color="muted">Payroll was posted without this while it was stopped.</Text>
          <OptionList options={choices} chosen={[catchUp]} onPress={setCatchUp} />
        </Dialog>
      )}
    </>
  );
}
