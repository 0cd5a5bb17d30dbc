import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CutoffSwitcher } from '@/components/time/cutoff-switcher';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { serverToday } from '@/lib/server-date';
import { pickDocuments, type PickedDocument } from '@/lib/device/documents';
import { toUpload } from '@/lib/device/uploads';
import { showError } from '@/lib/notices';
import { type RosterSheet, rosterSheetApi, type SheetMatches } from '@/shared/api/roster-sheets';
import { addDays, type CalendarDate, rangeHolding, weekHolding } from '@/shared/calendar';
import { countOf, formatDay, formatRange } from '@/shared/format';
import { peopleOf } from '@/shared/roster/assignments';
import { entriesOfSheet } from '@/shared/roster/sheet-entries';
import { noteDrafted } from './draft-store';
import { CodeMatches, NameMatches, withMatches } from './sheet-matches';
import { useChoices } from './use-choices';

interface Source {
  document: PickedDocument;
  week: CalendarDate;
  sheetName?: string;
}

interface Reading extends Source {
  sheet: RosterSheet;
}

function SheetChoices({ reading, onChange }: { reading: Reading; onChange: (source: Source) => void }) {
  const { sheet, week } = reading;
  return (
    <>
      {sheet.sheets.length > 1 && (
        <Select
          label="Sheet"
          options={sheet.sheets.map((name) => ({ value: name, label: name }))}
          value={sheet.sheet}
          onChange={(sheetName) => onChange({ ...reading, sheetName })}
        />
      )}
      {sheet.datesFollowWeek && (
        <>
          <Text variant="caption">Its headings name no month, so its days are those nearest to this week:</Text>
          <CutoffSwitcher
            noun="week"
            sheet={{ ...weekHolding(week), previous: addDays(week, -7), next: addDays(week, 7) }}
            onChange={(chosen) => onChange({ ...reading, sheetName: sheet.sheet, week: chosen })}
          />
        </>
      )}
    </>
  );
}

function AddToDraft({ reading, matches }: { reading: Reading; matches: SheetMatches }) {
  const { navigate } = useNavigation();
  const sheet = withMatches(reading.sheet, matches);
  const { entries, clashes } = entriesOfSheet(sheet);
  const [clash] = clashes;
  const unmatched = [...sheet.names, ...sheet.codes].filter(({ isMatched }) => !isMatched).length;
  const save = useAction(() => call(rosterSheetApi.draft, { ...matches, entries }), {
    onDone(reply) {
      noteDrafted(reply);
      // A sheet may start on the Sunday before its week.
      const week = sheet.dates.includes(reading.week) ? reading.week : sheet.dates[1];
      navigate('Roster', { week }, { pop: true, merge: true });
    },
  });
  const obstacle = unmatched
    ? `${countOf(unmatched, 'name or code needs', 'names or codes need')} your answer.`
    : clash &&
      `${clash.written} is on two lines that differ on ${formatDay(clash.date)}. Correct the sheet, or who is who.`;
  return (
    <Row>
      <Text role="status" variant="label" color={obstacle ? 'danger' : 'muted'} style={{ flex: 1 }}>
        {obstacle ?? `${countOf(entries.length, 'day')} of ${countOf(peopleOf(entries).length, 'person', 'people')}`}
      </Text>
      <Button
        label="Add to draft"
        busy={save.busy}
        disabled={Boolean(obstacle) || !entries.length}
        onPress={save.run}
      />
    </Row>
  );
}

export function ImportRosterScreen({ route }: StaticScreenProps<{ week?: CalendarDate } | undefined>) {
  const choices = useChoices();
  const [reading, setReading] = useState<Reading>();
  const [matches, setMatches] = useState<SheetMatches>({ names: [], codes: [] });
  const read = useAction(
    async (source: Source) => {
      const file = await toUpload(source.document.uri, 'upload', 'application/octet-stream');
      return {
        ...source,
        sheet: await call(rosterSheetApi.read, { week: source.week, sheet: source.sheetName }, file),
      };
    },
    { onDone: setReading, onError: () => setReading(undefined) },
  );
  const pick = () =>
    pickDocuments({ multiple: false }).then(
      ([document]) => document && read.run({ document, week: route.params?.week ?? serverToday() }),
      showError,
    );
  return (
    <Screen
      back
      eyebrow="Roster"
      title="Import a sheet"
      subtitle="It goes into the draft, so nobody is told until you publish."
      footer={reading && <AddToDraft reading={reading} matches={matches} />}
    >
      {read.error && <Banner tone="danger" message={read.error.message} />}
      {reading ? (
        <>
          <Card
            title={reading.document.name}
            subtitle={formatRange(rangeHolding(reading.sheet.dates))}
            action={<Button kind="secondary" size="small" label="Choose another" busy={read.busy} onPress={pick} />}
          >
            <SheetChoices reading={reading} onChange={read.run} />
          </Card>
          <QueryView query={choices}>
            {(loaded) => <CodeMatches sheet={reading.sheet} matches={matches} onMatch={setMatches} choices={loaded} />}
          </QueryView>
          <NameMatches sheet={reading.sheet} matches={matches} onMatch={setMatches} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="grid-outline"
            color="violet"
            title="Use the sheet that you already keep"
            message="Excel or CSV, with names or employee numbers down the side and dates or weekdays across the top. Cells can say 8-5, AM, OFF, RD or your own codes."
          >
            <Button icon="document-attach-outline" label="Choose a file" busy={read.busy} onPress={pick} />
          </EmptyState>
        </Card>
      )}
    </Screen>
  );
}
