import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import type { Route } from '@/shared/contract/route';

const FOLDER = 'shared/api';

const isRoute = (value: unknown): value is Route => (value as Route | undefined)?.input instanceof z.ZodType;

/** Every route that is declared in shared/api, by the name that code calls it: `officeApi.create`. */
export async function declaredRoutes(): Promise<Record<string, Route>> {
  const routes: Record<string, Route> = {};
  for (const file of readdirSync(FOLDER).sort()) {
    const exported: Record<string, object> = await import(pathToFileURL(path.join(FOLDER, file)).href);
    for (const [group, members] of Object.entries(exported))
      for (const [name, member] of Object.entries(members)) if (isRoute(member)) routes[`${group}.${name}`] = member;
  }
  return routes;
}

/** A schema as it travels: an instant is text, whichever way it goes. */
export const wireSchemaOf = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
