import { View } from 'react-native';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TileColor } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import type { RequestDetail } from '@/shared/api/requests';
import { formatInstant } from '@/shared/format';
import { t, translatable, type Translatable } from '@/shared/translate';
import { holderOf, inPlaceOf } from './look';

interface Step {
  icon: IconName;
  color: TileColor;
  title: string;
  tier: number | null;
  when?: string;
  remark?: string | null;
}

const EVENTS: Record<RequestDetail['events'][number]['kind'], Pick<Step, 'icon' | 'color'> & { title: Translatable }> =
  {
    filed: { title: translatable('Filed by {{name}}'), icon: 'paper-plane', color: 'blue' },
    approved: { title: translatable('Approved by {{name}}'), icon: 'checkmark', color: 'green' },
    rejected: { title: translatable('Rejected by {{name}}'), icon: 'close', color: 'rose' },
    cancelled: { title: translatable('Cancelled by {{name}}'), icon: 'ban', color: 'rose' },
    reassigned: { title: translatable('Reassigned by {{name}}'), icon: 'swap-horizontal', color: 'violet' },
    released: { title: translatable('Released by {{name}}'), icon: 'cash', color: 'green' },
    recalled: { title: translatable('Release taken back by {{name}}'), icon: 'arrow-undo', color: 'gold' },
    accepted: { title: translatable('Agreed to by {{name}}'), icon: 'thumbs-up', color: 'green' },
    declined: { title: translatable('Declined by {{name}}'), icon: 'thumbs-down', color: 'rose' },
  };

function titleOf({ kind, actorName, onBehalfOfName, assigneeName }: RequestDetail['events'][number]) {
  const name = onBehalfOfName ? inPlaceOf(actorName, onBehalfOfName) : actorName;
  return assigneeName
    ? t('Reassigned to {{assigneeName}} by {{name}}', { assigneeName, name })
    : t(EVENTS[kind].title, { name });
}

/** What has happened to a request, and who is still to decide it. */
export function Timeline({ request: { events, waiting, status, colleagueName } }: { request: RequestDetail }) {
  const { border } = useColors();
  const awaitedAnswer: Step = {
    icon: 'time',
    color: 'gold',
    tier: null,
    title: t('Waiting for {{name}} to agree', { name: colleagueName ?? '' }),
  };
  const steps = [
    ...events.map((event): Step => ({
      ...EVENTS[event.kind],
      tier: event.tier,
      remark: event.remark,
      title: titleOf(event),
      when: formatInstant(event.at),
    })),
    ...(status === 'pending_colleague' ? [awaitedAnswer] : []),
    ...waiting.map((each, position): Step => ({
      tier: each.tier,
      ...(position
        ? { icon: 'ellipsis-horizontal', color: 'violet', title: t('Then {{name}}', { name: holderOf(each) }) }
        : { icon: 'time', color: 'gold', title: t('Waiting for {{name}}', { name: holderOf(each) }) }),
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
              <Text variant="caption">{[tier && t('Tier {{tier}}', { tier }), when].filter(Boolean).join(' · ')}</Text>
              {remark ? <Text>“{remark}”</Text> : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}
