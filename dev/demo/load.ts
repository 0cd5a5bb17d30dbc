import type { LocalServer } from '@/dev/server/local-server';
import { devices } from '@/server/db/schema/accounts';
import { addDays, startOfMonth } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';
import { addAnnouncements } from './announcements';
import { prepareForFiles } from './files';
import { organise } from './organisation';
import { addPayItems, postPastPeriods } from './pay';
import { addPunches } from './punches';
import { addRequests } from './requests';

/** Fills an empty database with a company and two months of its history, up to the server's present. */
export async function loadDemoCompany(server: LocalServer) {
  const now = server.clock.now();
  const today = dateAt(now);
  const demo = await organise(server, startOfMonth(addDays(today, -60)), today);

  await addPunches(demo, now);

  await addRequests(demo);

  await addAnnouncements(demo);

  await addPayItems(demo);
  await prepareForFiles(demo);
  await postPastPeriods(demo);
  server.clock.set(now);

  // Frees the device slots that the stand-in phones took.
  await server.context.db.delete(devices);
  return demo;
}
