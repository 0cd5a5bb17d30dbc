import { useState } from 'react';
import { OfficeFilter } from '@/app/admin/list-filters';
import { useMatchNumbers } from '@/app/admin/terminals/use-match-numbers';
import { FormDialog } from '@/components/form/form-dialog';
import { RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { type RowOf, useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import { officeApi } from '@/shared/api/offices';
import { terminalMatch, terminalNumberApi } from '@/shared/api/terminal-numbers';
import { id } from '@/shared/contract/fields';

const matchFields = terminalMatch.extend({ officeId: id });

function MatchDialog({ officeId: filtered, onClose }: { officeId?: string; onClose: () => void }) {
  const matchNumbers = useMatchNumbers();
  const form = useApiForm(matchFields, ({ officeId, ...match }) => matchNumbers(officeId, [match]).then(onClose), {
    officeId: filtered,
  });
  return (
    <FormDialog title="Match a number" form={form} submitLabel="Save" onClose={onClose}>
      <RecordField control={form.control} name="officeId" label="Office" api={officeApi} />
      <TextField
        control={form.control}
        name="terminalNo"
        label="Terminal number"
        hint="If someone else has it, it passes to this person."
      />
      <RecordField control={form.control} name="employeeId" label="Employee" api={employeeApi} />
    </FormDialog>
  );
}

function RemoveButton({ officeId, terminalNo, employeeName }: RowOf<typeof terminalNumberApi.list>) {
  const remove = useAction(() => call(terminalNumberApi.remove, { officeId, terminalNo }), {
    confirm: {
      title: `Take number ${terminalNo} from ${employeeName}?`,
      message: 'Punches that already count stay theirs.',
      action: 'Remove',
      destructive: true,
    },
    done: 'Removed',
  });
  return <Button kind="quiet" size="small" label="Remove" busy={remove.busy} onPress={remove.run} />;
}

export function TerminalNumbersScreen() {
  const [{ officeId }] = useScreenParams();
  const [matching, setMatching] = useState(false);
  return (
    <Screen
      wide
      back
      eyebrow="Imports"
      title="Terminal numbers"
      subtitle="Who each number on an office’s clock belongs to."
      actions={<Button size="small" icon="add" label="Match a number" onPress={() => setMatching(true)} />}
    >
      <PagedTable
        route={terminalNumberApi.list}
        label="numbers"
        filters={{ officeId }}
        toolbar={<OfficeFilter />}
        empty={{
          icon: 'keypad',
          title: 'No numbers yet',
          message: 'Import a masterlist with a Biometric ID column, or match numbers as you import a log.',
        }}
        columns={[
          { title: 'Employee', width: 2, cell: (row) => row.employeeName },
          { title: 'Number', cell: (row) => row.terminalNo },
          { title: 'Office', width: 1.5, cell: (row) => row.officeName },
          { title: 'Action', numeric: true, cell: (row) => <RemoveButton {...row} /> },
        ]}
      />
      {matching && <MatchDialog officeId={officeId} onClose={() => setMatching(false)} />}
    </Screen>
  );
}
