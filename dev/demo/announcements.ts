import { announcementApi } from '@/shared/api/announcements';
import type { Demo } from './organisation';

export async function addAnnouncements({ hr }: Demo) {
  await hr(announcementApi.create, {
    title: 'Annual physical exam',
    body: 'The clinic visits each office next month. Sign up with HR for a morning slot, and fast for eight hours before it.',
  });
  await hr(announcementApi.create, {
    title: 'File overtime before the cutoff',
    body: 'Overtime is paid once it is approved. File it by the last day of the cutoff to have it on that payslip.',
  });
}
