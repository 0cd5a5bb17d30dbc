import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Divider, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { RowOf } from '@/hooks/use-api';
import { auditApi, type ChangedField } from '@/shared/api/audit';
import { dateAt } from '@/shared/company-time';
import type { Sent } from '@/shared/contract/route';
import { formatDate, formatTime } from '@/shared/format';

type Entry = RowOf<typeof auditApi.list>;

const whenOf = ({ at }: Entry) => `${formatDate(dateAt(at))}, ${formatTime(at)}`;
const inBrief = ({ field, before, after }: ChangedField) =>
  `${field}: ${before === null ? '' : `${before} → `}${after ?? 'nothing'}`;

function EntryDialog({ entry, onClose }: { entry: Entry; onClose: () => void }) {
  const { navigate } = useNavigation();
  const { undoId } = entry;
  function openUndo(id: string) {
    onClose();
    navigate('Undo', { id });
  }
  return (
    <Dialog title={entry.action} onClose={onClose}>
      <Fact label="By" value={entry.actor} />
      <Fact label="When" value={whenOf(entry)} />
      {entry.subject && <Fact label="About" value={entry.subject} />}
      {undoId && (
        <Button
          kind="secondary"
          size="small"
          icon="arrow-undo"
          label="Undo this change"
          onPress={() => openUndo(undoId)}
        />
      )}
      <Stack role="group" aria-label="Changes" gap={10}>
        {entry.changes.map(({ field, before, after }, index) => (
          <Fragment key={index}>
            <Divider />
            <Stack gap={2}>
              <Text variant="label" color="muted">
                {field}
              </Text>
              {before !== null && (
                <Text selectable color="muted">
                  Before: {before}
                </Text>
              )}
              <Text selectable>
                {before !== null && 'After: '}
                {after ?? 'nothing'}
              </Text>
            </Stack>
          </Fragment>
        ))}
      </Stack>
    </Dialog>
  );
}

export function AuditTable({ filters, toolbar }: { filters: Sent<typeof auditApi.list>; toolbar?: ReactNode }) {
  const [opened, setOpened] = useState<Entry>();
  return (
    <>
      <PagedTable
        route={auditApi.list}
        label="changes"
        filters={filters}
        toolbar={toolbar}
        onOpen={setOpened}
        empty={{
          icon: 'document-text',
          title: 'No changes to show',
          message: 'Whatever an administrator changes is listed here.',
        }}
        columns={[
          { title: 'Action', width: 1.5, cell: (entry) => entry.action },
          { title: 'About', width: 1.3, cell: (entry) => entry.subject },
          {
            title: 'Change',
            width: 2.4,
            cell: ({ changes }) => (
              <Text variant="caption" numberOfLines={2}>
                {changes.map(inBrief).join(' · ') || '—'}
              </Text>
            ),
          },
          { title: 'By', width: 1.3, cell: (entry) => entry.actor },
          { title: 'When', width: 1.9, cell: whenOf },
        ]}
      />
      {opened && <EntryDialog entry={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
