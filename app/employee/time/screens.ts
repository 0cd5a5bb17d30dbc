import { DayOfPunchScreen, DayScreen } from './day';

export const timeScreens = {
  Day: { screen: DayScreen, linking: 'me/time/:date' },
  DayOfPunch: { screen: DayOfPunchScreen, linking: 'me/time/punch/:id' },
};
