import type { Section } from '@/app/admin/section';
import { ImportScreen } from './import';
import { ImportsScreen } from './imports';
import { ParallelRunScreen } from './parallel-run';
import { TerminalNumbersScreen } from './terminal-numbers';

export const importScreens = {
  Imports: { screen: ImportsScreen, linking: 'hr/imports' },
  Import: { screen: ImportScreen, linking: 'hr/imports/:kind' },
  TerminalNumbers: { screen: TerminalNumbersScreen, linking: 'hr/imports/terminal-numbers' },
  ParallelRun: { screen: ParallelRunScreen, linking: 'hr/imports/parallel-run' },
};

export const importSections: Section[] = [
  {
    screen: 'Imports',
    label: 'Imports',
    icon: 'cloud-upload-outline',
    color: 'blue',
    alsoHolds: ['Terminals', 'Terminal', 'HeldTaps'],
    alsoFoundBy: [
      'Masterlist',
      'ZKTeco terminals',
      'Terminal log',
      'Terminal numbers',
      'Opening balances',
      'Parallel run',
    ],
  },
];
