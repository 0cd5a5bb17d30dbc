import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { RequestType } from '@/shared/api/requests';
import { RequestsScreen } from './requests';

const taking = <Params extends Record<string, unknown> | undefined>() =>
  RequestsScreen as ComponentType<StaticScreenProps<Params>>;

export const requestScreens = {
  FileRequest: {
    screen: taking<{ type?: RequestType; dateFrom?: string; timeFrom?: string; timeTo?: string } | undefined>(),
    linking: 'me/requests/new',
  },
  Request: { screen: taking<{ id: string }>(), linking: 'me/requests/:id' },
  Approvals: { screen: RequestsScreen, linking: 'me/approvals' },
  Team: { screen: RequestsScreen, linking: 'me/team' },
};
