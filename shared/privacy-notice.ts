import { type privacyApi, WHAT_IS_ERASED, WHAT_THE_LAW_KEEPS } from './api/privacy';
import type { Received } from './contract/route';
import { formatDays } from './format';
import { t } from './translate';

export type DataHolder = Received<typeof privacyApi.notice>['company'];

function whereToAsk(address: DataHolder['address'], phone: DataHolder['phone']) {
  if (address && phone) return t('Bring any question to HR at {{address}}, or call {{phone}}.', { address, phone });
  if (address) return t('Bring any question to HR at {{address}}.', { address });
  return phone ? t('Bring any question to HR, or call {{phone}}.', { phone }) : t('Bring any question to HR.');
}

/** The notice's paragraphs under their headings, for the app and for the public page. */
export const privacySections = ({ name, address, phone, selfieRetentionDays }: DataHolder) => ({
  [t('Who holds your data')]: [
    t('{{company}} keeps it on its own server, to record your time, pay you and report to the government.', {
      company: name ?? t('Your employer'),
    }),
    whereToAsk(address, phone),
  ],
  [t('What is collected')]: [
    t('Your personal, employment and pay details, your requests, and the devices that you sign in on.'),
    t(
      'A selfie and your location at each punch. Your location is sent at no other time, unless you send it as your home.',
    ),
    t('Where your home is, if HR lets you clock in there.'),
    t(
      'Reference photos, with your consent, and face data worked out from them and from your last three clear selfies.',
    ),
    t(
      'At a kiosk, your selfie is compared with everyone at that office, to find your name. One that leads to no punch is erased within 20 minutes.',
    ),
    t('A browser keeps one cookie, with a random number by which it is known as your device.'),
  ],
  [t('Automatic checks')]: [
    t(
      'A punch is rejected if it is outside the places that HR allows you, or if its selfie doesn’t match your reference photos. You can ask HR to review it, or to enter your time without a selfie.',
    ),
  ],
  [t('Who sees it')]: [
    t(
      'The company’s owners see all of it, and other staff see what their role needs. Your approvers see your requests, attendance and leave balance, and never your pay or government numbers.',
    ),
    t('The BIR, SSS, PhilHealth, Pag-IBIG and the company’s bank get what payroll needs.'),
    t(
      'The phone app may send Google a report when it crashes, with the phone’s model and nothing that names you. Nothing is sold, or used for advertising.',
    ),
  ],
  [t('How long it is kept')]: [
    t(
      'A punch’s selfie, its face data and its location are erased after {{days}}. A fingerprint of the selfie stays, so that it can’t be used again. Your reference photos stay until HR removes them or erases your data.',
      { days: formatDays(selfieRetentionDays) },
    ),
    t('Your home’s location is erased {{days}} after you stop working there.', {
      days: formatDays(selfieRetentionDays),
    }),
    t(WHAT_THE_LAW_KEEPS),
  ],
  [t('Your rights')]: [
    t(
      'Under the Data Privacy Act you can get a copy of your data, have it corrected, object to its use, and ask for your {{data}} to be erased. You can also complain to the National Privacy Commission.',
      { data: t(WHAT_IS_ERASED) },
    ),
    t('For a copy or a deletion, open More and then My data in Tapat, or ask HR.'),
  ],
});
