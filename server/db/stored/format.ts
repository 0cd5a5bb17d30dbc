import { type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { z } from 'zod';

/** How a JSON column's values are written today, and how those of earlier formats are read. */
export interface StoredFormat<Value> {
  write(value: Value): string;
  /** Upgrades an earlier format. It doesn't validate, since payroll reads thousands at a time. */
  read(text: string): Value;
  /** Why a stored value doesn't satisfy its own format's schema, or a later one's once it is upgraded. */
  faultIn(text: string): string | undefined;
  /** The next format. */
  followedBy<Next, Short>(
    schema: z.ZodType<Next>,
    upgrade: (earlier: Value) => NoInfer<Next>,
    shorthand?: Shorthand<NoInfer<Next>, Short>,
  ): StoredFormat<Next>;
}
export type ValueOf<Format> = Format extends StoredFormat<infer Value> ? Value : never;

/** A shorter way to write a format's values. Its schema describes them in full. */
export interface Shorthand<Value, Short> {
  shorten(value: Value): Short;
  expand(short: Short): Value;
}

const IN_FULL: Shorthand<unknown, unknown> = { shorten: (value) => value, expand: (value) => value };

interface Version {
  schema: z.ZodType;
  upgrade(earlier: unknown): unknown;
  shorthand: Shorthand<unknown, unknown>;
}

/** Format 1 is the bare value. A later one is wrapped with its number, so that no query can read one without the other. */
interface Wrapped {
  $format: number;
  value: unknown;
}

const isWrapped = (parsed: unknown): parsed is Wrapped =>
  typeof parsed === 'object' && parsed !== null && '$format' in parsed;

function formatOf<Value>(name: string, versions: Version[]): StoredFormat<Value> {
  const latest = versions.length;
  const { shorten } = versions[latest - 1]!.shorthand;

  function unwrap(text: string): Wrapped {
    const parsed: unknown = JSON.parse(text);
    if (!isWrapped(parsed)) return { $format: 1, value: parsed };
    const { $format, value } = parsed;
    if ($format <= latest) return { $format, value: versions[$format - 1]!.shorthand.expand(value) };
    throw Object.assign(
      new Error(
        `A newer release of Tapat stored ${name} in format ${$format}, and this one reads up to format ${latest}. Run that release, or a later one.`,
      ),
      { code: 'NEWER_STORED_FORMAT' },
    );
  }

  return {
    write: (value) => JSON.stringify(latest === 1 ? value : { $format: latest, value: shorten(value) }),

    read(text) {
      const { $format, value } = unwrap(text);
      return versions.slice($format).reduce((earlier, { upgrade }) => upgrade(earlier), value) as Value;
    },

    faultIn(text) {
      const stored = unwrap(text);
      let value = stored.value;
      for (let format = stored.$format; format <= latest; format++) {
        const { schema, upgrade } = versions[format - 1]!;
        if (format > stored.$format) value = upgrade(value);
        const issue = schema.safeParse(value).error?.issues[0];
        if (issue)
          return `It doesn’t fit format ${format} of ${name} at ${['$', ...issue.path].join('.')}: ${issue.message}.`;
      }
      return undefined;
    },

    followedBy: (schema, upgrade, shorthand) =>
      formatOf(name, [...versions, { schema, upgrade, shorthand: shorthand ?? IN_FULL }]),
  };
}

/** Format 1 of something. The name is for messages. */
export const storedFormat = <Value>(name: string, schema: z.ZodType<Value>) =>
  formatOf<Value>(name, [{ schema, upgrade: (value) => value, shorthand: IN_FULL }]);

/** One field of a JSON column, in SQL. Nothing is upgraded there, so every format must have the field. */
export const storedField = (column: MySqlColumn, field: string): SQL =>
  sql`coalesce(json_extract(${column}, ${`$.value.${field}`}), json_extract(${column}, ${`$.${field}`}))`;
