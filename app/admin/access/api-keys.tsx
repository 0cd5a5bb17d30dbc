import { useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { type RowOf, useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { apiKeyApi, formatGrants } from '@/shared/api/access';
import { dateAt } from '@/shared/company-time';
import { formatDate, formatInstant } from '@/shared/format';

type ApiKey = RowOf<typeof apiKeyApi.list>;

const STATUSES = {
  working: { tone: 'good', label: 'Working' },
  stopped: { tone: 'warning', label: 'Stopped: its maker is no owner' },
  revoked: { tone: 'neutral', label: 'Revoked' },
} as const;

function RevokeButton({ apiKey: { id, name } }: { apiKey: ApiKey }) {
  const revoke = useAction(() => call(apiKeyApi.revoke, { id }), {
    confirm: {
      title: `Revoke ${name}?`,
      message: 'Any program that uses it stops at once. This can’t be undone.',
      action: 'Revoke',
      destructive: true,
    },
    done: 'Key revoked',
  });
  return <Button kind="danger" size="small" label="Revoke" busy={revoke.busy} onPress={revoke.run} />;
}

export function ApiKeysScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen
      wide
      back
      eyebrow="Roles and access"
      title="API keys"
      actions={<Button size="small" icon="add" label="Make a key" onPress={() => navigate('NewApiKey')} />}
    >
      <PagedTable
        route={apiKeyApi.list}
        label="keys"
        searchable={false}
        empty={{
          icon: 'key',
          title: 'No keys yet',
          message: 'A key lets a program, such as your accounting system, work with Tapat without a mailed code.',
        }}
        columns={[
          { title: 'Name', width: 1.2, cell: (key) => key.name },
          { title: 'Role', width: 1.6, cell: ({ grants }) => (grants.length ? formatGrants(grants) : null) },
          { title: 'Made', width: 1.4, cell: (key) => `${formatDate(dateAt(key.madeAt))} by ${key.makerName}` },
          {
            title: 'Last used',
            width: 1.3,
            cell: ({ lastUsedAt }) => (lastUsedAt ? formatInstant(lastUsedAt) : 'Never'),
          },
          { title: 'Status', cell: ({ status }) => <Pill {...STATUSES[status]} /> },
          { title: 'Action', cell: (key) => (key.revokedAt ? null : <RevokeButton apiKey={key} />) },
        ]}
      />
    </Screen>
  );
}
