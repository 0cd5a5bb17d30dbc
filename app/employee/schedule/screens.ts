import { ChangeScheduleScreen } from './change-schedule';
import { MyScheduleScreen } from './my-schedule';

export const scheduleScreens = {
  MySchedule: { screen: MyScheduleScreen, linking: 'me/schedule' },
  ChangeSchedule: { screen: ChangeScheduleScreen, linking: 'me/schedule/:date' },
};
