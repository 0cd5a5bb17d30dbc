/** No agency publishes a check digit, so only the length is checked. */
export const GOVERNMENT_NUMBERS = {
  sss: { label: 'SSS', lengths: [10], groups: [2, 7, 1] },
  philhealth: { label: 'PhilHealth', lengths: [12], groups: [2, 9, 1] },
  hdmf: { label: 'Pag-IBIG', lengths: [12], groups: [4, 4, 4] },
  // A TIN may carry a branch code of three to five digits.
  tin: { label: 'TIN', lengths: [9, 12, 13, 14], groups: [3, 3, 3, 5] },
};
export type Agency = keyof typeof GOVERNMENT_NUMBERS;

export function formatGovernmentNumber(agency: Agency, digits: string): string {
  let end = 0;
  return GOVERNMENT_NUMBERS[agency].groups
    .map((size) => digits.slice(end, (end += size)))
    .filter(Boolean)
    .join('-');
}
