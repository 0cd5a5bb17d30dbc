import { useState } from 'react';
import { MomentPicker } from '@/components/ui/moment-picker';
import type { MomentPickerProps } from '@/components/ui/moment-picker.types';
import { calendarDate } from '@/shared/contract/fields';

/** A date that acts at once. A browser reports the years 2, 20 and 202 as 2026 is typed, and those are no choice yet. */
export function DateChoice({ label, value, onChange }: Omit<MomentPickerProps, 'mode'>) {
  const [typed, setTyped] = useState(value);
  function change(date: string | null) {
    setTyped(date);
    onChange(calendarDate.safeParse(date).data ?? null);
  }
  return <MomentPicker mode="date" label={label} value={typed} onChange={change} />;
}
