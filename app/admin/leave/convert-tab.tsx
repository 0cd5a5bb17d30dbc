import { useState } from 'react';
import { WritePreview } from '@/components/effect/write-preview';
import { Labelled } from '@/components/form/labelled';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Dialog } from '@/components/ui/dialog';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useToday } from '@/hooks/use-time-clock';
import { showDone } from '@/lib/notices';
import { type ConversionChoice, DAYS_TO_CONVERT, leaveCashApi } from '@/shared/api/leave-cash';
import { addMonths, yearOf } from '@/shared/calendar';
import { DaysTable, describeOutcome } from './days-table';

/** For this long into a year, the year to convert is most likely the one before. */
const MONTHS_OF_CLOSING = 3;

function ConversionReview({ choice, onClose }: { choice: ConversionChoice; onClose: () => void }) {
  const [, setParams] = useScreenParams();
  const look = usePreviewedWrite(leaveCashApi.convert, choice);
  const convert = useAction(look.save, {
    onDone(outcome) {
      showDone(outcome.people ? `Converted ${describeOutcome(outcome)}` : 'These days were already converted');
      setParams({ tab: 'due' });
    },
  });
  return (
    <Dialog
      title="Convert to cash?"
      onClose={onClose}
      actions={
        <>
          <Button kind="quiet" label="Cancel" onPress={onClose} />
          <Button label="Convert" disabled={!look.preview} busy={convert.busy} onPress={convert.run} />
        </>
      }
    >
      {look.preview && (
        <Text>
          {look.preview.reply && `This converts ${describeOutcome(look.preview.reply)}. `}
          You can take it back until the payslip is posted.
        </Text>
      )}
      <WritePreview look={look} />
    </Dialog>
  );
}

export function ConvertTab() {
  const today = useToday();
  const [params, setParams] = useScreenParams();
  const [reviewed, setReviewed] = useState<ConversionChoice>();
  const thisYear = yearOf(today);
  const years = [
    { value: thisYear - 1, label: `31 Dec ${thisYear - 1}` },
    { value: thisYear, label: 'Today' },
  ];
  const year = Number(params.year) || yearOf(addMonths(today, -MONTHS_OF_CLOSING));
  const converts = params.converts === 'all' ? 'all' : 'excess';
  return (
    <>
      <Card>
        <Grid columnWidth={380}>
          <Labelled label="Balances as of">
            <Chips
              label="Balances as of"
              options={years}
              chosen={year}
              onPress={(chosen) => setParams({ year: String(chosen) })}
            />
          </Labelled>
          <Labelled label="Days to convert" hint="Approved and pending leave keeps its days.">
            <Chips
              label="Days to convert"
              options={optionsOf(DAYS_TO_CONVERT)}
              chosen={converts}
              onPress={(chosen) => setParams({ converts: chosen })}
            />
          </Labelled>
        </Grid>
      </Card>
      <DaysTable
        route={leaveCashApi.convertible}
        label="people"
        choices={{ year, converts }}
        empty={{
          icon: 'sunny',
          title: 'Nobody has such days to convert',
          message: 'Only leave types that are convertible to cash count. Try the other choices above.',
        }}
        actions={(ticked) => (
          <Button size="small" label="Review and convert" onPress={() => setReviewed({ ...ticked, year, converts })} />
        )}
      />
      {reviewed && <ConversionReview choice={reviewed} onClose={() => setReviewed(undefined)} />}
    </>
  );
}
