import { Banner } from '@/components/ui/banner';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { payChangeApi } from '@/shared/api/pay-changes';
import { countOf } from '@/shared/format';
import { wordAccount } from '@/shared/pay-change-wording';

export function SharedAccounts({ id }: { id: string }) {
  const { data, error } = useApi(payChangeApi.sharedAccounts, { id });
  if (error) return <Banner tone="warning" message="Shared accounts could not be looked for. Reload to try again." />;
  if (!data?.total) return null;
  return (
    <Banner tone="warning" title={`${countOf(data.total, 'account is', 'accounts are')} shared`}>
      {data.rows.map(({ account, holders }) => (
        <Fact key={account.bankAccount} label={wordAccount(account)} value={holders.join(', ')} />
      ))}
      {data.total > data.rows.length && <Text variant="caption">{`These are the first ${data.rows.length}.`}</Text>}
    </Banner>
  );
}
