import { pairKiosk } from '@/dev/company/kiosks';
import { kioskApi } from '@/shared/api/kiosks';
import { faces } from '@/test/support/faces';
import { codeHolder, forEveryone, helpSignIn, kiosk, seePay, self, timekeepers } from './access';

/** A kiosk at which the owner has punched and a stranger has tried to, and another that waits for its device. */
export async function prepareKiosks(server, { hr: asHr, office, owner }) {
  const paired = await pairKiosk(server, asHr, office.id);
  const visit = async (employeeNo, face) => paired.submission({ employeeNo, selfie: await face.selfie() });
  const counted = await visit(owner.employeeNo, faces.own);
  const unmatched = await visit('404404', faces.nobody);
  await paired.send(counted);
  await paired.send(unmatched);
  const unpaired = await asHr(kioskApi.add, { officeId: office.id, name: 'Gate', carried: false });
  return { paired, unpaired, counted, unmatched, unsent: await visit(owner.employeeNo, faces.own) };
}

export function kioskRoutes({ kiosks: { unpaired, counted, unsent }, jpeg }) {
  return {
    'kioskDeviceApi.pair': [codeHolder, { code: unpaired.code }],
    'kioskDeviceApi.checkIn': [kiosk, { deviceTime: unsent.capturedAt, waiting: 2 }],
    'kioskDeviceApi.upload': [kiosk, {}, jpeg],
    'kioskDeviceApi.identify': [kiosk, unsent],
    'kioskDeviceApi.punch': [kiosk, unsent],
    'kioskDeviceApi.readNotices': [kiosk, { id: counted.id }],
    'myKioskApi.get': [self],
    'myKioskApi.choosePin': [self, { pin: '481602' }],
  };
}

export function kioskAdminRoutes({ kiosks: { paired, unpaired, unmatched }, office, owner, draft }) {
  const ofWholeOffice = forEveryone(timekeepers, { or: 'offices' });
  return {
    'kioskApi.list': [ofWholeOffice, { officeId: office.id }],
    'kioskApi.add': [ofWholeOffice, { officeId: office.id, name: 'Another', carried: true }],
    'kioskApi.renewCode': [ofWholeOffice, { id: unpaired.id }],
    'kioskApi.revoke': [ofWholeOffice, { id: paired.id }],
    'kioskApi.remove': [ofWholeOffice, { id: unpaired.id }],
    'kioskPinApi.get': [helpSignIn, { id: owner.id }],
    'kioskPinApi.issue': [helpSignIn, { id: owner.id }],
    'unmatchedKioskPunchApi.list': [timekeepers],
    'unmatchedKioskPunchApi.ofRun': [seePay, { id: draft.id }],
    'unmatchedKioskPunchApi.selfie': [ofWholeOffice, { id: unmatched.id }],
    'unmatchedKioskPunchApi.assign': [ofWholeOffice, { id: unmatched.id, employeeId: owner.id, reason: 'Mistyped' }],
    'unmatchedKioskPunchApi.discard': [ofWholeOffice, { id: unmatched.id }],
  };
}
