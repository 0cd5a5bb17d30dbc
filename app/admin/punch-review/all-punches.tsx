import { useNavigation } from '@react-navigation/native';
import { PagedTable } from '@/components/records/paged-table';
import { Stepper } from '@/components/stepper';
import { optionsOf } from '@/components/ui/chips';
import { Select } from '@/components/ui/option-list';
import { Pill } from '@/components/ui/pill';
import { useScreenParams } from '@/hooks/use-screen-params';
import { marksToShow, punchReviewApi, REVIEW_MARKS } from '@/shared/api/punch-review';
import { PUNCH_SOURCES, PUNCH_STATUSES, PUNCH_TYPES, REJECT_REASONS } from '@/shared/api/punches';
import { countOf, formatDistance, formatInstant } from '@/shared/format';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { useSourceFilter } from './source-filter';

const STATUSES = optionsOf(PUNCH_STATUSES);

export function AllPunches() {
  const { navigate } = useNavigation();
  const [params, setParams] = useScreenParams();
  const { source, sourceFilter } = useSourceFilter();
  const status = STATUSES.find(({ value }) => value === params.status)?.value ?? 'accepted';
  const weeksAgo = Number(params.weeksAgo) || 0;
  return (
    <PagedTable
      route={punchReviewApi.list}
      label="punches"
      filters={{ status, source, weeksAgo }}
      toolbar={
        <>
          <Select
            compact
            label="Status"
            options={STATUSES}
            value={status}
            onChange={(chosen) => setParams({ status: chosen })}
          />
          {sourceFilter}
          <Stepper
            noun="week"
            label={weeksAgo ? `${countOf(weeksAgo, 'week')} earlier` : 'Last 7 days'}
            atLast={!weeksAgo}
            onStep={(step) => setParams({ weeksAgo: String(weeksAgo - step) })}
          />
        </>
      }
      columns={[
        { title: 'Employee', width: 1.5, cell: ({ employeeName }) => employeeName },
        { title: 'Time', width: 1.9, cell: ({ at }) => formatInstant(at) },
        { title: 'Type', cell: ({ type }) => PUNCH_TYPES[type] },
        {
          title: 'Source',
          width: 1.5,
          cell: (punch) => (
            <Pill tone={punch.source === 'browser' ? 'warning' : 'neutral'} label={PUNCH_SOURCES[punch.source]} />
          ),
        },
        {
          title: 'Distance',
          width: 0.9,
          cell: ({ distanceM, remotePlace, rejectReason }) => {
            if (remotePlace && rejectReason !== 'outside_zone') return REMOTE_PLACES[remotePlace];
            return distanceM === null ? null : formatDistance(distanceM);
          },
        },
        {
          title: 'Remarks',
          width: 1.6,
          cell: ({ rejectReason, marks }) =>
            [
              ...(rejectReason ? [REJECT_REASONS[rejectReason]] : []),
              ...marksToShow({ rejectReason, marks }).map((mark) => REVIEW_MARKS[mark]),
            ]
              .map(({ label }) => label)
              .join(', ') || null,
        },
      ]}
      onOpen={({ id }) => navigate('AdminPunch', { id })}
      empty={{ icon: 'finger-print', title: 'No such punches', message: 'Try another status, source or week.' }}
    />
  );
}
