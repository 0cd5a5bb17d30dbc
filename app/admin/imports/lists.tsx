import { Fragment, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Grid, Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { ImportCounts, ImportPreview, Problem } from '@/shared/api/imports';
import { type Page, PAGE_SIZE } from '@/shared/contract/records';

const SHOWN_AT_FIRST = 8;

/** The first few of a list that can be very long. */
export function FirstRows<Item>({
  page: { rows, total },
  children,
}: {
  page: Page<Item>;
  children: (item: Item) => ReactNode;
}) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const shown = rows.slice(0, limit);
  return (
    <Stack gap={10}>
      {shown.map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {children(item)}
        </Fragment>
      ))}
      {total > shown.length && (
        <Row justify="space-between">
          <Text variant="caption">
            {shown.length} of {total.toLocaleString('en-US')}
          </Text>
          {rows.length > limit && (
            <Button kind="quiet" size="small" label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
          )}
        </Row>
      )}
    </Stack>
  );
}

export function Counts({ counts }: { counts: ImportCounts }) {
  return (
    <Grid columnWidth={135}>
      {counts.map(({ label, count }) => (
        <Card key={label} style={{ flexGrow: 1, padding: 16 }}>
          <Stack accessible role="group" aria-label={`${label}: ${count}`} gap={2}>
            <Text variant="figure" color={count ? 'ink' : 'muted'}>
              {count.toLocaleString('en-US')}
            </Text>
            <Text variant="label" color="muted">
              {label}
            </Text>
          </Stack>
        </Card>
      ))}
    </Grid>
  );
}

const placeOf = ({ row, column, value }: Problem) => [row && `Row ${row}`, column, value].filter(Boolean).join(' · ');

export function LeftOutList({ leftOut }: Pick<ImportPreview, 'leftOut'>) {
  if (!leftOut.total) return null;
  return (
    <Card
      title="Left out"
      subtitle="The rest of the file is used without these."
      action={<Pill tone="warning" label={leftOut.total.toLocaleString('en-US')} />}
    >
      <FirstRows page={leftOut}>
        {(problem) => (
          <Stack gap={2}>
            {placeOf(problem) ? (
              <Text variant="label" color="muted">
                {placeOf(problem)}
              </Text>
            ) : null}
            <Text>{problem.message}</Text>
          </Stack>
        )}
      </FirstRows>
    </Card>
  );
}

interface ChangeListProps extends Pick<ImportPreview, 'changes'> {
  title: string;
  onOpenRow?: (row: number) => void;
}

export function ChangeList({ title, changes, onOpenRow }: ChangeListProps) {
  if (!changes.total) return null;
  return (
    <Card title={title}>
      <FirstRows page={changes}>
        {({ subject, detail, row }) => (
          <ListRow title={subject} detail={detail} onPress={row && onOpenRow ? () => onOpenRow(row) : undefined} />
        )}
      </FirstRows>
    </Card>
  );
}
