import type { Schemas } from './types';

/** `rejected` means that our API answered with its error body; anything else may be a proxy. */
export type ApiFailure = 'rejected' | 'unreachable' | 'timeout';

export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly code: Schemas['ErrorCode'] | undefined;
  readonly status: number | undefined;

  constructor(
    failure: ApiFailure,
    message: string,
    rejection?: { code: Schemas['ErrorCode']; status: number },
  ) {
    super(message);
    this.name = 'ApiError';
    this.failure = failure;
    this.code = rejection?.code;
    this.status = rejection?.status;
  }
}

export type ApiRejection = ApiError & { code: Schemas['ErrorCode']; status: number };

export function isApiRejection(error: unknown): error is ApiRejection {
  return error instanceof ApiError && error.failure === 'rejected';
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.failure !== 'rejected';
}

export function isErrorDetail(value: unknown): value is Schemas['ErrorDetail'] {
  const detail = value as Partial<Schemas['ErrorDetail']> | null | undefined;
  return typeof detail?.code === 'string' && typeof detail.message === 'string';
}
