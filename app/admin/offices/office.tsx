import { type Control, useWatch } from 'react-hook-form';
import { KiosksCard } from '@/app/admin/kiosks/kiosks-card';
import type { NamedRecordScreenProps } from '@/app/admin/record-screen';
import { OfficeTerminals } from '@/app/admin/terminals/terminals';
import { ChipsField, SelectField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { officeApi, WAGE_REGIONS } from '@/shared/api/offices';
import { USUAL_RADIUS_M } from '@/shared/geofence';
import { ClientFields } from './client-fields';
import { useWageTiers } from './wage-tiers';
import { BROWSER_OPTIONS, ZoneFields } from './zone-fields';

function WageTierField({ control }: { control: Control<RecordValues<typeof officeApi>> }) {
  const tiersIn = useWageTiers();
  const tiers = tiersIn(useWatch({ control, name: 'wageRegion' }));
  return tiers && <ChipsField control={control} name="wageTier" label="Minimum wage here" {...tiers} />;
}

export function OfficeScreen({ route }: NamedRecordScreenProps) {
  return (
    <RecordForm
      api={officeApi}
      noun="office"
      id={route.params?.id}
      initial={{ ...route.params, radiusM: USUAL_RADIUS_M }}
    >
      {(form, office) => (
        <>
          <Card>
            <TextField control={form.control} name="name" label="Name" />
            <ClientFields control={form.control} stored={office} />
            <SelectField
              control={form.control}
              name="wageRegion"
              label="Wage region"
              options={optionsOf(WAGE_REGIONS)}
            />
            <WageTierField control={form.control} />
            <ChipsField
              control={form.control}
              name="allowsBrowser"
              label="Punches from a browser"
              options={BROWSER_OPTIONS}
              hint="A browser’s location is easy to fake. Allow it only if people here can’t use the phone app."
            />
          </Card>
          <ZoneFields form={form} />
          {office && <KiosksCard officeId={office.id} />}
          {office && <OfficeTerminals officeId={office.id} />}
        </>
      )}
    </RecordForm>
  );
}
