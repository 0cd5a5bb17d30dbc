import { actingAs } from '@/dev/company/actors';
import type { Demo } from '@/dev/demo/organisation';
import { pressing, type Stop } from '@/dev/tour/stop';
import { myScheduleApi } from '@/shared/api/my-schedule';
import { requestApi, type RequestStatus, type ScheduleRequestType } from '@/shared/api/requests';

const formOf = (type: ScheduleRequestType) => async (demo: Demo) => {
  const { days } = await actingAs(demo.server, demo.people[2]!.id)(myScheduleApi.get, {});
  const free = days.find(({ date, startsAt, requests }) => date > demo.today && startsAt && !requests.length);
  return `/me/schedule/${free?.date}?type=${type}`;
};

const swapThatIs = (status: RequestStatus) => async (demo: Demo) =>
  `/me/requests/${(await demo.hr(requestApi.all, { type: 'shift_swap', status })).rows[0]?.id}`;

const choosingFirst =
  (field: RegExp): Stop['act'] =>
  async (page) => {
    await pressing(field)(page);
    await page.getByRole('dialog').getByRole('radio').first().click();
  };

export const stops: Stop[] = [
  { name: 'schedule', as: 'employee', path: '/me/schedule' },
  { name: 'schedule-day', as: 'employee', path: '/me/schedule', act: pressing(/: Day shift/) },
  { name: 'schedule-change-shift', as: 'employee', path: formOf('shift_change'), act: choosingFirst(/^Shift that/) },
  { name: 'schedule-move-rest-day', as: 'employee', path: formOf('rest_day_change'), act: pressing(/^Rest day on/) },
  { name: 'schedule-swap', as: 'employee', path: formOf('shift_swap'), act: choosingFirst(/^Colleague/) },
  { name: 'schedule-swap-answer', as: 'employee', path: swapThatIs('pending_colleague') },
  { name: 'schedule-swap-approval', as: 'approver', path: swapThatIs('pending_t1') },
  { name: 'team-overtime', as: 'approver', path: '/me/team/overtime' },
];
