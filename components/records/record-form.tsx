import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { IfAllowed, NotInRoleScreen } from '@/components/access';
import { loadKeepingEdits } from '@/components/form/changed-fields';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAccess } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { showDone, showError } from '@/lib/notices';
import { hasCode } from '@/shared/contract/api-error';
import type { RecordApi } from '@/shared/contract/records';
import type { Received, Sent } from '@/shared/contract/route';
import { ARCHIVING, type Shelving } from './shelving';

export type RecordValues<Api extends RecordApi> = Extract<Sent<Api['create']>, FieldValues>;
type Stored<Api extends RecordApi> = Received<Api['get']> & {
  id: string;
  version: number;
  archived: boolean;
  name?: string;
  title?: string;
  /** False where the role may change such records, and not this one. */
  changeable?: boolean;
};

interface Props<Api extends RecordApi> {
  api: Api;
  noun: string;
  /** Undefined for a new record. */
  id: string | undefined;
  /** Starting values for a new record, beyond the contract's defaults. */
  initial?: Partial<RecordValues<Api>>;
  /** Where to go after saving; back, if left out. */
  onSaved?: (record: Stored<Api>) => void;
  /** Where to go after deleting, for a form that was opened from the record's own page. */
  onDeleted?: () => void;
  shelving?: Shelving;
  /** In place of the usual button that restores an archived record. */
  restoreButton?: (record: Stored<Api>) => ReactNode;
  children: (form: ApiForm<RecordValues<Api>>, record: Stored<Api> | undefined) => ReactNode;
}

function useRemoval(
  { api, noun, id, onDeleted }: Pick<Props<RecordApi>, 'api' | 'noun' | 'id' | 'onDeleted'>,
  archived: boolean,
  { action, done, undo, undone, advice }: Shelving,
  restoreButton: ReactNode,
) {
  const { goBack } = useNavigation();
  const shelve = useAction(() => call(api.archive, { id, archived: !archived }), {
    done: archived ? undone : done,
    onDone: goBack,
  });
  const remove = useAction(() => call(api.remove, { id }), {
    confirm: { title: `Delete this ${noun}?`, message: 'This can’t be undone.', action: 'Delete', destructive: true },
    done: 'Deleted',
    onDone: onDeleted ?? goBack,
    async onError(error) {
      if (!hasCode(error, 'in_use') || archived) return showError(error);
      const message = `${error.message} ${advice}`;
      if (await confirm({ title: `This ${noun} can’t be deleted`, message, action })) await shelve.run();
    },
  });
  const buttons = (
    <>
      <IfAllowed to={api.remove}>
        <Button kind="danger" label="Delete" busy={remove.busy} onPress={remove.run} />
      </IfAllowed>
      <IfAllowed to={api.archive}>
        {archived &&
          (restoreButton ?? <Button kind="secondary" label={undo} busy={shelve.busy} onPress={shelve.run} />)}
      </IfAllowed>
    </>
  );
  return { buttons, busy: remove.busy || shelve.busy };
}

function Editor<Api extends RecordApi>({
  api,
  noun,
  initial,
  onSaved,
  onDeleted,
  shelving = ARCHIVING,
  restoreButton,
  children,
  record,
}: Props<Api> & { record?: Stored<Api> }) {
  const { goBack } = useNavigation();
  const removal = useRemoval(
    { api, noun, id: record?.id, onDeleted },
    record?.archived ?? false,
    shelving,
    record && restoreButton?.(record),
  );
  const { get, create, update }: RecordApi = api;
  const readOnly = !useAccess().mayCall(record ? update : create) || record?.changeable === false;
  const schema = create.input as z.ZodType<unknown, RecordValues<Api>>;
  // The form keeps the id and version that it opened with, so a save can't overwrite a later edit.
  const form = useApiForm(
    schema,
    async (values) => {
      const saved = await call(record ? update : create, values);
      showDone('Saved');
      (onSaved ?? goBack)(saved as Stored<Api>);
    },
    (record as Partial<RecordValues<Api>> | undefined) ?? initial,
  );
  const reload = useAction(() => call(get, { id: record?.id }), {
    onDone: (stored) => loadKeepingEdits(form, stored as object),
  });

  if (readOnly && !record) return <NotInRoleScreen />;
  return (
    <FormScreen
      form={form}
      readOnly={readOnly}
      leaving={removal.busy}
      eyebrow={record ? `${readOnly ? 'View' : 'Edit'} ${noun}` : 'Add'}
      title={record ? (record.name ?? record.title ?? `This ${noun}`) : `New ${noun}`}
      otherActions={record && removal.buttons}
      onReload={reload.run}
    >
      {record?.archived && <Banner tone="warning" message={`This ${noun} is ${shelving.done.toLowerCase()}.`} />}
      {children(form, record)}
    </FormScreen>
  );
}

/** The form screen of anything that HR maintains: add, edit, delete, archive and restore. */
export function RecordForm<Api extends RecordApi>(props: Props<Api>) {
  const { get }: RecordApi = props.api;
  const { id, noun } = props;
  if (!id) return <Editor {...props} />;
  return (
    <FreshRead key={id} route={get} input={{ id }} heading={{ back: true, eyebrow: 'Edit', title: `This ${noun}` }}>
      {(record) => <Editor {...props} record={record as Stored<Api>} />}
    </FreshRead>
  );
}
