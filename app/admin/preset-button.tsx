import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { leaveApi } from '@/shared/api/leave';
import { presetApi } from '@/shared/api/presets';
import { countOf } from '@/shared/format';

const PRESETS = {
  holidays: { route: presetApi.holidays, noun: 'holiday', label: 'Add national holidays' },
  shifts: { route: presetApi.shifts, noun: 'shift', label: 'Add common shifts' },
  leaveTypes: { route: leaveApi.addStatutory, noun: 'leave type', label: 'Add the statutory types' },
};

/** Adds in one click whatever is missing from a usual set. */
export function PresetButton({ preset }: { preset: keyof typeof PRESETS }) {
  const { route, noun, label } = PRESETS[preset];
  const add = useAction(() => call(route, {}), {
    onDone: ({ added }) => showDone(added ? `Added ${countOf(added, noun)}` : 'You already have them all'),
  });
  return (
    <IfAllowed to={route}>
      <Button kind="secondary" size="small" icon="flash-outline" label={label} busy={add.busy} onPress={add.run} />
    </IfAllowed>
  );
}
