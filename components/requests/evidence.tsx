import { describeCredits } from '@/components/leave/wording';
import { DayPills } from '@/components/time/day-pills';
import { Text } from '@/components/ui/text';
import type { RequestInContext } from '@/shared/api/requests';
import { formatDay } from '@/shared/format';
import { t } from '@/shared/translate';
import { AlsoAway } from './also-away';
import { CashFacts } from './cash-facts';
import { DayChanges, describeShift, Inset } from './day-changes';
import { describePunches } from './day-outcome';
import { ScheduleChanges } from './schedule-changes';

/** What an approver checks a request against: the leave balance, and what it would do. Once decided, its first day. */
export function Evidence({ request }: { request: RequestInContext }) {
  const { type, day, effect, credits, cash, alsoAway, schedule, review } = request;
  return (
    <>
      {cash && <CashFacts cash={cash} hasPhoto={request.attachmentUrl !== null} />}
      {credits && (
        <Inset title={t('Leave balance')}>
          <Text variant="strong" color={credits.available < 0 ? 'danger' : 'ink'}>
            {describeCredits(credits)}
          </Text>
        </Inset>
      )}
      {alsoAway && <AlsoAway {...alsoAway} />}
      {schedule && <ScheduleChanges schedule={schedule} review={review} />}
      {effect && <DayChanges effect={effect} />}
      {!effect && day && (type !== 'leave' || day.punches.length > 0) && (
        <Inset title={`${formatDay(day.date)} · ${describeShift(day)}`}>
          <Text variant="strong">{describePunches(day) || t('No punches')}</Text>
          <DayPills day={day} />
        </Inset>
      )}
    </>
  );
}
