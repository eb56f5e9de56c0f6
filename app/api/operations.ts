import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'post';

export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<
  Method extends HttpMethod,
  Path extends PathFor<Method>,
> = paths[Path][Method];

type JsonContent<Body> = { content: { 'application/json': Body } };

type PathInput<Op> = Op extends { parameters: { path: infer Path } }
  ? { path: Path }
  : { path?: never };

type QueryInput<Op> = Op extends { parameters: { query?: infer Query } }
  ? { query?: Query }
  : { query?: never };

type BodyInput<Op> = Op extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

export type OperationInput<Op> = PathInput<Op> & QueryInput<Op> & BodyInput<Op>;

type ResponseContent<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : undefined;

export type OperationOutput<Op> = Op extends { responses: infer Responses }
  ? ResponseContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
