import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Divider, Stack } from '@/components/ui/layout';
import { Fact } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { LINE_SECTIONS, type Payslip, PAYSLIP_SECTIONS, type PayslipLine } from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import { formatDate, formatDay } from '@/shared/format';
import { formatPeso } from '@/shared/money';

function Line({ line }: { line: PayslipLine }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
        <Text style={{ flex: 1 }}>{line.label}</Text>
        <Text variant="strong" figures>
          {formatPeso(line.amount)}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
      </Touchable>
      {open && (
        <Stack gap={4} style={styles.workings}>
          {line.workings.map((step) => (
            <Text key={step} variant="caption" color="ink">
              {step}
            </Text>
          ))}
          {line.dates?.length ? <Text variant="caption">{line.dates.map(formatDay).join(' · ')}</Text> : null}
        </Stack>
      )}
    </>
  );
}

export function PayslipView({ payslip }: { payslip: Payslip }) {
  return (
    <>
      {!payslip.posted && (
        <Banner tone="warning" message="This is a draft. The employee sees it once the period is posted." />
      )}
      <Card>
        <Stack gap={2}>
          <Text variant="label" color="muted">
            Net pay on {formatDate(payslip.payDate)}
          </Text>
          <Text variant="timer" color="primaryText" style={{ fontSize: 36 }}>
            {formatPeso(payslip.net)}
          </Text>
        </Stack>
        <Divider />
        <Fact label="Gross pay" value={formatPeso(payslip.gross)} />
        <Fact label="Contributions" value={formatPeso(-payslip.contributions)} />
        <Fact label="Tax" value={formatPeso(-payslip.tax)} />
        <Fact label="Deductions" value={formatPeso(-payslip.deductionsTotal)} />
      </Card>
      {codesOf(PAYSLIP_SECTIONS).map((section) => {
        const lines = payslip.lines.filter(({ code }) => LINE_SECTIONS[code] === section);
        return (
          lines.length > 0 && (
            <Card key={section} title={PAYSLIP_SECTIONS[section]} style={{ gap: 4 }}>
              {lines.map((line, index) => (
                <Line key={index} line={line} />
              ))}
            </Card>
          )
        );
      })}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.target,
    paddingHorizontal: 8,
    marginHorizontal: -8,
    borderRadius: radius.control,
  },
  workings: { padding: 12, borderRadius: radius.control, backgroundColor: colors.canvas },
}));
