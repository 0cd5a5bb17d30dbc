import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RecordPicker } from '@/components/ui/record-picker';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import { type LoggedName, loggedNameApi } from '@/shared/api/logged-names';
import type { Sent } from '@/shared/contract/route';
import { countOf } from '@/shared/format';
import { FirstRows } from './lists';

/** The names that only HR can give to someone. Those given earlier are listed too, so that a slip can be mended. */
export function LoggedNamesCard({ officeId, names }: { officeId: string; names: LoggedName[] }) {
  const match = useAction((matches: Sent<typeof loggedNameApi.match>['matches']) =>
    call(loggedNameApi.match, { officeId, matches }),
  );
  const waiting = names.filter(({ person }) => !person);
  const suggested = waiting.flatMap(({ written, likely }) => (likely ? { written, employeeId: likely.id } : []));
  return (
    <Card
      title={waiting.length ? countOf(waiting.length, 'unmatched name') : 'Names that you matched'}
      subtitle={`${waiting.length ? 'Their times are left out until you say whose they are. ' : ''}This office remembers your answers.`}
      action={
        suggested.length > 0 && (
          <Button
            kind="secondary"
            size="small"
            label={`Match ${suggested.length} as suggested`}
            busy={match.busy}
            onPress={() => match.run(suggested)}
          />
        )
      }
    >
      <FirstRows page={{ rows: names, total: names.length }}>
        {({ written, lines, likely, person }) => (
          <ListRow
            key={written}
            title={written}
            detail={`${countOf(lines, 'time')}${likely ? ` · perhaps ${likely.name}` : ''}`}
            trailing={
              <RecordPicker
                compact
                label={written}
                placeholder="Choose a person"
                api={employeeApi}
                ids={person ? [person.id] : []}
                onChange={([employeeId = null]) => match.run([{ written, employeeId }])}
              />
            }
          />
        )}
      </FirstRows>
    </Card>
  );
}
