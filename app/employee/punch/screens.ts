import { PunchScreen } from './punch';
import { ReferencePhotoScreen } from './reference-photo';

export const punchScreens = {
  Punch: { screen: PunchScreen, linking: 'me/punch/:type' },
  ReferencePhoto: { screen: ReferencePhotoScreen, linking: 'me/reference-photo' },
};
