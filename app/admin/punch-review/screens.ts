import type { Section } from '@/app/admin/section';
import { AdminPunchScreen } from './admin-punch';
import { LatePunchesScreen } from './late-punches';
import { PunchReviewScreen } from './punch-review';

export const punchReviewScreens = {
  PunchReview: { screen: PunchReviewScreen, linking: 'hr/punches' },
  LatePunches: { screen: LatePunchesScreen, linking: 'hr/late-punches' },
  AdminPunch: { screen: AdminPunchScreen, linking: 'hr/punches/:id' },
};

export const punchReviewSections: Section[] = [
  {
    screen: 'PunchReview',
    label: 'Punch review',
    icon: 'shield-checkmark-outline',
    color: 'rose',
    alsoHolds: ['LatePunches'],
  },
];
