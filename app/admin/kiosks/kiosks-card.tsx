import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField } from '@/components/form/picked-fields';
import { ReadOnlyContext } from '@/components/form/submission';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { LIVE, useApi } from '@/hooks/use-api';
import { reachIn } from '@/shared/access';
import { kioskApi, type PairingCode } from '@/shared/api/kiosks';
import { permissionOf } from '@/shared/contract/route';
import { KioskRow } from './kiosk-row';

const PLACES = [
  { value: false, label: 'It stays here' },
  { value: true, label: 'A foreman carries it' },
];

interface AddProps {
  officeId: string;
  onAdded: (code: PairingCode) => void;
  onClose: () => void;
}

function AddDialog({ officeId, onAdded, onClose }: AddProps) {
  const form = useRouteForm(kioskApi.add, { initial: { officeId }, onDone: onAdded });
  return (
    <FormDialog title="Add a kiosk" form={form} submitLabel="Make its code" onClose={onClose}>
      <TextField autoFocus control={form.control} name="name" label="Kiosk name" placeholder="Main gate" />
      <ChipsField
        control={form.control}
        name="carried"
        label="Where is it kept?"
        options={PLACES}
        hint="One that stays here needs no GPS, so fix it in place. One that is carried must be inside the zone at each punch."
      />
    </FormDialog>
  );
}

function Kiosks({ officeId }: { officeId: string }) {
  const [adding, setAdding] = useState(false);
  const [code, setCode] = useState<PairingCode>();
  const query = useApi(kioskApi.list, { officeId }, LIVE);
  function showCode(made: PairingCode) {
    setAdding(false);
    setCode(made);
  }
  return (
    <Card
      title="Kiosks"
      subtitle="People with no phone clock in at a shared tablet, or on a foreman’s phone."
      action={<Button kind="secondary" size="small" icon="add" label="Add a kiosk" onPress={() => setAdding(true)} />}
    >
      <QueryView query={query}>
        {(kiosks) =>
          kiosks.map((kiosk) => (
            <KioskRow key={kiosk.id} kiosk={kiosk} code={code?.id === kiosk.id ? code : undefined} onCode={showCode} />
          ))
        }
      </QueryView>
      {adding && <AddDialog officeId={officeId} onAdded={showCode} onClose={() => setAdding(false)} />}
    </Card>
  );
}

/** For whoever looks after this office's time, even if they may only read the rest of its page. */
export function KiosksCard({ officeId }: { officeId: string }) {
  const reach = reachIn(useAccess().access, permissionOf(kioskApi.add));
  if (reach !== 'everyone' && !reach.offices.includes(officeId)) return null;
  return (
    <ReadOnlyContext value={false}>
      <Kiosks officeId={officeId} />
    </ReadOnlyContext>
  );
}
