import { type Match, useMatchNumbers } from '@/app/admin/terminals/use-match-numbers';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RecordPicker } from '@/components/ui/record-picker';
import { ListRow } from '@/components/ui/rows';
import { useAction } from '@/hooks/use-api';
import { employeeApi } from '@/shared/api/employees';
import type { ImportPreview } from '@/shared/api/imports';
import { countOf } from '@/shared/format';
import { FirstRows } from './lists';

export function UnmatchedCard({ officeId, unmatched }: { officeId: string; unmatched: ImportPreview['unmatched'] }) {
  const matchNumbers = useMatchNumbers();
  const match = useAction((matches: Match[]) => matchNumbers(officeId, matches));
  const suggested = unmatched.flatMap(({ terminalNo, likely }) =>
    likely ? { terminalNo, employeeId: likely.id } : [],
  );
  const hasNames = unmatched.some(({ name, likely }) => name && likely);
  return (
    <Card
      title={countOf(unmatched.length, 'unmatched terminal number')}
      subtitle="Their lines are left out until you say whose they are. This office remembers your answer."
      action={
        suggested.length > 0 && (
          <Button
            kind="secondary"
            size="small"
            label={`Match ${suggested.length} ${hasNames ? 'as suggested' : 'by employee number'}`}
            busy={match.busy}
            onPress={() => match.run(suggested)}
          />
        )
      }
    >
      <FirstRows page={{ rows: unmatched, total: unmatched.length }}>
        {({ terminalNo, name, lines, likely }) => (
          <ListRow
            key={terminalNo}
            title={name ? `${terminalNo} · ${name}` : `Number ${terminalNo}`}
            detail={[
              countOf(lines, 'line'),
              likely && (name ? `perhaps ${likely.name}` : `${likely.name} has this employee number`),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <RecordPicker
                compact
                label={`Number ${terminalNo}`}
                placeholder="Choose a person"
                api={employeeApi}
                ids={[]}
                onChange={([employeeId]) => employeeId && match.run([{ terminalNo, employeeId }])}
              />
            }
          />
        )}
      </FirstRows>
    </Card>
  );
}
