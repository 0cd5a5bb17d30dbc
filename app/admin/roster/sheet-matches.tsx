import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FoldingCard } from '@/components/ui/folding-card';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { ListRow } from '@/components/ui/rows';
import { employeeApi } from '@/shared/api/employees';
import type { RosterSheet, SheetMatches } from '@/shared/api/roster-sheets';
import { countOf } from '@/shared/format';
import { AS_USUAL, type Assignment, keyOfAssignment, REST_DAY } from '@/shared/roster/assignments';
import { formatShiftHours } from '@/shared/shift-wording';
import type { Choices } from './board-days';

interface Props {
  /** As it was read, so that a row stays in its place once it is answered. */
  sheet: RosterSheet;
  matches: SheetMatches;
  onMatch: (matches: SheetMatches) => void;
}

const replacing = <Match extends { written: string }>(matches: Match[], match: Match) => [
  ...matches.filter(({ written }) => written !== match.written),
  match,
];

function answered<Read extends { written: string }>(read: Read, matches: Partial<Read>[]): Read {
  const match = matches.find(({ written }) => written === read.written);
  return match ? { ...read, ...match, isMatched: true } : read;
}

export const withMatches = (sheet: RosterSheet, { names, codes }: SheetMatches): RosterSheet => ({
  ...sheet,
  names: sheet.names.map((name) => answered(name, names)),
  codes: sheet.codes.map((code) => answered(code, codes)),
});

function optionOf(meaning: Assignment, { shifts, offices }: Choices) {
  const shift = shifts.find(({ id }) => id === meaning.shiftId);
  const office = offices.find(({ id }) => id === meaning.officeId);
  const parts = [meaning.restDay && 'Rest day', shift?.name, office && `At ${office.name}`];
  return {
    value: keyOfAssignment(meaning),
    label: parts.filter(Boolean).join(', ') || 'No change',
    detail: shift && formatShiftHours(shift),
  };
}

export function CodeMatches({ sheet, matches, onMatch, choices }: Props & { choices: Choices }) {
  const usual = [REST_DAY, ...choices.shifts.map(({ id }) => ({ ...AS_USUAL, shiftId: id })), AS_USUAL];
  const cells = sheet.lines.flatMap(({ codes }) => codes);
  const unknownFirst = [...sheet.codes].sort((a, b) => Number(a.isMatched) - Number(b.isMatched));
  return (
    <Card
      title="What the cells mean"
      subtitle="Your choices are remembered for your next sheet. Leave is filed under Requests."
    >
      {unknownFirst.map((read) => {
        const { written, meaning, isMatched } = answered(read, matches.codes);
        const meanings = new Map([...usual, read.meaning].map((each) => [keyOfAssignment(each), each]));
        const options = [...meanings.values()].map((each) => optionOf(each, choices));
        const title = written || 'Empty cells';
        return (
          <ListRow
            key={written}
            title={title}
            detail={countOf(cells.filter((code) => code === written).length, 'day')}
            trailing={
              <Select
                compact
                label={title}
                invalid={!isMatched}
                options={options}
                value={isMatched ? keyOfAssignment(meaning) : ''}
                onChange={(key) =>
                  onMatch({ ...matches, codes: replacing(matches.codes, { written, meaning: meanings.get(key)! }) })
                }
              />
            }
          />
        );
      })}
    </Card>
  );
}

export function NameMatches({ sheet, matches, onMatch }: Props) {
  function rowOf(read: RosterSheet['names'][number]) {
    const { written, employeeId, isMatched } = answered(read, matches.names);
    const match = (id: string | null) =>
      onMatch({ ...matches, names: replacing(matches.names, { written, employeeId: id }) });
    return (
      <ListRow
        key={written}
        title={written}
        trailing={
          <Row wrap gap={4}>
            {!isMatched && <Button kind="quiet" size="small" label="Leave out" onPress={() => match(null)} />}
            <RecordPicker
              compact
              label={written}
              api={employeeApi}
              invalid={!isMatched}
              placeholder={isMatched ? 'Left out' : undefined}
              ids={employeeId ? [employeeId] : []}
              stored={{ id: read.employeeId, name: read.employeeName }}
              onChange={([id]) => match(id ?? null)}
            />
          </Row>
        }
      />
    );
  }
  const unknown = sheet.names.filter(({ employeeId }) => !employeeId);
  const found = sheet.names.filter(({ employeeId }) => employeeId);
  return (
    <>
      {unknown.length > 0 && (
        <Card title="Who are these?" subtitle="They fit nobody whom you roster, or more than one person.">
          {unknown.map(rowOf)}
        </Card>
      )}
      {found.length > 0 && (
        <FoldingCard
          title={`${countOf(found.length, 'person', 'people')} found`}
          subtitle="Check or change who each name is."
        >
          {found.map(rowOf)}
        </FoldingCard>
      )}
    </>
  );
}
