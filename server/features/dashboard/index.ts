import { and, countDistinct, eq, isNotNull, ne } from 'drizzle-orm';
import { devices } from '@/server/db/schema/accounts';
import { employeeName, employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { payGroups, payPeriods } from '@/server/db/schema/pay-groups';
import { punches } from '@/server/db/schema/punches';
import { shifts } from '@/server/db/schema/shifts';
import { isActiveOn } from '@/server/features/employees/lookup';
import { openDuePeriods } from '@/server/features/pay-groups/periods';
import { punchedWithin } from '@/server/features/time-records/attendance';
import { type Feature, handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { dashboardApi } from '@/shared/api/dashboard';

export const dashboard: Feature = {
  handlers: [
    handle(dashboardApi.get, async (context) => {
      const { db } = context;
      const date = today(context);
      const onPayroll = and(isActiveOn(date), isNotNull(employees.payGroupId));
      await openDuePeriods(context);
      const [nextPeriod] = await db
        .select()
        .from(payPeriods)
        .where(ne(payPeriods.status, 'posted'))
        .orderBy(payPeriods.end)
        .limit(1);
      const [clockedIn] = await db
        .select({ people: countDistinct(punches.employeeId) })
        .from(punches)
        .where(and(eq(punches.status, 'accepted'), eq(punches.type, 'in'), punchedWithin({ start: date, end: date })));
      return {
        offices: await db.$count(offices, eq(offices.archived, false)),
        shifts: await db.$count(shifts, eq(shifts.archived, false)),
        payGroups: await db.$count(payGroups, eq(payGroups.archived, false)),
        employees: await db.$count(employees, onPayroll),
        enrolled: await db.$count(employees, and(onPayroll, eq(employees.faceEnrolled, true))),
        clockedInToday: clockedIn?.people ?? 0,
        askingForRelease: await db
          .selectDistinct({ id: employees.id, name: employeeName })
          .from(devices)
          .innerJoin(employees, eq(employees.id, devices.employeeId))
          .where(isNotNull(devices.releaseAskedAt))
          .limit(20),
        nextPeriod: nextPeriod ?? null,
      };
    }),
  ],
};
