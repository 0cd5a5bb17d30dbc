import { z } from 'zod';
import { instant, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

const announcementFields = z.object({ title: text(150), body: text(10_000) });

export const announcementApi = recordApi({
  path: '/admin/announcements',
  noun: 'announcement',
  fields: announcementFields,
  row: announcementFields.extend({ ...storedRecord, publishedAt: instant }),
});
