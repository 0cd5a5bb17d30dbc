import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { RequestPrefill } from '@/components/requests/form-values';
import { RequestForm } from '@/components/requests/request-form';

export function FileRequestScreen({ route }: StaticScreenProps<Omit<RequestPrefill, 'employeeId'> | undefined>) {
  const { dispatch } = useNavigation();
  // Empty params clear a status filter that would hide the new request.
  return (
    <RequestForm
      prefill={route.params}
      onFiled={() => dispatch(StackActions.popTo('Tabs', { screen: 'Requests', params: {} }))}
    />
  );
}
