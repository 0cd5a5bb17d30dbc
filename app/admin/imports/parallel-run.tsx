import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedTable } from '@/components/records/paged-table';
import { Button } from '@/components/ui/button';
import { optionsOf } from '@/components/ui/chips';
import { Dialog } from '@/components/ui/dialog';
import { Stack } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { saveDownload } from '@/lib/download';
import { type ComparedPerson, parallelRunApi, VERDICTS } from '@/shared/api/imports';
import { formatPeso } from '@/shared/money';
import { FileReview } from './file-review';
import { FormatButtons } from './format-buttons';
import { KINDS } from './kinds';
import { ChangeList } from './lists';
import { type ImportFile, useImportFile } from './use-import-file';

type Line = ComparedPerson['lines'][number];

const netOf = ({ lines }: ComparedPerson) => lines.at(-1)!;
const differs = ({ old, tapat }: Line) => old !== tapat;
const gapOf = ({ old, tapat }: Line) => `${tapat > old ? '+' : ''}${formatPeso(tapat - old)}`;

function causesOf({ verdict, lines }: ComparedPerson) {
  if (verdict !== 'differs') return <Pill tone={verdict === 'same' ? 'good' : 'warning'} label={VERDICTS[verdict]} />;
  return (
    lines
      .slice(0, -1)
      .filter(differs)
      .map(({ label }) => label)
      .join(', ') || 'Net pay only'
  );
}

function PersonDialog({ person, onClose }: { person: ComparedPerson; onClose: () => void }) {
  const { navigate } = useNavigation();
  const { payslipId } = person;
  function openPayslip(id: string) {
    onClose();
    navigate('AdminPayslip', { id });
  }
  return (
    <Dialog
      title={person.employeeName}
      onClose={onClose}
      actions={payslipId && <Button label="See Tapat’s workings" onPress={() => openPayslip(payslipId)} />}
    >
      <Stack>
        {person.lines
          .filter((line) => line.old || line.tapat || line === netOf(person))
          .map((line) => (
            <ListRow
              key={line.label}
              title={line.label}
              detail={`Old ${formatPeso(line.old)} · Tapat ${formatPeso(line.tapat)}`}
              trailing={<Pill tone={differs(line) ? 'warning' : 'good'} label={differs(line) ? gapOf(line) : 'Same'} />}
            />
          ))}
      </Stack>
    </Dialog>
  );
}

function People({ reading }: Pick<ImportFile, 'reading'>) {
  const [verdict, setVerdict] = useState<ComparedPerson['verdict']>();
  const [opened, setOpened] = useState<ComparedPerson>();
  return (
    <>
      <PagedTable
        route={parallelRunApi.people}
        label="people"
        filters={{ ...reading, verdict }}
        toolbar={
          <>
            <Select
              compact
              label="Show"
              options={[{ value: undefined, label: 'Every difference' }, ...optionsOf(VERDICTS)]}
              value={verdict}
              onChange={setVerdict}
            />
            <FormatButtons
              label="Differences"
              save={(format) => saveDownload(parallelRunApi.download, { ...reading, format })}
            />
          </>
        }
        onOpen={setOpened}
        empty={
          verdict
            ? { icon: 'people', title: 'Nobody', message: 'Choose something else to show.' }
            : { icon: 'checkmark-circle', title: 'No differences', message: 'Every line agrees to the centavo.' }
        }
        columns={[
          { title: 'Employee', width: 1.6, cell: (person) => person.employeeName },
          { title: 'What differs', width: 2.2, cell: causesOf },
          { title: 'Old net', numeric: true, cell: (person) => formatPeso(netOf(person).old) },
          { title: 'Tapat net', numeric: true, cell: (person) => formatPeso(netOf(person).tapat) },
          { title: 'Difference', numeric: true, cell: (person) => gapOf(netOf(person)) },
        ]}
      />
      {opened && <PersonDialog person={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

export function ParallelRunScreen({ route }: StaticScreenProps<{ payPeriodId?: string } | undefined>) {
  const file = useImportFile('register', { payPeriodId: route.params?.payPeriodId });
  return (
    <Screen wide back eyebrow="Imports" title="Parallel run" subtitle={KINDS.register.purpose}>
      <FileReview file={file}>
        {({ problems, changes }) =>
          !problems.total && (
            <>
              <ChangeList title="Differences by line" changes={changes} />
              <People reading={file.reading} />
            </>
          )
        }
      </FileReview>
    </Screen>
  );
}
