import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServerForFile } from '@/test/support/api';
import { ACTIONS } from './actions';
import { violationsIn } from './invariants';
import { live } from './live';
import { shrink } from './shrink';
import { inventStory } from './story';
import { tell } from './tell';
import { unfold } from './unfold';

const SIZE = { seed: 1, people: 50, months: 4 };

describe('a simulated company', () => {
  let server;
  let seen;
  beforeAll(async () => {
    server = await startServerForFile();
    seen = await live(server, unfold(inventStory(SIZE)));
  });
  afterAll(() => server.close());

  test('breaks no invariant', () => {
    expect(violationsIn(seen)).toEqual([]);
  });

  const fileOf = (fits) => seen.files.find(({ record, payslips }) => fits(record) && payslips.length > 3);
  const alone = () => fileOf(({ person }) => person.records.length === 1);
  const twin = (keeping) => fileOf((record) => record[keeping] && record.person.records.length === 2);
  const basicPayOf = ({ payslips }) => payslips[2].lines.find(({ code }) => code === 'basic');
  const aDayWorked = () => [...alone().days.values()].slice(20).find(({ paidMin }) => paidMin);
  const aShare = () => seen.posted.flatMap(({ lines }) => lines).find(({ code }) => code === 'service_charge');
  const aClientsCost = () => seen.forms.journals.flatMap(({ offices }) => offices).find(({ client }) => client);

  test.each([
    [1, 'a day loses two hours', aDayWorked, 'paidMin', -120],
    [1, 'a payslip is short', () => basicPayOf(alone()), 'amount', -2000_00],
    [2, 'a payslip pays too much', () => basicPayOf(alone()), 'amount', 50_000_00],
    [3, 'late papers cost a peso', () => basicPayOf(twin('late')), 'amount', -1_00],
    [4, 'a preview is a centavo out', () => seen.previews[0].shown, 'net', 1],
    [5, 'a return is a centavo out', () => seen.forms.returns[0], 'withheld', 1],
    [5, 'a service charge is a centavo short', aShare, 'amount', -1],
    [5, 'a client’s hours are a minute out', aClientsCost, 'workedMin', 1],
    [6, 'a posted payslip changes', () => seen.posted[0], 'seal', '!'],
  ])('would break invariant %i if %s', (invariant, _fault, find, field, change) => {
    const spoiled = find();
    const before = spoiled[field];
    spoiled[field] += change;
    const violations = violationsIn(seen);
    spoiled[field] = before;
    expect(violations).toContainEqual(expect.objectContaining({ invariant }));
  });
});

test('a seed always tells the same story, and another seed another', () => {
  const told = (seed) => tell(unfold(inventStory({ ...SIZE, seed })));
  expect(told(7)).toEqual(told(7));
  expect(told(7)).not.toEqual(told(8));
});

test('every action happens in a year of 300 people', () => {
  const { told } = unfold(inventStory({ seed: 1, people: 300, months: 12 }));
  expect(new Set([...told.keys()].map(({ kind }) => kind))).toEqual(new Set(Object.keys(ACTIONS)));
});

test('a story shrinks to the one person, month and incident that its failure needs', async () => {
  const story = inventStory(SIZE);
  const cause = [...unfold(story).told.keys()].find(({ kind, date }) => kind === 'late' && date.endsWith('-15'));
  const violation = { invariant: 1, person: cause.number, date: cause.date };
  const replay = async ({ incidents }) => (incidents.includes(cause) ? [violation] : []);
  const shortest = await shrink(story, violation, replay, 60);
  expect(tell(unfold(shortest.story))).toEqual([
    expect.stringMatching(/^From 1 (\w+) \d+ to \d+ \1/),
    expect.stringContaining(`(no. ${cause.number}0) earns`),
    expect.stringContaining('is late'),
  ]);
});
