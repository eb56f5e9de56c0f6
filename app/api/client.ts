import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';

import type { ImageRequest } from '@/platform/types';

import { ApiError, isApiRejection, isErrorDetail } from './ApiError';
import type { HttpMethod, Operation, OperationInput, OperationOutput, PathFor } from './operations';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

interface RequestOptions {
  /** Set to `text` for an operation that does not answer with JSON. */
  responseType?: 'text';
}

type RequestArguments<Op> =
  object extends OperationInput<Op>
    ? [input?: OperationInput<Op> & RequestOptions]
    : [input: OperationInput<Op> & RequestOptions];

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  request<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    path: Path,
    ...input: RequestArguments<Operation<Method, Path>>
  ): Promise<OperationOutput<Operation<Method, Path>>>;
  /** Times out only after `REQUEST_TIMEOUT_MS` without progress. */
  uploadPhoto(body: FormData): Promise<Schemas['PhotoUploadResponse']>;
  getImageSource(storagePath: string, size?: 'thumbnail'): ImageRequest;
  /** Aborts the requests in progress and fails all later ones. */
  close(): void;
}

export interface ApiClientOptions {
  baseUrl: string;
  getToken?(): string | null;
  /** Reports after each `request` whether our API answered it. */
  onReachability?(isReachable: boolean): void;
  /** Receives the token that the API refused, which may have been replaced since. */
  onUnauthenticated?(token: string | null): void;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

function expandPath(template: string, parameters: UntypedInput['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

function getAuthorizationHeaders(token: string | null | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

type RequestKind = 'json' | 'text' | 'upload';

function parseResponse(
  { status, data, config }: AxiosResponse<unknown>,
  kind: RequestKind,
): unknown {
  const isJson = typeof data === 'object' && data !== null;
  const hasExpectedBody = isJson || status === 204 || kind === 'text';
  if (status >= 200 && status < 300 && hasExpectedBody) return data;
  if (isJson && 'error' in data && isErrorDetail(data.error)) {
    throw new ApiError('rejected', data.error.message, { code: data.error.code, status });
  }
  throw new ApiError('unreachable', `${config.url} answered ${status} without an API body`);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createAxios({ baseURL: options.baseUrl, validateStatus: null });
  const activeControllers = new Set<AbortController>();
  let isClosed = false;

  async function sendWithTimeout(
    config: AxiosRequestConfig,
    kind: RequestKind,
  ): Promise<AxiosResponse> {
    if (isClosed) throw new ApiError('unreachable', `${config.url}: the API client is closed`);
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // React Native's own timeout covers the whole request, which a slow upload would exceed.
    function restartTimer(): void {
      if (!activeControllers.has(controller)) return;
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    }
    activeControllers.add(controller);
    restartTimer();
    try {
      const onUploadProgress = kind === 'upload' ? restartTimer : undefined;
      return await http.request({ ...config, signal: controller.signal, onUploadProgress });
    } catch (error) {
      const failure = controller.signal.aborted && !isClosed ? 'timeout' : 'unreachable';
      throw new ApiError(failure, `${config.url} failed (${failure}): ${String(error)}`);
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  }

  async function sendAuthorized(config: AxiosRequestConfig, kind: RequestKind): Promise<unknown> {
    const token = options.getToken?.() ?? null;
    const headers = getAuthorizationHeaders(token);
    try {
      return parseResponse(await sendWithTimeout({ ...config, headers }, kind), kind);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) options.onUnauthenticated?.(token);
      throw error;
    }
  }

  async function sendRequest(
    method: HttpMethod,
    template: string,
    input: UntypedInput = {},
  ): Promise<unknown> {
    const url = expandPath(template, input.path);
    try {
      const data = await sendAuthorized(
        { method, url, params: input.query, data: input.body },
        input.responseType ?? 'json',
      );
      options.onReachability?.(true);
      return data;
    } catch (error) {
      if (!isClosed) options.onReachability?.(isApiRejection(error));
      throw error;
    }
  }

  return {
    request: sendRequest as ApiClient['request'],
    async uploadPhoto(body) {
      const response = await sendAuthorized(
        { method: 'post', url: '/photos', data: body },
        'upload',
      );
      return response as Schemas['PhotoUploadResponse'];
    },
    getImageSource: (storagePath, size) => ({
      uri: http.getUri({
        url: expandPath('/photos/{storagePath}', { storagePath }),
        params: { size },
      }),
      headers: getAuthorizationHeaders(options.getToken?.()),
    }),
    close() {
      isClosed = true;
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
