import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CopyButton } from '@/components/copy-button';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { apiKeyApi } from '@/shared/api/access';
import { GrantFields, NEW_GRANT } from './grant-fields';

function ShownOnce({ token }: { token: string }) {
  const { goBack } = useNavigation();
  return (
    <Screen eyebrow="API keys" title="Your new key">
      <Banner
        tone="warning"
        title="Copy it now"
        message="It is never shown again. Whoever has it can do all that its role allows, so keep it like a password."
      />
      <Card>
        <Text selectable figures variant="strong">
          {token}
        </Text>
        <Row wrap gap={8}>
          <CopyButton kind="primary" size="regular" label="Copy" text={token} />
          <Button kind="secondary" label="Done" onPress={goBack} />
        </Row>
      </Card>
    </Screen>
  );
}

function KeyForm({ onMade }: { onMade: (token: string) => void }) {
  const form = useRouteForm(apiKeyApi.create, {
    initial: { grants: [NEW_GRANT] },
    onDone: ({ token }) => onMade(token),
  });
  return (
    <FormScreen form={form} eyebrow="API keys" title="New key" submitLabel="Make the key" submitIcon="key-outline">
      <Card>
        <TextField control={form.control} name="name" label="Name" hint="What will use it. The audit log shows this." />
      </Card>
      <GrantFields form={form} fewest={1} />
      <Text variant="caption">
        A key works for as long as you are an owner. Whatever its role, it can’t give roles, make keys, help anyone sign
        in or approve a run.
      </Text>
    </FormScreen>
  );
}

export function NewApiKeyScreen() {
  const [token, setToken] = useState<string>();
  return token ? <ShownOnce token={token} /> : <KeyForm onMade={setToken} />;
}
