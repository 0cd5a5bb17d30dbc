import { useState } from 'react';
import { useLinkTo } from '@/app/admin/shell/gates';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { SEES_PAY } from '@/shared/access';
import { authApi, CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { signInAssistApi } from '@/shared/api/sign-in-assists';

const usePayCaveat = () =>
  useAccess().holds(SEES_PAY) ? '' : ' They can clock in at once, and see their pay once payroll has confirmed it.';

function EmailDialog({ id, email, onClose }: { id: string; email: string | null; onClose: () => void }) {
  const form = useRouteForm(signInAssistApi.setEmail, {
    initial: { id, email: email ?? '' },
    done: 'Address saved',
    onDone: onClose,
  });
  return (
    <FormDialog title="Their e-mail address" form={form} submitLabel="Save" onClose={onClose}>
      <Text>Their sign-in codes go to this address.{usePayCaveat()}</Text>
      <TextField
        autoFocus
        control={form.control}
        name="email"
        label="E-mail"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}

/** The ways to get someone signed in who can't receive a mailed code. */
export function SignInHelp({ id }: { id: string }) {
  const login = useApi(signInAssistApi.loginOf, { id }).data;
  const isOwner = useAccess().holds('access');
  const payCaveat = usePayCaveat();
  const openWaiting = useLinkTo()('WaitingSignIns');
  const issue = useAction(() => call(authApi.issueCode, { id }));
  const [editing, setEditing] = useState(false);
  if (!login || login.archived) return null;
  const signsInAs = login.email ?? login.employeeNo;
  return (
    <>
      <Fact label="Signs in as" value={signsInAs} />
      {login.waiting && (
        <Banner
          tone="warning"
          message={
            login.isStaff
              ? 'A colleague helped with their sign-in, and an owner has yet to confirm it.'
              : 'They can clock in. Their pay shows once payroll has confirmed their sign-in.'
          }
        >
          {openWaiting && <Button kind="secondary" size="small" label="Sign-ins to confirm" onPress={openWaiting} />}
        </Banner>
      )}
      {issue.result?.login === signsInAs && (
        <Banner
          tone="good"
          title={issue.result.code}
          message={`They sign in as ${signsInAs} with this code, within ${CODE_LIFETIME_MIN} minutes.${payCaveat}`}
        />
      )}
      <Row wrap gap={8}>
        {!login.isStaff && (
          <Button
            kind="secondary"
            size="small"
            icon="key-outline"
            label="Issue a sign-in code"
            busy={issue.busy}
            onPress={issue.run}
          />
        )}
        {(!login.isStaff || isOwner) && (
          <Button
            kind="secondary"
            size="small"
            icon="at"
            label={login.email ? 'Change e-mail' : 'Add e-mail'}
            onPress={() => setEditing(true)}
          />
        )}
      </Row>
      {editing && <EmailDialog id={id} email={login.email} onClose={() => setEditing(false)} />}
    </>
  );
}
