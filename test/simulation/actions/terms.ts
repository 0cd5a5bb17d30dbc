import { formatRate, rateApi, scheduleApi } from '@/shared/api/employees';
import { workforceApi } from '@/shared/api/workforce';
import { addDays } from '@/shared/calendar';
import { dutyOn } from '@/test/simulation/truth/days';
import { anyRate, employmentOn, isSettledOn } from '@/test/simulation/truth/people';
import { anySchedule } from '@/test/simulation/truth/shifts';
import { daysInWords, shiftInWords } from '@/test/simulation/words';

export const terms = {
  raised: {
    perYear: 0.7,
    happen({ person, date, random, enter }) {
      const before = person.rates.at(-1);
      if (!employmentOn(person, date) || date <= before.from) return;
      const isSettled = isSettledOn(person, date);
      const raised = { kind: before.kind, amount: Math.round((before.amount * random.between(103, 130)) / 100) };
      const { kind, amount } = isSettled && random.chance(0.2) ? anyRate(random) : raised;
      person.rates.push({ from: date, kind, amount });
      const inBulk = { rateKind: kind, rate: amount, effectiveFrom: date };
      if (isSettled && random.chance(0.2))
        enter(-1, ({ hr, id }) => hr(workforceApi.change, { people: { only: [id], count: 1 }, ...inBulk }), {
          onTime: true,
        });
      else enter(-1, ({ hr, id }) => hr(rateApi.set, { id, from: date, kind, amount }));
      return `${person.name}’s rate becomes ${formatRate(amount, kind)}.`;
    },
  },

  changesShift: {
    perYear: 1,
    happen({ person, date, random, enter }) {
      if (person.punchExempt || !isSettledOn(person, date) || !dutyOn(person, addDays(date, -1)).restDay) return;
      const { shift, restDays } = anySchedule(random);
      person.schedules.push({ from: date, shift, restDays });
      person.upheavals.push({ start: date, end: date });
      enter(-2, ({ hr, id, tapat }) => hr(scheduleApi.set, { id, from: date, shiftId: tapat.idOf(shift), restDays }), {
        shapes: { start: date },
      });
      return `${person.name} changes to ${shiftInWords(shift)}, resting on ${daysInWords(restDays)}.`;
    },
  },
};
