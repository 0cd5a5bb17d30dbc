import type { ComponentProps } from 'react';
import { useLinkTo } from '@/app/admin/shell/gates';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApiIfAllowed } from '@/hooks/use-access';
import { approverApi, DUTIES } from '@/shared/api/approvers';
import { LEAVE_KINDS } from '@/shared/api/leave';
import { BENEFIT_ON_LEAVING, leavingApi, type OpenItems } from '@/shared/api/leaving';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { type CalendarDate, rangeHolding } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { countOf, formatDate, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';

interface Props {
  id: string;
  separatedOn: CalendarDate;
}
type OpenRow = ComponentProps<typeof ListRow>;

const nameRequest = ({ type, dateFrom, dateTo }: OpenItems['requests'][number]) =>
  `${REQUEST_TYPES[type]}, ${formatRange({ start: dateFrom, end: dateTo })}`;

function useOpenRows(leaver: Props) {
  const linkTo = useLinkTo();
  const query = useApiIfAllowed(leavingApi.openItems, leaver);
  const duties = useApiIfAllowed(approverApi.get, { id: leaver.id }).data?.duties;
  const {
    sssLeave = [],
    loans = [],
    requests = [],
    toDecide = [],
    chains = [],
    rosterDates = [],
    earnings = [],
  } = query.data ?? {};
  const rows = [
    ...sssLeave.map(({ requestId, kind, ...dates }): OpenRow => ({
      icon: 'medkit',
      color: 'gold',
      title: `${LEAVE_KINDS[kind]} leave, ${formatRange(dates)}`,
      detail: BENEFIT_ON_LEAVING[kind],
      onPress: linkTo('SssBenefit', { requestId }),
    })),
    ...loans.map(({ id, name, balance, stopped }): OpenRow => ({
      icon: 'remove-circle',
      color: 'rose',
      title: `${name}: ${formatPeso(balance)} owed`,
      detail: stopped
        ? 'It is stopped, so final pay leaves it. Resume it, or record a payment.'
        : 'Final pay takes what it can of this. Record a payment, or stop it to leave it out.',
      onPress: linkTo('Deduction', { id }),
    })),
    ...requests.map((request): OpenRow => ({
      icon: 'document-text',
      color: 'gold',
      title: nameRequest(request),
      detail: request.status === 'approved' ? 'It runs past their last day. Revoke it.' : 'Still pending. Decide it.',
      onPress: linkTo('AdminRequest', { id: request.id }),
    })),
    ...toDecide.map((request): OpenRow => ({
      icon: 'people',
      color: 'gold',
      title: `${request.employeeName}: ${nameRequest(request)}`,
      detail: 'It waits for them. Reassign it, or it goes to the administrators when they leave.',
      onPress: linkTo('AdminRequest', { id: request.id }),
    })),
    ...chains.map(({ id, requestType, employeeName }): OpenRow => ({
      icon: 'git-merge',
      title: `Approves ${REQUEST_TYPES[requestType].toLowerCase()} for ${employeeName ?? 'the company'}`,
      detail: 'Name another approver.',
      onPress: linkTo('ApprovalChain', { id }),
    })),
    ...earnings.map(({ id, name, amount, startDate }): OpenRow => ({
      icon: 'gift',
      color: 'blue',
      title: `${name}: ${formatPeso(amount)}, ${formatDate(startDate)}`,
      detail: 'It is dated after their last day. Date it earlier to pay it, or delete it.',
      onPress: linkTo('Allowance', { id }),
    })),
  ];
  const held = codesOf(DUTIES).flatMap((duty) => (duties?.[duty] ? `${DUTIES[duty]}: ${duties[duty]}.` : []));
  if (held.length)
    rows.unshift({
      icon: 'swap-horizontal',
      color: 'violet',
      title: 'Hand over their duties',
      detail: held.join(' '),
      onPress: linkTo('Approver', { id: leaver.id }),
    });
  if (rosterDates.length)
    rows.push({
      icon: 'calendar',
      title: `Rostered on ${countOf(rosterDates.length, 'later day')}, ${formatRange(rangeHolding(rosterDates))}`,
      detail: 'They will not work these. Give the shifts to someone else.',
      onPress: linkTo('Roster', { week: rosterDates[0] }),
    });
  return { query, rows: rows.map((row, index) => <ListRow key={index} {...row} />) };
}

/** What is still open for a leaver. Each row leads to where it is settled. */
export function OpenItemList({ brief, ...leaver }: Props & { brief?: boolean }) {
  const { query, rows } = useOpenRows(leaver);
  return (
    <QueryView query={query}>
      {() => {
        if (!rows.length) return <Text color="muted">Nothing is left open.</Text>;
        return brief ? <Text>{countOf(rows.length, 'item')} to settle. Their page keeps the list.</Text> : rows;
      }}
    </QueryView>
  );
}

export function OpenItemsCard(leaver: Props) {
  const { rows } = useOpenRows(leaver);
  return rows.length > 0 && <Card title="Still open">{rows}</Card>;
}
