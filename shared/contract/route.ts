import { z } from 'zod';
import { type Access, holds, type Needed, reachIn } from '@/shared/access';

/** Who may call a route. `signed_in` takes a mobile or an admin token, and never a kiosk's. */
export type Scope = 'public' | 'mobile' | 'admin' | 'signed_in' | 'kiosk';

export interface Route<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  S extends Scope = Scope,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  scope: S;
  /** What a caller in the admin area must hold. */
  permission?: Needed;
  /**
   * Whose data an admin route holds, so that the server can check the caller's reach. If it is left out, the handler
   * must ask for that reach itself.
   * - `employee`: the person in the input's `employeeId`, or else its `id`.
   * - `run`: the pay period in the input's `id`.
   * - `company`: nobody's. A write needs its permission for everyone.
   * - `offices`: everyone's at some offices. A write needs its permission for offices or for everyone.
   * - `caller`: only their own.
   */
  about?: 'employee' | 'run' | 'company' | 'offices' | 'caller';
  /** Names the action in the API reference and the audit log. */
  summary: string;
  /** One object: path parameters, with the query of a GET or DELETE, or else the body. */
  input: Input;
  output: Output;
  /** The body is multipart, with one part named `file` of at most this size. */
  uploadLimitMb?: number;
  /** Someone who has left the company may still call it. */
  openToLeavers?: boolean;
  /** On the employee side, it shows pay or deals with other people. A sign-in that awaits confirmation is refused. */
  confirmedOnly?: boolean;
  /** On the employee side, it reads or decides for the caller's team. Even a helper who may see their pay is refused. */
  asApprover?: boolean;
  /** Staff who have yet to set up a required authenticator app may call it. */
  openWithoutAuthenticator?: boolean;
  /** A revoked kiosk may still call it, to hand in the punches that it holds. */
  openWhenRevoked?: boolean;
  /** No API key may call it. Nor may one call a route with a `secretAnswer`. */
  needsPerson?: boolean;
  /** May take minutes in a large company. */
  slow?: boolean;
  /** Its answer holds a token or a code, so it is never stored for a repeat. */
  secretAnswer?: boolean;
  /** The sender's own `id` in the input makes a repeat safe, so it gets no stored key and no one transaction. */
  idempotentById?: boolean;
  /** It adds something to the record in its path, as a payment to a loan, so a second sending would add another. */
  addsToRecord?: boolean;
}

/** An admin route names its permission, and no other route has one. */
export type Guarded = { scope: 'admin'; permission: Needed } | { scope: Exclude<Scope, 'admin'>; permission?: never };

export const route = <Input extends z.ZodType, Output extends z.ZodType, S extends Scope>(
  declared: Route<Input, Output, S> & Guarded,
) => declared;

/** What a client sends and gets. The server sees the other side of each codec, such as a Date for an instant. */
export type Sent<R extends Route> = z.input<R['input']>;
export type Received<R extends Route> = OnTheWire<z.output<R['output']>>;

type OnTheWire<Value> = Value extends Date | (() => string)
  ? string
  : Value extends Download
    ? ReceivedFile
    : Value extends object
      ? { [Key in keyof Value]: OnTheWire<Value[Key]> }
      : Value;

export const nothing = z.object({});

export interface Download {
  type: string;
  fileName?: string;
  body: Uint8Array | AsyncIterable<Uint8Array | string>;
}
export interface ReceivedFile {
  type: string;
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}
/** The output of a route that answers with a file in place of JSON. */
export const download = z.custom<Download>();

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each input at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  details: z.unknown().optional(),
  /** With a fault of the server's, what to look for in its log. */
  requestId: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const isWrite = ({ method }: Route) => method !== 'GET';
export const takesBody = ({ method }: Route) => method !== 'GET' && method !== 'DELETE';

export const permissionOf = ({ permission = [] }: Route): Needed => permission;

/** Whether an admin route is open to a caller, for at least some people. */
export function mayCall(access: Access, route: Route) {
  const reach = reachIn(access, permissionOf(route));
  if (reach === 'everyone') return true;
  if (isWrite(route) && route.about === 'company') return false;
  if (isWrite(route) && route.about === 'offices') return reach.offices.length > 0;
  return holds(access, permissionOf(route));
}

export const isClosedToKeys = (route: Route) => Boolean(route.needsPerson || route.secretAnswer);
