import { StackActions, useNavigation } from '@react-navigation/native';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { RecordForm } from '@/components/records/record-form';
import { employeeApi } from '@/shared/api/employees';
import { DEACTIVATION } from './deactivation';
import { ForPerson } from './for-person';
import { Access, PayDetails, PayRules, PersonalDetails } from './further-fields';
import { Person, Work, WorkingTerms } from './main-fields';
import { useRecordAccess } from './use-record-access';

function EmployeeForm({ route }: RecordScreenProps) {
  const { changes } = useRecordAccess();
  const { dispatch, reset } = useNavigation();
  return (
    <RecordForm
      api={employeeApi}
      noun="employee"
      shelving={DEACTIVATION}
      id={route.params?.id}
      onSaved={({ id }) =>
        dispatch(route.params?.id ? StackActions.popTo('Employee', { id }) : StackActions.replace('Employee', { id }))
      }
      onDeleted={() => reset({ index: 1, routes: [{ name: 'AdminHome' }, { name: 'Employees' }] })}
    >
      {({ control, resetField }) => (
        <>
          {changes('firstName') && <Person control={control} />}
          {changes('hiredOn') && (
            <Work control={control} id={route.params?.id} resetHireDate={() => resetField('hiredOn')} />
          )}
          <WorkingTerms control={control} id={route.params?.id} />
          <PayDetails control={control} />
          {changes('birthDate') && <PersonalDetails control={control} />}
          <PayRules control={control} />
          {changes('isApprover') && <Access control={control} />}
        </>
      )}
    </RecordForm>
  );
}

export const EmployeeFormScreen = ({ route }: RecordScreenProps) => (
  <ForPerson id={route.params?.id} gate={route.params?.id ? employeeApi.update : employeeApi.create}>
    <EmployeeForm route={route} />
  </ForPerson>
);
