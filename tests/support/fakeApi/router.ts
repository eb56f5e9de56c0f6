import type {
  HttpMethod,
  Operation,
  OperationInput,
  OperationOutput,
  PathFor,
} from '@/api/operations';

import {
  buildErrorResponse,
  buildHtmlResponse,
  buildJsonResponse,
  type HttpRequest,
  HttpResponse,
} from '../network/http';

type RouteHandler<Op> = (
  input: Omit<OperationInput<Op>, 'query'> & Pick<HttpRequest, 'query' | 'rawBody'>,
) => OperationOutput<Op> | HttpResponse | Promise<OperationOutput<Op> | HttpResponse>;

export interface Router {
  /** Adds or replaces a route. `handler` returns the operation's body or an `HttpResponse`. */
  setRoute<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    path: Path,
    handler: RouteHandler<Operation<Method, Path>>,
  ): void;
  handleRequest(request: HttpRequest): Promise<HttpResponse>;
}

function toResponse(result: unknown): HttpResponse {
  if (result instanceof HttpResponse) return result;
  if (result === undefined) return new HttpResponse(204);
  return typeof result === 'string' ? buildHtmlResponse(result) : buildJsonResponse(result);
}

export function createRouter(): Router {
  const handlersByPattern = new Map<string, (input: never) => unknown>();
  return {
    setRoute(method, path, handler) {
      const pathPattern = path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
      handlersByPattern.set(`^${method.toUpperCase()} ${pathPattern}$`, handler);
    },
    async handleRequest(request) {
      for (const [pattern, handler] of handlersByPattern) {
        const match = new RegExp(pattern).exec(`${request.method} ${request.path}`);
        if (match) return toResponse(await handler({ ...request, path: match.groups } as never));
      }
      return buildErrorResponse(404, 'not_found');
    },
  };
}
