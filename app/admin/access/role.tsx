import type { RecordScreenProps } from '@/app/admin/record-screen';
import { Field } from '@/components/form/field';
import { TextField } from '@/components/form/typed-fields';
import { RecordForm, type RecordValues } from '@/components/records/record-form';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { optionsOf } from '@/components/ui/chips';
import { OptionList } from '@/components/ui/option-list';
import { type Permission, PERMISSIONS, showsPay } from '@/shared/access';
import { roleApi } from '@/shared/api/access';
import { toggled } from '@/shared/collections';

const OPTIONS = optionsOf(PERMISSIONS)
  .filter(({ value }) => value !== 'access')
  .map((option) => ({ ...option, detail: showsPay(option.value) ? 'Shows pay' : undefined }));

export function RoleScreen({ route }: RecordScreenProps) {
  return (
    <RecordForm api={roleApi} noun="role" id={route.params?.id} initial={{ permissions: [] }}>
      {({ control }, role) => (
        <>
          {role && <Banner message="A change holds at once, for everyone who has this role." />}
          <Card>
            <TextField control={control} name="name" label="Name" hint="Such as Roster planner." />
            <Field<RecordValues<typeof roleApi>, Permission[]>
              control={control}
              name="permissions"
              label="What it allows"
            >
              {({ value, onChange }) => (
                <OptionList
                  several
                  options={OPTIONS}
                  chosen={value ?? []}
                  onPress={(permission) => onChange(toggled(value ?? [], permission))}
                />
              )}
            </Field>
          </Card>
        </>
      )}
    </RecordForm>
  );
}
