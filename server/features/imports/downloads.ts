import { handle } from '@/server/http/handler';
import type { Fields } from '@/server/rules/imports/fields';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import { leaveBalanceFields } from '@/server/rules/imports/leave-balances';
import { type ListedField, type ListedPerson, masterlistCell } from '@/server/rules/imports/masterlist-cells';
import { type Context, today } from '@/server/services/context';
import { narrowTo } from '@/server/services/reach';
import type { Column } from '@/server/services/spreadsheets/table';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';
import type { Access } from '@/shared/access';
import { importApi, IMPORTED_WITH, SHEET_KINDS, type SheetKind } from '@/shared/api/imports';
import { maySee, seenPartOf } from '@/shared/record-parts';
import { loadTypesWithCredits } from './leave-balances';
import { loadMasterlist } from './stored-masterlist';

const columnsOf = <Row>(fields: Fields, cellOf: (row: Row, name: string) => string | number | null) =>
  Object.entries(fields)
    .filter(([, { standsFor, unlisted }]) => !standsFor && !unlisted)
    .map(([name, { label, kind }]) => ({ header: label, kind, value: (row: Row) => cellOf(row, name) }) as Column<Row>);

const masterlistFieldsSeen = ({ caller }: Context): Fields => seenPartOf(caller.access, FIELDS_OF.employees);

async function templateFields(context: Context, kind: SheetKind) {
  if (kind === 'leave') return leaveBalanceFields(await loadTypesWithCredits(context));
  return kind === 'employees' ? masterlistFieldsSeen(context) : FIELDS_OF[kind];
}

export const downloadHandlers = [
  handle(importApi.template, async (context) => {
    const { kind, format } = context.input;
    narrowTo(context, IMPORTED_WITH[kind]);
    return spreadsheetDownload(format, {
      name: `${SHEET_KINDS[kind]} template`,
      columns: columnsOf(await templateFields(context, kind), () => null),
      rows: [],
    });
  }),

  handle(importApi.exportMasterlist, async (context) => {
    const { people, directory, accessOf } = await loadMasterlist(context);
    return spreadsheetDownload<{ person: ListedPerson; access: Access }>(context.input.format, {
      name: `Masterlist ${today(context)}`,
      columns: columnsOf(masterlistFieldsSeen(context), ({ person, access }, name) =>
        maySee(access, name) ? masterlistCell(person, name as ListedField, directory) : null,
      ),
      rows: people.filter(({ archived }) => !archived).map((person) => ({ person, access: accessOf(person.id) })),
    });
  }),
];
