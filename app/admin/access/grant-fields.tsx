import { useFieldArray, useWatch } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import type { ApiForm } from '@/hooks/use-api-form';
import { useEmployers } from '@/hooks/use-employers';
import { REACH_KINDS, type ReachKind, whyReachIsWrong } from '@/shared/access';
import { MOST_GRANTS } from '@/shared/api/access';
import { READY_MADE_OPTIONS, type RoleOption, useOwnRoles } from './use-roles';
import { WithinField } from './within-field';

type GrantValues = { role: string; reach: ReachKind; within?: string[] };
type Values = { grants: GrantValues[] };

export const NEW_GRANT: GrantValues = { role: '', reach: 'everyone', within: [] };

interface GrantProps {
  form: ApiForm<Values>;
  index: number;
}

function GrantCard({ form, index, roles, onRemove }: GrantProps & { roles: RoleOption[]; onRemove?: () => void }) {
  const { control, setValue, clearErrors } = form;
  const path = `grants.${index}` as const;
  const { role, reach } = useWatch({ control, name: path }) ?? NEW_GRANT;
  const hasSisters = useEmployers().several;
  const chosen = roles.find(({ value }) => value === role);

  function reachesOf(code: string) {
    const permissions = roles.find(({ value }) => value === code)?.permissions ?? [];
    return optionsOf(REACH_KINDS)
      .filter(({ value }) => value !== 'employers' || hasSisters || value === reach)
      .filter(({ value }) => !whyReachIsWrong({ role: code, permissions, reach: value }));
  }
  function chooseReach(kind: ReachKind) {
    if (kind === reach) return;
    setValue(`${path}.within`, [], { shouldDirty: true });
    setValue(`${path}.reach`, kind, { shouldDirty: true });
    clearErrors(path);
  }
  function fitReachTo(code: string) {
    const allowed = reachesOf(code).map(({ value }) => value);
    // The narrowest, so that a change of role never widens the reach unnoticed.
    if (!allowed.includes(reach)) chooseReach(allowed.at(-1)!);
  }
  const reaches = reachesOf(role);
  return (
    <Card>
      <Field<Values, string> control={control} name={`${path}.role`} label="Role" hint={chosen?.detail}>
        {({ onChange, invalid }) => (
          <Select
            label="Role"
            options={roles}
            value={role}
            invalid={invalid}
            onChange={(code) => {
              fitReachTo(code);
              onChange(code);
            }}
          />
        )}
      </Field>
      {chosen && reaches.length > 1 && (
        <Field keptWhenHidden control={control} name={`${path}.reach`} label="For whom">
          {() => <Chips label="For whom" options={reaches} chosen={reach} onPress={chooseReach} />}
        </Field>
      )}
      <WithinField control={control} name={`${path}.within`} reach={reach} />
      {onRemove && (
        <Row justify="flex-end">
          <Button kind="quiet" size="small" icon="trash-outline" label="Remove this role" onPress={onRemove} />
        </Row>
      )}
    </Card>
  );
}

/** The roles of a person or a key, each with whom it is held for. */
export function GrantFields<Whole extends Values>({
  form: whole,
  fewest = 0,
}: {
  form: ApiForm<Whole>;
  fewest?: number;
}) {
  const form = whole as unknown as ApiForm<Values>;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'grants' });
  const grants = useWatch({ control: form.control, name: 'grants' });
  const roles = [...READY_MADE_OPTIONS, ...(useOwnRoles().data ?? [])];
  const mayAdd = grants.length < MOST_GRANTS && grants.every(({ role }) => role && role !== 'owner');
  return (
    <>
      {fields.map(({ id }, index) => (
        <GrantCard
          key={id}
          {...{ form, index, roles }}
          onRemove={fields.length > fewest ? () => remove(index) : undefined}
        />
      ))}
      {mayAdd && (
        <Row>
          <Button
            kind="secondary"
            size="small"
            icon="add"
            label={fields.length ? 'Add another role' : 'Add a role'}
            onPress={() => append(NEW_GRANT)}
          />
        </Row>
      )}
    </>
  );
}
