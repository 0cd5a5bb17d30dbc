import { formatRate, separationApi } from '@/shared/api/employees';
import { employmentApi, termApi } from '@/shared/api/employments';
import { addDays } from '@/shared/calendar';
import { formatDay } from '@/shared/format';
import { periodHolding } from '@/shared/pay-calendar';
import { clearLeaver } from '@/test/simulation/tapat/held-pay';
import { groupOn, anyRate, isSettledOn } from '@/test/simulation/truth/people';
import { groupInWords } from '@/test/simulation/words';

const CLEARED_AFTER_DAYS = 45;

export const joining = {
  hired: {
    perYear: 0.12,
    happen({ person, date, enter }) {
      if (person.upheavals.length) return;
      person.employments[0].hiredOn = date;
      person.rates[0].from = date;
      person.upheavals.push({ start: date, end: date });
      enter(-2, ({ tapat, record }) => tapat.hire(record), { shapes: { start: date } });
      return `${person.name} is hired.`;
    },
  },
};

function rehire({ company, person, random, enter }, afterDays, hiredOn) {
  const group = random.pick(company.groups);
  const rate = anyRate(random);
  person.employments.push({ hiredOn, lastDay: null });
  person.groups.push({ from: hiredOn, group });
  person.rates.push({ from: hiredOn, ...rate });
  person.upheavals.at(-1).end = hiredOn;
  const terms = { hiredOn, rateKind: rate.kind, rate: rate.amount };
  enter(afterDays - 1, ({ hr, id }) => hr(employmentApi.rehire, { id, payGroupId: group.id, ...terms }), {
    shapes: { start: hiredOn },
  });
  return `On ${formatDay(hiredOn)} they are rehired into ${groupInWords(group)}, at ${formatRate(rate.amount, rate.kind)}.`;
}

export const employments = {
  leaves: {
    perYear: 0.2,
    happen(scene) {
      const { company, person, date, random, enter } = scene;
      if (!isSettledOn(person, date)) return;
      person.employments.at(-1).lastDay = date;
      person.upheavals.push({ start: date, end: date });
      const leavingCause = random.pick(['resignation', 'resignation', 'redundancy']);
      enter(-random.between(0, 10), ({ hr, id }) => hr(separationApi.set, { id, separatedOn: date, leavingCause }));
      const owes = random.chance(0.2);
      enter(CLEARED_AFTER_DAYS, (desk) => clearLeaver(desk, owes), { onTime: true });
      const told = `It is ${person.name}’s last day (${leavingCause}${owes ? ', with a deduction at clearance' : ''}).`;
      const awayDays = random.between(1, random.pick([20, 120]));
      const hiredOn = addDays(date, awayDays);
      return random.chance(0.7) && hiredOn < company.end ? `${told} ${rehire(scene, awayDays, hiredOn)}` : told;
    },
  },

  transferred: {
    perYear: 0.08,
    happen({ company, person, date, random, enter }) {
      if (!isSettledOn(person, date)) return;
      const group = random.pick(company.groups.filter(({ employer }) => employer !== groupOn(person, date).employer));
      const carries = random.chance(0.5);
      person.employments.at(-1).lastDay = addDays(date, -1);
      person.employments.push({ hiredOn: date, lastDay: null, carries });
      person.groups.push({ from: date, group });
      person.upheavals.push({ start: date, end: date });
      const terms = { hiredOn: date, carriesService: carries, carriesLeave: carries, carriesLoans: carries };
      enter(-3, ({ hr, id }) => hr(employmentApi.transfer, { id, payGroupId: group.id, ...terms }), { onTime: true });
      return `${person.name} transfers to ${groupInWords(group)}${carries ? ', with service, leave and loans' : ''}.`;
    },
  },

  movesPayGroup: {
    perYear: 0.15,
    happen({ company, person, date, random, enter, onPayday }) {
      const before = groupOn(person, date);
      const group = random.pick(company.groups.filter((each) => each !== before && each.employer === before.employer));
      if (!group || !isSettledOn(person, date)) return;
      const move = ({ colleague, id }) =>
        colleague(termApi.set, { id, term: 'payGroupId', from: date, value: group.id });
      // Which of the two wins decides how a salary is shared out, but not what wages come to.
      const canRace = person.records.length === 1 && person.rates.at(-1).kind !== 'monthly';
      const { end } = periodHolding(before, date);
      // In December, a move that loses the race can leave no payslip on which to settle the year's tax.
      const races =
        random.chance(0.5) &&
        canRace &&
        end < company.end &&
        !addDays(end, 5).includes('-12-') &&
        !date.includes('-12-');
      if (races) onPayday('posting', move);
      else enter(-3, move, { onTime: true });
      person.groups.push({ from: date, group });
      person.upheavals.push({ start: date, end: races ? end : date });
      return `${person.name} moves to ${groupInWords(group)}${races ? ', which a colleague enters while HR is posting' : ''}.`;
    },
  },
};
