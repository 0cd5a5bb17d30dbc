import { type Control, useWatch } from 'react-hook-form';
import { CheckField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import type { RecordValues } from '@/components/records/record-form';
import { useApi } from '@/hooks/use-api';
import { officeApi } from '@/shared/api/offices';

interface Props {
  control: Control<RecordValues<typeof officeApi>>;
  stored: { client?: string | null } | undefined;
}

/** A company's only office has no client to ask for. */
export function ClientFields({ control, stored }: Props) {
  const client = useWatch({ control, name: 'client' });
  const known = useApi(officeApi.list, { limit: 1 }).data?.total ?? 0;
  if (known < (stored ? 2 : 1) && !stored?.client) return null;
  return (
    <>
      <TextField
        control={control}
        name="client"
        label="Client (optional)"
        autoCapitalize="words"
        hint="For a site where you work for someone else. Labour cost adds up the sites that name the same client."
      />
      {stored?.client && client !== stored.client && (
        <CheckField
          control={control}
          name="correctsClient"
          label="Change it in posted runs too"
          hint={`Only if “${stored.client}” was a mistake. Otherwise the cost so far stays with them.`}
        />
      )}
    </>
  );
}
