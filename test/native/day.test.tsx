import { screen } from '@testing-library/react-native';
import { timeRecordApi } from '@/shared/api/time-records';
import { june, weekOf } from '@/test/support/attendance';
import { shownDay } from '@/test/support/shown-day';
import { openAsAna, press, see, server } from './phone';

const NOTHING_ELSE = {
  begun: true,
  punches: [],
  added: [],
  requests: [],
  offices: [],
  holidaySwaps: [],
  lateOut: null,
  dockedFor: null,
  overtimeToFile: null,
};

function mondayOf(punches, locked = undefined) {
  const fromPunches = (record) => record && { ...record, totals: undefined };
  const day = shownDay(weekOf(punches).day(1), locked);
  return { ...fromPunches(day), current: fromPunches(day.current) };
}

async function openTimeRecords(sheet) {
  server.on(timeRecordApi.mine, () => ({ started: true, today: june(7), ...sheet }));
  await openAsAna();
  await press(/Time records/);
}

async function openDay(day, detail = {}) {
  server.on(timeRecordApi.myDay, () => ({ ...day, ...NOTHING_ELSE, ...detail }));
  await openTimeRecords({ days: [day] });
  await press(/Mon, 1 Jun/);
  await see('Punches');
}

test('an out that came too late says so, and offers the overtime that would take it in', async () => {
  const day = mondayOf(['1 08:00 in', '2 02:00 out']);
  await openDay(day, { lateOut: day.strays[0].at, overtimeToFile: { timeFrom: '17:00', timeTo: '02:00' } });
  await see(/too far from the shift to count: out at 2:00 AM \(Tue, 2 Jun/);
  await see('File overtime until 2 AM');
});

test('a corrected posted day shows what was paid beside what it is now, and a few late minutes get no pill', async () => {
  const posted = new Map([[june(1), weekOf(['1 08:00 in']).record(1)]]);
  await openDay(mondayOf(['1 08:00 in', '1 17:07 out'], posted));
  expect(screen.getByLabelText('As paid and now')).toHaveTextContent(
    'FigureAs paidNowOutNone5:07 PMRegular0 min8 hOvertime clocked0 min7 min',
  );
  expect(screen.queryByText(/OT/)).toBeNull();
});

test('a day that only the new rules count differently is shown as it was paid', async () => {
  const posted = new Map([[june(1), weekOf(['1 08:00 in', '1 12:00 out']).record(1)]]);
  await openDay({ ...mondayOf(['1 08:00 in', '1 17:00 out'], posted), standsAsPosted: true });
  await see(/This day is locked/);
  expect(screen.queryByText(/Changed since posting|^8 h$/)).toBeNull();
});

test('punches of someone with no shift are listed, with why they don’t count', async () => {
  await openTimeRecords({ days: [], punchesWithoutShift: [{ type: 'in', at: '2026-06-01T08:00:00+08:00' }] });
  await see(/count once HR sets a shift.\s+Clock-in: Mon, 1 Jun.*8:00 AM/);
  expect(screen.queryByText('No punches yet')).toBeNull();
});
