import { PunchScreen } from './punch';

export const punchScreens = { Punch: { screen: PunchScreen, linking: 'me/punch/:type' } };
