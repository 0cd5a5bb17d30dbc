/** Wallets count as banks. Each has its own file and its own series of batches. */
export const BANKS = {
  bpi: 'BPI',
  bdo: 'BDO',
  metrobank: 'Metrobank',
  security_bank: 'Security Bank',
  unionbank: 'UnionBank',
  landbank: 'Landbank',
  gcash: 'GCash',
  maya: 'Maya',
  aub: 'AUB',
  chinabank: 'Chinabank',
  dbp: 'DBP',
  eastwest: 'EastWest',
  gotyme: 'GoTyme',
  maribank: 'MariBank',
  pnb: 'PNB',
  psbank: 'PSBank',
  rcbc: 'RCBC',
  other_bank: 'Another bank',
};
export type Bank = keyof typeof BANKS;

export const isBank = (code: string): code is Bank => Object.hasOwn(BANKS, code);

/** A wallet's account is a mobile number. */
export const isWallet = (code: string) => code === 'gcash' || code === 'maya';

/** The ten digits after the 0 or 63, however the number was written. */
export const mobileDigitsOf = (number: string) => /^(?:0|63)?(9\d{9})$/.exec(number)?.[1];

/** The same for every way of writing one account. */
export const comparableAccount = (account: string) => mobileDigitsOf(account) ?? account.replace(/^0+/, '');

/** Only for the banks whose files say. */
const USUAL_DIGITS: Partial<Record<string, number[]>> = {
  bpi: [10],
  bdo: [10, 12],
  metrobank: [10, 13],
  security_bank: [13],
  landbank: [10],
} satisfies Partial<Record<Bank, number[]>>;

export function wordUsualAccount(code: string) {
  if (isWallet(code)) return 'a mobile number, such as 0917 123 4567';
  return USUAL_DIGITS[code] && `${USUAL_DIGITS[code].join(' or ')} digits`;
}

export const isUsualAccount = (code: string, account: string) =>
  isWallet(code) ? Boolean(mobileDigitsOf(account)) : (USUAL_DIGITS[code]?.includes(account.length) ?? true);
