import { type privacyApi, WHAT_IS_ERASED, WHAT_THE_LAW_KEEPS } from './api/privacy';
import type { Received } from './contract/route';
import { countOf } from './format';

export type DataHolder = Received<typeof privacyApi.notice>['company'];

/** The notice's paragraphs under their headings, for the app and for the public page. */
export const privacySections = ({ name, address, phone, selfieRetentionDays }: DataHolder) => ({
  'Who holds your data': [
    `${name ?? 'Your employer'} keeps it on its own server, to record your time, pay you and report to the government.`,
    `Bring any question to HR${address ? ` at ${address}` : ''}${phone ? `, or call ${phone}` : ''}.`,
  ],
  'What is collected': [
    'Your personal, employment and pay details, your requests, and the devices that you sign in on.',
    'A selfie and your location at each punch. Your location is sent at no other time, unless you send it as your home.',
    'Where your home is, if HR lets you clock in there.',
    'Reference photos, with your consent, and face data worked out from them and from your last three clear selfies.',
    'At a kiosk, your selfie is compared with everyone at that office, to find your name. One that leads to no punch is erased within 20 minutes.',
    'A browser keeps one cookie, with a random number by which it is known as your device.',
  ],
  'Automatic checks': [
    'A punch is rejected if it is outside the places that HR allows you, or if its selfie doesn’t match your reference photos. You can ask HR to review it, or to enter your time without a selfie.',
  ],
  'Who sees it': [
    'HR administrators see all of it. Your approvers see your requests, attendance and leave balance, and never your pay or government numbers.',
    'The BIR, SSS, PhilHealth, Pag-IBIG and the company’s bank get what payroll needs.',
    'The phone app may send Google a report when it crashes, with the phone’s model and nothing that names you. Nothing is sold, or used for advertising.',
  ],
  'How long it is kept': [
    `A punch’s selfie, its face data and its location are erased after ${countOf(selfieRetentionDays, 'day')}. A fingerprint of the selfie stays, so that it can’t be used again. Your reference photos stay until HR removes them or erases your data.`,
    `Your home’s location is erased ${countOf(selfieRetentionDays, 'day')} after you stop working there.`,
    WHAT_THE_LAW_KEEPS,
  ],
  'Your rights': [
    `Under the Data Privacy Act you can get a copy of your data, have it corrected, object to its use, and ask for your ${WHAT_IS_ERASED} to be erased. You can also complain to the National Privacy Commission.`,
    'For a copy or a deletion, open More and then My data in Tapat, or ask HR.',
  ],
});
