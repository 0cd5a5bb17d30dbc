import { ApprovalsScreen } from './approvals';
import { FileRequestScreen } from './file-request';
import { LeaveBalancesScreen } from './leave-balances';
import { RequestScreen } from './request';
import { StandInsScreen } from './stand-ins';
import { TeamScreen } from './team';
import { TeamOvertimeScreen } from './team-overtime';

export const requestScreens = {
  FileRequest: { screen: FileRequestScreen, linking: 'me/requests/new' },
  Request: { screen: RequestScreen, linking: 'me/requests/:id' },
  MyLeave: { screen: LeaveBalancesScreen, linking: 'me/leave' },
  Approvals: { screen: ApprovalsScreen, linking: 'me/approvals' },
  StandIns: { screen: StandInsScreen, linking: 'me/approvals/stand-ins' },
  Team: { screen: TeamScreen, linking: 'me/team' },
  TeamOvertime: { screen: TeamOvertimeScreen, linking: 'me/team/overtime' },
};
