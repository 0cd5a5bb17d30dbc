import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { usePayGroups } from '@/app/admin/pay-groups/use-pay-groups';
import { TextGrid } from '@/components/grid/text-grid';
import { useTextGrid } from '@/components/grid/use-text-grid';
import { ListSearch } from '@/components/records/list-search';
import { Pager } from '@/components/records/pager';
import { useListState } from '@/components/records/use-list-state';
import { Stepper } from '@/components/stepper';
import { dayHeading } from '@/components/time/date-words';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/option-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { useIsDesktop } from '@/hooks/use-theme';
import { call } from '@/lib/api';
import { refreshAll } from '@/lib/query-client';
import { SEES_PAY } from '@/shared/access';
import { type Basis, figureNameOf, payItemApi, quantityApi } from '@/shared/api/pay-items';
import { addDays } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { countOf, formatRange } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { wordItemAmount } from '@/shared/pay-item-wording';
import { columnsOf, figuresOf, rowsOf } from './sheet-cells';

function useEdits(id: string, basis: Basis, sheet: Received<typeof quantityApi.sheet> | undefined, readOnly: boolean) {
  const showSaved = useUndoNotice();
  const figures = useMemo(() => figuresOf(basis), [basis]);
  const columns = useMemo(() => (sheet ? columnsOf(sheet, basis) : []), [sheet, basis]);
  const rows = useMemo(
    () => (sheet ? rowsOf(sheet, columns, figures, readOnly) : []),
    [sheet, columns, figures, readOnly],
  );
  const isFigure = (text: string) => figures.read(text) !== undefined;
  const grid = useTextGrid({ rows, isValue: isFigure });
  const edits = Object.values(grid.edits);
  const changed = edits.filter(({ text, stored }) => figures.read(text) !== stored);
  const save = useAction(
    async () => {
      const entries = changed.map(({ employeeId, start, end, stored, text }) => ({
        employeeId,
        date: start,
        through: end,
        seen: stored,
        [figureNameOf(basis)]: figures.read(text),
      }));
      const saved = await call(quantityApi.set, { id, entries });
      await refreshAll();
      grid.forget(edits);
      showSaved('Saved', saved);
    },
    { onError() {} },
  );
  return { grid, columns, figures, isFigure, changed, save, unreadable: changed.find(({ text }) => !isFigure(text)) };
}

function SaveBar({ changed, unreadable, save, grid }: ReturnType<typeof useEdits>) {
  return (
    <>
      {grid.notice && <Banner tone="warning" message={grid.notice} />}
      {unreadable && (
        <Banner
          tone="danger"
          message={`“${unreadable.text}” for ${unreadable.employeeName} is not a number with at most two decimals.`}
        />
      )}
      {save.error && <Banner tone="danger" message={save.error.message} />}
      <Row justify="space-between">
        <Text role="status" color="muted" style={{ flex: 1 }}>
          {changed.length ? `${countOf(changed.length, 'change')} not saved yet` : 'Nothing to save'}
        </Text>
        <Button
          icon="checkmark"
          label="Save"
          busy={save.busy}
          disabled={!changed.length || !!unreadable}
          onPress={save.run}
        />
      </Row>
    </>
  );
}

export function QuantitiesScreen({
  route: { params },
}: StaticScreenProps<{ id: string; group?: string; date?: string }>) {
  const { id, date } = params;
  const { navigate } = useNavigation();
  const [, setParams] = useScreenParams();
  const desktop = useIsDesktop();
  const itemQuery = useApi(payItemApi.get, { id });
  const item = itemQuery.data;
  const basis = item?.basis ?? 'quantity';
  const groups = usePayGroups(SEES_PAY).own;
  const payGroupId =
    params.group ?? (groups.find((group) => item?.paidByGroupIds.includes(group.id)) ?? groups[0])?.id ?? '';
  const mayEnter = useAccess().holdsForGroup('pay', payGroupId);
  const { searchBox, search, offset, onMove } = useListState('people', [payGroupId, date]);
  const query = useApi(
    quantityApi.sheet,
    { id, payGroupId, date, search, offset },
    { keepPrevious: true, enabled: !!item && !!payGroupId },
  );
  const sheet = query.data;
  const editing = useEdits(id, basis, sheet, !mayEnter);
  const { grid, columns, figures, isFigure } = editing;

  const choices = JSON.stringify({ payItemId: id, date: basis === 'piece' ? undefined : sheet?.end });
  return (
    <Screen
      back
      wide={basis === 'piece'}
      eyebrow={figures.title}
      title={item?.name ?? 'Pay item'}
      subtitle={item && basis !== 'amount' ? wordItemAmount(item) : undefined}
      actions={
        mayEnter && (
          <Button
            kind="secondary"
            size="small"
            icon="cloud-upload-outline"
            label="Import"
            onPress={() => navigate('Import', { kind: 'quantities', choices })}
          />
        )
      }
      footer={mayEnter && <SaveBar {...editing} />}
    >
      <Row wrap gap={8}>
        <ListSearch {...searchBox} />
        {groups.length > 1 && (
          <Select
            compact
            label="Pay group"
            options={groups.map((group) => ({ value: group.id, label: group.name }))}
            value={payGroupId}
            onChange={(group) => setParams({ group, date: undefined })}
          />
        )}
        {sheet && (
          <Stepper
            noun="cutoff"
            label={formatRange(sheet)}
            atFirst={sheet.isFirst}
            onStep={(step) => setParams({ date: addDays(step < 0 ? sheet.start : sheet.end, step) })}
          />
        )}
      </Row>
      {itemQuery.error ? (
        <QueryView query={itemQuery}>{() => null}</QueryView>
      ) : (
        <QueryView query={query}>
          {({ total, posted, rows }) =>
            total ? (
              <Pager {...{ offset, total, onMove }}>
                {posted && mayEnter && (
                  <Banner message="This cutoff is posted. A change here becomes an adjustment on the next payslip." />
                )}
                <TextGrid
                  numeric
                  sheet={grid}
                  label={figures.title}
                  headings={basis === 'piece' ? columns.map(({ start }) => dayHeading(start)) : [figures.title]}
                  cellWidth={basis === 'piece' ? { table: 50, phone: 58 } : { table: 130, phone: 130 }}
                  detailOf={({ employeeNo }, row) =>
                    rows[row]?.worth ? `${employeeNo} · ${formatPeso(rows[row].worth)}` : employeeNo
                  }
                  lookOf={(_cell, text) => ({ invalid: !isFigure(text) })}
                />
                {desktop && mayEnter && (
                  <Text variant="caption">
                    Enter and the arrow keys move between cells. You can paste from a spreadsheet, with or without names
                    or employee numbers in its first column.
                  </Text>
                )}
              </Pager>
            ) : (
              <Card>
                <EmptyState
                  icon="people"
                  title="Nobody here gets it"
                  message="Try another cutoff, pay group or search."
                />
              </Card>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
