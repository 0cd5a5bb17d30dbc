import type { Feature } from '@/server/http/handler';
import { holidayHandlers } from './holidays';
import { presetHandlers } from './presets';
import { rosterHandlers } from './roster';
import { shiftHandlers } from './shifts';

export const schedules: Feature = {
  handlers: [...shiftHandlers, ...holidayHandlers, ...presetHandlers, ...rosterHandlers],
};
