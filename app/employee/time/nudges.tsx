import { useNavigation } from '@react-navigation/native';
import { REQUEST_TILES } from '@/components/requests/look';
import { formatRecentDay } from '@/components/time/date-words';
import { prefillOf, wordOvertimeToFile } from '@/components/time/remedies';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { useApi } from '@/hooks/use-api';
import { dismissNudge, useDismissedNudges } from '@/lib/dismissed-nudges';
import { useEmployeeSession } from '@/lib/owner';
import { type Nudge, timeRecordApi } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { formatMinutes } from '@/shared/format';
import { t } from '@/shared/translate';

const MOST_SHOWN = 3;

function wordsFor(nudge: Nudge, today: CalendarDate) {
  const { type, date, minutes, missing, beforeShift } = nudge;
  const when = formatRecentDay(date, today);
  if (type !== 'ot')
    return {
      title: missing === 'in' ? t('No clock-in {{when}}', { when }) : t('No clock-out {{when}}', { when }),
      detail: t('File it to be paid.'),
    };
  const duration = formatMinutes(minutes);
  return {
    title: beforeShift
      ? t('{{duration}} before your shift {{when}}', { duration, when })
      : t('{{duration}} past your shift {{when}}', { duration, when }),
    detail: t('{{fileOvertime}} to be paid.', { fileOvertime: wordOvertimeToFile(nudge) }),
  };
}

/** Requests that the last days call for, each one tap from its filled form. It shows nothing when there are none. */
export function Nudges() {
  const { navigate } = useNavigation();
  const { data } = useApi(timeRecordApi.nudges, {});
  const employeeId = useEmployeeSession()?.employeeId;
  const dismissed = useDismissedNudges(({ keys }) => keys);
  const keyOf = ({ type, date }: Nudge) => `${employeeId} ${type} ${date}`;
  const shown = data?.nudges.filter((nudge) => !dismissed.includes(keyOf(nudge))).slice(0, MOST_SHOWN);
  if (!data || !shown?.length) return null;
  return (
    <Card style={{ padding: 14 }}>
      {shown.map((nudge) => {
        const words = wordsFor(nudge, data.today);
        return (
          <Row key={keyOf(nudge)} gap={10}>
            <Stack grow>
              <ListRow
                {...REQUEST_TILES[nudge.type]}
                {...words}
                onPress={() => navigate('FileRequest', prefillOf(nudge.type, nudge.date, nudge))}
              />
            </Stack>
            <IconButton
              icon="close"
              label={t('Dismiss: {{title}}', { title: words.title })}
              onPress={() => dismissNudge(keyOf(nudge))}
            />
          </Row>
        );
      })}
    </Card>
  );
}
