import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponseTransformer, isAxiosError } from 'axios';
import { REQUEST_TYPES, REQUEST_TYPES_HEADER } from '@/shared/api/request-kinds';
import { t } from '@/shared/translate';
import { ApiError } from './api-error';
import { KEY_HEADER } from './idempotency';
import { download, errorBody, type Received, type ReceivedFile, type Route, type Sent, takesBody } from './route';

/** A Blob, or on a phone the file's address, which React Native's FormData reads by itself. */
export type Upload = Blob | { uri: string; name: string; type: string };
export type Call = <R extends Route>(route: R, input: Sent<R>, file?: Upload) => Promise<Received<R>>;

const TIMEOUT_MS = { usual: 20_000, upload: 60_000, slow: 600_000 };

function fileNameIn(disposition: string) {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const [, quoted, bare] = /filename=(?:"((?:\\.|[^"\\])*)"|([^;]+))/i.exec(disposition) ?? [];
  return (encoded ? decodeURIComponent(encoded) : (quoted ?? bare ?? 'download')).replace(/[\\/:*?"<>|#%]+/g, '-');
}

/** A download's refusal is JSON like any other. */
const readDownload: AxiosResponseTransformer = (body: ArrayBuffer, headers, status = 0) => {
  const [type = ''] = String(headers['content-type']).split(';');
  const bytes = new Uint8Array(body);
  if (status >= 300) return type === 'application/json' ? JSON.parse(new TextDecoder().decode(bytes)) : undefined;
  return { type, bytes, fileName: fileNameIn(String(headers['content-disposition'])) } satisfies ReceivedFile;
};

export function requestFor(route: Route, input: unknown, file?: Upload): AxiosRequestConfig {
  const rest: Record<string, unknown> = { ...(input as object) };
  const url = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(rest[name]));
    delete rest[name];
    return value;
  });
  const request = {
    method: route.method,
    url,
    timeout: TIMEOUT_MS[route.slow ? 'slow' : file ? 'upload' : 'usual'],
    ...(route.output === download && { responseType: 'arraybuffer' as const, transformResponse: readDownload }),
  };
  if (!takesBody(route)) return { ...request, params: rest };
  if (!file) return { ...request, data: rest };
  const form = new FormData();
  for (const [name, value] of Object.entries(rest))
    if (value !== undefined && value !== null) form.append(name, String(value));
  form.append('file', file as Blob);
  return { ...request, data: form };
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response)
    return new ApiError(0, 'unreachable', t('Can’t reach the server. Check your connection and try again.'));
  const { status, data } = error.response;
  const body = errorBody.safeParse(data).data;
  return body
    ? new ApiError(status, body.code, body.message, body)
    : new ApiError(status, 'unexpected', t('The server is not answering properly. Try again in a moment.'));
}

export function createClient(
  http: AxiosInstance,
  tokenFor: (route: Route) => string | undefined,
  idempotencyKey?: string,
  otherHeaders?: Record<string, string>,
): Call {
  return async (route, input, file) => {
    const token = tokenFor(route);
    try {
      const headers = {
        [REQUEST_TYPES_HEADER]: Object.keys(REQUEST_TYPES).join(),
        ...otherHeaders,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { [KEY_HEADER]: idempotencyKey }),
      };
      return (await http.request({ ...requestFor(route, input, file), headers })).data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
