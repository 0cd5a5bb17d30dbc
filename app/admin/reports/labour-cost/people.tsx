import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui/screen';
import { formatRange } from '@/shared/format';
import { FIGURES, type PeopleScope } from './figures';
import { useCostScope } from './scope';
import { PeopleCostTable } from './tables';

export function CostPeopleScreen({ route: { params } }: StaticScreenProps<Partial<PeopleScope> | undefined>) {
  const { start, end } = useCostScope().scope;
  const { employerId, officeId, client, without, payPeriodId, figure = 'cost', of } = params ?? {};
  return (
    <Screen
      back
      wide
      eyebrow="Labour cost"
      title={`${FIGURES[figure] ?? FIGURES.cost} by person`}
      subtitle={[of, formatRange({ start, end })].filter(Boolean).join(' · ')}
    >
      <PeopleCostTable scope={{ start, end, employerId, officeId, client, without, payPeriodId, figure }} />
    </Screen>
  );
}
