import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PresencePill } from '@/components/time/presence-pill';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips, wordedOptionsOf } from '@/components/ui/chips';
import { SearchInput } from '@/components/ui/input';
import { ListScreen } from '@/components/ui/list-screen';
import { ListRow } from '@/components/ui/rows';
import { SideScroll } from '@/components/ui/side-scroll';
import { LIVE, type RowOf, useEndlessApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { type Presence, PRESENCES } from '@/shared/api/attendance';
import { teamApi } from '@/shared/api/team';
import { groupBy } from '@/shared/collections';
import { formatHours, formatTime } from '@/shared/format';
import { t } from '@/shared/translate';

/** Most teams fit in one page, which can then be counted and filtered. */
const TEAM_PAGE = 200;

function describeDay({ now }: RowOf<typeof teamApi.today>) {
  if (!now) return t('No shift');
  if (!now.firstIn) return formatHours(now.shift);
  return now.clockedIn
    ? t('In since {{time}}', { time: formatTime(now.firstIn) })
    : t('In at {{time}}, now out', { time: formatTime(now.firstIn) });
}

export function TeamScreen() {
  const { navigate } = useNavigation();
  const [typed, setTyped] = useState('');
  const [wanted, setWanted] = useState<Presence>();
  const search = useDebounced(typed) || undefined;
  const query = useEndlessApi(teamApi.today, { search, limit: TEAM_PAGE }, LIVE);
  const groups = groupBy(query.hasNextPage ? [] : (query.data ?? []), ({ now }) => now?.presence);
  const chosen = wanted && groups.has(wanted) ? wanted : undefined;
  const counts = wordedOptionsOf(PRESENCES).flatMap(({ value, label }) =>
    groups.has(value) ? { value, label: `${label} ${groups.get(value)?.length}` } : [],
  );
  return (
    <ListScreen
      back
      eyebrow={t('Today')}
      title={t('My team')}
      actions={
        <Button
          kind="secondary"
          size="small"
          icon="stopwatch-outline"
          label={t('Team overtime')}
          onPress={() => navigate('TeamOvertime')}
        />
      }
      query={query}
      items={chosen ? groups.get(chosen) : query.data}
      keyOf={({ id }) => id}
      renderItem={(member) => (
        <Card style={{ paddingVertical: 12, paddingHorizontal: 16 }}>
          <ListRow
            title={member.name}
            detail={[member.position, describeDay(member)].filter(Boolean).join('\n')}
            trailing={member.now && <PresencePill {...member.now} />}
          />
        </Card>
      )}
      empty={
        search
          ? { icon: 'search', title: t('Nobody matches') }
          : {
              icon: 'people',
              title: t('Nobody on your team'),
              message: t('Your team is everyone who reports to you, or whose requests come to you.'),
            }
      }
    >
      <SearchInput label={t('Search your team')} value={typed} onChangeText={setTyped} />
      {counts.length > 0 && (
        <SideScroll>
          <Chips
            label={t('Show')}
            options={[{ value: undefined, label: t('Everyone') }, ...counts]}
            chosen={chosen}
            onPress={setWanted}
          />
        </SideScroll>
      )}
    </ListScreen>
  );
}
