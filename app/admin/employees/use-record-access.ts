import { useAccess } from '@/hooks/use-access';
import { mayChange, maySee, type RecordField } from '@/shared/record-parts';

/** Which fields of an employee's record the user sees and changes. */
export function useRecordAccess() {
  const { access } = useAccess();
  return {
    sees: (field: RecordField) => maySee(access, field),
    changes: (field: RecordField) => mayChange(access, field),
  };
}
