import { useState } from 'react';
import { Stepper } from '@/components/stepper';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/constants/theme';
import { type RowOf, useApi } from '@/hooks/use-api';
import { useKeys } from '@/hooks/use-keys';
import { useColors, useIsDesktop } from '@/hooks/use-theme';
import { punchReviewApi, REVIEW_MARKS } from '@/shared/api/punch-review';
import { PUNCH_SOURCES, PUNCH_TYPES } from '@/shared/api/punches';
import { formatInstant } from '@/shared/format';
import { PunchCard } from './punch-card';
import { useSourceFilter } from './source-filter';

/** As many as fit beside the open punch. */
const SHOWN = 6;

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
        {punch.marks.map((mark) => (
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
  const [position, setPosition] = useState(0);
  const offset = position - (position % SHOWN);
  const query = useApi(punchReviewApi.queue, { source, offset, limit: SHOWN });
  const total = query.data?.total ?? 0;
  if (query.data && position > 0 && position >= total) setPosition(Math.max(0, total - 1));
  const move = (step: number) => position + step >= 0 && position + step < total && setPosition(position + step);
  useKeys({ j: () => move(1), k: () => move(-1) });

  return (
    <>
      <Row wrap gap={8} justify="space-between">
        {sourceFilter}
        {total > 0 && (
          <Row>
            {desktop && <Text variant="caption">Keys: A accept, R reject, J next, K previous</Text>}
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
          const open = rows[position - offset];
          if (!open)
            return (
              <Card>
                <EmptyState
                  icon="shield-checkmark"
                  title="Nothing to review"
                  message="Punches that look odd, and rejected ones that employees send to you, wait here."
                />
              </Card>
            );
          return (
            <Row align="flex-start" gap={16}>
              {desktop && (
                <Card style={{ width: '32%', padding: 8, gap: 2 }}>
                  {rows.map((punch, index) => (
                    <QueueEntry
                      key={punch.id}
                      punch={punch}
                      open={punch === open}
                      onPress={() => setPosition(offset + index)}
                    />
                  ))}
                </Card>
              )}
              <Stack grow>
                <PunchCard withKeys id={open.id} />
              </Stack>
            </Row>
          );
        }}
      </QueryView>
    </>
  );
}
