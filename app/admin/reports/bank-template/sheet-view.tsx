import { ScrollView, View } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/hooks/use-theme';
import { isAmongPeople, type TemplateMatches } from '@/shared/api/bank-templates';
import { columnLetter } from '@/shared/cell-names';

const PEOPLES_ROWS_SHOWN = 3;
const FOOTER_ROWS_SHOWN = 4;

type Props = Pick<TemplateMatches, 'firstRow' | 'footerRow'> & { rows: string[][] };

/** The template's cells as Excel shows them, with the people's rows tinted. */
export function SheetView({ rows, firstRow, footerRow }: Props) {
  const styles = useStyles();
  const columns = Array.from({ length: Math.max(...rows.map((cells) => cells.length)) }, (_, column) => column);
  const isShown = (number: number) =>
    number < firstRow + PEOPLES_ROWS_SHOWN ||
    (footerRow !== null && number >= footerRow && number < footerRow + FOOTER_ROWS_SHOWN && number <= rows.length);
  const shown = Array.from({ length: rows.length + PEOPLES_ROWS_SHOWN }, (_, row) => row).filter((row) =>
    isShown(row + 1),
  );
  return (
    <ScrollView horizontal focusable role="group" aria-label="The template’s first rows">
      <View style={styles.sheet}>
        <Row gap={0} align="stretch">
          <View style={[styles.cell, styles.margin, styles.number]} />
          {columns.map((column) => (
            <Text key={column} variant="caption" style={[styles.cell, styles.margin]}>
              {columnLetter(column)}
            </Text>
          ))}
        </Row>
        {shown.map((row) => (
          <Row key={row} gap={0} align="stretch" style={isAmongPeople({ firstRow, footerRow }, row) && styles.peoples}>
            <Text variant="caption" style={[styles.cell, styles.margin, styles.number]}>
              {row + 1}
            </Text>
            {columns.map((column) => (
              <Text key={column} variant="caption" color="ink" style={styles.cell}>
                {rows[row]?.[column] ?? ''}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: { borderColor: colors.border, borderTopWidth: 1, borderLeftWidth: 1 },
  cell: { width: 132, padding: 6, borderColor: colors.border, borderRightWidth: 1, borderBottomWidth: 1 },
  margin: { backgroundColor: colors.neutralSoft, textAlign: 'center' },
  number: { width: 44 },
  peoples: { backgroundColor: colors.primarySoft },
}));
