import { Fragment, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider, Grid, Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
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

export function ProblemList({
  tone,
  title,
  advice,
  problems,
}: {
  tone: Tone;
  title: string;
  advice: string;
  problems: Page<Problem>;
}) {
  if (!problems.total) return null;
  return (
    <Card title={title} subtitle={advice} action={<Pill tone={tone} label={problems.total.toLocaleString('en-US')} />}>
      <FirstRows page={problems}>
        {(problem) => (
          <Stack gap={2}>
            {placeOf(problem) ? (
              <Text variant="label" color={tone === 'danger' ? 'danger' : 'muted'}>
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

export function ChangeList({ title, changes }: { title: string; changes: ImportPreview['changes'] }) {
  if (!changes.total) return null;
  return (
    <Card title={title}>
      <FirstRows page={changes}>{({ subject, detail }) => <ListRow title={subject} detail={detail} />}</FirstRows>
    </Card>
  );
}
