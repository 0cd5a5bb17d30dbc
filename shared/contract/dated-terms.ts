import { z } from 'zod';
import { calendarDate, optional } from './fields';

/** What an edit of a shift or a leave type says beside its terms. */
export const revision = z.object({
  /** When the terms take effect; today if left out. Earlier days keep the old ones, and later planned changes stay. */
  effectiveFrom: optional(calendarDate),
  /** The dates of planned changes to call off. */
  cancelPlanned: z.array(calendarDate).max(100).default([]),
});
export type Revision = z.output<typeof revision>;

/** The changes that are still to come, soonest first. */
export const plannedChanges = <Shape extends z.ZodRawShape>(terms: z.ZodObject<Shape>) =>
  z.array(terms.extend({ from: calendarDate }));
