import { readFileSync, writeFileSync } from 'node:fs';
import type { z } from 'zod';
import { ONLY_FOR_PEOPLE, permissionsIn } from '@/shared/access';
import { keepsAnswer, KEY_HEADER, KEY_PATTERN, REPLAYED_HEADER } from '@/shared/contract/idempotency';
import {
  ASK,
  BOOKMARK_HEADER,
  canBePreviewed,
  CONFIRM_HEADER,
  lastLook,
  PREVIEW_HEADER,
} from '@/shared/contract/preview';
import {
  download,
  errorBody,
  isClosedToKeys,
  isWrite,
  permissionOf,
  type Route,
  takesBody,
} from '@/shared/contract/route';
import { declaredRoutes, wireSchemaOf } from './contract';

type Schema = z.core.JSONSchema.JSONSchema;

const SECURITY = {
  public: [],
  mobile: [{ mobile: [] }],
  admin: [{ admin: [] }],
  kiosk: [{ kiosk: [] }],
  signed_in: [{ mobile: [] }, { admin: [] }],
};
const FILE = { type: 'string', contentMediaType: 'application/octet-stream' };

const keyHeader = (description: string) => ({
  name: KEY_HEADER,
  in: 'header',
  description,
  schema: { type: 'string', pattern: KEY_PATTERN.source },
});
const KEY_PARAMETERS = {
  key: keyHeader(`A repeat under this key does nothing, and gets the first answer with ${REPLAYED_HEADER}: true.`),
  keyWithoutAnswer: keyHeader('A repeat under this key does nothing, and gets 409 already_done. No answer is stored.'),
  unusedKey: keyHeader('Accepted and not needed. A repeat is known by the id in its body.'),
};

const textHeader = (name: string, description: string) => ({
  name,
  in: 'header',
  description,
  schema: { type: 'string' },
});
const PREVIEW_PARAMETERS = {
  preview: textHeader(
    PREVIEW_HEADER,
    'With true, nothing is stored. The answer is then a lastLook, with the usual one as its reply.',
  ),
  confirm: textHeader(
    CONFIRM_HEADER,
    `With ${ASK}, a write that would surprise gets 409 needs_confirming, whose details are a lastLook. With its token, that effect is saved.`,
  ),
  bookmark: textHeader(BOOKMARK_HEADER, 'From the details of a 409 still_measuring, to go on from there.'),
};
const previewParametersOf = (route: Route) =>
  canBePreviewed(route)
    ? Object.keys(PREVIEW_PARAMETERS).map((name) => ({ $ref: `#/components/parameters/${name}` }))
    : [];

function keyParameterOf(route: Route) {
  const name = route.idempotentById ? 'unusedKey' : keepsAnswer(route) ? 'key' : 'keyWithoutAnswer';
  return { $ref: `#/components/parameters/${name}` };
}

/** Leaves out what a format or a type already says. In a reply, a field with a default is always there. */
function compact(schema: z.ZodType, side: 'request' | 'reply'): Schema {
  return JSON.parse(JSON.stringify(wireSchemaOf(schema)), (key, value) => {
    if (key === '$schema' || Math.abs(value) === Number.MAX_SAFE_INTEGER) return undefined;
    if (typeof value?.format === 'string') return { ...value, pattern: undefined };
    const [main, other] = value?.anyOf?.length === 2 ? value.anyOf : [];
    if (other?.type === 'null' && main.type && !main.enum && !('const' in main))
      return { ...value, ...main, anyOf: undefined, type: [main.type, 'null'] };
    if (side === 'reply' && /^(min|max)(Length|Items|imum)$/.test(key) && typeof value === 'number') return undefined;
    if (side === 'request' || value?.type !== 'object' || !value.properties) return value;
    const required = Object.keys(value.properties).filter(
      (name) => value.required?.includes(name) || 'default' in value.properties[name],
    );
    return { ...value, required };
  });
}

/** Names a shape after the first route that has it, so that it is written once. */
const shapeNames = new Map<string, string>();
function named(name: string, schema: Schema) {
  const text = JSON.stringify(schema);
  if (!shapeNames.has(text)) shapeNames.set(text, name);
  return { 'application/json': { schema: { $ref: `#/components/schemas/${shapeNames.get(text)}` } } };
}

/** Any one of the permissions opens the route. */
function accessOf(route: Route) {
  if (route.scope !== 'admin') return {};
  const permissions = permissionsIn(permissionOf(route));
  const needsPerson = isClosedToKeys(route) || permissions.every((permission) => ONLY_FOR_PEOPLE.includes(permission));
  return { 'x-permissions': permissions, 'x-api-keys': !needsPerson };
}

function operationOf(operationId: string, route: Route) {
  const { properties = {}, required = [] } = compact(route.input, 'request');
  const inPath = (name: string) => route.path.split('/').includes(`:${name}`);
  const inBody = (name: string) => takesBody(route) && !inPath(name);
  const inAddress = Object.entries(properties)
    .filter(([name]) => !inBody(name))
    .map(([name, schema]) => ({
      name,
      in: inPath(name) ? 'path' : 'query',
      required: inPath(name) || required.includes(name) || undefined,
      schema,
    }));
  const parameters = isWrite(route) ? [...inAddress, keyParameterOf(route), ...previewParametersOf(route)] : inAddress;
  const body = {
    type: 'object' as const,
    properties: Object.fromEntries(Object.entries(properties).filter(([name]) => inBody(name))),
    required: required.filter(inBody),
  };
  const file = { ...FILE, description: `At most ${route.uploadLimitMb} MB` };
  const content = route.uploadLimitMb
    ? {
        'multipart/form-data': {
          schema: { ...body, properties: { ...body.properties, file }, required: [...body.required, 'file'] },
        },
      }
    : Object.keys(body.properties).length
      ? named(`${operationId}.request`, body)
      : undefined;
  const reply =
    route.output === download
      ? { '*/*': { schema: FILE } }
      : named(`${operationId}.reply`, compact(route.output, 'reply'));
  return {
    operationId,
    summary: route.summary,
    tags: operationId.split('.', 1),
    security: SECURITY[route.scope],
    ...accessOf(route),
    parameters: parameters.length ? parameters : undefined,
    requestBody: content && { required: true, content },
    responses: { 200: { description: 'Done', content: reply }, default: { $ref: '#/components/responses/refusal' } },
  };
}

/** Each operation and each shape takes one line, so that a change shows as one line. */
function layOut(value: unknown, depth = 0): string {
  if (depth === 3 || typeof value !== 'object') return JSON.stringify(value);
  const lines = Object.entries(value!).map(
    ([key, inner]) => `${' '.repeat(depth + 1)}${JSON.stringify(key)}: ${layOut(inner, depth + 1)}`,
  );
  return `{\n${lines.join(',\n')}\n${' '.repeat(depth)}}`;
}

async function main() {
  named('nothing', { type: 'object', properties: {}, required: [] });
  const refusal = { description: 'Refused', content: named('refusal', compact(errorBody, 'reply')) };
  named('lastLook', compact(lastLook, 'reply'));
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, route] of Object.entries(await declaredRoutes()))
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(
      name.replace('Api.', '.'),
      route,
    );
  const bearer = (from: string) => ({ type: 'http', scheme: 'bearer', description: `The token from POST ${from}` });
  const document = {
    openapi: '3.1.0',
    info: { title: 'Tapat', version: JSON.parse(readFileSync('package.json', 'utf8')).version },
    paths,
    components: {
      securitySchemes: {
        mobile: bearer('/auth/verify'),
        admin: bearer('/admin/auth/verify, or an API key'),
        kiosk: bearer('/kiosk/pair'),
      },
      parameters: { ...KEY_PARAMETERS, ...PREVIEW_PARAMETERS },
      responses: { refusal },
      schemas: Object.fromEntries([...shapeNames].map(([text, name]) => [name, JSON.parse(text)])),
    },
  };
  writeFileSync('docs/openapi.json', `${layOut(document)}\n`);
}

void main();
