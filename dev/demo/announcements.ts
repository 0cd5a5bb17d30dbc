import { announcementApi, myAnnouncementApi } from '@/shared/api/announcements';
import { privacyApi } from '@/shared/api/privacy';
import { TEST_LOGINS } from './logins';
import type { Demo } from './organisation';

export async function addAnnouncements({ hr, people }: Demo) {
  const { id } = await hr(announcementApi.create, {
    title: 'Annual physical exam',
    body: 'The clinic visits each office next month. Sign up with HR for a morning slot, and fast for eight hours before it.',
  });
  await hr(announcementApi.create, {
    title: 'File overtime before the cutoff',
    body: 'Overtime is paid once it is approved. File it by the last day of the cutoff to have it on that payslip.',
  });
  await hr(announcementApi.create, {
    title: 'Stock count on Saturday',
    body: 'The count starts at eight, and lunch is provided. File the hours as overtime.',
    addressedTo: { reach: 'departments', within: ['Warehouse'] },
  });
  const readers = people.slice(TEST_LOGINS.length).filter((_, index) => index % 3 === 0);
  for (const { call } of readers) await call(myAnnouncementApi.markRead, { id });
  await readers
    .at(-1)
    ?.call(privacyApi.askForDeletion, { reason: 'I would rather use the logbook than take selfies.' });
}
