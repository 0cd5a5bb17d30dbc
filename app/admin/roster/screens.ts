import type { Section } from '@/app/admin/section';
import { ImportRosterScreen } from './import-sheet';
import { PublishRosterScreen } from './publish';
import { RosterScreen } from './roster';
import { RotationScreen } from './rotation';
import { StaffingNeedsScreen } from './staffing-needs';

export const rosterScreens = {
  Roster: { screen: RosterScreen, linking: 'hr/roster' },
  Rotation: { screen: RotationScreen, linking: 'hr/roster/rotation' },
  PublishRoster: { screen: PublishRosterScreen, linking: 'hr/roster/publish' },
  ImportRoster: { screen: ImportRosterScreen, linking: 'hr/roster/import' },
  StaffingNeeds: { screen: StaffingNeedsScreen, linking: 'hr/roster/needs' },
};

export const rosterSections: Section[] = [
  {
    screen: 'Roster',
    label: 'Roster',
    icon: 'calendar-number-outline',
    color: 'violet',
    alsoFoundBy: ['Rotations', 'People needed'],
  },
];
