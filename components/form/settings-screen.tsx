import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import type { HeadingProps } from '@/components/ui/screen';
import { useAccess } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-api';
import { type ApiForm, useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import type { Route } from '@/shared/contract/route';
import { loadKeepingEdits } from './changed-fields';
import { FormScreen } from './form-screen';
import { FreshRead } from './fresh-read';

type Versioned = { version?: number };

interface Props<Values extends Versioned> extends HeadingProps {
  api: { get: Route; update: Route<z.ZodType<unknown, Values>> };
  /** What the settings are read with, where they are someone's. */
  whose?: object;
  children: (form: ApiForm<Values>) => ReactNode;
}

function SettingsForm<Values extends Versioned>({
  api,
  whose = {},
  stored,
  children,
  ...heading
}: Props<Values> & { stored: Values }) {
  const { mayCall } = useAccess();
  // The form stays open after a save, so the next one starts from the version that this one made.
  const [version, setVersion] = useState(stored.version);
  const form = useApiForm(
    api.update.input,
    async (values) => {
      setVersion(((await call(api.update, { ...values, version })) as Values).version);
      showDone('Saved');
    },
    stored,
  );
  const reload = useAction(() => call(api.get, whose) as Promise<Values>, {
    onDone(theirs) {
      setVersion(theirs.version);
      loadKeepingEdits(form, theirs);
    },
  });
  return (
    <FormScreen {...heading} form={form} onReload={reload.run} readOnly={!mayCall(api.update)}>
      {children(form)}
    </FormScreen>
  );
}

/** The form of something that there is only one of. */
export function SettingsScreen<Values extends Versioned>(props: Props<Values>) {
  return (
    <FreshRead route={props.api.get} input={props.whose ?? {}} heading={props}>
      {(stored) => <SettingsForm {...props} stored={stored as Values} />}
    </FreshRead>
  );
}
