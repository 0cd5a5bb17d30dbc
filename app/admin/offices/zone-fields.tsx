import { useWatch } from 'react-hook-form';
import { NumberField } from '@/components/form/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { useAction } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { useParts } from '@/lib/device/parts';
import { officeFields } from '@/shared/api/offices';
import { type Place, USUAL_RADIUS_M } from '@/shared/geofence';
import { ZoneMap } from './zone-map';

const coordinates = officeFields.pick({ lat: true, lng: true });

export const BROWSER_OPTIONS = [
  { value: false, label: 'Phone app only' },
  { value: true, label: 'Allow browsers too' },
];

type ZoneValues = Record<'lat' | 'lng' | 'radiusM', number>;

export function ZoneFields<Values extends ZoneValues>({ form }: { form: ApiForm<Values> }) {
  const { control, setValue } = form as unknown as ApiForm<ZoneValues>;
  const { locator } = useParts();
  const [lat, lng, radiusM] = useWatch({ control, name: ['lat', 'lng', 'radiusM'] });
  function moveTo(place: Place) {
    for (const axis of ['lat', 'lng'] as const)
      setValue(axis, Number(place[axis].toFixed(6)), { shouldDirty: true, shouldValidate: true });
  }
  const locate = useAction(async () => {
    const fix = await locator.locate();
    if (typeof fix === 'string')
      throw new Error('Your location wasn’t found. Allow location, or type the coordinates.');
    moveTo(fix);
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
      <ZoneMap
        centre={coordinates.safeParse({ lat, lng }).data}
        radiusM={officeFields.shape.radiusM.safeParse(radiusM).data ?? USUAL_RADIUS_M}
        onMove={moveTo}
      />
    </Card>
  );
}
