import { type Feature, handle } from '@/server/http/handler';
import { punchApi } from '@/shared/api/punches';
import { timeRecordApi } from '@/shared/api/time-records';
import { readDay, readDayOfPunch } from './day';
import { readNudges } from './nudges';
import { readPunchStanding } from './punch-standing';
import { readTimeSheet } from './time-sheet';

export const timeRecords: Feature = {
  handlers: [
    handle(timeRecordApi.mine, (context) =>
      readTimeSheet(context, context.actor.employeeId, context.input.period, context.input.by),
    ),
    handle(timeRecordApi.myDay, (context) => readDay(context, context.actor.employeeId, context.input.date)),
    handle(timeRecordApi.dayOfPunch, (context) => readDayOfPunch(context, context.actor.employeeId, context.input.id)),
    handle(punchApi.standing, (context) => readPunchStanding(context, context.actor.employeeId, context.input)),
    handle(timeRecordApi.nudges, (context) => readNudges(context, context.actor.employeeId)),
    handle(timeRecordApi.ofEmployee, (context) => readTimeSheet(context, context.input.id, context.input.period)),
  ],
};
