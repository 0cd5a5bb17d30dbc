/** The choices that a premium table makes beside its rates. */
export const COMPANY_RULES = {
  holidaysFollowShiftDay: {
    label: 'Holidays follow the shift day',
    hint: 'A night shift is paid whole at the holiday of the day on which it starts, and is not split at midnight.',
  },
  restDayWorkNeedsApproval: {
    label: 'Rest-day work needs an approval',
    hint: 'Unless it was rostered, it stays unpaid until overtime is approved for it.',
  },
  suspensionPaidAfterMin: {
    label: 'Minutes of work that earn a suspended day',
    hint: 'Whoever has worked this long is paid for the time that a suspension takes. 360 is six hours.',
  },
};
