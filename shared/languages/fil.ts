/*
 * Filipino, model-translated: everyday Taglish, as a kind supervisor would say it at the gate.
 *
 * Say "ka" and "mo", with no "po", and avoid the "ay" order. An English verb takes a hyphen: mag-clock in, nag-file,
 * i-approve, na-approve, i-send, naka-leave. Write `{{count, na}} araw`, which gives "3 araw" and "4 na araw".
 *
 * These stay in English: overtime, undertime, late, absent, leave, shift, schedule, rest day, holiday, break, half day,
 * night differential, cutoff, payslip, payroll, 13th month, allowance, loan, cash advance, reimbursement, tax, rate,
 * punch, missed punch, clock in, clock out, official business, request, approver, Tier 1, HR, admin area, site, zone,
 * kiosk, selfie, face check, reference photo, location, phone, device, server, code, PIN, e-mail, sign in, offline.
 *
 * pay, wages      sahod          deduction       kaltas          take-home, net pay   maiuuwing sahod
 * earnings        kita           instalment      hulog           paid, unpaid         may bayad, walang bayad
 * amount          halaga         left, balance   natitira        payday               araw ng sahod
 * day, hour       araw, oras     date            petsa           work, come to work   trabaho, pumasok
 * office          opisina        photo           litrato         colleague            katrabaho
 * reason          dahilan        stand-in        kapalit         counts, is counted   bilang, nabilang
 * approved        approved       rejected        na-reject       cancelled            na-cancel
 * pending, waits  naghihintay    decide          desisyunan      try again            subukan ulit
 */

export const formats = {
  /** A number that is said with a final consonant (apat, anim, siyam) is linked to its noun by "na". */
  na: (count: string) => (/[469]$/.test(count) ? `${count} na` : count),
};

export const sentences = {
  // Dates and durations
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Lun, Mar, Miy, Huw, Biy, Sab, Lin',
  'Jan, Feb, Mar, Apr, May, Jun, Jul, Aug, Sep, Oct, Nov, Dec':
    'Ene, Peb, Mar, Abr, Mayo, Hun, Hul, Ago, Set, Okt, Nob, Dis',
  'January, February, March, April, May, June, July, August, September, October, November, December':
    'Enero, Pebrero, Marso, Abril, Mayo, Hunyo, Hulyo, Agosto, Setyembre, Oktubre, Nobyembre, Disyembre',
  '24 hours from {{time}}': '24 na oras mula {{time}}',
  '{{hours}} h': '{{hours}} oras',
  '{{minutes}} min': '{{minutes}} min',
  '{{hours}} h {{minutes}} min': '{{hours}} oras {{minutes}} min',

  // Choosing a language
  Language: 'Wika',
  'Translated from English by an AI model. If something is unclear, ask HR.':
    'AI model ang nag-translate nito mula sa English. Kung may malabo, magtanong sa HR.',
  'That language could not be loaded. Check your connection and try again.':
    'Hindi ma-load ang wikang iyon. I-check ang connection mo at subukan ulit.',

  // The connection
  'This network doesn’t reach the server. Check your Wi-Fi or mobile data.':
    'Hindi umaabot sa server ang network na ito. I-check ang Wi-Fi o mobile data mo.',
  'Can’t reach the server. Check your connection and try again.':
    'Hindi maka-connect sa server. I-check ang connection mo at subukan ulit.',
  'The server is not answering properly. Try again in a moment.': 'May problema ang server. Subukan ulit mamaya.',
  'Your session has ended. Sign in again.': 'Tapos na ang session mo. Mag-sign in ulit.',

  // Field errors
  'Some fields need correcting.': 'May mga kailangan pang itama.',
  'This is required.': 'Kailangan ito.',
  'Use at least {{minimum}} characters.': 'Dapat {{minimum, na}} character pataas.',
  'Use at most {{maximum}} characters.': 'Hanggang {{maximum, na}} character lang.',
  'Enter a number.': 'Maglagay ng number.',
  'Enter a whole number.': 'Maglagay ng number na walang decimal.',
  'Choose one of the options.': 'Pumili ng isa.',
  'This link or choice is not valid.': 'Hindi valid ang link o ang napili.',
  'Enter an e-mail address.': 'Maglagay ng e-mail address.',
  'Enter one e-mail address.': 'Isang e-mail address lang ang ilagay.',
  'Enter a phone number, such as 0917 123 4567.': 'Maglagay ng phone number, gaya ng 0917 123 4567.',
  'Choose a date.': 'Pumili ng petsa.',
  'Choose a date between 1900 and 2099.': 'Pumili ng petsa mula 1900 hanggang 2099.',
  'Choose a month.': 'Pumili ng buwan.',
  'Choose a time.': 'Pumili ng oras.',
  'Choose a time between 1970 and 2099.': 'Pumili ng oras mula 1970 hanggang 2099.',
  'Enter an amount, such as 1,234.50.': 'Maglagay ng halaga, gaya ng 1,234.50.',
  'Enter an amount that is not negative.': 'Hindi puwedeng negative ang halaga.',
  'Enter an amount above zero.': 'Dapat higit sa zero ang halaga.',
  'Choose at least {{minimum}}.': 'Pumili ng kahit {{minimum}}.',
  'Choose at most {{maximum}}.': 'Hanggang {{maximum}} lang ang piliin.',
  'Enter at least {{minimum}}.': 'Dapat {{minimum}} pataas.',
  'Enter at most {{maximum}}.': 'Hanggang {{maximum}} lang.',

  // Refusals
  'Too many codes were sent. Try again in {{minutes}} minutes.':
    'Masyado nang maraming code ang na-send. Subukan ulit pagkalipas ng {{minutes, na}} minuto.',
};
