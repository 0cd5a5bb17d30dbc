import { lt } from 'drizzle-orm';
import type { LocalServer } from '@/dev/server/local-server';
import { devices } from '@/server/db/schema/accounts';
import { messages } from '@/server/db/schema/messages';
import { addDays, startOfMonth } from '@/shared/calendar';
import { dateAt, instantAt } from '@/shared/company-time';
import { addAnnouncements } from './announcements';
import { addCashRequests } from './cash-requests';
import { prepareForFiles } from './files';
import { addGroupRules } from './group-rules';
import { addKiosk } from './kiosks';
import { organise } from './organisation';
import { addPayItems, postPastPeriods } from './pay';
import { addPunches } from './punches';
import { allowWorkAtHome } from './remote-work';
import { addRequests } from './requests';
import { correctAnAddress, giveRoles } from './roles';
import { addScheduleRequests } from './schedule-requests';
import { draftNextWeek, planNextWeek, planRotation } from './schedules';
import { addSssBenefits } from './sss-benefits';

/** Fills an empty database with a company and two months of its history, up to the server's present. */
export async function loadDemoCompany(server: LocalServer) {
  const now = server.clock.now();
  const today = dateAt(now);
  const demo = await organise(server, startOfMonth(addDays(today, -60)), today);

  await addGroupRules(demo);
  await addPunches(demo, now);
  await addRequests(demo);
  await addCashRequests(demo);
  await addAnnouncements(demo);
  await addPayItems(demo);
  await addSssBenefits(demo);
  await prepareForFiles(demo);
  await postPastPeriods(demo);
  server.clock.set(now);
  await planNextWeek(demo);
  await draftNextWeek(demo);
  await planRotation(demo);
  await addScheduleRequests(demo);
  await addKiosk(demo);
  await allowWorkAtHome(demo);
  await giveRoles(demo);
  await correctAnAddress(demo);

  // People have read all but their latest messages.
  await server.context.db
    .update(messages)
    .set({ readAt: now })
    .where(lt(messages.sentAt, instantAt(addDays(today, -2))));

  // Frees the device slots that the stand-in phones took.
  await server.context.db.delete(devices);
  return demo;
}
