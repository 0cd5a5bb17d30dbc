import type { Feature } from '@/server/http/handler';
import { holidaySwapHandlers } from './holiday-swaps';
import { holidayHandlers } from './holidays';
import { myScheduleHandler } from './my-schedule';
import { presetHandlers } from './presets';
import { rosterHandlers } from './roster';
import { rosterWeekHandler } from './roster-week';
import { shiftHandlers } from './shifts';
import { suspensionHandlers } from './suspensions';

export const schedules: Feature = {
  handlers: [
    myScheduleHandler,
    ...shiftHandlers,
    ...suspensionHandlers,
    ...holidayHandlers,
    ...holidaySwapHandlers,
    ...presetHandlers,
    rosterWeekHandler,
    ...rosterHandlers,
  ],
};
