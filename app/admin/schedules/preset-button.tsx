import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { presetApi } from '@/shared/api/presets';
import { countOf } from '@/shared/format';

const WORDS = {
  holidays: { noun: 'holiday', label: 'Add national holidays' },
  shifts: { noun: 'shift', label: 'Add common shifts' },
};

export function PresetButton({ preset }: { preset: keyof typeof presetApi }) {
  const { noun, label } = WORDS[preset];
  const add = useAction(() => call(presetApi[preset], {}), {
    onDone: ({ added }) => showDone(added ? `${countOf(added, noun)} added` : 'You already have them all'),
  });
  return <Button kind="secondary" size="small" icon="flash-outline" label={label} busy={add.busy} onPress={add.run} />;
}
