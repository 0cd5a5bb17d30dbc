/** Why a terminal's tap waits for HR. */
export const TAP_HOLDS = {
  unproven: 'Sent without the secret',
  late: 'Sent long afterwards',
  clock: 'Wrong clock',
  rematched: 'Voided for someone else',
};
export type TapHold = keyof typeof TAP_HOLDS;
