import { randomUUID } from 'node:crypto';

import { getRejectionMessage } from './actionRules';
import type {
  ActionRecord,
  ActionRequest,
  FacilityRecord,
  FacilitySeed,
  TaskFields,
  TaskRecord,
  UnitRecord,
  UnitSeed,
} from './types';

export class RecordNotFoundError extends Error {
  constructor(
    readonly recordType: string,
    key: string,
  ) {
    super(`${recordType} ${key} does not exist`);
  }
}

export function requireRecord<Item>(item: Item | undefined, recordType: string, key: string): Item {
  if (item === undefined) throw new RecordNotFoundError(recordType, key);
  return item;
}

/** The records of one simulated FMS, independent of its wire format. */
export class FmsStore {
  readonly facilities: FacilityRecord[];
  private lastTimestampMs = 0;

  constructor(seeds: readonly FacilitySeed[]) {
    const updatedAt = this.createTimestamp();
    this.facilities = seeds.map((seed) => ({
      ...seed,
      units: seed.units.map((unit, index) => ({ ...unit, id: `U${index + 1}`, updatedAt })),
      tasks: [],
      actions: [],
    }));
  }

  /** Returns the current time, later than every timestamp returned before. */
  createTimestamp(): string {
    this.lastTimestampMs = Math.max(Date.now(), this.lastTimestampMs + 1);
    return new Date(this.lastTimestampMs).toISOString();
  }

  getFacility(code: string): FacilityRecord {
    return requireRecord(
      this.facilities.find((facility) => facility.code === code),
      'facility',
      code,
    );
  }

  getUnit(code: string, number: string): UnitRecord {
    return requireRecord(
      this.getFacility(code).units.find((unit) => unit.number === number),
      'unit',
      number,
    );
  }

  getUnitById(code: string, id: string): UnitRecord {
    return requireRecord(
      this.getFacility(code).units.find((unit) => unit.id === id),
      'unit',
      id,
    );
  }

  addUnit(code: string, unit: UnitSeed): void {
    const { units } = this.getFacility(code);
    units.push({ ...unit, id: `U${units.length + 1}`, updatedAt: this.createTimestamp() });
  }

  updateUnit(code: string, number: string, changes: Partial<UnitSeed>): void {
    Object.assign(this.getUnit(code, number), changes, { updatedAt: this.createTimestamp() });
  }

  markPaid(code: string, number: string): void {
    this.updateUnit(code, number, { daysPastDue: 0 });
  }

  deleteUnit(code: string, number: string): void {
    this.updateUnit(code, number, { deleted: true });
  }

  findAction(code: string, reference: string): ActionRecord | undefined {
    return this.getFacility(code).actions.find((action) => action.reference === reference);
  }

  performAction(code: string, request: ActionRequest): ActionRecord {
    const unit = this.getUnitById(code, request.unitId);
    const action = { ...request, rejectionMessage: getRejectionMessage(request.type, unit) };
    const changesLock = request.type === 'overlock' || request.type === 'remove_overlock';
    if (changesLock && action.rejectionMessage === null) {
      this.updateUnit(code, unit.number, { overlocked: request.type === 'overlock' });
    }
    this.getFacility(code).actions.push(action);
    return action;
  }

  createTask(code: string, fields: Partial<TaskFields> & { title: string }): TaskRecord {
    const createdAt = this.createTimestamp();
    const task: TaskRecord = {
      id: `T-${randomUUID()}`,
      reference: null,
      unitId: null,
      description: '',
      priority: 'normal',
      dueDate: null,
      completedAt: null,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
    this.getFacility(code).tasks.push(task);
    return task;
  }

  updateTask(code: string, id: string, changes: Partial<TaskFields>): TaskRecord {
    return Object.assign(this.getTask(code, id), changes, { updatedAt: this.createTimestamp() });
  }

  completeTask(code: string, id: string): TaskRecord {
    const completedAt = this.getTask(code, id).completedAt ?? this.createTimestamp();
    return this.updateTask(code, id, { completedAt });
  }

  private getTask(code: string, id: string): TaskRecord {
    return requireRecord(
      this.getFacility(code).tasks.find((task) => task.id === id),
      'task',
      id,
    );
  }
}
