import { clippedTo, type DateRange, ALL_TIME, laterOf, earlierOf, monthOf } from '@/shared/calendar';
import { periodsTouching } from '@/shared/pay-calendar';
import { isPaidOn, payGroupRanges } from './paid-days';
import type { Cutoff, PayrollEmployment } from './types';

export type GroupStanding = Cutoff['group'] & Pick<Cutoff, 'postedThrough'> & { archived: boolean };

/** The days of one employment in one pay group, or a period that pays some of them. */
export interface Stint<Group = GroupStanding> extends DateRange {
  employment: PayrollEmployment;
  group: Group;
}

/** Oldest first. Days in no pay group are left out. */
export const stintsOf = <Group>(employments: PayrollEmployment[], groups: Map<string, Group>): Stint<Group>[] =>
  employments.flatMap((employment) => {
    const employed = { start: employment.hiredOn, end: employment.separatedOn ?? ALL_TIME.end };
    return clippedTo(payGroupRanges(employment), employed).flatMap(({ start, end, payGroupId }) => {
      const group = groups.get(payGroupId ?? '');
      return group ? { start, end, employment, group } : [];
    });
  });

/**
 * After a transfer, a rehire or a change of pay group, the periods that give the person a payslip for earlier days of this
 * one, in the same month. It is the same whichever of them posts first.
 */
export function periodsSharedWith(
  period: Pick<Cutoff, 'start' | 'end' | 'group'>,
  { employment, employments }: { employment: PayrollEmployment; employments: PayrollEmployment[] },
  groups: Map<string, GroupStanding>,
): Stint[] {
  const stints = clippedTo(stintsOf(employments, groups), period);
  const own = stints.findIndex((stint) => stint.employment.id === employment.id && stint.group.id === period.group.id);
  return stints.slice(0, Math.max(0, own)).flatMap((stint) => {
    const { group } = stint;
    const givesPayslip = ({ end }: DateRange) =>
      end > group.postedThrough ? !group.archived : isPaidOn(earlierOf(end, stint.end), stint.employment.position);
    return periodsTouching(group, { ...stint, start: laterOf(stint.start, group.firstPeriodStart) })
      .filter((other) => monthOf(other.end) === monthOf(period.end) && givesPayslip(other))
      .map(({ start, end }) => ({ ...stint, start, end }));
  });
}
