import type { Request } from 'express';

import type { Fault, Operation } from './faultInjector';
import { formatAction, formatFacility, formatTask, formatUnit } from './fmsAFormat';
import { requireRecord, type FmsStore } from './fmsStore';

export type FmsARequest = Request<{ code: string; id: string }>;

export interface JsonResponse {
  status: number;
  body: object;
}

type Handler = (store: FmsStore, request: FmsARequest, fault: Fault | null) => JsonResponse;

const PAGE_SIZE = 200;

export function buildError(status: number, code: string): JsonResponse {
  return { status, body: { error: code } };
}

/** The cursor is an index into the append-only `records`, so a concurrent change skips none. */
function buildPage<Item extends object>(
  store: FmsStore,
  { query }: FmsARequest,
  records: readonly (Item & { updatedAt?: string })[],
  formatRecord: (record: Item) => object,
): JsonResponse {
  const startIndex = Number(query.cursor ?? 0);
  const updatedSinceMs = query.updated_since ? Date.parse(String(query.updated_since)) : 0;
  const matches = records
    .slice(startIndex)
    .filter(({ updatedAt }) => !updatedAt || Date.parse(updatedAt) >= updatedSinceMs);
  const nextRecord = matches[PAGE_SIZE];
  return {
    status: 200,
    body: {
      data: matches.slice(0, PAGE_SIZE).map(formatRecord),
      next_cursor: nextRecord ? String(records.indexOf(nextRecord)) : null,
      as_of: store.createTimestamp(),
    },
  };
}

export const fmsAHandlers: Record<Operation, Handler> = {
  listFacilities: (store, request) => buildPage(store, request, store.facilities, formatFacility),

  listUnits(store, request, fault) {
    const units = fault === 'emptyList' ? [] : store.getFacility(request.params.code).units;
    const page = buildPage(store, request, units, formatUnit);
    if (fault !== 'partialList') return page;
    if (request.query.cursor) return buildError(500, 'internal');
    return { ...page, body: { ...page.body, next_cursor: String(PAGE_SIZE) } };
  },

  submitAction(store, request) {
    const { params, body } = request;
    const reference = request.get('Idempotency-Key');
    if (!reference) return buildError(400, 'idempotency_key_required');
    const previousAction = store.findAction(params.code, reference);
    const isExpired = Date.parse(body.expires_at) < Date.now();
    if (!previousAction && isExpired) return buildError(400, 'request_expired');
    const action =
      previousAction ??
      store.performAction(params.code, {
        reference,
        unitId: body.unit_id,
        type: body.type,
        text: body.text,
        performedBy: body.performed_by,
      });
    return {
      status: action.rejectionMessage === null ? 201 : 409,
      body: formatAction(action, store.getUnitById(params.code, action.unitId)),
    };
  },

  findAction(store, { params: { code, id } }) {
    const action = requireRecord(store.findAction(code, id), 'action', id);
    return { status: 200, body: formatAction(action, store.getUnitById(code, action.unitId)) };
  },

  listTasks: (store, request) =>
    buildPage(store, request, store.getFacility(request.params.code).tasks, formatTask),

  createTask(store, { params: { code }, body }) {
    const task =
      store.getFacility(code).tasks.find(({ reference }) => reference === body.reference) ??
      store.createTask(code, {
        reference: body.reference,
        unitId: body.unit_id,
        title: body.title,
        description: body.description,
        priority: body.priority,
        dueDate: body.due_date,
      });
    return { status: 201, body: formatTask(task) };
  },

  completeTask: (store, { params: { code, id } }) => ({
    status: 200,
    body: formatTask(store.completeTask(code, id)),
  }),
};
