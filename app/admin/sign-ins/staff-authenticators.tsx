import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import type { Question } from '@/lib/confirm';
import { useSession } from '@/lib/session';
import { authenticatorApi } from '@/shared/api/authenticators';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';

const REQUIRE: Question = {
  title: 'Require an authenticator app?',
  message:
    'Staff without one must set it up before anything else, also those who are signed in now. A program that signs in by a mailed code will need an API key.',
  action: 'Require it',
};
const STOP_REQUIRING: Question = {
  title: 'Stop requiring it?',
  message: 'Those who have an app keep it, and can turn it off.',
  action: 'Stop requiring it',
  destructive: true,
};

function ResetButton({ id, name }: { id: string; name: string }) {
  const reset = useAction(() => call(authenticatorApi.reset, { id }), {
    confirm: {
      title: `Reset ${name}’s app?`,
      message:
        'Their app and recovery codes stop working, and their e-mail alone lets them in to set up another. Make sure that it is really they who ask.',
      action: 'Reset',
      destructive: true,
    },
    done: 'Authenticator app reset',
  });
  return <Button kind="secondary" size="small" label="Reset" busy={reset.busy} onPress={reset.run} />;
}

export function StaffAuthenticators({ required, hasOwn }: { required: boolean; hasOwn: boolean }) {
  const query = useApi(authenticatorApi.ofStaff, {});
  const ownId = useSession(({ sessions }) => sessions.admin?.employeeId);
  const toggle = useAction(() => call(authenticatorApi.require, { required: !required }), {
    confirm: required ? STOP_REQUIRING : REQUIRE,
  });
  return (
    <Card title="All staff" action={required ? <Pill tone="good" label="Required" /> : <Pill label="Optional" />}>
      <QueryView query={query}>
        {(staff) =>
          staff.map(({ id, name, setUpAt }) => (
            <ListRow
              key={id}
              icon={setUpAt ? 'shield-checkmark' : 'shield-outline'}
              color={setUpAt ? 'green' : 'gold'}
              title={name}
              detail={setUpAt ? `Since ${formatDate(dateAt(setUpAt))}` : 'No app yet'}
              trailing={setUpAt !== null && id !== ownId && <ResetButton id={id} name={name} />}
            />
          ))
        }
      </QueryView>
      {hasOwn ? (
        <Button
          kind="secondary"
          size="small"
          label={required ? 'Stop requiring it' : 'Require it of all staff'}
          busy={toggle.busy}
          onPress={toggle.run}
        />
      ) : (
        <Text variant="caption">Once your own is set up, you can require it of all staff.</Text>
      )}
    </Card>
  );
}
