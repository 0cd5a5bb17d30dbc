import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedTable } from '@/components/records/paged-table';
import { IconButton } from '@/components/ui/button';
import { optionsOf } from '@/components/ui/chips';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { punchReviewApi, REVIEW_MARKS } from '@/shared/api/punch-review';
import { type Punch, PUNCH_SOURCES, PUNCH_STATUSES, PUNCH_TYPES, REJECT_REASONS } from '@/shared/api/punches';
import { countOf, formatDistance, formatInstant } from '@/shared/format';
import { SourceFilter } from './source-filter';

export function AllPunches() {
  const { navigate } = useNavigation();
  const [status, setStatus] = useState<Punch['status']>('accepted');
  const [source, setSource] = useState<Punch['source']>();
  const [weeksAgo, setWeeksAgo] = useState(0);
  return (
    <PagedTable
      route={punchReviewApi.list}
      label="punches"
      filters={{ status, source, weeksAgo }}
      toolbar={
        <>
          <Select compact label="Status" options={optionsOf(PUNCH_STATUSES)} value={status} onChange={setStatus} />
          <SourceFilter value={source} onChange={setSource} />
          <Row gap={8}>
            <IconButton icon="chevron-back" label="Earlier week" onPress={() => setWeeksAgo(weeksAgo + 1)} />
            <Text variant="label">{weeksAgo ? `${countOf(weeksAgo, 'week')} earlier` : 'Last 7 days'}</Text>
            <IconButton
              icon="chevron-forward"
              label="Later week"
              disabled={!weeksAgo}
              onPress={() => setWeeksAgo(weeksAgo - 1)}
            />
          </Row>
        </>
      }
      columns={[
        { title: 'Employee', width: 1.5, cell: ({ employeeName }) => employeeName },
        { title: 'Time', width: 1.6, cell: ({ at }) => formatInstant(at) },
        { title: 'Type', cell: ({ type }) => PUNCH_TYPES[type] },
        {
          title: 'Source',
          width: 1.2,
          cell: (punch) => (
            <Pill tone={punch.source === 'browser' ? 'warning' : 'neutral'} label={PUNCH_SOURCES[punch.source]} />
          ),
        },
        {
          title: 'Distance',
          numeric: true,
          cell: ({ distanceM }) => (distanceM === null ? null : formatDistance(distanceM)),
        },
        {
          title: 'Remarks',
          width: 1.8,
          cell: ({ rejectReason, marks }) =>
            [...(rejectReason ? [REJECT_REASONS[rejectReason]] : []), ...marks.map((mark) => REVIEW_MARKS[mark])]
              .map(({ label }) => label)
              .join(', ') || null,
        },
      ]}
      onOpen={({ id }) => navigate('AdminPunch', { id })}
      empty={{ icon: 'finger-print', title: 'No such punches', message: 'Try another status, source or week.' }}
    />
  );
}
