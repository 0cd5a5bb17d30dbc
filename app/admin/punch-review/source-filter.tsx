import { optionsOf } from '@/components/ui/chips';
import { Select } from '@/components/ui/option-list';
import { type Punch, PUNCH_SOURCES } from '@/shared/api/punches';

type Source = Punch['source'] | undefined;

export function SourceFilter(choice: { value: Source; onChange: (source: Source) => void }) {
  return (
    <Select<Source>
      compact
      label="Source"
      options={[{ value: undefined, label: 'Any source' }, ...optionsOf(PUNCH_SOURCES)]}
      {...choice}
    />
  );
}
