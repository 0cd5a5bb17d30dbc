import { useWatch } from 'react-hook-form';
import { WithinField } from '@/app/admin/access/within-field';
import { useGroupsInUse } from '@/app/admin/group-fields';
import { Field } from '@/components/form/field';
import type { RecordValues } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { useAccess } from '@/hooks/use-access';
import type { ApiForm } from '@/hooks/use-api-form';
import { useEmployers } from '@/hooks/use-employers';
import { REACH_KINDS, reachIn, type ReachKind } from '@/shared/access';
import type { ChosenReach } from '@/shared/api/access';
import type { announcementApi } from '@/shared/api/announcements';
import { codesOf } from '@/shared/collections';

const useOwnReach = () => reachIn(useAccess().access, 'announcements');

/** Whom a new announcement starts out for: everyone, or all that its writer looks after. */
export function useUsualAudience(): ChosenReach | undefined {
  const own = useOwnReach();
  if (own === 'everyone') return { reach: own, within: [] };
  const reach = codesOf(own).find((kind) => own[kind].length);
  return reach && { reach, within: own[reach] };
}

/** The ways to choose people that tell any apart here, of those that the writer's role allows. */
function useOffers(): (kind: ReachKind) => boolean {
  const own = useOwnReach();
  const inUse = useGroupsInUse();
  const tellsApart = {
    everyone: true,
    employers: useEmployers().several,
    offices: inUse.officeId,
    departments: inUse.department,
    payGroups: inUse.payGroupId,
  };
  return (kind) => (own === 'everyone' ? tellsApart[kind] : kind !== 'everyone' && own[kind].length > 0);
}

export function AudienceFields({ form }: { form: ApiForm<RecordValues<typeof announcementApi>> }) {
  const { control, setValue, clearErrors } = form;
  const own = useOwnReach();
  const offers = useOffers();
  const reach = useWatch({ control, name: 'addressedTo.reach' }) ?? 'everyone';
  const kinds = optionsOf(REACH_KINDS).filter(({ value }) => value === reach || offers(value));
  function choose(kind: ReachKind) {
    if (kind === reach) return;
    setValue('addressedTo.within', [], { shouldDirty: true });
    setValue('addressedTo.reach', kind, { shouldDirty: true });
    clearErrors('addressedTo');
  }
  if (reach === 'everyone' && kinds.length === 1) return null;
  return (
    <Card>
      <Field keptWhenHidden control={control} name="addressedTo.reach" label="For whom">
        {() => <Chips label="For whom" options={kinds} chosen={reach} onPress={choose} />}
      </Field>
      {reach !== 'everyone' && (
        <WithinField
          control={control}
          name="addressedTo.within"
          reach={reach}
          among={own === 'everyone' ? undefined : own[reach]}
        />
      )}
    </Card>
  );
}
