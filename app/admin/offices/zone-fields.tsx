import { NumberField } from '@/components/form/typed-fields';
import type { RecordValues } from '@/components/records/record-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { useParts } from '@/lib/device/parts';
import type { officeApi } from '@/shared/api/offices';

export function ZoneFields({ form: { control, setValue } }: { form: ApiForm<RecordValues<typeof officeApi>> }) {
  const { locator } = useParts();
  const locate = useAction(async () => {
    const fix = await locator.locate();
    if (typeof fix === 'string')
      throw new Error('Your location wasn’t found. Allow location, or type the coordinates.');
    for (const axis of ['lat', 'lng'] as const)
      setValue(axis, Number(fix[axis].toFixed(6)), { shouldDirty: true, shouldValidate: true });
  });
  return (
    <Card
      title="Zone"
      subtitle="A punch counts only inside this circle."
      action={
        <Button
          kind="secondary"
          size="small"
          icon="locate"
          label="Use my location"
          busy={locate.busy}
          onPress={locate.run}
        />
      }
    >
      <Grid columnWidth={170}>
        <NumberField signed control={control} name="lat" label="Latitude" />
        <NumberField signed control={control} name="lng" label="Longitude" />
        <NumberField control={control} name="radiusM" label="Radius in metres" hint="From 20 to 1,000" />
      </Grid>
    </Card>
  );
}
