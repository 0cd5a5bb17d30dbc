import { type ComponentProps, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { BarChart } from '@/components/ui/bar-chart';
import { Card, MetricCard } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Grid } from '@/components/ui/layout';
import type { CostFigures, CostSummary } from '@/shared/api/labour-costs';
import { formatBriefly, formatPeso } from '@/shared/money';
import { type Figure, FIGURES, inHours, type PeopleScope, useOpenPeople } from './figures';

type Props = CostSummary & { scope: PeopleScope };

const shareOf = (part: number, whole: number) => `${whole > 0 ? ((100 * part) / whole).toFixed(1) : 0}%`;

export function CostMetrics({ total, scope }: Props) {
  const open = useOpenPeople(scope);
  const { cost, employerShares, overtimePay, absencePay, workedMin } = total;
  const metric = (figure: Figure) => ({
    label: FIGURES[figure],
    value: figure === 'cost' ? formatPeso(cost) : inHours(total[figure]),
    onPress: () => open({ figure }),
  });
  return (
    <Grid columnWidth={150}>
      <MetricCard {...metric('cost')} icon="wallet" detail={`${shareOf(employerShares, cost)} is employer shares`} />
      <MetricCard
        {...metric('workedMin')}
        icon="time"
        color="blue"
        detail={workedMin > 0 ? `${formatPeso(Math.round((cost * 60) / workedMin))} an hour` : 'No days were paid'}
      />
      <MetricCard
        {...metric('overtimeMin')}
        icon="moon"
        color="gold"
        detail={`${formatPeso(overtimePay)}, or ${shareOf(overtimePay, cost)} of the cost`}
      />
      <MetricCard
        {...metric('absenceMin')}
        icon="close-circle"
        color="rose"
        detail={`${formatPeso(absencePay)} not paid`}
      />
    </Grid>
  );
}

/** Room for the figure above a bar. */
const NARROWEST_BAR = 46;

/** Where the bars don't fit, it scrolls, and starts with the latest. */
function ChartCard({ subtitle, ...chart }: ComponentProps<typeof BarChart> & { subtitle: string }) {
  const strip = useRef<ScrollView>(null);
  return (
    <Card title={chart.label} subtitle={subtitle}>
      <ScrollView
        ref={strip}
        horizontal
        contentContainerStyle={{ width: '100%', minWidth: chart.bars.length * NARROWEST_BAR, padding: 5 }}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      >
        <View style={{ flex: 1 }}>
          <BarChart {...chart} />
        </View>
      </ScrollView>
    </Card>
  );
}

const COST_SERIES = [
  { label: 'Pay', color: 'green' },
  { label: 'Overtime', color: 'gold' },
  { label: 'Employer shares', color: 'violet' },
] as const;
const PASSED_ON = { label: 'Service charge and SSS benefits', color: 'blue' } as const;

const partsOfCost = ({ cost, overtimePay, employerShares, passedOn }: CostFigures) => [
  cost - overtimePay - employerShares - passedOn,
  overtimePay,
  employerShares,
  passedOn,
];

export function CostCharts({ overTime, scope }: Props) {
  const open = useOpenPeople(scope);
  const barsOf = (figure: Figure) =>
    overTime.map((bar) => ({
      label: bar.label,
      values: figure === 'cost' ? partsOfCost(bar) : [bar[figure]],
      onPress: () => open({ figure, start: bar.start, end: bar.end }),
    }));
  return (
    <>
      <ChartCard
        label="Cost over time"
        subtitle="By each run’s last day. A bar opens its people."
        series={[...COST_SERIES, ...(overTime.some(({ passedOn }) => passedOn) ? [PASSED_ON] : [])]}
        bars={barsOf('cost')}
        format={formatBriefly}
      />
      <Columns
        first={
          <ChartCard
            label="Overtime"
            subtitle="Hours paid"
            series={[{ label: 'Overtime', color: 'gold' }]}
            bars={barsOf('overtimeMin')}
            format={inHours}
          />
        }
        second={
          <ChartCard
            label="Absence"
            subtitle="Hours missed without leave"
            series={[{ label: 'Absence', color: 'rose' }]}
            bars={barsOf('absenceMin')}
            format={inHours}
          />
        }
      />
    </>
  );
}
