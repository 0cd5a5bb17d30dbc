import { HeldTapsScreen } from './held-taps';
import { TerminalScreen } from './terminal';
import { TerminalsScreen } from './terminals';

export const terminalScreens = {
  Terminals: { screen: TerminalsScreen, linking: 'hr/terminals' },
  Terminal: { screen: TerminalScreen, linking: 'hr/terminals/:id' },
  HeldTaps: { screen: HeldTapsScreen, linking: 'hr/terminals/:id/held/:hold/:start/:end' },
};
