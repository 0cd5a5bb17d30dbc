import { View } from 'react-native';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TileColor } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { RequestDetail } from '@/shared/api/requests';
import { formatInstant } from '@/shared/format';
import { holderOf } from './look';

interface Step {
  icon: IconName;
  color: TileColor;
  title: string;
  tier: number | null;
  when?: string;
  remark?: string | null;
}

const EVENTS: Record<RequestDetail['events'][number]['kind'], Pick<Step, 'icon' | 'color'> & { verb: string }> = {
  filed: { verb: 'Filed', icon: 'paper-plane', color: 'blue' },
  approved: { verb: 'Approved', icon: 'checkmark', color: 'green' },
  rejected: { verb: 'Rejected', icon: 'close', color: 'rose' },
  cancelled: { verb: 'Cancelled', icon: 'ban', color: 'rose' },
  reassigned: { verb: 'Reassigned', icon: 'swap-horizontal', color: 'violet' },
  released: { verb: 'Released', icon: 'cash', color: 'green' },
  recalled: { verb: 'Release taken back', icon: 'arrow-undo', color: 'gold' },
  accepted: { verb: 'Agreed to', icon: 'thumbs-up', color: 'green' },
  declined: { verb: 'Declined', icon: 'thumbs-down', color: 'rose' },
};

/** What has happened to a request, and who is still to decide it. */
export function Timeline({ request: { events, waiting, status, colleagueName } }: { request: RequestDetail }) {
  const { border } = useColors();
  const awaitedAnswer: Step = {
    icon: 'time',
    color: 'gold',
    tier: null,
    title: `Waiting for ${colleagueName} to agree`,
  };
  const steps = [
    ...events.map(({ kind, tier, actorName, onBehalfOfName, assigneeName, remark, at }): Step => ({
      ...EVENTS[kind],
      tier,
      remark,
      title: `${EVENTS[kind].verb}${assigneeName ? ` to ${assigneeName}` : ''} by ${actorName}${onBehalfOfName ? `, in place of ${onBehalfOfName}` : ''}`,
      when: formatInstant(at),
    })),
    ...(status === 'pending_colleague' ? [awaitedAnswer] : []),
    ...waiting.map((each, position): Step => ({
      tier: each.tier,
      ...(position
        ? { icon: 'ellipsis-horizontal', color: 'violet', title: `Then ${holderOf(each)}` }
        : { icon: 'time', color: 'gold', title: `Waiting for ${holderOf(each)}` }),
    })),
  ];
  return (
    <View role="list">
      {steps.map(({ icon, color, title, tier, when, remark }, index) => {
        const last = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch">
            <Stack gap={0} align="center">
              <IconTile name={icon} color={color} size={36} />
              {!last && <View style={{ flex: 1, width: 2, backgroundColor: border }} />}
            </Stack>
            <Stack grow gap={2} style={{ paddingBottom: last ? 0 : 18 }}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{[tier && `Tier ${tier}`, when].filter(Boolean).join(' · ')}</Text>
              {remark ? <Text>“{remark}”</Text> : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}
