import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { type Payslip, PAYSLIP_KINDS } from '@/shared/api/payslips';

/** Marks a payslip that is out of the ordinary, and shows nothing for the rest. */
export function PayslipPills({
  payslip: { kind, held, posted },
}: {
  payslip: Pick<Payslip, 'kind' | 'held' | 'posted'>;
}) {
  if (kind === 'regular' && !held) return null;
  return (
    <Row wrap gap={6}>
      {kind !== 'regular' && <Pill tone="info" label={PAYSLIP_KINDS[kind]} />}
      {held && <Pill tone="warning" label={posted ? 'On hold' : 'Will be held'} />}
    </Row>
  );
}
