import axios, { AxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError.ts';
import type { ErrorResponse, paths } from './schema.ts';

export const REQUEST_TIMEOUT_MS = 30_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type RequestBody<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? Content extends { 'application/json': infer Body }
    ? Body
    : ArrayBuffer
  : never;

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

interface RequestOptions<Params, Query, Body> {
  params?: Params;
  query?: Query;
  body?: Body;
  signal?: AbortSignal;
  timeoutMs?: number;
}

type OperationOptions<Operation> = Operation extends {
  parameters: { path?: infer Params; query?: infer Query };
}
  ? RequestOptions<Params, Query, RequestBody<Operation>>
  : never;

type RequestFunction<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  options?: OperationOptions<paths[Path][M]>,
) => Promise<ResponseBody<paths[Path][M]>>;

/** Typed from the server's OpenAPI document. Every method rejects with an ApiError. */
export type ApiClient = { [M in Method]: RequestFunction<M> } & {
  /** Makes a path that the server returned, such as `mediaUrl`, absolute. */
  resolveUrl(path: string): string;
};

interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  onUnauthenticated?: () => void;
  /** Defaults to fetch, because React Native's XMLHttpRequest encodes binary bodies as base64. */
  adapter?: AxiosRequestConfig['adapter'];
}

/** The caller determines `hasTimedOut`, because axios cannot tell on React Native's AbortSignal. */
function convertToApiError(
  { response }: AxiosError<Partial<ErrorResponse> | null>,
  hasTimedOut: boolean,
): ApiError {
  if (!response) return new ApiError(null, hasTimedOut ? 'timeout' : 'network_error');
  const error = response.data?.error;
  return new ApiError(response.status, error?.code ?? 'unexpected_response', error?.details);
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { serverUrl, token, onUnauthenticated, adapter = 'fetch' } = clientOptions;
  const client = axios.create({
    baseURL: serverUrl,
    adapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function sendRequest(
    method: Method,
    path: string,
    options: RequestOptions<Record<string, string>, object, unknown> = {},
  ): Promise<unknown> {
    const { params = {}, query, body, signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
    let hasTimedOut = false;
    const timer = setTimeout(() => (hasTimedOut = true), timeoutMs);
    try {
      const { status, data } = await client.request({
        method,
        url: path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(params[name])),
        params: query,
        data: body,
        headers: body instanceof ArrayBuffer ? { 'Content-Type': 'application/octet-stream' } : {},
        signal,
        timeout: timeoutMs,
      });
      // A Wi-Fi login page answers 200 with HTML, which must not count as an acknowledgement.
      if (status !== 204 && typeof data !== 'object')
        throw new ApiError(status, 'unexpected_response');
      return data;
    } catch (error) {
      if (!(error instanceof AxiosError) || isCancel(error)) throw error;
      const apiError = convertToApiError(error, hasTimedOut);
      if (apiError.code === 'unauthenticated') onUnauthenticated?.();
      throw apiError;
    } finally {
      clearTimeout(timer);
    }
  }

  const bindMethod = <M extends Method>(method: M): RequestFunction<M> =>
    sendRequest.bind(null, method) as RequestFunction<M>;
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    resolveUrl: (path) => serverUrl + path,
  };
}
