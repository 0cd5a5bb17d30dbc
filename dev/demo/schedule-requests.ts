import { myScheduleApi, type ScheduleDay } from '@/shared/api/my-schedule';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import type { Sent } from '@/shared/contract/route';
import type { Demo } from './organisation';

type Person = Demo['people'][number];
type Claim = Sent<typeof scheduleRequestApi.preview>;

/** A swap that waits for the day worker's answer, and a swap and a change of rest day that wait for the approver. */
export async function addScheduleRequests({ people, today }: Demo) {
  const holdersOf = (job: string) => people.filter(({ position }) => position === job) as [Person, Person, Person];
  const [ana, , dispatcher] = holdersOf('Dispatcher');
  const [noel, picker] = holdersOf('Night Picker');
  const [, clerk] = holdersOf('Stock Clerk');

  /** On the first coming day that holidays and leave allow. */
  async function file(person: Person, reason: string, claimOn: (day: ScheduleDay, next?: ScheduleDay) => Claim) {
    const coming = (await person.call(myScheduleApi.get, {})).days.filter(({ date }) => date > today);
    for (const [index, day] of coming.slice(0, -1).entries()) {
      const claim = claimOn(day, coming[index + 1]);
      const { refusal } = await person.call(scheduleRequestApi.preview, claim);
      if (!refusal) return person.call(scheduleRequestApi.file, { ...claim, reason });
    }
    throw new Error(`${person.firstName} has no day for this request.`);
  }
  const swapWith = (colleague: Person) => (day: ScheduleDay) =>
    ({ type: 'shift_swap', date: day.date, colleagueId: colleague.id }) as const;

  await file(noel, 'My daughter’s recital is that evening', swapWith(ana));
  const { id } = await file(clerk, 'I have to renew my licence in the morning', swapWith(picker));
  await picker.call(scheduleRequestApi.answer, { id, agrees: true });
  await file(dispatcher, 'Town fiesta', ({ date }, next) => ({ type: 'rest_day_change', date, otherDate: next?.date }));
}
