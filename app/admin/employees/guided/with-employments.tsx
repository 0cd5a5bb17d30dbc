import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { EmployeeProps } from '@/app/admin/employees/fact-cards';
import { ForPerson } from '@/app/admin/employees/for-person';
import { FreshRead } from '@/components/form/fresh-read';
import type { Gate } from '@/hooks/use-access';
import { employeeApi } from '@/shared/api/employees';
import { type Employment, employmentApi } from '@/shared/api/employments';

export interface FlowProps extends EmployeeProps {
  /** Oldest first. */
  employments: Employment[];
  onDone: () => void;
}

/** Opens a guided flow on someone's record as it now stands, and ends it on their page. */
export function WithEmployments({
  id,
  title,
  gate,
  children,
}: {
  id: string;
  title: string;
  gate: Gate;
  children: (props: FlowProps) => ReactNode;
}) {
  const { dispatch } = useNavigation();
  const heading = { back: true, eyebrow: 'Employee', title };
  const onDone = () => dispatch(StackActions.popTo('Employee', { id }));
  return (
    <ForPerson id={id} gate={gate}>
      <FreshRead key={id} route={employeeApi.get} input={{ id }} heading={heading}>
        {(employee) => (
          <FreshRead route={employmentApi.timeline} input={{ id }} heading={heading}>
            {({ employments }) => children({ employee, employments, onDone })}
          </FreshRead>
        )}
      </FreshRead>
    </ForPerson>
  );
}
