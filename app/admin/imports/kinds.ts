import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import type { ImportKind } from '@/shared/api/imports';

interface KindLook {
  icon: IconName;
  color: TileColor;
  purpose: string;
  /** Shown before a file is chosen. */
  advice: string;
}

export const KINDS: Record<ImportKind, KindLook> = {
  employees: {
    icon: 'people',
    color: 'green',
    purpose: 'Add people, or change many at once.',
    advice:
      'Bring the list that you already keep, with its own headers. Whatever it lacks or gets wrong, you can settle in the preview. A blank cell never erases anything.',
  },
  punches: {
    icon: 'finger-print',
    color: 'blue',
    purpose: 'Punches from any time clock, or a logbook kept in Excel.',
    advice:
      'Bring the terminal’s log or report, or your own sheet of times, as it is. Choose several files at once for entries and exits, or for each person. Punches that you imported before are skipped.',
  },
  totals: {
    icon: 'time',
    color: 'gold',
    purpose: 'Days and hours for a cutoff, from time that you keep elsewhere.',
    advice:
      'One row for each person, with days worked or absent and any hours, such as Ord-OT, RD and LH. Days worked are ordinary days only: rest days and holidays go by their hours. Importing again corrects the figures, and never adds to them.',
  },
  balances: {
    icon: 'calculator',
    color: 'violet',
    purpose: 'This year’s pay and tax from before Tapat.',
    advice:
      'One row for each person, with the year’s totals so far. The 13th month, the year’s tax and BIR 2316 build on them.',
  },
  leave: {
    icon: 'sunny',
    color: 'green',
    purpose: 'Everyone’s unused days, as of a date.',
    advice:
      'One row for each person with a column for each leave type, or one row for each person and type. Importing again corrects the balances, and never adds to them.',
  },
  loans: {
    icon: 'card',
    color: 'rose',
    purpose: 'Company, SSS and Pag-IBIG loans, with their balances.',
    advice:
      'One row for each loan. A company loan needs its principal and both dates. An SSS or Pag-IBIG loan needs its principal, start and monthly amount.',
  },
  earnings: {
    icon: 'gift',
    color: 'gold',
    purpose: 'Bonuses and other pay that is given once.',
    advice: 'One row for each payment. A number or a name, and an amount, are enough.',
  },
  quantities: {
    icon: 'cube',
    color: 'blue',
    purpose: 'Pieces, trips and commissions for your pay items.',
    advice:
      'One row for each person with a quantity or an amount, or a column named after each pay item. Pieces need a row for each day. Importing again corrects the figures, and never adds to them.',
  },
  register: {
    icon: 'git-compare',
    color: 'violet',
    purpose: 'Compare your old system’s register with a Tapat period.',
    advice:
      'One row for each person, with their number or name and their net pay. Basic pay, overtime, contributions, tax and the other lines are compared where the register has them. Nothing is changed.',
  },
};
