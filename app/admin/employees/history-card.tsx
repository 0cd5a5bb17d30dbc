import { type ReactNode, useState } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { QueryView, type Readable } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';

interface Props<Entry> {
  title: string;
  noun: string;
  query: Readable<Entry[]> & { dataUpdatedAt: number };
  describe: (entry: Entry) => ReactNode;
  remove: (from: CalendarDate) => Promise<unknown>;
  /** Corrects an entry, or with none adds one. */
  dialog: (entry: Entry | undefined, onClose: () => void) => ReactNode;
}

/** Something that an employee has from a date, newest first. */
export function HistoryCard<Entry extends { from: CalendarDate }>({
  title,
  noun,
  query,
  describe,
  remove,
  dialog,
}: Props<Entry>) {
  const [editing, setEditing] = useState<{ entry?: Entry }>();
  const removal = useAction(remove, {
    confirm: {
      title: `Remove this ${noun}?`,
      message: `Its days go back to the ${noun} before it. Pay that is already posted is corrected on the next payslip.`,
      action: 'Remove',
      destructive: true,
    },
    done: 'Removed',
  });
  return (
    <Card
      title={title}
      action={<Button kind="secondary" size="small" icon="add" label={`New ${noun}`} onPress={() => setEditing({})} />}
    >
      <QueryView query={query}>
        {(entries) => {
          if (!entries.length) return <Text color="muted">None yet. Without a {noun} they can’t be paid.</Text>;
          const current = inForceOn(entries, dateAt(query.dataUpdatedAt));
          return [...entries].reverse().map((entry) => {
            const since = formatDate(entry.from);
            return (
              <Row key={entry.from} gap={8}>
                <Stack grow gap={2}>
                  <Text variant="strong">{describe(entry)}</Text>
                  <Row wrap gap={8}>
                    <Text variant="caption">From {since}</Text>
                    {entry === current && <Pill tone="good" label="Current" />}
                  </Row>
                </Stack>
                <IconButton
                  icon="create-outline"
                  label={`Correct the ${noun} from ${since}`}
                  onPress={() => setEditing({ entry })}
                />
                <IconButton
                  icon="trash-outline"
                  label={`Remove the ${noun} from ${since}`}
                  onPress={() => removal.run(entry.from)}
                />
              </Row>
            );
          });
        }}
      </QueryView>
      {editing && dialog(editing.entry, () => setEditing(undefined))}
    </Card>
  );
}
