import { and, eq, getTableColumns, inArray, not, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import type { z } from 'zod';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { brokenUniqueKey } from '@/server/db/errors';
import { type Ordering, ordered, readPage, withoutIndex } from '@/server/db/paging';
import type { Context } from '@/server/services/context';
import { conflict, forbidden, invalid, notFound, parseOrRefuse } from '@/shared/contract/api-error';
import type { ListQuery, RecordApi } from '@/shared/contract/records';
import { handle, type Handler, type RequestContext } from './handler';
import { refuseIfInUse, refuseMissingReferences, type Use } from './references';

type RecordTable = MySqlTable & Record<'id' | 'version' | 'archived', MySqlColumn>;
type Row<Table extends RecordTable> = Table['$inferSelect'] & { id: string; version: number; archived: boolean };
type Fields<Api extends RecordApi> = z.output<Api['create']['input']>;
type Shown<Api extends RecordApi> = z.output<Api['get']['output']>;
type Eventually<Value> = Value | Promise<Value>;

interface Visibility {
  /** The rows that the caller may reach. No other is listed or found, and no write may leave a row outside it. */
  reach?: (context: Context) => SQL | undefined;
  /** Those of them that are neither listed nor found. A write may make a row one of these. */
  hidden?: (context: Context) => SQL | undefined;
}

export function isVisibleRecord(context: Context, { reach, hidden }: Visibility) {
  const isHidden = hidden?.(context);
  return and(reach?.(context), isHidden && not(isHidden));
}

interface RecordStore<Api extends RecordApi, Table extends RecordTable> extends Ordering, Visibility {
  table: Table;
  noun: string;
  nameOf: (row: Row<Table>) => string;
  /** The person whose data it is, for the audit log. */
  employeeOf?: (row: Row<Table>) => string | null;
  /** For the audit log too: whose pay it is, if not that of the person's present pay group. */
  payGroupOf?: (db: Db, row: Row<Table>) => Promise<string | undefined>;
  /** In place of `hidden`, where it takes queries to say which rows the caller may read. */
  readable?: (context: Context) => Promise<SQL>;
  /** The conditions for a list's search and filters. */
  where: (query: z.output<Api['list']['input']>, context: Context) => Eventually<(SQL | undefined)[]>;
  /** For each unique key, the field to blame and what to say. */
  unique?: Record<string, [field: string, message: string]>;
  usedBy?: Use[];
  /** Refuses a deletion for a reason that `usedBy` can't state. */
  beforeRemove?: (context: Context, row: Row<Table>) => Promise<void>;
  /** Where roles share a record: gives the fields to save, or refuses those that the caller may not change. */
  admit?: (context: Context, fields: Fields<Api>, before?: Row<Table>) => Promise<Fields<Api>>;
  /** Checks the fields and gives the columns to store, where those differ from the fields. */
  toColumns?: (
    context: Context,
    fields: Fields<Api>,
    before?: Row<Table>,
  ) => Eventually<Partial<Table['$inferInsert']>>;
  /** Gives the columns that change along with archiving or restoring. */
  onShelving?: (
    context: Context,
    row: Row<Table>,
    input: z.output<Api['archive']['input']>,
  ) => Eventually<Partial<Table['$inferInsert']>>;
  /** Stores the fields that live in other tables. */
  saveRelated?: (context: Context, row: Row<Table>, fields: Fields<Api>, before?: Row<Table>) => Promise<unknown>;
  /** Runs after every kind of write, and can undo it by throwing. */
  onChange?: (context: Context, change: { before?: Row<Table>; after?: Row<Table> }) => Promise<unknown>;
  /** Gives the contract's rows, where those differ from the table's. */
  present?: (context: Context, rows: Row<Table>[]) => Eventually<Shown<Api>[]>;
  /** Cuts those rows down to what the caller may see. The audit log keeps them whole. */
  forCaller?: (context: Context, rows: Shown<Api>[]) => Promise<Shown<Api>[]>;
}

/** The work behind the six routes of `recordApi`. */
export function recordHandlers<Api extends RecordApi, Table extends RecordTable>(
  typedApi: Api,
  store: RecordStore<Api, Table>,
): Handler[] {
  const api: RecordApi = typedApi;
  const table: RecordTable = store.table;
  const present = async (context: Context, rows: Row<Table>[]): Promise<unknown[]> =>
    (await store.present?.(context, rows)) ?? rows;
  const presentOne = async (context: Context, row: Row<Table>) => (await present(context, [row]))[0];
  const forCaller = async (context: Context, shown: unknown[]) =>
    (await store.forCaller?.(context, shown as Shown<Api>[])) ?? shown;
  const replyWith = async (context: Context, shown: unknown) => (await forCaller(context, [shown]))[0];

  async function find(db: Db, input: unknown, lock = false) {
    const query = db
      .select()
      .from(table)
      .where(eq(table.id, (input as { id: string }).id));
    const [row] = await (lock ? query.for('update') : query);
    if (!row) throw notFound(store.noun);
    return row as Row<Table>;
  }

  const meets = async (db: Db, { id }: Row<Table>, condition: SQL | undefined) =>
    !condition || (await db.$count(table, and(eq(table.id, id), condition))) > 0;

  const isVisible = async (context: Context) => and(isVisibleRecord(context, store), await store.readable?.(context));

  async function findAskedFor(context: RequestContext, lock = false) {
    const row = await find(context.db, context.input, lock);
    if (!(await meets(context.db, row, await isVisible(context)))) throw notFound(store.noun);
    return row;
  }

  /** Makes a change, and reports it to `onChange` and the audit log. */
  async function change(
    context: RequestContext,
    before: Row<Table> | undefined,
    write: () => Promise<Row<Table> | undefined>,
  ) {
    const shownBefore = before && (await presentOne(context, before));
    const after = await write();
    if (after && !(await meets(context.db, after, store.reach?.(context))))
      throw forbidden(
        `This ${store.noun} would be outside the offices, departments or pay groups that you look after.`,
      );
    await store.onChange?.(context, { before, after });
    const shownAfter = after && (await presentOne(context, after));
    const row = (after ?? before)!;
    context.audit({
      subject: store.nameOf(row),
      employeeId: store.employeeOf?.(row) ?? undefined,
      payGroupId: await store.payGroupOf?.(context.db, before ?? row),
      before: shownBefore,
      after: shownAfter,
    });
    return shownAfter && replyWith(context, shownAfter);
  }

  const update = (db: Db, id: string, columns: object) =>
    db
      .update(table)
      .set({ ...columns, version: sql`${table.version} + 1` })
      .where(eq(table.id, id));

  /** Fills in the `kept` fields that a change leaves out, and checks them together with the rest. */
  async function withKeptFields(context: RequestContext, before: Row<Table>) {
    const sent = context.input as Record<string, unknown>;
    const schema = api.update.input as z.ZodObject;
    const leftOut = Object.keys(schema.shape).filter((name) => sent[name] === undefined);
    if (!leftOut.length) return sent;
    const stored = Object.entries((await presentOne(context, before)) as object);
    return parseOrRefuse(schema, { ...sent, ...Object.fromEntries(stored.filter(([name]) => leftOut.includes(name))) });
  }

  async function save(context: RequestContext, before?: Row<Table>) {
    const { db } = context;
    const sent = (before ? await withKeptFields(context, before) : context.input) as Fields<Api>;
    const fields = store.admit ? await store.admit(context, sent, before) : sent;
    const id = before?.id ?? newId();
    const values = { ...(fields as object), ...(await store.toColumns?.(context, fields, before)), id };
    const columns = Object.fromEntries(Object.entries(values).filter(([name]) => name in getTableColumns(table)));
    await refuseMissingReferences(db, table, columns);
    try {
      await (before ? update(db, id, columns) : db.insert(table).values(columns));
    } catch (error) {
      const blamed = store.unique?.[brokenUniqueKey(error) ?? ''];
      throw blamed ? invalid({ [blamed[0]]: blamed[1] }) : error;
    }
    const row = await find(db, { id });
    await store.saveRelated?.(context, row, fields, before);
    return row;
  }

  return [
    handle(api.list, async (context) => {
      const query = context.input as ListQuery & { archived: boolean };
      const inView = eq(table.archived, query.archived);
      const filtered = and(...(await store.where(query as never, context)));
      const where = and(filtered ? withoutIndex(inView) : inView, await isVisible(context), filtered);
      const order = [...ordered(query, store), table.id];
      // Ids are filtered and sorted much faster than whole rows.
      const { rows: page, total } = await readPage(
        query,
        context.db
          .select({ id: table.id })
          .from(table)
          .where(where)
          .orderBy(...order),
        context.db.$count(table, where),
      );
      const ids = page.map(({ id }) => id);
      const rows = await context.db
        .select()
        .from(table)
        .where(inArray(table.id, ids))
        .orderBy(...order);
      return { rows: await forCaller(context, await present(context, rows as Row<Table>[])), total };
    }),

    handle(api.get, async (context) => replyWith(context, await presentOne(context, await findAskedFor(context)))),

    handle(api.create, (context) => change(context, undefined, () => save(context))),

    handle(api.update, async (context) => {
      const before = await findAskedFor(context, true);
      if (before.version !== (context.input as { version: number }).version) {
        throw conflict(
          'edited_meanwhile',
          `Someone else changed this ${store.noun} after you opened it. Nothing was saved.`,
        );
      }
      return change(context, before, () => save(context, before));
    }),

    handle(api.remove, async (context) => {
      const before = await findAskedFor(context, true);
      await refuseIfInUse(context.db, before.id, store.nameOf(before), store.usedBy ?? []);
      await store.beforeRemove?.(context, before);
      await change(context, before, async () => void (await context.db.delete(table).where(eq(table.id, before.id))));
    }),

    handle(api.archive, async (context) => {
      const before = await findAskedFor(context, true);
      await change(context, before, async () => {
        const { archived } = context.input as { archived: boolean };
        const columns =
          archived === before.archived ? {} : await store.onShelving?.(context, before, context.input as never);
        await update(context.db, before.id, { ...columns, archived });
        return find(context.db, before);
      });
    }),
  ];
}
