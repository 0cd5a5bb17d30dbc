import { z } from 'zod';
import type { Needed } from '@/shared/access';
import { id, queryFlag, queryNumber, wholeNumber, withId } from './fields';
import { nothing, route } from './route';

export const PAGE_SIZE = 50;

export const listQuery = z.object({
  search: z.string().trim().max(100).optional(),
  sort: z.string().max(40).optional(),
  descending: queryFlag.optional(),
  offset: queryNumber(0, 10_000_000).default(0),
  limit: queryNumber(1, 500).default(PAGE_SIZE),
});
export type ListQuery = z.output<typeof listQuery>;

export const pageOf = <Row extends z.ZodType>(row: Row) => z.object({ rows: z.array(row), total: z.number() });
export interface Page<Row> {
  rows: Row[];
  total: number;
}

export const version = wholeNumber(1, 2_000_000_000);
/** An edit names the version that it began from, so that it never overwrites someone else's. */
const versioned = { id, version };
/** A decision may name the version that it was made on, and is then refused if there is a later one. */
export const asSeen = withId.extend({ version: version.optional() });
export const storedRecord = { ...versioned, archived: z.boolean() };
const recordQuery = listQuery.extend({ archived: queryFlag.default(false) });

/** zod can't work out the type of a generic object's extension, so this states it. */
function extended<Base extends z.ZodObject, Shape extends z.ZodRawShape>(base: Base, shape: Shape) {
  type Added = z.ZodObject<Shape>;
  return base.safeExtend(shape as never) as unknown as z.ZodType<
    z.output<Base> & z.output<Added>,
    z.input<Base> & z.input<Added>
  >;
}

function withoutDefaults({ shape }: z.ZodObject, names: string[]): object {
  const bare = (field: z.ZodType) => z.optional(field instanceof z.ZodDefault ? field.unwrap() : field);
  return Object.fromEntries(names.map((name) => [name, bare(shape[name])]));
}

/** The six routes of something that HR maintains. */
export function recordApi<
  Fields extends z.ZodObject,
  Row extends z.ZodType,
  Filters extends z.ZodRawShape = typeof listQuery.shape,
  Listed extends z.ZodType = Row,
>(record: {
  path: string;
  noun: string;
  /** What it takes to add or change one. */
  permission: Needed;
  /** What it takes to read them, where that differs. */
  toRead?: Needed;
  /** For records that hold nothing of any person. Otherwise the handlers' `reach` says whose they are. */
  about?: 'company' | 'offices';
  fields: Fields;
  row: Row;
  /** A lighter row for lists. */
  listed?: Listed;
  filters?: Filters;
  /** Fields that a change may leave out, to keep what is stored. List each one that an earlier release lacked. */
  kept?: (keyof Fields['shape'] & string)[];
}) {
  const { path, noun, fields, row, permission, toRead = permission, about } = record;
  const listed = (record.listed ?? row) as Listed;
  const one = `${path}/:id`;
  const reading = { method: 'GET', scope: 'admin', permission: toRead, about } as const;
  const writing = { scope: 'admin', permission, about } as const;
  return {
    list: route({
      ...reading,
      path,
      summary: `List ${noun}s`,
      input: extended(recordQuery, record.filters ?? ({} as Filters)),
      output: pageOf(listed),
    }),
    get: route({ ...reading, path: one, summary: `Read ${noun}`, input: withId, output: row }),
    create: route({ ...writing, method: 'POST', path, summary: `Add ${noun}`, input: fields, output: row }),
    update: route({
      ...writing,
      method: 'PUT',
      path: one,
      summary: `Change ${noun}`,
      input: extended(fields, { ...withoutDefaults(fields, record.kept ?? []), ...versioned }),
      output: row,
    }),
    remove: route({
      ...writing,
      method: 'DELETE',
      path: one,
      summary: `Delete ${noun}`,
      input: withId,
      output: nothing,
    }),
    archive: route({
      ...writing,
      method: 'PUT',
      path: `${one}/archived`,
      summary: `Archive or restore ${noun}`,
      input: withId.extend({ archived: z.boolean() }),
      output: nothing,
    }),
  };
}

export type RecordApi = Record<
  'list' | 'get' | 'create' | 'update' | 'remove' | 'archive',
  ReturnType<typeof route<z.ZodType, z.ZodType, 'admin'>>
>;
