import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/ui/banner';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Amount, ListRow } from '@/components/ui/rows';
import type { Emptiness } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useScreenParams } from '@/hooks/use-screen-params';
import { type Obstacle, OBSTACLES, PAY_STATES, type PayState } from '@/shared/api/pay-states';
import { codesOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';

const TONES = { waiting: 'info', paid: 'good', stopped: 'warning', never: 'danger' } as const;
const DEDUCTION_STATES = { ...PAY_STATES, never: 'Never collectable' };
const OBSTACLES_IN_BRIEF: Record<Obstacle, string> = {
  no_pay_group: 'No pay group',
  before_first_period: 'Before the first period',
  outside_employment: 'Outside their employment',
  final_pay_done: 'Final pay is done',
  no_cutoff_left: 'No cutoff is left',
};

interface Props {
  payState: PayState;
  /** It comes off pay. */
  taken?: boolean;
}

const labelsFor = (taken = false) => (taken ? DEDUCTION_STATES : PAY_STATES);

/** Which payday it waits for, which payslip last had it, or why none will. */
export function whereItStands({ state, next, obstacle, lastPayslip }: PayState) {
  if (obstacle) return OBSTACLES_IN_BRIEF[obstacle];
  if (next) return next.payDate ? `Payday of ${formatDate(next.payDate)}` : 'From held final pay';
  if (!lastPayslip) return state === 'paid' ? 'Outside payroll' : 'On no payslip';
  return `${state === 'paid' ? 'Payslip of' : 'Last on'} ${formatDate(lastPayslip.payDate)}`;
}

export const StatePill = ({ payState: { state }, taken }: Props) => (
  <Pill tone={TONES[state]} label={labelsFor(taken)[state]} />
);

export const StateCell = (props: Props) => (
  <Stack gap={2}>
    <StatePill {...props} />
    <Text variant="caption">{whereItStands(props.payState)}</Text>
  </Stack>
);

export function StateBanner({ payState: { next, obstacle }, taken }: Props) {
  if (obstacle) return <Banner tone="danger" title={labelsFor(taken).never} message={OBSTACLES[obstacle]} />;
  if (!next) return null;
  const amount = formatPeso(Math.abs(next.amount));
  const message = next.payDate
    ? `${amount} ${taken ? 'comes off' : 'goes on'} the payslip of ${formatDate(next.payDate)}.`
    : `An off-cycle run takes ${amount} from their final pay, for as long as that is on hold.`;
  return <Banner title={PAY_STATES.waiting} message={message} />;
}

export function PayslipRow({ id, payDate, amount }: NonNullable<PayState['lastPayslip']> & { amount: Centavos }) {
  const { navigate } = useNavigation();
  return (
    <ListRow
      title={`Payslip of ${formatDate(payDate)}`}
      trailing={<Amount value={formatPeso(amount)} />}
      onPress={() => navigate('AdminPayslip', { id })}
    />
  );
}

/** A list's filter by state, which stands in its address. */
export function useStateFilter(whenEmpty: Emptiness, { taken = false } = {}) {
  const [params, setParams] = useScreenParams();
  const labels = labelsFor(taken);
  const state = codesOf(labels).find((code) => code === params.state);
  const noMatch: Emptiness | undefined = state && { icon: 'funnel', title: `None is ${labels[state].toLowerCase()}` };
  // Only a deduction can be stopped without being archived.
  const offered = optionsOf(labels).filter(({ value }) => taken || value !== 'stopped');
  return {
    filters: { state },
    empty: noMatch ?? whenEmpty,
    toolbar: (
      <Chips
        label="State"
        options={[{ value: undefined, label: 'All' }, ...offered]}
        chosen={state}
        onPress={(chosen) => setParams({ state: chosen })}
      />
    ),
  };
}
