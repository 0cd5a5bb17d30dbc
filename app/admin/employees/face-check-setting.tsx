import { useState } from 'react';
import { FormDialog } from '@/components/form/form-dialog';
import { ChipsField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { optionsOf } from '@/components/ui/chips';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { FACE_CHECKS, type FaceCheck, faceCheckApi } from '@/shared/api/face-check';

function FaceCheckDialog({ onClose, ...current }: { id: string; check: FaceCheck; onClose: () => void }) {
  const form = useRouteForm(faceCheckApi.set, { initial: current, done: 'Saved', onDone: onClose });
  return (
    <FormDialog title="Face check" form={form} submitLabel="Save" onClose={onClose}>
      <ChipsField
        control={form.control}
        name="check"
        label="On every punch"
        options={optionsOf(FACE_CHECKS)}
        hint="Exempt someone who withholds consent. They take no selfie, and their place and time are still checked."
      />
      <TextField control={form.control} name="reason" label="Reason" hint="It is logged." />
    </FormDialog>
  );
}

export function FaceCheckSetting({ employeeId }: { employeeId: string }) {
  const [changing, setChanging] = useState(false);
  return (
    <QueryView query={useApi(faceCheckApi.get, { id: employeeId })}>
      {({ check, reason }) => (
        <>
          <ListRow
            icon="scan"
            color={check === 'selfie' ? 'green' : 'gold'}
            title={`Face check: ${FACE_CHECKS[check].toLowerCase()}`}
            detail={reason ?? 'Require a head turn, or exempt them'}
            onPress={() => setChanging(true)}
          />
          {changing && <FaceCheckDialog id={employeeId} check={check} onClose={() => setChanging(false)} />}
        </>
      )}
    </QueryView>
  );
}
