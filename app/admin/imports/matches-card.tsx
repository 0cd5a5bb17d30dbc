import { StyleSheet, View } from 'react-native';
import { useLinkTo } from '@/app/admin/shell/gates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { RecordPicker } from '@/components/ui/record-picker';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { employeeApi } from '@/shared/api/employees';
import { COLUMN_TOPIC, PERSON_TOPIC, UNUSED, type ValueMatch } from '@/shared/api/import-mends';
import type { ImportPreview } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { shiftApi } from '@/shared/api/shifts';
import { countOf } from '@/shared/format';
import { FirstRows } from './lists';
import type { ImportFile } from './use-import-file';

/** What a file may name before it exists. Its own form adds it, and then leads back here. */
const ADDABLE = [
  { topic: 'officeIds', label: 'Add this office', screen: 'Office', route: officeApi.create },
  { topic: 'shiftId', label: 'Add this shift', screen: 'Shift', route: shiftApi.create },
  { topic: 'payGroupId', label: 'Add this pay group', screen: 'PayGroup', route: payGroupApi.create },
] as const;

interface Props {
  file: ImportFile;
  preview: ImportPreview;
}

type MatchProps = { file: ImportFile; match: ValueMatch };

const labelOf = ({ options }: ValueMatch, value: string | null) =>
  options.find((option) => option.value === value)?.label;

function OtherWays({ file, match }: MatchProps) {
  const { mayCall } = useAccess();
  const linkTo = useLinkTo();
  const { topic, key, written, likely, rowKeys } = match;
  const addable = ADDABLE.find((each) => each.topic === topic && mayCall(each.route));
  const add = addable && linkTo(addable.screen, { name: written });
  return (
    <Row wrap gap={8}>
      {likely && (
        <Button
          kind="secondary"
          size="small"
          icon="checkmark"
          label={labelOf(match, likely) ?? 'Accept'}
          onPress={() => file.match([{ topic, key, value: likely }])}
        />
      )}
      {add && (
        <Button kind={likely ? 'quiet' : 'secondary'} size="small" icon="add" label={addable.label} onPress={add} />
      )}
      {rowKeys.length > 0 && topic !== 'allowances' && topic !== 'reportsTo' && (
        <Button
          kind="quiet"
          size="small"
          label={`Leave out ${countOf(rowKeys.length, 'row')}`}
          onPress={() => file.mend(rowKeys.map((rowKey) => ({ rowKey, leftOut: true })))}
        />
      )}
    </Row>
  );
}

function MatchRow({ file, match }: MatchProps) {
  const { topic, key, column, written, message, rowCount, options, value, remembered } = match;
  const choose = (chosen: string | null) => file.match([{ topic, key, value: chosen }]);
  const facts = [column, rowCount > 0 && countOf(rowCount, 'row'), remembered && 'remembered'];
  return (
    <Stack role="group" aria-label={written} gap={8}>
      <Row wrap gap={8}>
        <Stack gap={1} style={styles.words}>
          <Text variant="strong">“{written}”</Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </Stack>
        <Row gap={4} style={styles.choice}>
          <View style={{ flex: 1 }}>
            {topic === PERSON_TOPIC ? (
              <RecordPicker
                compact
                label={written}
                placeholder="Choose a person"
                api={employeeApi}
                ids={value ? [value] : []}
                stored={{ id: value, name: labelOf(match, value) ?? null }}
                onChange={([id = null]) => choose(id)}
              />
            ) : (
              <Select<string | null> compact label={written} options={options} value={value} onChange={choose} />
            )}
          </View>
          {remembered && <Button kind="quiet" size="small" label="Forget" onPress={() => choose(null)} />}
        </Row>
      </Row>
      {!value && topic === 'allowances' && <Text>{message}</Text>}
      {!value && <OtherWays file={file} match={match} />}
    </Stack>
  );
}

function MatchList({ file, matches }: { file: ImportFile; matches: ValueMatch[] }) {
  return (
    <FirstRows page={{ rows: matches, total: matches.length }}>
      {(match) => <MatchRow key={match.topic + match.key} file={file} match={match} />}
    </FirstRows>
  );
}

export function WaitingMatches({ file, preview }: Props) {
  const waiting = preview.matches.rows.filter((match) => match.waiting);
  const suggested = waiting.flatMap(({ topic, key, likely }) => (likely ? { topic, key, value: likely } : []));
  if (!waiting.length) return null;
  return (
    <Card
      title="What do these mean?"
      subtitle="Say it once, for all their rows. Tapat remembers it for the next file."
      action={
        suggested.length > 1 && (
          <Button size="small" label={`Accept ${suggested.length} suggestions`} onPress={() => file.match(suggested)} />
        )
      }
    >
      <MatchList file={file} matches={waiting} />
    </Card>
  );
}

function columnMatches({ columns, fields }: NonNullable<ImportPreview['layout']>) {
  return columns
    .filter(({ remembered }) => remembered)
    .map(({ key, header, field }): ValueMatch => ({
      ...{ topic: COLUMN_TOPIC, key, column: 'A column', written: header, value: field ?? UNUSED, remembered: true },
      ...{ row: null, message: '', rowCount: 0, rowKeys: [], likely: null, waiting: false },
      options: [{ value: UNUSED, label: 'Not used' }, ...fields],
    }));
}

/** Every match that this file is read with, so that a wrong one shows. */
export function MadeMatches({ file, preview: { layout, matches } }: Props) {
  const made = [...(layout ? columnMatches(layout) : []), ...matches.rows.filter(({ value }) => value)];
  const unknown = matches.rows.filter(({ value, waiting }) => !value && !waiting);
  return (
    <>
      {unknown.length > 0 && (
        <Card title="Not found in Tapat" subtitle="If one of these is here under another name, say who it is.">
          <MatchList file={file} matches={unknown} />
        </Card>
      )}
      {made.length > 0 && (
        <Card title="Matches" subtitle="The file is read with these. Change any that is wrong.">
          <MatchList file={file} matches={made} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  choice: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
