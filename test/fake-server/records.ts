import { randomBytes, randomUUID } from 'node:crypto';
import { announcementApi, myAnnouncementApi } from '@/shared/api/announcements';
import { authApi, DEVICE_LIMIT_MESSAGE, type Session } from '@/shared/api/auth';
import { deviceApi } from '@/shared/api/devices';
import { enrolmentApi } from '@/shared/api/enrolment';
import { lawApi } from '@/shared/api/law';
import { type Message, messageApi } from '@/shared/api/messages';
import { payslipApi } from '@/shared/api/payslips';
import { profileApi } from '@/shared/api/profile';
import { type Punch, punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { checkZone } from '@/shared/geofence';
import type { Reply } from './example';
import type { On } from './server';

export const OFFICE = {
  id: randomUUID(),
  name: 'Makati',
  // Always open. Left out, it would get an example window.
  windows: [{ opens: 0, closes: Number.MAX_SAFE_INTEGER }],
  lat: 14.5547,
  lng: 121.0244,
  radiusM: 100,
  allowsBrowser: false,
};
export const CODE = '123456';

const employee = (firstName: string) => ({
  id: randomUUID() as string,
  email: `${firstName.toLowerCase()}@example.test`,
  profile: { firstName, name: `${firstName} Cruz`, role: 'employee', unconfirmed: null, faceEnrolled: true } as Reply<
    typeof profileApi.get.output
  >,
  devices: [] as { id: string; deviceId: string }[],
  punches: [] as Partial<Punch>[],
  requests: [] as Reply<typeof requestApi.file.output>[],
  messages: [] as Partial<Message>[],
});

export function newRecords() {
  const sessions = new Map<string, Session>();
  return {
    ana: employee('Ana'),
    ben: employee('Ben'),
    announcements: [] as Reply<typeof myAnnouncementApi.get.output>[],
    sessions,
    startSession({ id, profile }: ReturnType<typeof employee>, scope: Session['scope'] = 'mobile') {
      const token = randomBytes(32).toString('hex');
      sessions.set(token, { token, scope, employeeId: id, name: profile.name!, expiresAt: '2099-01-01T00:00:00Z' });
      return sessions.get(token)!;
    },
  };
}

const pageOf = <Row>(rows: Row[]) => ({ rows, total: rows.length });
const STATUS_AFTER = { cancel: 'cancelled', approve: 'approved', reject: 'rejected' } as const;

export function answerFromRecords(on: On, records: ReturnType<typeof newRecords>) {
  const people = [records.ana, records.ben];
  const own = ({ employeeId }: Session) => people.find(({ id }) => id === employeeId)!;

  on(authApi.verify, ({ email, code, deviceId }) => {
    const person = people.find((each) => each.email === email);
    if (!person || code !== CODE) throw invalid({ code: 'This code is wrong or has expired.' });
    if (person.devices.some((device) => device.deviceId !== deviceId))
      throw conflict('device_limit', DEVICE_LIMIT_MESSAGE);
    person.devices = [{ id: randomUUID(), deviceId }];
    return records.startSession(person);
  });
  on(authApi.signOut, (_, { token }) => void records.sessions.delete(token));
  on(deviceApi.mine, (_, session) => own(session).devices);
  on(deviceApi.remove, ({ id }, session) => {
    own(session).devices = own(session).devices.filter((device) => device.id !== id);
  });
  on(enrolmentApi.mine, () => ({ declinedFor: null }));
  on(profileApi.get, (_, session) => ({ id: session.employeeId, email: own(session).email, ...own(session).profile }));
  on(profileApi.setLanguage, (choice, session) => void Object.assign(own(session).profile, choice));
  on(profileApi.update, ({ email, ...contact }, session) => {
    Object.assign(own(session).profile, contact);
    return { emailToConfirm: email && email !== own(session).email ? email : null };
  });

  on(punchApi.timeClock, (_, session) => ({
    faceEnrolled: true,
    offices: [OFFICE],
    anywhere: [],
    days: [],
    punches: own(session).punches,
  }));
  on(punchApi.submit, ({ id, type, capturedAt, clock, ...fix }, session) => {
    const { punches } = own(session);
    if (!punches.some((punch) => punch.id === id)) {
      const rejectReason = checkZone(fix, [OFFICE], false).refusal ?? null;
      const at = new Date(+capturedAt - clock.skewMs).toISOString();
      punches.push({
        id,
        type,
        at,
        rejectReason,
        status: rejectReason ? 'rejected' : 'accepted',
        officeId: OFFICE.id,
        remotePlace: null,
      });
    }
    return { ...punches.find((punch) => punch.id === id)!, turnAsked: null };
  });
  on(timeRecordApi.mine, (_, session) => ({ started: own(session).punches.length > 0, rejected: [] }));
  on(punchApi.standing, ({ id }, session) => {
    const { status } = own(session).punches.find((punch) => punch.id === id) ?? {};
    return { standing: status === 'accepted' ? 'settled' : 'open', mayAppeal: status === 'rejected' };
  });

  on(requestApi.mine, (_, session) => pageOf(own(session).requests));
  on(requestApi.file, ({ type, dateFrom, reason }, session) => {
    own(session).requests.unshift({ id: randomUUID(), type, dateFrom, reason, status: 'pending_t1' });
    return own(session).requests[0]!;
  });
  on(requestApi.decide, ({ id, action }) => {
    const request = people.flatMap(({ requests }) => requests).find((each) => each.id === id);
    if (!request) throw notFound('request');
    if (request.status !== 'pending_t1') throw conflict('already_decided', 'This request was already decided.');
    return Object.assign(request, { status: STATUS_AFTER[action] });
  });

  // Examples of the two tiers would be equal, which the contract refuses.
  on(lawApi.get, () => ({ minimumWages: [{ daily: 695_00, lowestDaily: 658_00 }] }));
  // An example would be for everyone and list groups too, which the contract refuses.
  const forEveryone = { addressedTo: { reach: 'everyone' as const, within: [] } };
  on(announcementApi.list, () => pageOf([forEveryone]));
  on(announcementApi.get, () => forEveryone);
  on(payslipApi.mine, (_, { employeeId }) => pageOf([{ employeeId, posted: true }]));
  on(myAnnouncementApi.list, () => pageOf(records.announcements));
  on(myAnnouncementApi.get, ({ id }) => ({ id, ...records.announcements.find((each) => each.id === id) }));
  on(myAnnouncementApi.unread, () => ({ count: records.announcements.filter(({ read }) => !read).length }));
  on(myAnnouncementApi.markRead, ({ id }) => {
    for (const announcement of records.announcements) announcement.read ||= announcement.id === id;
  });

  on(messageApi.list, (_, session) => pageOf(own(session).messages.toReversed()));
  on(messageApi.unread, (_, session) => ({ count: own(session).messages.filter(({ readAt }) => !readAt).length }));
  on(messageApi.collect, ({ after = Infinity }, session) => ({
    messages: own(session).messages.slice(after),
    cursor: own(session).messages.length,
  }));
  on(messageApi.markRead, ({ id }, session) => {
    for (const message of own(session).messages)
      if (!id || message.id === id) message.readAt = new Date().toISOString();
  });
}
