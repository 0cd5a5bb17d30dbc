import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { nameOfKind, type Payslip } from '@/shared/api/payslips';
import { t } from '@/shared/translate';

/** Marks a payslip that is out of the ordinary, and shows nothing for the rest. */
export function PayslipPills({
  payslip: { kind, year, held, posted },
}: {
  payslip: Pick<Payslip, 'kind' | 'year' | 'held' | 'posted'>;
}) {
  if (kind === 'regular' && !held) return null;
  return (
    <Row wrap gap={6}>
      {kind !== 'regular' && <Pill tone="info" label={nameOfKind({ kind, year })} />}
      {held && <Pill tone="warning" label={posted ? t('On hold') : t('Will be held')} />}
    </Row>
  );
}
