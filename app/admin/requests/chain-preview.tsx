import { describeApprovers } from '@/components/requests/look';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useShownValues } from '@/hooks/use-shown-fields';
import { chainSetApi } from '@/shared/api/approval-chains';
import type { RequestType } from '@/shared/api/requests';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';
import { sumOf } from '@/shared/money';
import type { ChainFormProps } from './chain-fields';

function Groups({ people, withCloserChain, groups }: Received<typeof chainSetApi.preview>) {
  const unlisted = people - sumOf(groups, (group) => group.people);
  return (
    <>
      {groups.map(({ approverNames, example, people: count }, index) => (
        <ListRow
          key={index}
          {...(approverNames.length ? { icon: 'person', color: 'green' } : { icon: 'file-tray-full', color: 'gold' })}
          title={describeApprovers(approverNames)}
          detail={`For ${example}${count > 1 ? ` and ${countOf(count - 1, 'other')}` : ''}`}
        />
      ))}
      {unlisted > 0 && <Text color="muted">And others, for {countOf(unlisted, 'more person', 'more people')}.</Text>}
      {!people && <Text color="muted">Nobody would follow this chain today.</Text>}
      {withCloserChain > 0 && (
        <Text color="muted">
          {countOf(withCloserChain, 'person has', 'people have')} a closer chain, which comes first for its type.
        </Text>
      )}
    </>
  );
}

/** It shows once the form could be saved. */
export function ChainPreview({ control, requestType }: ChainFormProps & { requestType?: RequestType }) {
  const values = useShownValues(control);
  const chain = chainSetApi.set.input.safeParse(requestType ? { ...values, requestTypes: [requestType] } : values).data;
  const query = useApi(
    chainSetApi.preview,
    { ...chain, requestTypes: chain?.requestTypes?.join() ?? '' },
    { enabled: Boolean(chain), keepPrevious: true },
  );
  if (!chain) return null;
  return (
    <Card title="Who would approve">
      <QueryView query={query}>{(preview) => <Groups {...preview} />}</QueryView>
    </Card>
  );
}
