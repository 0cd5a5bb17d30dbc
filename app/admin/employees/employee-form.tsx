import { StackActions, useNavigation } from '@react-navigation/native';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { RecordForm } from '@/components/records/record-form';
import { employeeApi } from '@/shared/api/employees';
import { DEACTIVATION } from './deactivation';
import { Access, PayDetails, PayRules, PersonalDetails } from './further-fields';
import { Person, Work, WorkingTerms } from './main-fields';

export function EmployeeFormScreen({ route }: RecordScreenProps) {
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
          <Person control={control} />
          <Work control={control} id={route.params?.id} resetHireDate={() => resetField('hiredOn')} />
          <WorkingTerms control={control} id={route.params?.id} />
          <PayDetails control={control} />
          <PersonalDetails control={control} />
          <PayRules control={control} />
          <Access control={control} />
        </>
      )}
    </RecordForm>
  );
}
