import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import type { ItemAudience, PayItemTerms } from '@/shared/api/pay-items';

type PresetTerms = Omit<PayItemTerms, keyof ItemAudience | 'amount' | 'endDate'> & { name: string };

interface Preset {
  label: string;
  icon: IconName;
  color: TileColor;
  terms: PresetTerms;
}

const terms = (own: Pick<PresetTerms, 'name' | 'basis'> & Partial<PresetTerms>): PresetTerms => ({
  prorated: false,
  conditions: [],
  lateUnderMin: null,
  leastNightMin: null,
  leastOvertimeMin: null,
  taxKind: null,
  deMinimis: null,
  exemptAtMinimumWage: null,
  contributes: true,
  inThirteenthMonth: false,
  ...own,
});

/** COLA and hazard pay leave `exemptAtMinimumWage` open, since only HR knows of a wage order or a certificate. */
export const PRESETS = {
  rice: {
    label: 'Rice',
    icon: 'leaf',
    color: 'green',
    terms: terms({
      name: 'Rice allowance',
      basis: 'month',
      taxKind: 'de_minimis',
      deMinimis: 'rice',
      contributes: false,
    }),
  },
  // Only meals on overtime and night shifts are de minimis.
  meal: {
    label: 'Meal',
    icon: 'restaurant',
    color: 'gold',
    terms: terms({ name: 'Meal allowance', basis: 'day', taxKind: 'allowance' }),
  },
  overtime_meal: {
    label: 'Overtime or night meal',
    icon: 'moon',
    color: 'violet',
    terms: terms({
      name: 'Overtime and night meal',
      basis: 'day',
      conditions: ['night_shift', 'overtime'],
      leastNightMin: 240,
      leastOvertimeMin: 120,
      taxKind: 'de_minimis',
      deMinimis: 'meal',
      contributes: false,
    }),
  },
  transport: {
    label: 'Transport',
    icon: 'bus',
    color: 'blue',
    terms: terms({ name: 'Transport allowance', basis: 'day', taxKind: 'transport' }),
  },
  cola: {
    label: 'COLA',
    icon: 'basket',
    color: 'green',
    terms: terms({ name: 'COLA', basis: 'paid_day', taxKind: 'cola' }),
  },
  hazard: {
    label: 'Hazard pay',
    icon: 'warning',
    color: 'rose',
    terms: terms({ name: 'Hazard pay', basis: 'day', taxKind: 'hazard' }),
  },
  attendance: {
    label: 'Perfect attendance',
    icon: 'ribbon',
    color: 'gold',
    terms: terms({
      name: 'Perfect attendance',
      basis: 'month_end',
      prorated: true,
      conditions: ['no_absence', 'little_lateness'],
      lateUnderMin: 1,
      taxKind: 'benefits',
    }),
  },
  commission: {
    label: 'Commission',
    icon: 'trending-up',
    color: 'violet',
    terms: terms({ name: 'Commission', basis: 'amount', taxKind: 'commission', inThirteenthMonth: true }),
  },
  piece: { label: 'Piece rate', icon: 'cube', color: 'blue', terms: terms({ name: 'Pieces', basis: 'piece' }) },
} satisfies Record<string, Preset>;
