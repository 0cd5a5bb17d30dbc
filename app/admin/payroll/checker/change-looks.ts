import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import type { PayChangeKind } from '@/shared/api/pay-changes';

/** Each kind's tile, and what to look for in it. */
export const CHANGE_LOOKS: Record<PayChangeKind, { icon: IconName; color: TileColor; detail: string }> = {
  own: { icon: 'eye', color: 'rose', detail: 'What staff changed in their own pay or time.' },
  account: { icon: 'card', color: 'rose', detail: 'Check each new account against the employee’s own word.' },
  rate: { icon: 'trending-up', color: 'gold', detail: 'Check each against the raise that was agreed.' },
  hire: { icon: 'person-add', color: 'blue', detail: 'Check that each really works here.' },
  earning: { icon: 'gift', color: 'blue', detail: 'Pay that was added, changed or removed.' },
  pay_item: { icon: 'basket', color: 'green', detail: 'What a new or changed item does to each person.' },
  quantity: { icon: 'cube', color: 'blue', detail: 'Check them against the tally or the sales report.' },
  service_charge: { icon: 'restaurant', color: 'gold', detail: 'Check each pool against the office’s sales report.' },
  adjustment: { icon: 'create', color: 'gold', detail: 'Corrections that were entered by hand.' },
  deduction: { icon: 'remove-circle', color: 'violet', detail: 'Also those that were stopped or paid early.' },
  term: { icon: 'document-text', color: 'violet', detail: 'Leaving pay, pay groups and exemptions.' },
  balance: { icon: 'calendar', color: 'green', detail: 'They count toward final pay and the 13th month.' },
  payout: { icon: 'cash', color: 'green', detail: 'Pay of earlier runs that could go into a new file.' },
};
