import { Stepper } from '@/components/stepper';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/constants/theme';
import { useAccess } from '@/hooks/use-access';
import type { RowOf } from '@/hooks/use-api';
import { useKeys } from '@/hooks/use-keys';
import { useColors, useIsDesktop } from '@/hooks/use-theme';
import { marksToShow, punchReviewApi, REVIEW_MARKS } from '@/shared/api/punch-review';
import { PUNCH_SOURCES, PUNCH_TYPES, REJECT_REASONS } from '@/shared/api/punches';
import { formatInstant } from '@/shared/format';
import { LatePunchesBanners } from './late-punches';
import { PunchCard } from './punch-card';
import { useSourceFilter } from './source-filter';
import { useQueue } from './use-queue';

function QueueEntry({
  punch,
  open,
  onPress,
}: {
  punch: RowOf<typeof punchReviewApi.queue>;
  open: boolean;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-current={open}
      onPress={onPress}
      style={{
        gap: 4,
        padding: 10,
        borderRadius: radius.control,
        borderWidth: 2,
        borderColor: open ? colors.primaryText : 'transparent',
      }}
    >
      <Text variant="strong">{punch.employeeName}</Text>
      <Text variant="caption">
        {PUNCH_TYPES[punch.type]} · {formatInstant(punch.at)}
      </Text>
      <Row wrap gap={4}>
        {punch.status === 'rejected' && punch.rejectReason && (
          <Pill tone="danger" label={REJECT_REASONS[punch.rejectReason].label} />
        )}
        {marksToShow(punch).map((mark) => (
          <Pill key={mark} tone={mark === 'appealed' ? 'info' : 'warning'} label={REVIEW_MARKS[mark].label} />
        ))}
        {punch.source === 'browser' && <Pill label={PUNCH_SOURCES.browser} />}
      </Row>
    </Touchable>
  );
}

/** One punch at a time. A decision takes it off the queue, and the next one moves into its place. */
export function Queue() {
  const desktop = useIsDesktop();
  const { source, sourceFilter } = useSourceFilter();
  const { query, total, position, openId, isDisplaced, openRow, move, onDecided } = useQueue(source);
  const mayDecide = useAccess().mayCall(punchReviewApi.accept);
  useKeys({ j: () => move(1), k: () => move(-1) });

  return (
    <>
      <LatePunchesBanners />
      <Row wrap gap={8} justify="space-between">
        {sourceFilter}
        {total > 0 && (
          <Row>
            {desktop && <Text variant="caption">Keys: {mayDecide && 'A accept, R reject, '}J next, K previous</Text>}
            <Stepper
              noun="punch"
              label={`${position + 1} of ${total}`}
              atFirst={position === 0}
              atLast={position + 1 >= total}
              onStep={move}
            />
          </Row>
        )}
      </Row>
      <QueryView query={query}>
        {({ rows }) => {
          if (!openId)
            return (
              <Card>
                <EmptyState
                  icon="shield-checkmark"
                  title="Nothing to review"
                  message="Punches that look odd or arrived too late, and rejected ones that employees send to you, wait here."
                />
              </Card>
            );
          return (
            <Row align="flex-start" gap={16}>
              {desktop && rows.length > 0 && (
                <Card style={{ width: '32%', padding: 8, gap: 2 }}>
                  {rows.map((punch, index) => (
                    <QueueEntry
                      key={punch.id}
                      punch={punch}
                      open={punch.id === openId}
                      onPress={() => openRow(index)}
                    />
                  ))}
                </Card>
              )}
              <Stack grow>
                {isDisplaced && (
                  <Banner message="The queue has changed since you opened this punch.">
                    <Row>
                      <Button kind="secondary" size="small" label="Go on with the queue" onPress={() => move(0)} />
                    </Row>
                  </Banner>
                )}
                <PunchCard inQueue id={openId} onDecided={onDecided} />
              </Stack>
            </Row>
          );
        }}
      </QueryView>
    </>
  );
}
