import { useApi } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time-clock';
import { lawApi } from '@/shared/api/law';
import { WAGE_TIERS, type WageRegion } from '@/shared/api/offices';
import { tieredOrderIn } from '@/shared/api/wage-raises';
import { codesOf } from '@/shared/collections';
import { formatPeso } from '@/shared/money';

const METRO_MANILA = 'The lowest is for farms, retail or service with up to 15 staff, and factories with under 10.';
const ELSEWHERE = 'Tiers go by area, sector and size. If yours lies between these, add it under Rates and tables.';

/** Gives a region's tiers to choose from, if it has any. */
export function useWageTiers() {
  const law = useApi(lawApi.get, {}).data;
  const today = useToday();
  return (region: WageRegion | undefined) => {
    const order = law && region && tieredOrderIn(law, region, today);
    if (!order?.lowestDaily) return undefined;
    const amounts = { highest: order.daily, lowest: order.lowestDaily };
    return {
      hint: region === 'NCR' ? METRO_MANILA : ELSEWHERE,
      options: codesOf(WAGE_TIERS).map((value) => ({
        value,
        label: `${WAGE_TIERS[value]}, ${formatPeso(amounts[value])}`,
      })),
    };
  };
}
