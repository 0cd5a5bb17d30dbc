import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Labelled } from '@/components/form/labelled';
import { TextGrid } from '@/components/grid/text-grid';
import { Button } from '@/components/ui/button';
import { Chips, optionsOf } from '@/components/ui/chips';
import { Input } from '@/components/ui/input';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { sizes } from '@/constants/theme';
import { toggled } from '@/shared/collections';
import { formatMinutes } from '@/shared/format';
import { type Figure, FIGURES, readFigure } from '@/shared/time-figures';
import { SaveBar } from './save-bar';
import { SheetPage, type ShownCutoff, useSheetChoice } from './sheet-page';
import { type FigureCell, MORE_COLUMNS, type MoreColumns, useTypedTotals } from './use-typed-totals';

const HINTS: Partial<Record<Figure, string>> = {
  daysWorked: 'Ordinary days only. Rest days and holidays go by their hours.',
  daysAbsent: 'With unpaid leave. Give this or the days worked.',
  paidLeaveDays: 'With any that was approved here. File it first where it must come off a balance.',
  ordinaryMin: 'As worked, after lateness and undertime. They can stand in for the days worked.',
  absencesBeforeHoliday: 'Those on the workday just before a regular holiday. Each costs that holiday’s pay.',
};

function hintOf(figure: Figure) {
  if (figure.includes('Night')) return 'The part that was at night. Count it in the other hours too.';
  if (figure.includes('Overtime')) return 'Past a day’s first 8 hours. It needs no request.';
  return FIGURES[figure].unit === 'hours' ? 'A day’s first 8 hours.' : 'They come off the days worked.';
}

function describe({ figure, part }: FigureCell, text: string) {
  const { value } = readFigure(figure, text);
  const length = value && FIGURES[figure].unit !== 'days' ? `${formatMinutes(value)}. ` : '';
  return part.closed ?? `${length}${HINTS[figure] ?? hintOf(figure)}`;
}

export function TimeTotalsScreen(_props: StaticScreenProps<ShownCutoff>) {
  const { navigate } = useNavigation();
  const { people, input } = useSheetChoice();
  const [more, setMore] = useState<MoreColumns[]>([]);
  const [source, setSource] = useState('');
  const totals = useTypedTotals(input, more, source);
  const { query, sheet, columns, faultOf } = totals;
  const { data } = query;
  return (
    <Screen
      wide
      back
      eyebrow="Time"
      title="Time totals"
      subtitle="For time that you keep elsewhere. It is paid as punches would be."
      actions={
        <Button
          kind="secondary"
          size="small"
          icon="cloud-upload-outline"
          label="Import"
          onPress={() =>
            navigate('Import', { kind: 'totals', choices: JSON.stringify({ start: data?.start, end: data?.end }) })
          }
        />
      }
      footer={<SaveBar noun="figure" describe={describe} {...totals} />}
    >
      <SheetPage query={query} people={people}>
        <Row wrap gap={8} align="flex-end">
          <View style={{ flexGrow: 1, flexBasis: 240, maxWidth: 380 }}>
            <Labelled label="Source, for the payslip">
              <Input
                aria-label="Source, for the payslip"
                placeholder={data?.rows.find((row) => row.source)?.source ?? 'Such as bundy cards'}
                maxLength={100}
                value={source}
                style={{ minHeight: sizes.target }}
                onChangeText={setSource}
              />
            </Labelled>
          </View>
          <Chips
            label="More columns"
            options={optionsOf(MORE_COLUMNS)}
            chosen={more}
            onPress={(each) => setMore(toggled(more, each))}
          />
        </Row>
        <TextGrid
          numeric
          sheet={sheet}
          label="Time totals"
          headings={columns.map((figure) => FIGURES[figure].label)}
          cellWidth={{ table: 84, phone: 110 }}
          detailOf={totals.detailOf}
          lookOf={(cell, text) => {
            const { occasion } = FIGURES[cell.figure];
            if (faultOf(cell, text)) return { invalid: true, note: 'Check', icon: 'alert-circle' };
            return { shaded: occasion && !cell.part.occasions.includes(occasion) };
          }}
        />
      </SheetPage>
    </Screen>
  );
}
