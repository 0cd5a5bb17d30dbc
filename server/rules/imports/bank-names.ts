import { PAY_METHODS } from '@/shared/api/employees';
import { optionReader } from './cells';

/** A group's savings, rural or digital bank has accounts of its own, so it is not taken for its parent. */
export const readPayMethod = optionReader(PAY_METHODS, {
  bpi: /^(bpi(?!direct|banko)|bankofthephil)/,
  bdo: /^(bdo(?!network|nb$)|bancodeoro)/,
  metrobank: /^(mbtc|metrobank|metropolitan)/,
  security_bank: /^(securitybank|secb$|sbc$)/,
  unionbank: /^(unionbank|ubp?$)/,
  landbank: /^(landbank|lbp$)/,
  gcash: /^(gcash|gxchange|gxi$)/,
  maya: /^(paymaya|maya(e?wallet|ph))/,
  aub: /^(aub$|asiaunited)/,
  chinabank: /^(chinabank(?!savings)|cbc$)/,
  dbp: /^developmentbankofthephil/,
  eastwest: /^(eastwest(?!rural)|ewbc?$)/,
  gotyme: /^gotyme/,
  maribank: /^(maribank|seabank)/,
  pnb: /^phil(ippine)?nationalbank/,
  psbank: /^(psb$|phil(ippine)?savingsbank)/,
  rcbc: /^(rcbc|rizalcommercial)/,
  other_bank: /bank.|.bank|^(other|cimb|hsbc|pbcom|tonik|grabpay|shopeepay|palawanpay|coinsph)/,
});
