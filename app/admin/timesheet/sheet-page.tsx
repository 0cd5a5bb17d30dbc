import type { ReactNode } from 'react';
import { NOBODY_MATCHES, usePeopleFilter } from '@/app/admin/attendance/people-filter';
import { Pager } from '@/components/records/pager';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { EmptyState, QueryView, type Readable } from '@/components/ui/states';
import { useScreenParams } from '@/hooks/use-screen-params';
import type { timesheetApi } from '@/shared/api/timesheets';
import type { CalendarDate } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';

export type ShownCutoff = { payGroupId?: string; period?: CalendarDate } | undefined;

const NOBODY = {
  icon: 'people',
  title: 'Nobody in this cutoff',
  message: 'People show here once they are hired and in a pay group.',
} as const;

/** Which cutoff and people a sheet shows. */
export function useSheetChoice() {
  const [{ payGroupId, period }] = useScreenParams();
  const people = usePeopleFilter([payGroupId, period]);
  return { people, input: { payGroupId, period, ...people.filter, offset: people.offset } };
}

interface Props {
  query: Readable<Omit<Received<typeof timesheetApi.sheet>, 'rows'>>;
  people: ReturnType<typeof usePeopleFilter>;
  children: ReactNode;
}

/** What the timesheet and the totals have around their grids. */
export function SheetPage({ query, people: { renderControls, narrowed, offset, onMove }, children }: Props) {
  const [, show] = useScreenParams();
  const { data } = query;
  return (
    <>
      <Row wrap gap={8}>
        {data && <CutoffSwitcher inToolbar sheet={data} onChange={(period) => show({ period })} />}
        {data && data.payGroups.length > 1 && (
          <Select
            compact
            label="Pay group"
            options={data.payGroups.map(({ id, name }) => ({ value: id, label: name }))}
            value={data.payGroupId ?? ''}
            onChange={(payGroupId) => show({ payGroupId, period: undefined })}
          />
        )}
        {renderControls()}
      </Row>
      <QueryView query={query}>
        {({ total, posted }) =>
          total ? (
            <Pager {...{ offset, total, onMove }}>
              {posted && (
                <Banner message="This cutoff is posted. A change here becomes an adjustment on the next payslip." />
              )}
              {children}
            </Pager>
          ) : (
            <Card>
              <EmptyState {...(narrowed ? NOBODY_MATCHES : NOBODY)} />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
