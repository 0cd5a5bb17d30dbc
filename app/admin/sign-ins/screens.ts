import type { Section } from '@/app/admin/section';
import { AuthenticatorScreen } from './authenticator';
import { WaitingSignInsScreen } from './waiting-sign-ins';

export const signInScreens = {
  Authenticator: { screen: AuthenticatorScreen, linking: 'hr/authenticator' },
  WaitingSignIns: { screen: WaitingSignInsScreen, linking: 'hr/sign-ins' },
};

/** Sign-ins to confirm are reached from Home, and only while some wait. */
export const signInSections: Section[] = [
  {
    screen: 'Authenticator',
    label: 'Two-step sign-in',
    icon: 'shield-half-outline',
    color: 'green',
    alsoFoundBy: ['Authenticator app', '2FA', 'Recovery codes'],
  },
];
