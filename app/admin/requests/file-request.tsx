import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { RequestPrefill } from '@/components/requests/form-values';
import { RequestForm } from '@/components/requests/request-form';

export function AdminFileRequestScreen({ route }: StaticScreenProps<RequestPrefill | undefined>) {
  const { goBack } = useNavigation();
  return <RequestForm forOthers prefill={route.params} onFiled={goBack} />;
}
