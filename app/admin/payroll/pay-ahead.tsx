import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAccess } from '@/hooks/use-access';
import { formatDay } from '@/shared/format';
import type { RunPeriod } from './run-period';

interface Props {
  period: RunPeriod;
  disabled: boolean;
  onCompute: (payAhead: boolean) => void;
}

const OFFER = {
  tone: 'neutral',
  title: 'Need to pay before the period ends?',
  message: 'Paying ahead counts the shifts to come as scheduled. The next payslip settles what really happened.',
} as const;

/** Offers to pay ahead in a period's last days, and says so where a run does. */
export function PayAhead({ period, disabled, onCompute }: Props) {
  const { aheadFrom, canPayAhead, status } = period;
  const isDraft = status === 'computed';
  const mayChoose = useAccess().holdsForGroup('payroll', period.payGroupId) && isDraft;
  if (!aheadFrom && !(mayChoose && canPayAhead)) return null;
  const words = aheadFrom
    ? {
        title: `${isDraft ? 'Paying' : 'Paid'} ahead from ${formatDay(aheadFrom)}`,
        message:
          'Shifts that had not ended count as scheduled. The next payslip takes back absences and lateness, and adds overtime.',
      }
    : OFFER;
  return (
    <Banner {...words}>
      {mayChoose && (
        <Row>
          <Button
            size="small"
            kind="secondary"
            label={aheadFrom ? 'Don’t pay ahead' : 'Pay ahead'}
            disabled={disabled}
            onPress={() => onCompute(!aheadFrom)}
          />
        </Row>
      )}
    </Banner>
  );
}
