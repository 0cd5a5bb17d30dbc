import { DayScreen } from './day';

export const timeScreens = { Day: { screen: DayScreen, linking: 'me/time/:date' } };
