import { handle } from '@/server/http/handler';
import type { Fields } from '@/server/rules/imports/fields';
import { FIELDS_OF } from '@/server/rules/imports/kinds';
import { leaveBalanceFields } from '@/server/rules/imports/leave-balances';
import { type ListedField, type ListedPerson, masterlistCell } from '@/server/rules/imports/masterlist-cells';
import { today } from '@/server/services/context';
import type { Column } from '@/server/services/spreadsheets/table';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';
import { importApi, SHEET_KINDS } from '@/shared/api/imports';
import { loadTypesWithCredits } from './leave-balances';
import { loadMasterlist } from './stored-masterlist';

const columnsOf = <Row>(fields: Fields, cellOf: (row: Row, name: string) => string | number | null) =>
  Object.entries(fields)
    .filter(([, { standsFor, unlisted }]) => !standsFor && !unlisted)
    .map(([name, { label, kind }]) => ({ header: label, kind, value: (row: Row) => cellOf(row, name) }) as Column<Row>);

export const downloadHandlers = [
  handle(importApi.template, async (context) => {
    const { kind, format } = context.input;
    const fields = kind === 'leave' ? leaveBalanceFields(await loadTypesWithCredits(context)) : FIELDS_OF[kind];
    return spreadsheetDownload(format, {
      name: `${SHEET_KINDS[kind]} template`,
      columns: columnsOf(fields, () => null),
      rows: [],
    });
  }),

  handle(importApi.exportMasterlist, async (context) => {
    const { people, directory } = await loadMasterlist(context);
    return spreadsheetDownload<ListedPerson>(context.input.format, {
      name: `Masterlist ${today(context)}`,
      columns: columnsOf(FIELDS_OF.employees, (person, name) => masterlistCell(person, name as ListedField, directory)),
      rows: people.filter(({ archived }) => !archived),
    });
  }),
];
