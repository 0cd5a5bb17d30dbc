import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { showError } from '@/lib/notices';
import { canBeAnsweredForAll, type Decision, type DecisionTopic, MOST_ANSWERS } from '@/shared/api/imports';
import { groupBy } from '@/shared/collections';
import { FirstRows } from './lists';
import type { ImportFile } from './use-import-file';

const TITLES: Record<DecisionTopic, string> = {
  year: 'The year',
  bank: 'The bank',
  person: 'Names that only partly fit',
  spelling: 'Names written differently',
  duplicate: 'People who may be here already',
  correction: 'Possible corrections',
  repeat: 'Rows that repeat',
  clock: 'AM and PM',
  door: 'Entries and exits',
  unread: 'Columns that are not read',
  unit: 'Lateness and undertime',
  night: 'Night hours',
  presence: 'Days worked',
  who: 'Rows with no number',
  number: 'Employee numbers',
  middle: 'Middle names',
  surname: 'Surnames',
  rate: 'Daily or monthly',
  rest: 'The rest of gross pay',
};

interface Props {
  file: ImportFile;
  decisions: Decision[];
}

function TopicCard({ file: { choices, choose }, topic, decisions }: Props & { topic: DecisionTopic }) {
  const { answers } = choices;
  const waiting = decisions.filter(({ answer }) => !answer).length;
  const widest = decisions.reduce((most, each) => (each.options.length > most.options.length ? each : most));

  function answerOne(key: string, answer: string) {
    const given = { ...answers, [key]: answer };
    if (Object.keys(given).length <= MOST_ANSWERS) choose({ answers: given });
    else showError(new Error(`One file takes ${MOST_ANSWERS} answers. Correct it or split it, and choose it again.`));
  }
  function answerAll(answer: string) {
    const others = Object.entries(answers).filter(([key]) => !decisions.some((each) => each.key === key));
    choose({ answers: { ...Object.fromEntries(others), [topic]: answer } });
  }

  return (
    <Card title={TITLES[topic]} action={waiting > 0 && <Pill tone="warning" label={`${waiting} to answer`} />}>
      {decisions.length > 1 && canBeAnsweredForAll(topic) && (
        <Stack gap={8}>
          <Text variant="label">For all of these</Text>
          <Chips label="For all of these" options={widest.options} chosen={answers[topic] ?? ''} onPress={answerAll} />
        </Stack>
      )}
      <FirstRows page={{ rows: decisions, total: decisions.length }}>
        {({ key, row, message, detail, options, answer }) => (
          <Stack gap={8}>
            <Stack gap={2}>
              {row !== null && (
                <Text variant="label" color="muted">
                  Row {row}
                </Text>
              )}
              <Text>{message}</Text>
              {detail && <Text variant="strong">{detail}</Text>}
            </Stack>
            <Chips
              label={row ? `Row ${row}` : message}
              options={options}
              chosen={answers[key] ?? answer ?? ''}
              onPress={(given) => answerOne(key, given)}
            />
          </Stack>
        )}
      </FirstRows>
    </Card>
  );
}

/** What only HR can say about a file, with a card for each kind of doubt. */
export function DecisionCards({ file, decisions }: Props) {
  return [...groupBy(decisions, ({ topic }) => topic)].map(([topic, alike]) => (
    <TopicCard key={topic} file={file} topic={topic} decisions={alike} />
  ));
}
