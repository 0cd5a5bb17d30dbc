import { useNavigation } from '@react-navigation/native';
import { useOfferedHomeCount } from '@/app/admin/remote-work/offered-homes';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Badge, Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { EmptyState } from '@/components/ui/states';
import type { TileColor } from '@/constants/theme';
import { useApiIfAllowed } from '@/hooks/use-access';
import { approverApi } from '@/shared/api/approvers';
import { cashReleaseApi } from '@/shared/api/cash-requests';
import type { Dashboard } from '@/shared/api/dashboard';
import { type Need, NEEDS } from '@/shared/api/employees';
import { unmatchedKioskPunchApi } from '@/shared/api/kiosks';
import { latePunchApi } from '@/shared/api/punch-review';
import { rosterDraftApi } from '@/shared/api/roster-board';
import { serviceChargeApi } from '@/shared/api/service-charges';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { type ListedTerminal, terminalApi } from '@/shared/api/terminals';
import { MINUTE_MS } from '@/shared/calendar';
import { formatPeso, sumOf } from '@/shared/money';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { payStateApi } from '@/shared/api/pay-states';

interface Item {
  title: string;
  detail: string;
  icon: IconName;
  /** Rose where pay is at stake, gold where someone waits for HR, and blue for the rest. */
  color: TileColor;
  count: number;
  onPress: () => void;
}

/** The permissions for which something can need attention. */
export const ATTENDS = ['people', 'sign_in', 'leave', 'time', 'roster', 'selfies', 'pay', 'payroll'] as const;

export function Attention({ needs, waiting, sssBenefits }: Pick<Dashboard, 'needs' | 'waiting' | 'sssBenefits'>) {
  const { navigate } = useNavigation();
  const need = (code: Need, icon: IconName, color: TileColor, detail: string): Item => ({
    title: NEEDS[code],
    detail,
    icon,
    color,
    count: needs[code],
    onPress: () => navigate('Employees', { needs: code }),
  });
  const queue = (
    code: keyof typeof waiting,
    icon: IconName,
    title: string,
    detail: string,
    onPress: () => void,
  ): Item => ({ title, detail, icon, color: 'gold', count: waiting[code], onPress });
  // Read apart from the rest, since after a year's end it goes through every ledger.
  const leaveWaiting = useApiIfAllowed(leaveCashApi.waiting, {}).data;
  const leave = (tab: 'due' | 'expired', color: TileColor, title: string, detail: string): Item => ({
    title,
    detail,
    icon: 'sunny',
    color,
    count: leaveWaiting?.[tab] ?? 0,
    onPress: () => navigate('LeaveCash', { tab }),
  });
  const unpayable = useApiIfAllowed(payStateApi.unpayable, {}).data;
  const stranded = (
    screen: 'Allowances' | 'Adjustments' | 'Deductions',
    title: string,
    detail: string,
    count = 0,
  ): Item => ({
    title,
    detail,
    icon: 'alert-circle',
    color: 'rose',
    count,
    onPress: () => navigate(screen, { state: 'never' }),
  });
  const serviceCharges = useApiIfAllowed(serviceChargeApi.standing, {}).data;
  const toShare = (title: string, detail: string, count = 0): Item => ({
    title,
    detail,
    icon: 'restaurant',
    color: 'rose',
    count,
    onPress: () => navigate('ServiceCharges'),
  });
  const leavers = useApiIfAllowed(approverApi.list, { left: true, limit: 1 }).data;
  const signIns = useApiIfAllowed(signInAssistApi.waiting, { limit: 1 }).data;
  const unreleased = useApiIfAllowed(cashReleaseApi.list, { stage: 'to_release', limit: 1 }).data;
  const terminals = useApiIfAllowed(terminalApi.list, {}, { refetchInterval: MINUTE_MS }).data ?? [];
  function ofTerminals(title: string, detail: string, countAt: (terminal: ListedTerminal) => number): Item {
    const [first, second] = terminals.filter(countAt);
    const onPress = () => (first && !second ? navigate('Terminal', { id: first.id }) : navigate('Terminals'));
    return { title, detail, icon: 'finger-print', color: 'rose', count: sumOf(terminals, countAt), onPress };
  }
  const unmatched = useApiIfAllowed(unmatchedKioskPunchApi.list, { limit: 1 }).data;
  const latePunches = useApiIfAllowed(latePunchApi.summary, {}).data?.passed;
  const dueDraft = useApiIfAllowed(rosterDraftApi.due, {}).data;
  const offeredHomes = useOfferedHomeCount();
  const openPhotos = () => navigate('PunchReview', { tab: 'photos' });
  const openBenefits = () => navigate('SssBenefits');
  const all: Item[] = [
    need('pay_group', 'albums', 'rose', 'They get no payslip'),
    need('rate', 'cash', 'rose', 'They can’t be paid'),
    need('shift', 'time', 'rose', 'Their punches earn nothing'),
    need('bank_account', 'card', 'rose', 'The bank can’t pay them'),
    ofTerminals('Silent terminals', 'Their punches aren’t arriving', ({ isSilent }) => Number(isSilent)),
    ofTerminals('Terminal punches waiting', 'Unpaid until you match or accept them', (terminal) => terminal.waiting),
    {
      title: 'Punches that arrived too late',
      detail: 'Unpaid until you accept them',
      icon: 'cloud-offline',
      color: 'rose',
      count: latePunches?.punches ?? 0,
      onPress: () => navigate('LatePunches'),
    },
    {
      title: 'Roster days not published',
      detail: 'Workers can’t see them, and pay ignores them',
      icon: 'calendar-number',
      color: 'rose',
      count: dueDraft?.days ?? 0,
      onPress: () => navigate('Roster', { week: dueDraft?.firstDate ?? undefined }),
    },
    stranded('Allowances', 'Unpayable earnings', 'Date them again, or delete them', unpayable?.earnings),
    stranded('Adjustments', 'Unpayable adjustments', 'No payslip is left for them', unpayable?.adjustments),
    stranded('Deductions', 'Uncollectable deductions', 'Record a payment, or stop them', unpayable?.deductions),
    toShare('Service charges due', 'Enter what was collected', serviceCharges?.overdue.length),
    toShare('Unshared service charges', 'Nobody worked there on those days', serviceCharges?.unshared),
    {
      title: 'SSS benefits to see to',
      detail: 'To confirm, correct or report to SSS',
      icon: 'heart',
      color: 'rose',
      count: sssBenefits.toSeeTo,
      onPress: openBenefits,
    },
    queue('requests', 'file-tray-full', 'Requests for you', 'Waiting for your decision', () =>
      navigate('AdminApprovals'),
    ),
    {
      title: 'Cash requests to release',
      detail: 'Approved advances and reimbursements',
      icon: 'receipt',
      color: 'gold',
      count: unreleased?.total ?? 0,
      onPress: () => navigate('CashRequests', { stage: 'to_release' }),
    },
    {
      title: 'Approvers who have left',
      detail: 'A chain or reporting line still names them',
      icon: 'git-merge',
      color: 'gold',
      count: leavers?.total ?? 0,
      onPress: () => navigate('Approvers', { show: 'left' }),
    },
    queue('punches', 'shield-checkmark', 'Punches to review', 'Appealed or unusual', () => navigate('PunchReview')),
    {
      title: 'Wrong numbers at a kiosk',
      detail: 'Unpaid until you say whose they are',
      icon: 'keypad',
      color: 'rose',
      count: unmatched?.total ?? 0,
      onPress: () => navigate('PunchReview', { tab: 'numbers' }),
    },
    queue('photos', 'camera', 'Photos to approve', 'Sent in by employees', openPhotos),
    {
      title: 'Homes to approve',
      detail: 'Sent in by people who work at home',
      icon: 'home',
      color: 'gold',
      count: offeredHomes,
      onPress: () => navigate('PunchReview', { tab: 'homes' }),
    },
    queue('lookalikes', 'people', 'Faces that look alike', 'One person may be enrolled twice', openPhotos),
    {
      title: 'Sign-ins to confirm',
      detail: 'A colleague helped them in',
      icon: 'key',
      color: 'gold',
      count: signIns?.total ?? 0,
      onPress: () => navigate('WaitingSignIns'),
    },
    need('device_release', 'phone-portrait', 'gold', 'They can’t use their new phone'),
    queue('deletions', 'lock-closed', 'Deletion requests', 'They ask you to erase their data', () =>
      navigate('DeletionRequests'),
    ),
    leave('expired', 'gold', 'Expired leave to decide', 'They may be owed cash for it'),
    need('office', 'location', 'gold', 'They have nowhere to clock in'),
    need('face', 'happy', 'gold', 'They can’t clock in by phone'),
    {
      title: `SSS owes ${formatPeso(sssBenefits.owed)}`,
      detail: 'For benefits that you advanced',
      icon: 'wallet',
      color: 'blue',
      count: sssBenefits.advances,
      onPress: openBenefits,
    },
    leave('due', 'blue', 'Leave due in cash', 'Their next payslip pays it'),
    need('government_numbers', 'id-card', 'blue', 'Remittance files need them'),
    need('email', 'at', 'blue', 'You give them their sign-in codes'),
    need('invitation', 'mail', 'blue', 'They haven’t signed in'),
  ];
  const items = all.filter(({ count }) => count > 0);
  return (
    <Card title="Needs attention" subtitle="What stands between people and their pay">
      {items.map(({ count, ...item }) => (
        <ListRow
          key={item.title}
          {...item}
          trailing={item.color === 'blue' ? <Pill label={count.toLocaleString('en-US')} /> : <Badge count={count} />}
        />
      ))}
      {!items.length && <EmptyState icon="checkmark-done" title="All clear" message="Nothing is waiting for you." />}
    </Card>
  );
}
