import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { operations } from '@/api/schema.generated';

export type OperationId = keyof operations;

interface OperationObject {
  operationId: OperationId;
  /** Present where an operation overrides the document's bearer requirement. */
  security?: object[];
  parameters?: { name: string; in: 'path' | 'query' }[];
  requestBody?: { content: object };
  responses: Record<string, { content?: object }>;
}

const { paths }: { paths: Record<string, Record<string, OperationObject>> } = JSON.parse(
  readFileSync(path.join(__dirname, '../../../backend/openapi.json'), 'utf8'),
);

export const OPERATIONS = Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    id: operation.operationId,
    method,
    pathTemplate,
    isPublic: operation.security !== undefined,
    parameters: operation.parameters ?? [],
    requestType: Object.keys(operation.requestBody?.content ?? {}).at(0),
    errorType: Object.keys(operation.responses.default.content ?? {})[0],
  })),
);

export function getOperation(operationId: OperationId) {
  return OPERATIONS.find(({ id }) => id === operationId)!;
}
